import { describe, expect, it } from 'vitest';
import { parseCnic, parseMobile, plainCode } from '../../src/input/identifiers';
import { matchKey } from '../../src/input/match-key';
import { spacedCnic, spacedCode, spacedMobile } from '../../src/input/spacing';

describe('a CNIC', () => {
  it.each(['3520212345671', '35202-1234567-1', '35202 1234567 1', '۳۵۲۰۲–۱۲۳۴۵۶۷–۱'])(
    'is read from %s',
    typed => {
      expect(parseCnic(typed)).toBe('3520212345671');
    },
  );

  it.each(['352021234567', '35202123456712', '3.52021E+12'])('is not %s', typed => {
    expect(parseCnic(typed)).toBeNull();
  });
});

describe('a mobile number', () => {
  it.each([
    '0300 1234567',
    '3001234567',
    '+92 (0)300-1234567',
    '00923001234567',
    '923001234567',
    '۰۳۰۰۱۲۳۴۵۶۷',
  ])('is read from %s', typed => {
    expect(parseMobile(typed)).toBe('03001234567');
  });

  it.each(['042 35761234', '0300123456', '+44 3001234567'])('is not %s', typed => {
    expect(parseMobile(typed)).toBeNull();
  });
});

it('groups numbers and codes in a way that can be typed back', () => {
  expect(spacedCnic('3520212345671')).toBe('35202-1234567-1');
  expect(spacedMobile('03001234567')).toBe('0300-1234567');
  expect(spacedCode('AC34DE67')).toBe('AC34-DE67');
  expect(plainCode(' ac34-de67 ')).toBe('AC34DE67');
});

it('compares names whatever their case, spacing or keyboard', () => {
  expect(matchKey(' Main\u00a0 SHOP ۲')).toBe('main shop 2');
  expect(matchKey('\u0643\u0631\u064a\u0645')).toBe(matchKey('کریم'));
});
