import type { Translation } from './translation';

export const kioskMessages = {
  pairing_code_invalid: {
    en: 'That pairing code is wrong or has expired.',
    ur: 'یہ کوڈ غلط ہے یا اس کی مدت ختم ہو چکی ہے۔',
  },
  wrong_pin: { en: 'That PIN is wrong.', ur: 'یہ پن غلط ہے۔' },
  badge_for_inactive: {
    en: 'An inactive employee cannot be given a badge.',
    ur: 'غیر فعال ملازم کو بیج نہیں دیا جا سکتا۔',
  },
  no_badges_to_print: {
    en: 'There is no active employee to print a badge for.',
    ur: 'کوئی فعال ملازم نہیں جس کا بیج چھاپا جائے۔',
  },
} satisfies Record<string, Translation>;
