import { toBlob } from '../files/to-blob';
import type { PlayRecording } from './types';

export const playRecording: PlayRecording = async (recording, stop) => {
  if (stop.aborted) return;
  const audio = new Audio(URL.createObjectURL(toBlob(recording)));
  try {
    await new Promise((resolve, reject) => {
      stop.addEventListener('abort', resolve);
      audio.addEventListener('ended', resolve);
      audio.addEventListener('error', reject);
      audio.play().catch(reject);
    });
  } finally {
    audio.pause();
    URL.revokeObjectURL(audio.src);
  }
};
