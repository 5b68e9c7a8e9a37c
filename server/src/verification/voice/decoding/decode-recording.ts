import libsamplerate from '@alexanderolsen/libsamplerate-js';
import { BufferSource, Input, MP4, OGG, WAVE, WEBM } from 'mediabunny';
import type { InputAudioTrack, InputFormat } from 'mediabunny';
import { SAMPLE_RATE, checkDuration } from '../recording';
import { decodeAac } from './aac';
import type { MonoAudio } from './mono-audio';
import { decodeOpus } from './opus';
import { decodePcm } from './pcm';

const MEDIA_TYPES = new Map<InputFormat, string>([
  [MP4, 'audio/mp4'],
  [WEBM, 'audio/webm'],
  [OGG, 'audio/ogg'],
  [WAVE, 'audio/wav'],
]);

interface DecodedRecording {
  /** One channel at `SAMPLE_RATE`. */
  audio: Float32Array;
  mediaType: string;
}

/** Rejects with `SampleRefused` past the limit, and with another error if it is unreadable. */
export async function decodeRecording(bytes: Uint8Array): Promise<DecodedRecording> {
  const input = new Input({ source: new BufferSource(bytes), formats: [...MEDIA_TYPES.keys()] });
  try {
    const mediaType = MEDIA_TYPES.get(await input.getFormat());
    const [track, ...others] = await input.getTracks();
    if (!mediaType || !track?.isAudioTrack() || others.length > 0) {
      throw new Error('The file is not a sound recording.');
    }
    if ((await track.getNumberOfChannels()) > 2) {
      throw new Error('The recording is neither mono nor stereo.');
    }
    checkDuration((await track.computeDuration()) - (await track.getFirstTimestamp()));

    const decoded = await decodeTrack(track, bytes);
    if (decoded.samples.length === 0 || !decoded.samples.every(Number.isFinite)) {
      throw new Error('The recording holds no sound.');
    }
    return { audio: await resample(decoded), mediaType };
  } finally {
    input.dispose();
  }
}

async function decodeTrack(track: InputAudioTrack, file: Uint8Array): Promise<MonoAudio> {
  switch (await track.getCodec()) {
    case 'aac':
      return decodeAac(track, file);
    case 'opus':
      return decodeOpus(track);
    default:
      return decodePcm(track);
  }
}

export async function resample({ samples, sampleRate }: MonoAudio): Promise<Float32Array> {
  if (sampleRate === SAMPLE_RATE) return samples;
  const converter = await libsamplerate.create(1, sampleRate, SAMPLE_RATE);
  try {
    return converter.simple(samples);
  } finally {
    converter.destroy();
  }
}
