import { DAY, HOUR, instantAt, MINUTE } from '@paband/core/time/dates';
import { screen } from '@testing-library/react-native';
import { registerBackgroundSync } from '../../../src/services/sync/background-sync';
import {
  arrivalAt,
  AT_SHOP,
  backend,
  closeApp,
  MONDAY,
  openApp,
  openClock,
  press,
  requestsTo,
  see,
  seeState,
  setSignal,
  sleepFor,
  until,
  wind,
} from '../../support/app-on-phone';
import { cutPower, phone } from '../../support/native-mocks-phone';
import { judgedTime, moveClock, punchOffline, SYNC, WRONG_CLOCK } from '../../support/punching';

async function expectNoPunch() {
  await press('Cancel');
  await seeState('Out');
  expect(requestsTo(SYNC)).toEqual([]);
}

describe('location', () => {
  test("with location off, yesterday's fix makes no punch", async () => {
    Object.assign(phone, {
      locationOn: false,
      rememberedFix: { ...AT_SHOP, at: Date.now() - DAY },
    });
    await openClock();
    await press('Clock in');
    await see('Your location is needed');
    await see(/Switch location on .* or use the kiosk/);
    await expectNoPunch();
  });

  test('a position that never comes is reported within 15 s', async () => {
    phone.position = null;
    await openClock();
    await press('Clock in');
    await wind(15_000);
    expect(screen.getByText('Your location is needed')).toBeOnTheScreen();
    await see(/try again, or use the kiosk/);
    expect(requestsTo(SYNC)).toEqual([]);

    phone.position = AT_SHOP;
    await press('Try again');
    await wind(1000);
    await seeState('In');
  });

  test.each([
    ['Allow location', () => (phone.permissions.location = 'denied')],
    ['Location is blocked', () => (phone.permissions.location = 'blocked')],
    ['Precise location is off', () => (phone.permissions.location = 'approximate')],
    ['Location set by another app', () => (phone.position = { ...AT_SHOP, mocked: true })],
    ['Location not accurate enough', () => (phone.position = { ...AT_SHOP, accuracyM: 201 })],
  ])('"%s" stops the punch and offers a correction', async (words, arrange) => {
    arrange();
    await openClock();
    await press('Clock in');
    await wind(5000);
    await see('Request a correction');
    await see(words);
    await expectNoPunch();
  });

  test('a field worker with a vague fix tries again, and may then save it', async () => {
    backend.settings.employee = { fieldWorker: true };
    phone.position = { ...AT_SHOP, accuracyM: 900 };
    await openClock();
    await press('Clock in');
    await wind(5000);
    await see('Location not accurate enough');
    expect(screen.queryByText('Save anyway')).toBeNull();
    await press('Try again');
    await wind(5000);
    await press(/Save anyway/);
    expect((await arrivalAt(SYNC)).body.punches).toMatchObject([{ accuracyM: 900 }]);
  });

  test('the position is read only while Clock is open', async () => {
    await openClock();
    await see('At Shop');
    expect(phone.positionWatches.size).toBe(1);
    await press('Your profile', 'link');
    await see('Dark theme');
    expect(phone.positionWatches.size).toBe(0);
  });
});

describe('time', () => {
  test('a clock that was set back and put right gains nothing', async () => {
    await openClock();
    await sleepFor(40 * MINUTE);
    moveClock(-40 * MINUTE);
    await punchOffline('Clock in');
    await see('Clocked in at 9:40 am');
    moveClock(40 * MINUTE);
    setSignal(true);
    expect(await judgedTime()).toMatchObject({
      at: '09:40',
      flags: ['clock_changed'],
      rejected: null,
    });
  });

  test('a fast clock is pointed out, and its clock-out gets the true time', async () => {
    await openClock();
    await press('Clock in');
    await see('Your company has it.');
    expect(screen.queryByText(WRONG_CLOCK)).toBeNull();
    moveClock(15 * MINUTE);
    await sleepFor(9 * HOUR);
    await see(WRONG_CLOCK);
    await punchOffline('Clock out');
    await sleepFor(20 * MINUTE);
    setSignal(true);
    expect(await judgedTime()).toMatchObject({
      at: '18:00',
      flags: ['clock_changed'],
      rejected: null,
    });
  });

  test('a phone that slept two days without signal is warned, and keeps its time', async () => {
    await openClock();
    await punchOffline('Clock in');
    await sleepFor(2 * DAY);
    await see(/must arrive within 23 hours/);
    setSignal(true);
    expect(await judgedTime()).toMatchObject({ at: '09:00', flags: [] });
  });

  test('after a dead battery the background task sends the punch and its photo, unmoved', async () => {
    backend.settings.employee = { verify: 'face' };
    await openClock();
    await punchOffline('Clock in');
    await closeApp();
    cutPower();
    phone.uptime = { bootId: '2', elapsedMs: 5 * HOUR };
    await sleepFor(HOUR);

    setSignal(true);
    registerBackgroundSync();
    await phone.runBackgroundTask();
    expect(await judgedTime()).toMatchObject({ at: '09:00', flags: ['time_unverified'] });
    expect(Object.values(requestsTo(SYNC)[0].files)).toEqual([phone.photo]);
  });
});

test('on a full phone the person hears that no punch was saved', async () => {
  await openClock();
  phone.diskFull = true;
  await press('Clock in');
  await see('No punch was saved');
  await see(/this device is out of space/);
  await seeState('Out');
  expect(requestsTo(SYNC)).toEqual([]);
});

test('someone who is not enrolled cannot punch', async () => {
  backend.settings.employee = { verify: 'face_voice', enrolled: ['face'] };
  await openClock();
  await press('Clock in');
  await see('Request a correction');
  await see('You are not enrolled yet');
  await expectNoPunch();
});

test('someone who clocked in at the kiosk can clock out on an offline phone', async () => {
  await openClock();
  setSignal(false);
  await press('I am already In');
  await punchOffline('Clock out');
  await seeState('Out');
  expect(requestsTo(SYNC)[0].body.punches).toMatchObject([{ type: 'out' }]);
});

test('a tap as the app opens does not repeat a clock-in that it had not yet heard of', async () => {
  await openClock();
  await closeApp();
  await fetch(backend.url + SYNC, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ punches: [{ id: 'kiosk', type: 'in', at: new Date() }] }),
  });
  backend.received.length = 0;
  Object.assign(backend.settings, { fault: 'delay', only: '/me/clock', delayMs: 15_000 });
  openApp();
  await seeState('Out');
  const { at } = await arrivalAt('/me/clock');
  await wind(at + 13_000 - Date.now());
  await press('Clock in');
  await see('Already recorded elsewhere');
  await seeState('In');
  expect(requestsTo(SYNC)).toEqual([]);
});

test('the reminder is set for after the shift while In, and goes with the clock-out', async () => {
  await openClock();
  await press('Clock in');
  await seeState('In');
  expect(phone.reminders.size).toBe(0);
  await press('Remind me to clock out', 'switch');
  await until(() =>
    expect([...phone.reminders.values()]).toMatchObject([{ atMs: instantAt(MONDAY, '18:15') }]),
  );
  await wind(2000);
  await press('Clock out');
  await until(() => expect(phone.reminders.size).toBe(0));
});
