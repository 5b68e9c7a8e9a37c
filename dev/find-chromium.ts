import { findPrograms } from './find-program';

/** The machine's own Chromium. Without one, Playwright uses the one that it downloads. */
export function findChromium(): string | undefined {
  return findPrograms('chromium', 'chromium-browser', 'google-chrome')[0];
}
