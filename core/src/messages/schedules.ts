import type { Translation } from './translation';

export const scheduleMessages = {
  break_range: { en: 'Enter a break from 0 to 720 minutes.', ur: 'وقفہ 0 سے 720 منٹ تک لکھیں۔' },
  grace_range: { en: 'Enter from 0 to 60 minutes.', ur: '0 سے 60 منٹ تک لکھیں۔' },
  weekday_range: {
    en: 'Weekdays run from 0 (Sunday) to 6.',
    ur: 'ہفتے کے دن 0 (اتوار) سے 6 تک ہیں۔',
  },
  rotation_days_range: { en: 'Enter from 1 to 366 days.', ur: '1 سے 366 دن تک لکھیں۔' },
  gap_outside_shift: {
    en: 'The gap must start after the shift starts, and end before it ends.',
    ur: 'درمیانی وقفہ شفٹ شروع ہونے کے بعد شروع، اور شفٹ ختم ہونے سے پہلے ختم ہونا چاہیے۔',
  },
  break_too_long: {
    en: 'The break must be shorter than the shift.',
    ur: 'وقفہ شفٹ سے چھوٹا ہونا چاہیے۔',
  },
  override_repeated: {
    en: 'This weekday already has its own hours.',
    ur: 'اس دن کے الگ اوقات پہلے سے درج ہیں۔',
  },
  override_on_day_off: {
    en: 'This is a day off. Make it a working day, or remove its hours.',
    ur: 'یہ آرام کا دن ہے۔ اسے کام کا دن بنائیں یا اس کے اوقات ہٹا دیں۔',
  },
  schedule_archived: {
    en: '{{name}} is archived. Restore it, or choose another schedule.',
    ur: '{{name}} آرکائیو میں ہے۔ اسے بحال کریں یا کوئی اور شیڈول چنیں۔',
  },
  schedule_or_rotation: {
    en: 'Give only one: a schedule, a rotation or days off.',
    ur: 'شیڈول، باری یا آرام کے دنوں میں سے صرف ایک دیں۔',
  },
  rotation_too_short: {
    en: 'A rotation needs at least two steps.',
    ur: 'باری میں کم از کم دو مرحلے ہونے چاہییں۔',
  },
  rotation_all_off: {
    en: 'Choose a schedule for at least one step.',
    ur: 'کم از کم ایک مرحلے کے لیے شیڈول چنیں۔',
  },
  first_cannot_be_undone: {
    en: 'There is nothing earlier to go back to. Make a new change instead.',
    ur: 'اس سے پہلے کچھ نہیں جس پر واپس جایا جائے۔ اس کے بجائے نئی تبدیلی کریں۔',
  },
  alters_finalized_day: {
    en: 'This would change the finalized hours of {{name}} on {{date}}. Leave a day between that date and the change.',
    ur: 'اس سے {{name}} کے {{date}} کے حتمی گھنٹے بدل جائیں گے۔ اس تاریخ اور تبدیلی کے درمیان ایک دن چھوڑ دیں۔',
  },
  holiday_days_range: { en: 'Enter from 1 to 14 days.', ur: '1 سے 14 دن تک لکھیں۔' },
  holiday_exists: {
    en: '{{date}} is already a holiday: {{name}}.',
    ur: '{{date}} کو پہلے سے تعطیل ہے: {{name}}۔',
  },
  leave_overlaps: {
    en: 'Leave from {{from}} to {{to}} is already approved. Choose other dates, or have it cancelled first.',
    ur: '{{from}} سے {{to}} تک کی چھٹی پہلے سے منظور ہے۔ دوسری تاریخیں چنیں یا پہلے اسے منسوخ کروائیں۔',
  },
  leave_already_requested: {
    en: 'A request for {{from}} to {{to}} is still waiting. It must be decided or withdrawn first.',
    ur: '{{from}} سے {{to}} تک کی درخواست ابھی زیرِ غور ہے۔ پہلے اس کا فیصلہ ہو یا اسے واپس لیا جائے۔',
  },
  leave_not_pending: {
    en: 'This request has already been decided or withdrawn.',
    ur: 'اس درخواست کا فیصلہ ہو چکا ہے یا یہ واپس لی جا چکی ہے۔',
  },
  leave_not_approved: {
    en: 'Only approved leave can be cancelled.',
    ur: 'صرف منظور شدہ چھٹی منسوخ ہو سکتی ہے۔',
  },
} satisfies Record<string, Translation>;
