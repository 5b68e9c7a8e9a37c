import type { Translation } from './translation';

export const payrollMessages = {
  multiplier_range: { en: 'Enter a multiplier from 1 to 3.', ur: '1 سے 3 گنا تک لکھیں۔' },
  cutoff_range: { en: 'Enter a day from 1 to 28.', ur: '1 سے 28 تک کوئی تاریخ لکھیں۔' },
  amount_range: {
    en: 'Enter whole rupees, from Rs 1 to Rs 100,000,000.',
    ur: 'پورے روپے لکھیں، ایک روپے سے دس کروڑ تک۔',
  },
  line_saved_already: {
    en: 'This line was saved before you changed it. Remove it from the list, then add it anew.',
    ur: 'یہ مد آپ کی تبدیلی سے پہلے محفوظ ہو چکی تھی۔ اسے فہرست سے ہٹا کر دوبارہ شامل کریں۔',
  },
  shift_not_ended: {
    en: 'This period can be finalized once its last shift has ended.',
    ur: 'یہ مدت اپنی آخری شفٹ ختم ہونے کے بعد حتمی ہو سکے گی۔',
  },
  stint_open: {
    en: 'Someone is still clocked in on a day of this period. They must clock out first.',
    ur: 'اس مدت کے کسی دن کی ڈیوٹی ابھی جاری ہے۔ پہلے روانگی درج ہونی چاہیے۔',
  },
  warnings_unacknowledged: {
    en: 'This period has warnings. Settle them, or acknowledge them to finalize.',
    ur: 'اس مدت میں انتباہات ہیں۔ انہیں حل کریں، یا تسلیم کر کے حتمی کریں۔',
  },
  figures_changed: {
    en: 'The figures have changed since the preview. Check them again, then finalize.',
    ur: 'جائزے کے بعد حساب بدل گیا ہے۔ دوبارہ دیکھ کر حتمی کریں۔',
  },
} satisfies Record<string, Translation>;
