import type { Translation } from './translation';

export const kioskMessages = {
  pairing_code_invalid: {
    en: 'That pairing code is wrong or has expired.',
    ur: 'یہ کوڈ غلط ہے یا اس کی مدت ختم ہو چکی ہے۔',
  },
} satisfies Record<string, Translation>;
