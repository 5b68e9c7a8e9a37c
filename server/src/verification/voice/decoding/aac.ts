import { createRequire } from 'node:module';
import { getAudioDecoder, type AudioDecoder } from '@humansignal/audio-file-decoder';
import { difference } from 'es-toolkit';
import type { InputAudioTrack } from 'mediabunny';
import { checkDuration } from '../recording';
import type { MonoAudio } from './mono-audio';

const requireHere = createRequire(import.meta.url);
const DECODER_WASM = requireHere.resolve('@humansignal/audio-file-decoder/decode-audio.wasm');
const SAMPLES_PER_PACKET = 1024;
const CRASH_EVENTS = ['uncaughtException', 'unhandledRejection'];

export async function decodeAac(track: InputAudioTrack, file: Uint8Array): Promise<MonoAudio> {
  // The container's timestamps may claim less than its packets hold.
  const { packetCount } = await track.computePacketStats();
  checkDuration((packetCount * SAMPLES_PER_PACKET) / (await track.getSampleRate()));

  const decoder = await openDecoder(file);
  try {
    return { samples: decoder.decodeAudioData(), sampleRate: decoder.sampleRate };
  } finally {
    decoder.dispose();
  }
}

/**
 * The decoder was built for an older Node: it expects CommonJS globals, takes `fetch` to mean a
 * browser, and leaves crash listeners behind that hold its memory. Call it only in a worker.
 */
async function openDecoder(file: Uint8Array): Promise<AudioDecoder> {
  Object.assign(globalThis, {
    require: requireHere,
    __dirname: import.meta.dirname,
    fetch: undefined,
  });

  const thread: NodeJS.EventEmitter = process;
  const earlier = CRASH_EVENTS.flatMap(event => thread.listeners(event));
  try {
    return await getAudioDecoder(DECODER_WASM, new Uint8Array(file).buffer);
  } finally {
    for (const event of CRASH_EVENTS) {
      const added = difference(thread.listeners(event), earlier);
      for (const listener of added) thread.off(event, listener as () => void);
    }
  }
}
