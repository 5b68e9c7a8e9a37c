import Building from 'lucide-react-native/icons/building';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { i18n } from '../../i18n/i18n';
import type { Area } from '../model';

declare module '../model' {
  interface ScreenParams {
    Company: undefined;
    AuditLog: { action?: string } | undefined;
  }
}

const t = i18n.getFixedT(null, 'company');

export const companyArea: Area = {
  screens: [
    {
      name: 'Company',
      path: 'company',
      audience: ['admin'],
      title: () => t('title'),
      menu: { icon: Building, group: 'settings' },
      load: async () => (await import('../../screens/company/CompanyScreen')).CompanyScreen,
    },
    {
      name: 'AuditLog',
      path: 'audit',
      audience: ['admin'],
      title: () => t('audit.title'),
      menu: { icon: ScrollText, group: 'settings' },
      load: async () => (await import('../../screens/company/AuditLogScreen')).AuditLogScreen,
    },
  ],
};
