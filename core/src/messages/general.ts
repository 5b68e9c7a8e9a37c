import type { Translation } from './translation';

export const generalMessages = {
  required: { en: 'Fill this in.', ur: 'یہ خانہ پُر کریں۔' },
  invalid_value: { en: 'This is not the right kind of value.', ur: 'یہ اندراج درست قسم کا نہیں۔' },
  not_a_choice: { en: 'Choose one from the list.', ur: 'فہرست میں سے ایک چنیں۔' },
  choose_one: { en: 'Choose at least one.', ur: 'کم از کم ایک چنیں۔' },
  too_long: { en: 'This is too long.', ur: 'یہ بہت لمبا ہے۔' },
  too_many: { en: 'These are too many at once.', ur: 'ایک وقت میں یہ بہت زیادہ ہیں۔' },
  date_format: {
    en: 'Enter a real date, such as 2027-01-31.',
    ur: 'درست تاریخ لکھیں: سال، مہینہ اور دن۔',
  },
  month_format: { en: 'Enter a month, such as 2027-01.', ur: 'سال اور مہینہ لکھیں۔' },
  time_format: { en: 'Enter a time, such as 09:00.', ur: 'وقت لکھیں، مثلاً 09:00۔' },
  instant_format: {
    en: 'Give a date and time with its zone, such as 2027-01-31T09:00:00+05:00.',
    ur: 'تاریخ اور وقت، ٹائم زون کے ساتھ دیں۔',
  },
  range_backwards: {
    en: 'The last date cannot be before the first.',
    ur: 'آخری تاریخ پہلی تاریخ سے پہلے نہیں ہو سکتی۔',
  },
  range_too_long: { en: 'Choose 366 days or fewer.', ur: 'زیادہ سے زیادہ 366 دن چنیں۔' },
  limit_range: { en: 'Ask for 1 to 500 rows.', ur: '1 سے 500 تک سطریں مانگیں۔' },
  cursor_invalid: {
    en: 'Use the nextCursor of an earlier answer.',
    ur: 'فہرست دوبارہ شروع سے کھولیں۔',
  },
  email_format: { en: 'Enter a valid e-mail address.', ur: 'درست ای میل پتہ لکھیں۔' },
  cnic_format: { en: 'A CNIC has 13 digits.', ur: 'شناختی کارڈ نمبر 13 ہندسوں کا ہوتا ہے۔' },
  mobile_format: {
    en: 'Enter a mobile number, such as 0300 1234567.',
    ur: 'موبائل نمبر لکھیں، مثلاً 03001234567۔',
  },
  code_format: { en: 'The code has 8 letters and digits.', ur: 'کوڈ 8 حروف اور ہندسوں کا ہے۔' },
  pin_format: { en: 'The PIN has 6 digits.', ur: 'پن 6 ہندسوں کا ہوتا ہے۔' },
  password_short: { en: 'Use at least 8 characters.', ur: 'کم از کم 8 حروف رکھیں۔' },

  invalid_input: { en: 'Some fields need correcting.', ur: 'کچھ خانے درست کرنے ہیں۔' },
  unreadable_request: { en: 'The request could not be read.', ur: 'درخواست پڑھی نہیں جا سکی۔' },
  too_large: { en: 'That is too large to send.', ur: 'یہ بھیجنے کے لیے بہت بڑا ہے۔' },
  too_many_megabytes: {
    en: 'Send at most {{megabytes}} MB at once.',
    ur: 'ایک وقت میں زیادہ سے زیادہ {{megabytes}} ایم بی بھیجیں۔',
  },
  too_many_punches: {
    en: 'Send at most 200 punches at once.',
    ur: 'ایک وقت میں زیادہ سے زیادہ 200 حاضریاں بھیجیں۔',
  },
  signed_out: { en: 'Please sign in again.', ur: 'براہِ کرم دوبارہ سائن اِن کریں۔' },
  forbidden: { en: 'You are not allowed to do this.', ur: 'آپ کو اس کی اجازت نہیں۔' },
  own_record: {
    en: 'Someone else must decide on your own records.',
    ur: 'آپ کے اپنے ریکارڈ کا فیصلہ کوئی اور کرے گا۔',
  },
  not_an_employee: {
    en: 'This account has no employee record.',
    ur: 'اس اکاؤنٹ کا کوئی ملازمتی ریکارڈ نہیں۔',
  },
  not_found: { en: 'That record was not found.', ur: 'یہ ریکارڈ نہیں ملا۔' },
  rate_limited: {
    en: 'Too many requests. Try again in a minute.',
    ur: 'درخواستیں بہت زیادہ ہیں۔ ایک منٹ بعد کوشش کریں۔',
  },
  overloaded: {
    en: 'The server is busy. Try again shortly.',
    ur: 'سرور مصروف ہے۔ تھوڑی دیر بعد کوشش کریں۔',
  },
  server_error: {
    en: 'The server could not finish that. Please try again.',
    ur: 'سرور یہ کام مکمل نہیں کر سکا۔ دوبارہ کوشش کریں۔',
  },
  no_connection: {
    en: 'This needs a connection. Check your signal and try again.',
    ur: 'اس کے لیے انٹرنیٹ چاہیے۔ سگنل دیکھ کر دوبارہ کوشش کریں۔',
  },
  timed_out: {
    en: 'The server took too long to answer. Please try again.',
    ur: 'سرور نے جواب میں بہت دیر کر دی۔ دوبارہ کوشش کریں۔',
  },
  not_our_server: {
    en: 'Something other than Paband answered. The Wi-Fi may need a login.',
    ur: 'جواب پابند کی طرف سے نہیں آیا۔ شاید وائی فائی میں لاگ اِن کرنا ہے۔',
  },
} satisfies Record<string, Translation>;
