import { Platform } from 'react-native';
import { systemLook } from '../../services/preferences/system-look';
import { TEXT_VARIANTS } from '../../themes/typography';

/** Safari on an iPhone zooms the page when a field with smaller text than 16 takes focus. */
export const INPUT_TEXT_SIZE =
  Platform.OS === 'web' ? 16 * systemLook.textZoom : TEXT_VARIANTS.label.size;
