import Clock from 'lucide-react-native/icons/clock';
import { i18n } from '../../i18n/i18n';
import { ClockCompanion } from '../../screens/clock/ClockCompanion';
import { PunchDisc } from '../../screens/clock/PunchDisc';
import type { Area } from '../model';

declare module '../model' {
  interface ScreenParams {
    Clock: undefined;
  }
}

const t = i18n.getFixedT(null, 'clock');

export const clockArea: Area = {
  screens: [
    {
      name: 'Clock',
      path: 'clock',
      audience: ['staff'],
      title: () => t('title'),
      menu: { icon: Clock, group: 'me' },
      load: async () => (await import('../../screens/clock/ClockScreen')).ClockScreen,
    },
  ],
  punchDisc: PunchDisc,
  companion: { audience: ['staff'], component: ClockCompanion },
};
