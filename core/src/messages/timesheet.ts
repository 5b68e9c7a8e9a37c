import type { Translation } from './translation';

export const timesheetMessages = {
  already_decided: {
    en: 'Someone has already decided on this.',
    ur: 'اس کا فیصلہ پہلے ہی ہو چکا ہے۔',
  },
} satisfies Record<string, Translation>;
