import type { PunchType } from '@paband/core/attendance/vocabulary';
import Coffee from 'lucide-react-native/icons/coffee';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Play from 'lucide-react-native/icons/play';
import type { Glyph } from '../../components/icons/Icon';

export const PUNCH_ICONS: Record<PunchType, Glyph> = {
  in: LogIn,
  out: LogOut,
  break_start: Coffee,
  break_end: Play,
};
