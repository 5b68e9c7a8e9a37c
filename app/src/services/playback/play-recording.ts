import { createSound } from 'react-native-nitro-sound';
import { makeScratchFolder } from '../files/scratch';
import type { PlayRecording } from './types';

export const playRecording: PlayRecording = async ({ bytes, mediaType }, stop) => {
  const folder = await makeScratchFolder();
  const sound = createSound();
  try {
    // iOS picks its decoder by the file's extension.
    const file = await folder.write(mediaType.replace('/', '.'), bytes);
    if (stop.aborted) return;
    await new Promise((resolve, reject) => {
      stop.addEventListener('abort', resolve);
      sound.addPlaybackEndListener(resolve);
      sound.startPlayer(file).catch(reject);
    });
    await sound.stopPlayer();
  } finally {
    sound.removePlaybackEndListener();
    await folder.remove();
  }
};
