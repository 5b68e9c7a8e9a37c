import type { RecordVoice } from './types';

// A browser's clean-up for calls reshapes the very voice that is to be recognised.
const PLAIN_MONO = { channelCount: 1, echoCancellation: false, noiseSuppression: false };

export const recordVoice: RecordVoice = async whileRecording => {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: PLAIN_MONO });
  try {
    const recorder = new MediaRecorder(stream, { audioBitsPerSecond: 48_000 });
    const recorded = new Promise<Blob>(resolve => {
      recorder.ondataavailable = ({ data }) => resolve(data);
    });
    recorder.start();
    await whileRecording();
    recorder.stop();
    const blob = await recorded;
    return {
      bytes: new Uint8Array(await blob.arrayBuffer()),
      mediaType: blob.type.replace(/;.*/, ''),
    };
  } finally {
    for (const track of stream.getTracks()) track.stop();
  }
};
