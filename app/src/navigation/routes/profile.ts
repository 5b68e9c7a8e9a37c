import CircleUser from 'lucide-react-native/icons/circle-user';
import { i18n } from '../../i18n/i18n';
import type { Area } from '../model';

declare module '../model' {
  interface ScreenParams {
    Profile: undefined;
    Password: undefined;
    Privacy: undefined;
  }
}

const t = i18n.getFixedT(null, 'profile');
const audience = ['admin', 'manager', 'employee'] as const;

export const profileArea: Area = {
  screens: [
    {
      name: 'Profile',
      path: 'profile',
      audience,
      title: () => t('title'),
      menu: { icon: CircleUser, group: 'settings' },
      load: async () => (await import('../../screens/profile/ProfileScreen')).ProfileScreen,
    },
    {
      name: 'Password',
      path: 'profile/password',
      audience,
      title: () => t('password.title'),
      load: async () => (await import('../../screens/profile/PasswordScreen')).PasswordScreen,
    },
    {
      name: 'Privacy',
      path: 'profile/privacy',
      audience,
      title: () => t('privacy.title'),
      load: async () => (await import('../../screens/profile/PrivacyScreen')).PrivacyScreen,
    },
  ],
};
