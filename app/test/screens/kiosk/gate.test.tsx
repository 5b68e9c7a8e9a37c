// A tablet that starts without signal, with what an earlier run left in its store.
import { badgeHash } from '@paband/core/attendance/badges';
import { HOUR, MINUTE, toIso } from '@paband/core/time/dates';
import { act, screen } from '@testing-library/react-native';
import { kioskKey } from '../../../src/services/kiosk/badge-cache';
import { deviceQueue } from '../../../src/services/queue/device-queue';
import { store } from '../../../src/services/storage/store';
import { takeStamp } from '../../../src/services/uptime/stamp';
import {
  MONDAY,
  openApp,
  press,
  see,
  setSignal,
  sleepFor,
  until,
  wind,
} from '../../support/app-on-phone';
import { phone } from '../../support/native-mocks-phone';

const tokenOf = (letter: string) => `PB${letter.repeat(32)}`;
const [ASMA, BILAL, CHAND, DAUD] = [tokenOf('A'), tokenOf('B'), tokenOf('C'), tokenOf('D')];
const HOURS = { weekdays: [1], start: '09:00', end: '18:00', breakMin: 60, graceMin: 10 };

function holder(token: string, name: string, fields = {}) {
  const assignments = [{ id: '', from: MONDAY, to: null, scheduleId: 'day', rotation: null }];
  return {
    tokenHash: badgeHash(token),
    name,
    verify: 'none',
    enrolled: true,
    assignments,
    punches: [],
    ...fields,
  };
}

beforeEach(async () => {
  const facts = { serverTime: toIso(Date.now()), schedules: { day: [{ ...HOURS, from: MONDAY }] } };
  const holders = [
    holder(ASMA, 'Asma'),
    holder(BILAL, 'Bilal'),
    holder(CHAND, 'Chand', { verify: 'face', enrolled: false }),
    holder(DAUD, 'Daud', { verify: 'voice' }),
  ];
  const stored = {
    session: { device: { id: 'gate' } },
    [kioskKey('gate', 'contact')]: { facts, deviceTime: Date.now(), stamp: takeStamp() },
    [kioskKey('gate', 'group/00')]: { id: '00', tag: '00.4', holders },
  };
  await store.write(Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)]));
  setSignal(false);
  openApp();
  await until(() => expect(phone.onBadge).toBeDefined());
});

const scan = (token: string) => act(() => phone.onBadge?.(token));

const queued = async () => (await deviceQueue().read()).entries;

async function holdUp(token: string, seconds: number) {
  for (let second = 0; second < seconds; second++) {
    scan(token);
    await wind(1000);
  }
}

test('a queue moves without waiting for the scanner, and each answer has its sound', async () => {
  expect(phone.awake).toBe(true);
  scan(ASMA);
  await wind(2000);
  await see('Clocked in at 9:00 am');
  scan(BILAL);
  await press('Start break');
  await see('Break started at 9:00 am');
  scan('a menu');
  expect(screen.queryByText('Badge not valid')).toBeNull();
  await wind(2200);
  scan('a menu');
  await see('Badge not valid');

  expect(phone.tones).toEqual(['success', 'success', 'failure']);
  expect(await queued()).toMatchObject([
    { name: 'Asma', punch: { type: 'in', qrToken: ASMA } },
    { name: 'Bilal', punch: { type: 'break_start', qrToken: BILAL } },
  ]);
});

test("a badge that is flashed during someone else's turn is punched next, at the time it was shown", async () => {
  scan(ASMA);
  scan(BILAL);
  const flashedBy = Date.now();
  await wind(2000);
  await see('Bilal');
  await wind(5000);

  const entries = await queued();
  expect(entries).toMatchObject([
    { name: 'Asma', punch: { type: 'in', qrToken: ASMA } },
    { name: 'Bilal', punch: { type: 'in', qrToken: BILAL } },
  ]);
  expect(Date.parse(entries[1].punch.at)).toBeLessThanOrEqual(flashedBy);
});

test('the next badge does not hide that a punch was not saved', async () => {
  phone.diskFull = true;
  scan(ASMA);
  await wind(2000);
  await until(() => screen.getByRole('heading', { name: 'Asma' }));
  scan(BILAL);
  expect(screen.queryByText('Bilal')).toBeNull();
  expect(phone.tones).toEqual(['failure']);
  await see('Bilal');
});

test('the next person cannot answer the question of someone who walked on', async () => {
  await sleepFor(9 * HOUR);
  scan(ASMA);
  await wind(4000);
  scan(BILAL);
  await press('Clock out');
  await see(/Clocked out/);
  expect(await queued()).toMatchObject([
    { request: { qrToken: ASMA } },
    { punch: { type: 'out', qrToken: BILAL } },
  ]);
});

test('with two badges in view, neither is taken twice', async () => {
  scan(ASMA);
  await press('Cancel');
  for (let frame = 0; frame < 8; frame++) {
    scan(ASMA);
    scan(BILAL);
    await wind(500);
  }
  await wind(5000);
  expect(await queued()).toMatchObject([{ name: 'Bilal' }]);
});

test('a badge that is still in view does not undo a cancel', async () => {
  scan(ASMA);
  await press('Cancel');
  await holdUp(ASMA, 5);
  expect(screen.getByText('Show your badge')).toBeVisible();
  expect(await queued()).toEqual([]);
});

test('an unanswered question reverses nothing, and at the end of a shift goes to the manager', async () => {
  scan(ASMA);
  await press('Clock in');
  await see(/Clocked in/);
  await sleepFor(5 * MINUTE);
  scan(ASMA);
  await see(/Punch again\?/);
  await wind(12_000);

  await sleepFor(9 * HOUR);
  scan(BILAL);
  await see('Are you leaving or arriving?');
  await wind(12_000);
  expect(await queued()).toMatchObject([
    { punch: { type: 'in' } },
    { request: { qrToken: BILAL } },
  ]);
});

test('someone who is not enrolled makes no punch, and one request however often they try', async () => {
  for (let attempt = 0; attempt < 2; attempt++) {
    scan(CHAND);
    await see('You are not enrolled yet');
    await wind(3000);
  }
  expect(await queued()).toMatchObject([{ request: { qrToken: CHAND } }]);
});

test('a blocked microphone is explained, the kiosk frees itself, and the scan goes to the manager', async () => {
  phone.permissions.microphone = 'blocked';
  scan(DAUD);
  await press('Clock in');
  await see('Open settings');
  await wind(42_200);
  expect(screen.getByText('Show your badge')).toBeVisible();
  expect(await queued()).toMatchObject([{ request: { qrToken: DAUD } }]);
});
