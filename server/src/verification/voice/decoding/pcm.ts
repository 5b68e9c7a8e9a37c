import { range } from 'es-toolkit';
import { AudioSampleSink, type InputAudioTrack } from 'mediabunny';
import { mixDown, type Block, type MonoAudio } from './mono-audio';

export async function decodePcm(track: InputAudioTrack): Promise<MonoAudio> {
  const blocks: Block[] = [];
  for await (const sample of new AudioSampleSink(track).samples()) {
    const length = sample.numberOfFrames;
    const channels = range(sample.numberOfChannels).map(planeIndex => {
      const channel = new Float32Array(length);
      sample.copyTo(channel, { planeIndex, format: 'f32-planar' });
      return channel;
    });
    blocks.push({ length, channels });
    sample.close();
  }
  return { samples: mixDown(blocks), sampleRate: await track.getSampleRate() };
}
