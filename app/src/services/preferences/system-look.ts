import { Appearance, I18nManager } from 'react-native';
import type { SystemLook } from './types';

export const systemLook: SystemLook = {
  apply({ scheme, language }) {
    Appearance.setColorScheme(scheme);
    I18nManager.allowRTL(language === 'ur');
    I18nManager.forceRTL(language === 'ur');
  },
  isRightToLeft: () => I18nManager.isRTL,
  textZoom: 1,
};
