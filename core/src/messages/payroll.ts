import type { Translation } from './translation';

export const payrollMessages = {
  multiplier_range: { en: 'Enter a multiplier from 1 to 3.', ur: '1 سے 3 گنا تک لکھیں۔' },
  cutoff_range: { en: 'Enter a day from 1 to 28.', ur: '1 سے 28 تک کوئی تاریخ لکھیں۔' },
} satisfies Record<string, Translation>;
