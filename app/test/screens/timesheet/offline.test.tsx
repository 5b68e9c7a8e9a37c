import { DAY, HOUR, instantAt, toIso } from '@paband/core/time/dates';
import canned from '../../../../dev/stand-in/canned.json';
import {
  arrivalAt,
  closeApp,
  MONDAY,
  openApp,
  openClock,
  press,
  see,
  setSignal,
  sleepFor,
  type,
} from '../../support/app-on-phone';

test("a pay period that began while there was no signal shows the phone's pending punch", async () => {
  await openClock();
  await closeApp();
  setSignal(false);
  await sleepFor(18 * DAY);
  openApp();
  await press('Clock in');
  await see(/Saved on this device/);
  await press('Timesheet', 'link');
  await see('1 Jan – 31 Jan 2027');
  for (const text of ['Today', 'Clocked in', 'Pending']) expect(await see(text)).toHaveLength(1);
});

test("a punch just before the next period's first shift at midnight shows at once", async () => {
  const [[plan]] = Object.values(canned.clock.calendar.schedules);
  const atMidnight = jest.replaceProperty(plan, 'start', '00:00');
  await openClock();
  await closeApp();
  atMidnight.restore();
  setSignal(false);
  await sleepFor(instantAt('2026-12-31', '23:30') - Date.now());
  openApp();
  await press('Clock in');
  await see(/Saved on this device/);
  await press('Timesheet', 'link');
  await see('1 Jan – 31 Jan 2027');
  expect(await see('Pending')).toHaveLength(1);
});

test('a missed day is asked for with only a reason, and sent when the signal returns', async () => {
  await openClock();
  setSignal(false);
  await sleepFor(10 * HOUR);
  await press('Timesheet', 'link');
  await press('Today');
  await type('Reason', 'Left my phone at home');
  await press('Send request');
  await see('Request waiting');

  setSignal(true);
  expect((await arrivalAt('/corrections')).body).toMatchObject({
    date: MONDAY,
    requestedType: 'in',
    requestedAt: toIso(instantAt(MONDAY, '09:00')),
    until: toIso(instantAt(MONDAY, '18:00')),
    reason: 'Left my phone at home',
  });
});
