import type { Translation } from './translation';

export const scheduleMessages = {
  break_range: { en: 'Enter a break from 0 to 240 minutes.', ur: 'وقفہ 0 سے 240 منٹ تک لکھیں۔' },
  grace_range: { en: 'Enter from 0 to 60 minutes.', ur: '0 سے 60 منٹ تک لکھیں۔' },
  weekday_range: {
    en: 'Weekdays run from 0 (Sunday) to 6.',
    ur: 'ہفتے کے دن 0 (اتوار) سے 6 تک ہیں۔',
  },
  rotation_days_range: { en: 'Enter from 1 to 366 days.', ur: '1 سے 366 دن تک لکھیں۔' },
} satisfies Record<string, Translation>;
