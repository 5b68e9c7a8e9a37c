import { expect, test } from 'vitest';
import { clockStatus } from '@paband/core/attendance/clock';
import { suggestKioskPunch } from '@paband/core/attendance/kiosk';
import { at, calendarOf, OFFICE, punches } from '../support/workplace';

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
])('after %j, a scan at %s gives %j', (texts, time, suggestion) => {
  const now = at(`2026-11-02T${time}`);
  const made = punches(...texts.map(text => text.replace(' ', ' 2026-11-02T')));
  const status = clockStatus(calendarOf([OFFICE]), made, now);
  expect(suggestKioskPunch({ ...status, shifts: [status.shift] }, now)).toEqual(suggestion);
});

test('a tablet whose clock was reset still takes scans', () => {
  const lastPunch = { type: 'out', at: at('2026-11-02T18:00') } as const;
  const suggestion = suggestKioskPunch(
    { state: 'out', lastPunch, shifts: [] },
    at('2020-01-01T00:05'),
  );
  expect(suggestion).toEqual({ kind: 'punch', type: 'in' });
});
