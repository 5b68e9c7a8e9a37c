import type { Translation } from './translation';

export const timesheetMessages = {
  already_decided: {
    en: 'Someone has already decided on this.',
    ur: 'اس کا فیصلہ پہلے ہی ہو چکا ہے۔',
  },
  time_not_reached: { en: 'That time has not come yet.', ur: 'یہ وقت ابھی آیا نہیں۔' },
  until_not_later: {
    en: 'The end must be after the start.',
    ur: 'اختتام کا وقت شروع کے بعد ہونا چاہیے۔',
  },
  still_being_checked: {
    en: 'This punch is still being checked. Try again later.',
    ur: 'اس حاضری کی جانچ ابھی جاری ہے۔ بعد میں کوشش کریں۔',
  },
  date_implausible: {
    en: "The device's date was wrong. Enter the right time instead.",
    ur: 'ڈیوائس کی تاریخ غلط تھی۔ اس کی جگہ درست وقت درج کریں۔',
  },
  accepted_despite: {
    en: 'Accepted by a manager (was: {{cause}})',
    ur: 'مینیجر نے قبول کی (پہلے: {{cause}})',
  },
  nothing_to_confirm: {
    en: 'This day no longer needs checking.',
    ur: 'اس دن کو اب جانچ کی ضرورت نہیں۔',
  },

  sequence_outside_day: {
    en: "That time is too far from this day's shift.",
    ur: 'یہ وقت اس دن کی شفٹ سے بہت دور ہے۔',
  },
  sequence_duplicate: {
    en: 'The same punch is already recorded at {{time}}.',
    ur: 'یہی حاضری {{time}} پر پہلے سے درج ہے۔',
  },
  sequence_already_in: {
    en: 'At {{time}} this person was already clocked in.',
    ur: '{{time}} پر اس ملازم کی آمد پہلے سے درج تھی۔',
  },
  sequence_not_in: {
    en: 'At {{time}} this person was not clocked in. A clock-in must come first.',
    ur: '{{time}} پر یہ ملازم ڈیوٹی پر درج نہیں تھا۔ پہلے آمد درج ہونی چاہیے۔',
  },
  sequence_on_break: {
    en: 'At {{time}} this person was on a break. The break must end first.',
    ur: '{{time}} پر یہ ملازم وقفے پر تھا۔ پہلے وقفہ ختم ہونا چاہیے۔',
  },
  sequence_not_on_break: {
    en: 'At {{time}} this person was not on a break.',
    ur: '{{time}} پر یہ ملازم وقفے پر نہیں تھا۔',
  },
  sequence_displaces_punch: {
    en: 'The punch at {{time}} would stop counting. Change or void that one instead.',
    ur: 'اس سے {{time}} والی حاضری شمار نہیں ہو گی۔ اس کے بجائے اسی کو بدلیں یا کالعدم کریں۔',
  },
} satisfies Record<string, Translation>;
