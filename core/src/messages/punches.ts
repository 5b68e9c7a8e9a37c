import type { PunchReason, SampleHint } from '../attendance/vocabulary';
import type { Translation } from './translation';

export const punchMessages = {
  no_match: { en: 'that did not match', ur: 'شناخت نہیں ہو سکی' },
  matcher_unavailable: { en: 'waiting to be checked', ur: 'جانچ کا انتظار ہے' },
  duplicate: { en: 'already recorded', ur: 'پہلے ہی درج ہے' },
  bad_sequence: {
    en: 'out of order with the other punches',
    ur: 'باقی حاضریوں کی ترتیب کے مطابق نہیں',
  },
  outside_geofence: { en: 'outside work location', ur: 'کام کی جگہ سے باہر' },
  no_location: { en: 'no location; use the kiosk', ur: 'لوکیشن نہیں ملی؛ کیوسک استعمال کریں' },
  low_accuracy: { en: 'location not accurate enough', ur: 'لوکیشن کافی درست نہیں' },
  mock_location: { en: 'location set by another app', ur: 'لوکیشن کسی اور ایپ نے بدلی ہے' },
  in_future: { en: "the device's clock is ahead", ur: 'ڈیوائس کی گھڑی آگے ہے' },
  too_old: { en: 'more than 72 hours old', ur: '72 گھنٹے سے زیادہ پرانی' },
  not_enrolled: { en: 'face or voice not enrolled yet', ur: 'چہرہ یا آواز ابھی درج نہیں' },
  sample_missing: { en: 'photo or recording missing', ur: 'تصویر یا ریکارڈنگ موجود نہیں' },
  matcher_refused: {
    en: 'photo or recording too large to check',
    ur: 'تصویر یا ریکارڈنگ جانچ کے لیے بہت بڑی ہے',
  },
  invalid_badge: { en: 'badge not valid', ur: 'بیج درست نہیں' },
  browser_not_allowed: {
    en: 'punches from a browser are switched off',
    ur: 'براؤزر سے حاضری بند ہے',
  },
  period_locked: { en: 'period locked', ur: 'تنخواہ کی مدت بند ہو چکی ہے' },
  invalid: {
    en: 'unreadable, or made after access ended',
    ur: 'پڑھی نہیں جا سکی، یا اجازت ختم ہونے کے بعد لگائی گئی',
  },
  voided: { en: 'voided by a manager', ur: 'مینیجر نے کالعدم کر دی' },

  unreadable: { en: 'that could not be read', ur: 'یہ پڑھا نہیں جا سکا' },
  no_face: { en: 'no face in the photo', ur: 'تصویر میں چہرہ نہیں' },
  too_dark: { en: 'too dark', ur: 'اندھیرا زیادہ ہے' },
  blurred: { en: 'the photo is blurred', ur: 'تصویر دھندلی ہے' },
  too_far: { en: 'too far from the camera', ur: 'کیمرے سے بہت دور' },
  too_short: { en: 'too little speech was heard', ur: 'آواز بہت کم سنائی دی' },
} satisfies Record<PunchReason | SampleHint, Translation>;
