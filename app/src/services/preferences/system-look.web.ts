import { PALETTES } from '../../themes/theme';
import type { SystemLook } from './types';

const USUAL_FONT_SIZE = 16;
const root = document.documentElement;

export const systemLook: SystemLook = {
  apply({ scheme, language }) {
    const { page, success } = PALETTES[scheme];
    root.lang = language;
    root.dir = language === 'ur' ? 'rtl' : 'ltr';
    root.style.colorScheme = scheme;
    root.style.backgroundColor = page;
    root.style.setProperty('--focus-ring', success);
    document.querySelector('meta[name=theme-color]')?.setAttribute('content', page);
  },
  isRightToLeft: language => language === 'ur',
  textZoom: Math.max(1, parseFloat(getComputedStyle(root).fontSize) / USUAL_FONT_SIZE),
};
