import { readFileSync } from 'node:fs';
import type { BrowserContext } from '@playwright/test';

export interface FakeMicrophone {
  /** The next recording hears this WAV file. */
  say(file: string): void;
}

// As with the camera, Chromium's permission checks stay in use and only the sound is ours.
function replaceSound() {
  const { mediaDevices } = navigator;
  if (!mediaDevices) return;
  const open = mediaDevices.getUserMedia.bind(mediaDevices);
  const { microphoneSound } = window as unknown as { microphoneSound(): Promise<string> };

  mediaDevices.getUserMedia = async constraints => {
    const real = await open(constraints);
    if (!constraints?.audio) return real;
    real.getTracks().forEach(track => track.stop());

    const audio = new AudioContext();
    const bytes = Uint8Array.from(atob(await microphoneSound()), letter => letter.charCodeAt(0));
    const buffer = await audio.decodeAudioData(bytes.buffer);
    const voice = new AudioBufferSourceNode(audio, { buffer });
    const microphone = audio.createMediaStreamDestination();
    voice.connect(microphone);
    voice.start(audio.currentTime + 0.5);
    return microphone.stream;
  };
}

export async function attachMicrophone(context: BrowserContext): Promise<FakeMicrophone> {
  let sound = '';
  await context.exposeFunction('microphoneSound', () => sound);
  await context.addInitScript(replaceSound);
  return { say: file => void (sound = readFileSync(file, 'base64')) };
}
