import type { ShiftHours } from '@paband/core/schedules/model';
import type { RosterDay, RosterKind } from '@paband/core/schedules/roster';
import Flag from 'lucide-react-native/icons/flag';
import Minus from 'lucide-react-native/icons/minus';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Sunset from 'lucide-react-native/icons/sunset';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { Glyph } from '../../components/icons/Icon';
import { type Colors, tint, type Tone } from '../../themes/colors';

const DAY_TONES: Record<RosterKind, Tone> = {
  shift: 'success',
  leave: 'warning',
  holiday: 'muted',
  off: 'muted',
  not_employed: 'muted',
};

/** The sky at the shift's start, which tells mornings, evenings and nights apart without reading. */
export function shiftIcon({ start, end }: ShiftHours): Glyph {
  if (start === end) return SunMoon;
  if (start < '04:00' || start >= '18:00') return Moon;
  return start < '13:00' ? Sun : Sunset;
}

export function dayLook({ kind, hours }: RosterDay): { icon: Glyph; color: Tone } {
  const color = DAY_TONES[kind];
  if (hours) return { icon: shiftIcon(hours), color };
  if (kind === 'leave') return { icon: TreePalm, color };
  return { icon: kind === 'holiday' ? Flag : Minus, color };
}

export function dayGround({ kind }: RosterDay, colors: Colors): string | undefined {
  return kind === 'off' || kind === 'not_employed' ? undefined : tint(colors[DAY_TONES[kind]]);
}
