import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Tone } from '../../themes/colors';
import type { Glyph } from '../icons/Icon';

export const TONE_ICONS: Record<Tone, Glyph> = {
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
  muted: Info,
};
