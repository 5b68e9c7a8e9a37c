import type { Translation } from './translation';

export const peopleMessages = {
  latitude_range: {
    en: 'Enter a latitude from -90 to 90.',
    ur: 'عرض البلد منفی 90 سے 90 تک لکھیں۔',
  },
  longitude_range: {
    en: 'Enter a longitude from -180 to 180.',
    ur: 'طول البلد منفی 180 سے 180 تک لکھیں۔',
  },
  radius_range: {
    en: 'Enter a radius from 50 to 2,000 m.',
    ur: 'دائرہ 50 سے 2,000 میٹر تک رکھیں۔',
  },
  salary_range: {
    en: 'Enter a salary from Rs 0 to Rs 100,000,000.',
    ur: 'تنخواہ صفر سے دس کروڑ روپے تک لکھیں۔',
  },
  coordinates_format: {
    en: 'Enter latitude and longitude, such as 31.5204, 74.3587.',
    ur: 'پہلے عرض البلد اور پھر طول البلد لکھیں، درمیان میں کوما لگائیں۔',
  },
  coordinates_not_in_link: {
    en: 'This link holds no coordinates. In the map, press and hold the place, then copy the two numbers shown.',
    ur: 'اس لنک میں کوآرڈینیٹس نہیں۔ نقشے میں جگہ کو دبائے رکھیں، پھر جو دو نمبر نظر آئیں وہ کاپی کریں۔',
  },
  location_archived: {
    en: 'This location is archived. Choose another, or restore it.',
    ur: 'یہ مقام آرکائیو ہو چکا ہے۔ کوئی اور چنیں یا اسے بحال کریں۔',
  },
  employee_code_taken: {
    en: '{{name}} already has this code.',
    ur: 'یہ کوڈ پہلے ہی {{name}} کا ہے۔',
  },
  employee_email_taken: {
    en: '{{name}} already signs in with this e-mail address.',
    ur: 'یہ ای میل پتہ پہلے ہی {{name}} کے استعمال میں ہے۔',
  },
  manager_not_supervisor: {
    en: 'Choose an active manager or admin.',
    ur: 'کوئی فعال مینیجر یا ایڈمن چنیں۔',
  },
  manager_is_self: {
    en: 'Nobody can be their own manager.',
    ur: 'کوئی خود اپنا مینیجر نہیں ہو سکتا۔',
  },
  left_before_joined: {
    en: 'The last day cannot be before the joining date.',
    ur: 'آخری دن شمولیت کی تاریخ سے پہلے نہیں ہو سکتا۔',
  },
  leaver_needs_last_day: {
    en: 'Someone who is deactivated must have a last day. Reactivate them instead.',
    ur: 'غیر فعال ملازم کا آخری دن ضروری ہے۔ اس کے بجائے انہیں دوبارہ فعال کریں۔',
  },
  rejoined_before_left: {
    en: 'Choose a date after their last day.',
    ur: 'ان کے آخری دن کے بعد کی تاریخ چنیں۔',
  },
  last_pay_not_finalized: {
    en: 'Finalize the payroll that holds their last day first. Or leave this empty, and enter the days away as unpaid leave.',
    ur: 'پہلے ان کے آخری دن والی تنخواہ حتمی کریں۔ یا یہ خانہ خالی چھوڑ کر درمیان کے دن بلا تنخواہ چھٹی میں درج کریں۔',
  },
  last_admin: {
    en: 'This is the only admin who can sign in. Make someone else an admin first.',
    ur: 'سائن اِن کر سکنے والے یہی واحد ایڈمن ہیں۔ پہلے کسی اور کو ایڈمن بنائیں۔',
  },
  reactivate_to_invite: {
    en: 'Reactivate this employee before inviting them.',
    ur: 'دعوت دینے سے پہلے اس ملازم کو دوبارہ فعال کریں۔',
  },
} satisfies Record<string, Translation>;
