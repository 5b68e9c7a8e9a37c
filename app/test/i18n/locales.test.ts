import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { en } from '../../src/i18n/locales/en';
import { ur } from '../../src/i18n/locales/ur';

function flatten(node, path = '') {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) => flatten(child, `${path}/${key}`));
}

const PLACEHOLDER = /{{.*?}}/g;
const english = new Map(flatten(en));
const urdu = new Map(flatten(ur));

const keysWhere = isFaulty =>
  [...urdu]
    .filter(([key, text]) => english.has(key) && isFaulty(text, english.get(key)))
    .map(([key]) => key);

test('both languages have the same keys', () => {
  expect([...urdu.keys()].sort()).toEqual([...english.keys()].sort());
});

test('every English text with words in it has Urdu words', () => {
  const hasWords = text =>
    /[a-z]{3}/.test(text.replace(PLACEHOLDER, '').replace(/\S*(:\/\/|@)\S+/g, ''));
  expect(keysWhere((text, source) => hasWords(source) && !/[\u0621-\u06d3]/.test(text))).toEqual(
    [],
  );
});

test('both languages fill in the same values', () => {
  const placeholders = text => [...new Set(text.match(PLACEHOLDER))].sort().join();
  expect(keysWhere((text, source) => placeholders(text) !== placeholders(source))).toEqual([]);
});

test.each([
  ['payslip', 'پے سلپ', /پرچی/],
  ['settings', 'سیٹنگز', /ترتیبات/],
  ['company', 'کمپنی', /ادار[ہے]/],
  ['camera', 'کیمرا', /کیمرہ/],
  ['microphone', 'مائیک', /مائیکروفون/],
  ['role', 'کردار', /عہدہ/],
  ['paid', 'تنخواہ سمیت', /تنخواہ کے ساتھ/],
  ['unpaid', 'بلا تنخواہ', /بغیر تنخواہ|بلا معاوضہ/],
  ['delete', 'حذف', /\sمٹا/],
])('the app and the server have one Urdu word for %s', (_term, word, rivals) => {
  const folder = path.join(__dirname, '../../../core/src/messages');
  const refusals = readdirSync(folder).flatMap(name =>
    readFileSync(path.join(folder, name), 'utf8').split('\n'),
  );
  const texts = [...urdu.values(), ...refusals];
  expect(texts.some(text => text.includes(word))).toBe(true);
  expect(texts.filter(text => rivals.test(text))).toEqual([]);
});
