import type { Sample } from '../files/types';

/**
 * Records in mono. `whileRecording` is called once the microphone is live, and the recording ends
 * when its promise resolves.
 */
export type RecordVoice = (whileRecording: () => Promise<void>) => Promise<Sample>;
