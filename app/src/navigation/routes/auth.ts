import { i18n } from '../../i18n/i18n';
import { AccountWatcher } from '../../screens/auth/AccountWatcher';
import type { Area } from '../model';

declare module '../model' {
  interface ScreenParams {
    SignIn: undefined;
    SignUp: undefined;
    AcceptInvite: undefined;
    RequestReset: undefined;
    ConfirmReset: undefined;
  }
}

const t = i18n.getFixedT(null, 'auth');
const audience = ['signedOut'] as const;

export const authArea: Area = {
  companion: { audience: ['admin', 'manager', 'employee'], component: AccountWatcher },
  screens: [
    {
      name: 'SignIn',
      path: 'sign-in',
      audience,
      title: () => t('signIn.title'),
      load: async () => (await import('../../screens/auth/SignInScreen')).SignInScreen,
    },
    {
      name: 'SignUp',
      path: 'sign-up',
      audience,
      title: () => t('signUp.title'),
      load: async () => (await import('../../screens/auth/SignUpScreen')).SignUpScreen,
    },
    {
      name: 'AcceptInvite',
      path: 'invite',
      audience,
      title: () => t('invite.title'),
      load: async () => (await import('../../screens/auth/AcceptInviteScreen')).AcceptInviteScreen,
    },
    {
      name: 'RequestReset',
      path: 'forgot',
      audience,
      title: () => t('forgot.title'),
      load: async () => (await import('../../screens/auth/RequestResetScreen')).RequestResetScreen,
    },
    {
      name: 'ConfirmReset',
      path: 'reset',
      audience,
      title: () => t('reset.title'),
      load: async () => (await import('../../screens/auth/ConfirmResetScreen')).ConfirmResetScreen,
    },
  ],
};
