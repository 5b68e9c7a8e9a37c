import type { Translation } from './translation';

export const accountMessages = {
  retention_range: { en: 'Enter from 7 to 3,650 days.', ur: '7 سے 3,650 دن تک لکھیں۔' },
  login_format: {
    en: 'Enter an e-mail address or a mobile number.',
    ur: 'ای میل پتہ یا موبائل نمبر لکھیں۔',
  },
  server_address_format: {
    en: 'Enter an address such as paband.example.com.',
    ur: 'پتہ لکھیں، مثلاً paband.example.com',
  },
  no_server_there: {
    en: 'No Paband server answered there. Check the address, its HTTPS and your signal.',
    ur: 'اس پتے پر پابند کا سرور نہیں ملا۔ پتہ، اس کا HTTPS اور اپنا سگنل دیکھ لیں۔',
  },
  already_signed_up: {
    en: 'This e-mail address already has a company. Sign in, or use another address.',
    ur: 'اس ای میل پر کمپنی پہلے سے بنی ہوئی ہے۔ سائن اِن کریں یا کوئی اور ای میل لکھیں۔',
  },
  wrong_credentials: {
    en: 'That password does not fit that e-mail address or mobile number.',
    ur: 'یہ پاس ورڈ اس ای میل یا موبائل نمبر کا نہیں۔',
  },
  wrong_password: { en: 'That is not your password.', ur: 'یہ آپ کا پاس ورڈ نہیں۔' },
  choose_company: {
    en: 'That password opens more than one account. Choose one.',
    ur: 'اس پاس ورڈ سے ایک سے زیادہ اکاؤنٹ کھلتے ہیں۔ ایک چنیں۔',
  },
  account_closed: {
    en: 'Your company has closed this account.',
    ur: 'آپ کی کمپنی نے یہ اکاؤنٹ بند کر دیا ہے۔',
  },
  code_invalid: {
    en: 'That code is wrong, used or expired. Check it, or ask for a new one.',
    ur: 'یہ کوڈ غلط ہے، استعمال ہو چکا ہے یا اس کی مدت ختم ہے۔ دوبارہ دیکھیں یا نیا کوڈ مانگیں۔',
  },
  too_many_attempts: {
    en: 'Too many tries. Try again in {{minutes}} min.',
    ur: 'کوششیں بہت زیادہ ہو گئیں۔ {{minutes}} منٹ بعد دوبارہ کوشش کریں۔',
  },
} satisfies Record<string, Translation>;
