import { SampleRefused } from '../matcher';
import { workerTask } from '../worker-task';
import { readBackgroundModel } from './background-model';
import { decodeRecording } from './decoding/decode-recording';
import { speechFeatures } from './features';
import type { Heard, HeardRecording } from './voice-task';
import { voiceprint } from './voiceprint';

const MIN_SPEECH_FRAMES = 80;

const { mixture } = readBackgroundModel(import.meta.dirname);

interface Hearing {
  recording: HeardRecording;
  speech: Float32Array[];
}

async function hear(bytes: Uint8Array): Promise<Hearing> {
  const decoded = await decodeRecording(bytes).catch((error: unknown) => {
    if (error instanceof SampleRefused) throw error;
    return null;
  });
  if (!decoded) return { recording: { problem: 'unreadable', keep: null }, speech: [] };

  const keep = { bytes, mediaType: decoded.mediaType };
  const speech = speechFeatures(decoded.audio);
  if (speech.length < MIN_SPEECH_FRAMES)
    return { recording: { problem: 'too_short', keep }, speech };
  return { recording: { problem: null, keep, template: voiceprint(mixture, speech) }, speech };
}

export default workerTask(async (samples: Uint8Array[]): Promise<Heard> => {
  const hearings: Hearing[] = [];
  for (const sample of samples) hearings.push(await hear(sample));
  const speech = hearings.flatMap(hearing => hearing.speech);
  return {
    recordings: hearings.map(hearing => hearing.recording),
    template: voiceprint(mixture, speech),
  };
});
