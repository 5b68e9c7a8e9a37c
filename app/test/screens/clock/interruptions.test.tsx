import { MINUTE } from '@paband/core/time/dates';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  arrivalAt,
  AT_SHOP,
  backend,
  closeApp,
  doze,
  openApp,
  openClock,
  press,
  requestsTo,
  see,
  setSignal,
  sleepFor,
  submitSignIn,
  until,
  wind,
} from '../../support/app-on-phone';
import { phone } from '../../support/native-mocks-phone';
import { judgedTime, moveClock, punchOffline, SYNC, WRONG_CLOCK } from '../../support/punching';

describe('a phone that falls asleep', () => {
  test('with its request unsent does not have its punch moved', async () => {
    await openClock();
    await press('Clock in');
    expect(await judgedTime(40 * MINUTE)).toMatchObject({ at: '09:00', flags: [] });
  });

  test("before it has read the server's time does not take its own clock for wrong", async () => {
    Object.assign(backend.settings, { fault: 'delay', only: '/me/clock', delayMs: 9000 });
    openApp();
    await submitSignIn();
    await arrivalAt('/me/clock');
    backend.settings.fault = undefined;
    await sleepFor(40 * MINUTE);
    await press('Clock in');
    await see(/^Clocked in at/);
    expect(screen.getByText('Clocked in at 9:40 am')).toBeOnTheScreen();
    expect(screen.queryByText(WRONG_CLOCK)).toBeNull();
  });

  test('after a tap at home does not pair that time with the fix it gets at work', async () => {
    phone.position = null;
    await openClock();
    await press('Clock in');
    await wind(1000);
    doze(40 * MINUTE);
    phone.position = AT_SHOP;
    await wind(1000);
    await see(/^Your location is needed|^Clocked in at/);
    expect(requestsTo(SYNC)).toEqual([]);
  });
});

describe('a phone that has filled up', () => {
  test('still sends a queued photo', async () => {
    backend.settings.employee = { verify: 'face' };
    await openClock();
    await punchOffline('Clock in');
    phone.diskFull = true;
    setSignal(true);
    expect(Object.values((await arrivalAt(SYNC)).files)).toEqual([phone.photo]);
  });

  test('still sends with a renewed token that it cannot store', async () => {
    await openClock();
    await punchOffline('Clock in');
    phone.diskFull = true;
    setSignal(true);
    Object.assign(backend.settings, { fault: '401', only: SYNC });
    await arrivalAt(SYNC, 2);
    // The stand-in refuses the renewed token too, and only that leads to sign-in.
    await see(/Punches saved on this device are safe/);
  });
});

test('the Back key after a mismatch says that the punch was saved', async () => {
  Object.assign(backend.settings, {
    employee: { verify: 'face' },
    result: { syncState: 'pending', reason: 'no_match', attemptsLeft: 2, hint: 'too_dark' },
  });
  await openClock();
  await press('Clock in');
  const [attempts] = await see(/2 attempts left/);
  fireEvent(attempts, 'requestClose');
  await see('Saved, but not verified');
});

test('the pill lists a punch made on a wrong clock with the time that it will get', async () => {
  await openClock();
  moveClock(-40 * MINUTE);
  await punchOffline('Clock in');
  await press('1 Pending');
  expect(await until(() => screen.getByText(/^Clock.in · /))).toHaveTextContent(/9:00/);
});

test('a punch dated 2020 by a reset clock stays in view, and is not requested for 2020', async () => {
  await openClock();
  await closeApp();
  jest.setSystemTime(new Date('2020-01-01'));
  phone.uptime = { bootId: null, elapsedMs: 0 };
  backend.settings.result = { syncState: 'rejected', reason: 'too_old' };
  openApp();
  await press('Clock in');
  await press('1 Rejected');
  await see('Not counted');
  expect(screen.queryByText('Ask for it to count')).toBeNull();
  await see(/Your manager can enter the right time/);
});
