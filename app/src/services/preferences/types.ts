import type { Language } from '@paband/core/messages/translation';
import type { ColorScheme } from '../../themes/theme';

export interface Preferences {
  scheme: ColorScheme;
  language: Language;
}

/** The parts of the look that the phone or browser draws: direction, pickers, scroll bars. */
export interface SystemLook {
  apply(preferences: Preferences): void;
  /** The direction in force now, which on a phone follows the language only after a restart. */
  isRightToLeft(language: Language): boolean;
  /** The reader's text size, where the app must apply it. A phone enlarges text by itself. */
  textZoom: number;
}
