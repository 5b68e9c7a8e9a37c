import type { BiometricKind } from '@paband/core/attendance/vocabulary';
import { i18n } from '../../i18n/i18n';
import type { Area } from '../model';

declare module '../model' {
  interface ScreenParams {
    Enroll: { id: string; kind: BiometricKind };
  }
}

const t = i18n.getFixedT(null, 'verification');

export const verificationArea: Area = {
  screens: [
    {
      name: 'Enroll',
      path: 'employees/:id/enroll/:kind',
      audience: ['admin'],
      title: () => t('title'),
      load: async () => (await import('../../screens/verification/EnrollScreen')).EnrollScreen,
    },
  ],
};
