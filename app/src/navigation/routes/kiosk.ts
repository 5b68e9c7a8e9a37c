import QrCode from 'lucide-react-native/icons/qr-code';
import Tablet from 'lucide-react-native/icons/tablet';
import { i18n } from '../../i18n/i18n';
import { FormerKiosk } from '../../screens/kiosk/FormerKiosk';
import type { Area } from '../model';

declare module '../model' {
  interface ScreenParams {
    PairKiosk: undefined;
    Kiosk: undefined;
    Kiosks: undefined;
    PrintBadges: undefined;
    Badge: { id: string };
    MyBadge: undefined;
  }
}

const t = i18n.getFixedT(null, 'kiosk');

export const kioskArea: Area = {
  companion: {
    audience: ['signedOut', 'kiosk', 'admin', 'manager', 'employee'],
    component: FormerKiosk,
  },
  screens: [
    {
      name: 'PairKiosk',
      path: 'pair',
      audience: ['signedOut'],
      title: () => t('pair.title'),
      load: async () =>
        (await import('../../screens/kiosk/devices/PairKioskScreen')).PairKioskScreen,
    },
    {
      name: 'Kiosk',
      path: 'kiosk',
      audience: ['kiosk'],
      title: () => t('mode.title'),
      load: async () => (await import('../../screens/kiosk/mode/KioskScreen')).KioskScreen,
    },
    {
      name: 'Kiosks',
      path: 'kiosks',
      audience: ['admin'],
      title: () => t('list.title'),
      menu: { icon: Tablet, group: 'people' },
      load: async () => (await import('../../screens/kiosk/devices/KiosksScreen')).KiosksScreen,
    },
    {
      name: 'PrintBadges',
      path: 'kiosks/badges',
      audience: ['admin'],
      title: () => t('print.title'),
      load: async () =>
        (await import('../../screens/kiosk/badges/PrintBadgesScreen')).PrintBadgesScreen,
    },
    {
      name: 'Badge',
      path: 'employees/:id/badge',
      audience: ['admin'],
      title: () => t('badge.title'),
      load: async () => (await import('../../screens/kiosk/badges/BadgeScreen')).BadgeScreen,
    },
    {
      name: 'MyBadge',
      path: 'my-badge',
      audience: ['staff'],
      title: () => t('mine.title'),
      menu: { icon: QrCode, group: 'me' },
      load: async () => (await import('../../screens/kiosk/badges/MyBadgeScreen')).MyBadgeScreen,
    },
  ],
};
