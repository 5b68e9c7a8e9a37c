import type { Device } from './types';

const NOTES_HZ = { success: [880, 1320], failure: [330, 220] };
const NOTE_SECONDS = 0.16;

let audio: AudioContext | undefined;

/** Refused in a hidden tab and on a low battery, and then the screen sleeps as usual. */
function requestWakeLock(): Promise<WakeLockSentinel | undefined> {
  return navigator.wakeLock.request().catch(() => undefined);
}

export const device: Device = {
  platform: 'web',
  name: () => Promise.resolve(''),

  keepAwake() {
    if (!('wakeLock' in navigator)) return () => undefined;
    let lock = requestWakeLock();
    // The browser takes the lock back whenever the tab is hidden.
    const renew = (): void => {
      if (!document.hidden) lock = requestWakeLock();
    };
    document.addEventListener('visibilitychange', renew);
    return () => {
      document.removeEventListener('visibilitychange', renew);
      void lock.then(held => held?.release());
    };
  },

  brighten: () => () => undefined,

  holdBackButton: () => () => undefined,

  playTone(tone) {
    audio ??= new AudioContext();
    void audio.resume();
    const start = audio.currentTime;
    const oscillator = audio.createOscillator();
    NOTES_HZ[tone].forEach((hertz, index) => {
      oscillator.frequency.setValueAtTime(hertz, start + index * NOTE_SECONDS);
    });
    oscillator.connect(new GainNode(audio, { gain: 0.3 })).connect(audio.destination);
    oscillator.start(start);
    oscillator.stop(start + NOTES_HZ[tone].length * NOTE_SECONDS);
  },
};
