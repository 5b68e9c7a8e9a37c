import FilePen from 'lucide-react-native/icons/file-pen';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { i18n } from '../../i18n/i18n';
import { CorrectionsBadge, ReviewBadge } from '../../screens/review/MenuBadges';
import type { Area } from '../model';

declare module '../model' {
  interface ScreenParams {
    Board: { date?: string; locationId?: string; employeeId?: string; group?: string } | undefined;
    Review: { view?: string; employeeId?: string; from?: string; to?: string } | undefined;
    Corrections: { status?: string; employeeId?: string } | undefined;
  }
}

const t = i18n.getFixedT(null, 'review');

export const reviewArea: Area = {
  screens: [
    {
      name: 'Board',
      path: 'board',
      audience: ['admin', 'manager'],
      title: () => t('board.title'),
      menu: { icon: LayoutDashboard, group: 'attendance' },
      load: async () => (await import('../../screens/review/BoardScreen')).BoardScreen,
    },
    {
      name: 'Review',
      path: 'review',
      audience: ['admin', 'manager'],
      title: () => t('queue.title'),
      menu: { icon: ShieldAlert, group: 'attendance', badge: ReviewBadge },
      load: async () => (await import('../../screens/review/ReviewScreen')).ReviewScreen,
    },
    {
      name: 'Corrections',
      path: 'corrections',
      audience: ['admin', 'manager'],
      title: () => t('inbox.title'),
      menu: { icon: FilePen, group: 'attendance', badge: CorrectionsBadge },
      load: async () => (await import('../../screens/review/CorrectionsScreen')).CorrectionsScreen,
    },
  ],
};
