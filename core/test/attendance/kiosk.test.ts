import { expect, test } from 'vitest';
import {
  kioskChoices,
  kioskKnowledge,
  suggestKioskPunch,
  typeOfMissedScan,
} from '@paband/core/attendance/kiosk';
import { at, calendarOf, OFFICE, punches } from '../support/workplace';

const office = calendarOf([OFFICE]);
const madeToday = (texts: string[]) =>
  punches(...texts.map(text => text.replace(' ', ' 2026-11-02T')));

function suggested(made: ReturnType<typeof punches>, time: string) {
  return suggestKioskPunch(kioskKnowledge(office, made, at(time)), at(time));
}

test.each([
  [[], '08:55', { kind: 'punch', type: 'in' }],
  [[], '13:00', { kind: 'punch', type: 'in' }],
  [[], '17:55', { kind: 'ask', why: 'near_shift_end', choices: ['out', 'in'] }],
  [[], '21:00', { kind: 'ask', why: 'near_shift_end', choices: ['out', 'in'] }],
  [['in 09:00'], '09:00:04', { kind: 'repeat', type: 'in' }],
  [['in 09:00'], '09:01:01', { kind: 'ask', why: 'recent_punch', choices: ['out', 'break_start'] }],
  [['in 09:00'], '09:10:01', { kind: 'punch', type: 'out' }],
  [['in 09:00', 'break_start 13:00'], '14:00', { kind: 'punch', type: 'break_end' }],
  [['in 09:00', 'out 18:00'], '18:05', { kind: 'ask', why: 'recent_punch', choices: ['in'] }],
  [['out 18:00'], '18:00:04', { kind: 'repeat', type: 'out' }],
  [['break_start 13:00'], '14:00', { kind: 'punch', type: 'break_end' }],
  [['break_start 13:00', 'break_end 14:00'], '18:00', { kind: 'punch', type: 'out' }],
])('after %j, a scan at %s gives %j', (texts, time, suggestion) => {
  expect(suggested(madeToday(texts), `2026-11-02T${time}`)).toEqual(suggestion);
});

test.each([[['in 09:00']], [['in 09:00', 'break_start 13:00']], [['break_start 13:00']]])(
  'the morning after %j starts with an in',
  texts =>
    expect(suggested(madeToday(texts), '2026-11-03T08:55')).toEqual({ kind: 'punch', type: 'in' }),
);

test('a tablet whose clock was reset still takes a scan, and only once', () => {
  const before = 'in 2026-11-02T09:00';
  expect(suggested(punches(before), '2020-01-01T08:00')).toEqual({ kind: 'punch', type: 'in' });
  expect(suggested(punches(before, 'in 2020-01-01T08:00'), '2020-01-01T08:00:04')).toEqual({
    kind: 'repeat',
    type: 'in',
  });
});

test('someone who is Out is offered a break only by an offline kiosk', () => {
  expect(kioskChoices('out', true)).toEqual(['in', 'out']);
  expect(kioskChoices('out', false)).toContain('break_start');
});

test.each([
  [[], '09:00', 'in'],
  [[], '18:00', 'out'],
  [['out 18:00'], '09:00', 'in'],
  [['in 09:00'], '15:00', 'out'],
  [['in 09:08'], '09:00', null],
])('beside %j, a missed scan at %s was meant as %s', (texts, time, type) => {
  expect(typeOfMissedScan(office, madeToday(texts), at(`2026-11-02T${time}`))).toBe(type);
});
