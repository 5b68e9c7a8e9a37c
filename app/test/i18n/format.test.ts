import {
  formatDateRange,
  formatDateTimeAt,
  formatDay,
  formatDistance,
  formatDuration,
  formatMoney,
  formatMonth,
  formatTime,
} from '../../src/i18n/format';
import { i18n } from '../../src/i18n/i18n';

const visible = text => text.replace(/[\u200f\u2068\u2069]/g, '').replaceAll('\u00a0', ' ');

test.each([
  ['12:05 am', 'رات 12:05', () => formatTime('00:05')],
  ['12:00 pm', 'دوپہر 12:00', () => formatTime('12:00')],
  ['1 Dec · 12:30 am', '1 دسمبر · رات 12:30', () => formatDateTimeAt('2026-11-30T19:30:00Z')],
  ['Thu, 5 Nov', 'جمعرات، 5 نومبر', () => formatDay('2026-11-05')],
  ['January 2027', 'جنوری 2027', () => formatMonth('2027-01')],
  [
    '26 Dec 2026 – 25 Jan 2027',
    '26 دسمبر 2026 تا 25 جنوری 2027',
    () => formatDateRange({ from: '2026-12-26', to: '2027-01-25' }),
  ],
  ['8h 5m', '8 گھنٹے 5 منٹ', () => formatDuration(485)],
  ['1h', '1 گھنٹہ', () => formatDuration(60)],
  ['0m', '0 منٹ', () => formatDuration(0)],
  ['1 km', '1 کلومیٹر', () => formatDistance(999.6)],
  ['-Rs 4,000', '-4,000 روپے', () => formatMoney(-400_000)],
])('writes %s', async (english, urdu, format) => {
  await i18n.changeLanguage('en');
  expect(format()).toBe(english);
  await i18n.changeLanguage('ur');
  expect(visible(format())).toBe(urdu);
});

test('a name is left as typed in English and fenced off in Urdu', async () => {
  await i18n.changeLanguage('en');
  expect(i18n.t('action.open', { name: "D'Souza & <Sons>" })).toBe("Open D'Souza & <Sons>");
  await i18n.changeLanguage('ur');
  expect(i18n.t('action.open', { name: 'Gate 2' })).toBe('\u200f\u2068Gate 2\u2069 کھولیں');
});
