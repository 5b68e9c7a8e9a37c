import type { Translation } from './translation';

export const verificationMessages = {
  consent_required: {
    en: "Enrollment needs the employee's consent.",
    ur: 'اندراج کے لیے ملازم کی رضامندی ضروری ہے۔',
  },
  three_samples: {
    en: 'Enrollment needs exactly three photos or recordings.',
    ur: 'اندراج کے لیے پوری تین تصویریں یا ریکارڈنگز درکار ہیں۔',
  },
  one_sample: {
    en: 'Send one photo or recording.',
    ur: 'ایک تصویر یا ریکارڈنگ بھیجیں۔',
  },
  enrollment_failed: {
    en: 'Please take these again. {{faults}}',
    ur: 'براہِ کرم یہ دوبارہ لیں۔ {{faults}}',
  },
  sample_too_large: {
    en: 'A photo may be up to 10 MB and 50 megapixels, and a recording up to 5 MB and 30 seconds.',
    ur: 'تصویر 10 ایم بی اور 50 میگا پکسل تک، اور ریکارڈنگ 5 ایم بی اور 30 سیکنڈ تک ہو سکتی ہے۔',
  },
  leaver_not_enrollable: {
    en: 'Reactivate this employee before enrolling them.',
    ur: 'اندراج سے پہلے اس ملازم کو دوبارہ فعال کریں۔',
  },
} satisfies Record<string, Translation>;
