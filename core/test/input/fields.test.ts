import { expect, it } from 'vitest';
import * as fields from '../../src/input/fields';

const FIELDS = { ...fields, name: fields.text(12), radius: fields.whole(50, 2000, 'radius_range') };

it.each([
  ['name', ' Ali\n\0 Raza ', 'Ali Raza'],
  ['name', '  ', undefined],
  ['radius', '۲,۰۰۰', 2000],
  ['radius', '', undefined],
  ['date', '۲۰۲۴-۰۲-۲۹', '2024-02-29'],
  ['time', '9:05', '09:05'],
  ['email', ' Ali@Example.COM ', 'ali@example.com'],
  ['cnic', '35202-1234567-1', '3520212345671'],
  ['mobile', '+92 300 1234567', '03001234567'],
  ['accessCode', 'ac34 de67', 'AC34DE67'],
  ['pin', '۰۱۲۳۴۵', '012345'],
  ['newPassword', ' spaces stay ', ' spaces stay '],
] as const)('tidies a typed %s: "%s"', (field, typed, stored) => {
  expect(FIELDS[field].validateSync(typed)).toBe(stored);
});

it.each([
  ['name', 'Muhammad Abdullah', 'too_long'],
  ['radius', 49, 'radius_range'],
  ['radius', '150.5', 'radius_range'],
  ['radius', 'wide', 'radius_range'],
  ['date', '2026-02-29', 'date_format'],
  ['month', '2026-13', 'month_format'],
  ['time', '24:00', 'time_format'],
  ['instant', '2026-12-14T09:00:00', 'instant_format'],
  ['email', 'ali at example', 'email_format'],
  ['cnic', '352021234567', 'cnic_format'],
  ['uuid', '7', 'not_a_choice'],
  ['newPassword', 'short', 'password_short'],
] as const)('refuses a %s of "%s"', (field, typed, code) => {
  expect(() => FIELDS[field].validateSync(typed)).toThrow(code);
});
