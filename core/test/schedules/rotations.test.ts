import { expect, test } from 'vitest';
import { firstShortRest } from '@paband/core/schedules/rest';
import { rotationPresets } from '@paband/core/schedules/rotations';
import { assignment, calendarOf, NIGHTS, OFFICE } from '../support/workplace';

const listed = (...hours: string[]) =>
  hours.map(id => ({ id, start: `${id.slice(0, 2)}:00`, end: `${id.slice(3)}:00` }));

const offered = (...given: Parameters<typeof rotationPresets>) =>
  rotationPresets(...given).map(({ rotation }) =>
    rotation.map(step => `${step.scheduleId ?? 'off'}×${step.days}`).join(' '),
  );

test('a mill rotates the shifts that hand over to each other, and leaves its office out', () => {
  const mill = listed('22-06', '09-18', '05-13', '14-22', '06-12', '06-14', '08-08');
  expect(offered(mill, '14-22')).toEqual([
    '06-14×7 14-22×7 22-06×7',
    '08-08×1 off×1',
    '14-22×4 off×2',
  ]);
});

test('shifts that leave part of the day uncovered all rotate, and one alone does not', () => {
  expect(offered(listed('22-06', '09-18'))[0]).toBe('09-18×7 22-06×7');
  expect(offered(listed('09-18'))).toEqual(['09-18×4 off×2']);
});

test.each([
  ['05:00', { date: '2026-11-04', restMin: -60 }],
  ['06:00', { date: '2026-11-04', restMin: 0 }],
  ['13:59', { date: '2026-11-04', restMin: 479 }],
  ['14:00', null],
])('the rest between a night and a shift from %s is %o', (start, short) => {
  const week = { from: '2026-11-02', to: '2026-11-08' };
  const calendar = calendarOf([NIGHTS, { ...OFFICE, start }], {
    assignments: [
      assignment({ scheduleId: 's0' }),
      assignment({ from: '2026-11-04', scheduleId: 's1' }),
    ],
  });
  expect(firstShortRest(calendar, week)).toEqual(short);
  expect(firstShortRest({ ...calendar, holidays: ['2026-11-03'] }, week)).toBeNull();
});
