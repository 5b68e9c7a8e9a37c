import { EncodedPacketSink, type InputAudioTrack } from 'mediabunny';
import { OpusDecoder } from 'opus-decoder';
import { SAMPLE_RATE, checkDuration } from '../recording';
import { mixDown, type Block, type MonoAudio } from './mono-audio';

export async function decodeOpus(track: InputAudioTrack): Promise<MonoAudio> {
  const channels = await track.getNumberOfChannels();
  const decoder = new OpusDecoder({ sampleRate: SAMPLE_RATE, channels });
  await decoder.ready;
  try {
    const blocks: Block[] = [];
    let seconds = 0;
    for await (const packet of new EncodedPacketSink(track).packets()) {
      const { samplesDecoded, channelData } = decoder.decodeFrame(packet.data);
      blocks.push({ length: samplesDecoded, channels: channelData });
      // The container's timestamps may claim less than its packets hold.
      seconds += samplesDecoded / SAMPLE_RATE;
      checkDuration(seconds);
    }
    return { samples: mixDown(blocks), sampleRate: SAMPLE_RATE };
  } finally {
    decoder.free();
  }
}
