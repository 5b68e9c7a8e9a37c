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
  earlier_pay_not_finalized: {
    en: 'An earlier payroll in which they were employed is still open. Finalize it first.',
    ur: 'ان کی ملازمت کے دوران کی ایک پچھلی تنخواہ ابھی حتمی نہیں ہوئی۔ پہلے اسے حتمی کریں۔',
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

  sheet_unreadable: {
    en: 'This file could not be read. In Excel, save it as an Excel Workbook (.xlsx) or as CSV UTF-8.',
    ur: 'یہ فائل پڑھی نہیں جا سکی۔ ایکسل میں اسے xlsx یا CSV UTF-8 کے طور پر محفوظ کریں۔',
  },
  sheet_old_or_locked: {
    en: 'This is an old .xls file, or has a password. Save it as .xlsx without a password.',
    ur: 'یہ پرانی xls فائل ہے یا اس پر پاس ورڈ لگا ہے۔ اسے بغیر پاس ورڈ xlsx میں محفوظ کریں۔',
  },
  sheet_open_quote: {
    en: 'A quotation mark in row {{row}} is never closed. Remove it or add its pair.',
    ur: 'سطر {{row}} میں واوین کھلے رہ گئے ہیں۔ انہیں ہٹائیں یا بند کریں۔',
  },
  sheet_too_many_rows: {
    en: 'The file has more than {{limit}} rows. Split it into smaller files.',
    ur: 'فائل میں {{limit}} سے زیادہ سطریں ہیں۔ اسے چھوٹی فائلوں میں بانٹیں۔',
  },
  sheet_too_large: {
    en: 'This file holds too many cells, counting empty ones. Copy only the list into a new file.',
    ur: 'اس فائل میں خالی خانوں سمیت بہت زیادہ خانے ہیں۔ صرف فہرست نئی فائل میں کاپی کریں۔',
  },
  sheet_no_header: {
    en: 'No row of column names was found. Put these above the list: {{columns}}.',
    ur: 'کالموں کے ناموں والی سطر نہیں ملی۔ فہرست کے اوپر یہ نام لکھیں: {{columns}}',
  },
  sheet_several_lists: {
    en: 'More than one tab holds a list ({{tabs}}). Put everyone on one tab, or save each tab as its own file.',
    ur: 'ایک سے زیادہ شیٹس میں فہرست ہے ({{tabs}})۔ سب کو ایک شیٹ میں رکھیں، یا ہر شیٹ کی الگ فائل بنائیں۔',
  },
  sheet_no_rows: {
    en: 'There is nobody below the column names.',
    ur: 'کالموں کے ناموں کے نیچے کوئی اندراج نہیں۔',
  },
  column_missing: {
    en: 'The file has no "{{column}}" column. Add it.',
    ur: 'فائل میں {{column}} کا کالم نہیں۔ اسے شامل کریں۔',
  },
  column_repeated: {
    en: 'Two columns both mean "{{column}}". Remove or rename one.',
    ur: 'دو کالموں کا مطلب {{column}} بنتا ہے۔ ایک ہٹائیں یا اس کا نام بدلیں۔',
  },
  row_too_wide: {
    en: 'This row has more cells than there are columns. Put quotation marks around any value that holds a comma.',
    ur: 'اس سطر میں کالموں سے زیادہ خانے ہیں۔ جس اندراج میں کوما ہو اسے واوین میں لکھیں۔',
  },
  cell_repeated: {
    en: 'Row {{row}} has the same {{column}}. Each person needs their own.',
    ur: 'یہی اندراج سطر {{row}} میں بھی ہے۔ ہر شخص کا الگ ہونا چاہیے۔',
  },
  cell_rounded_by_excel: {
    en: 'Excel turned this into a rounded number ({{value}}, scientific notation), so its last digits are lost. Format the column as Text and type it again.',
    ur: 'ایکسل نے اسے عدد سمجھ کر مختصر کر دیا ({{value}}) اور آخری ہندسے ضائع ہو گئے۔ کالم کا فارمیٹ Text کر کے دوبارہ لکھیں۔',
  },
  cell_letters_lost: {
    en: 'The letters were lost when the file was saved. Save the original as .xlsx or as CSV UTF-8.',
    ur: 'فائل محفوظ کرتے وقت حروف بگڑ گئے۔ اصل فائل کو xlsx یا CSV UTF-8 میں محفوظ کریں۔',
  },
  cell_formula_failed: {
    en: 'A formula here gave {{value}}. Type the value itself.',
    ur: 'یہاں فارمولے کا جواب {{value}} آیا ہے۔ اصل اندراج خود لکھیں۔',
  },
  cell_not_one_of: {
    en: '"{{value}}" is not a known {{column}}. Write one of: {{choices}}.',
    ur: '{{value}} پہچانا نہیں گیا۔ ان میں سے ایک لکھیں: {{choices}}',
  },
  cell_nothing_to_name: {
    en: 'The company has no {{column}} yet. Add "{{value}}" first.',
    ur: 'یہ ابھی کمپنی میں موجود نہیں۔ پہلے {{value}} شامل کریں۔',
  },
  cell_names_several: {
    en: 'More than one {{column}} is called "{{value}}". Rename one of them in Paband.',
    ur: '{{value}} ایک سے زیادہ کا نام ہے۔ پابند میں ان میں سے ایک کا نام بدلیں۔',
  },
  cell_not_yes_or_no: { en: 'Write yes or no.', ur: 'ہاں یا نہیں لکھیں۔' },
  cell_not_rupees: {
    en: '"{{value}}" is not a clear amount. Write the rupees in full, such as 45000 or 45,000.50.',
    ur: '{{value}} سے رقم واضح نہیں۔ پورے روپے لکھیں، مثلاً 45000۔',
  },
  cell_date_ambiguous: {
    en: '"{{value}}" could have the day or the month first. Write {{dayFirst}} or {{monthFirst}} (year, month, day).',
    ur: '{{value}} میں واضح نہیں کہ پہلے دن ہے یا مہینہ۔ {{dayFirst}} یا {{monthFirst}} لکھیں (سال، مہینہ، دن)۔',
  },
} satisfies Record<string, Translation>;
