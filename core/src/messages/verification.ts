import type { Translation } from './translation';

export const verificationMessages = {
  consent_required: {
    en: "Enrollment needs the employee's consent.",
    ur: 'اندراج کے لیے ملازم کی رضامندی ضروری ہے۔',
  },
} satisfies Record<string, Translation>;
