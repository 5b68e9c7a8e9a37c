import type { DevicePlatform } from '@paband/core/attendance/vocabulary';

export interface Device {
  platform: DevicePlatform;
  /** Only a suggestion: iOS says just "iPad", and a browser gives an empty one. */
  name(): Promise<string>;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  /** Turns the screen fully up, where that is possible, until the returned function is called. */
  brighten(): () => void;
  /** Keeps Android's back button from closing the app, until the returned function is called. */
  holdBackButton(): () => void;
  playTone(tone: 'success' | 'failure'): void;
}
