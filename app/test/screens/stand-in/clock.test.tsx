import { screen } from '@testing-library/react-native';
import {
  arrivalAt,
  backend,
  openApp,
  openClock,
  press,
  requestsTo,
  see,
  seeState,
  submitSignIn,
  until,
  wind,
} from '../../support/app-on-phone';

const SYNC = '/punches/sync';
const pill = () => screen.queryByRole('button', { name: '1 Pending' });

async function clockInWith(fault) {
  await openClock();
  Object.assign(backend.settings, { fault, only: SYNC, delayMs: 20_000 });
  await press('Clock in');
  await arrivalAt(SYNC);
}

async function expectOnePunchDelivered() {
  await until(() => expect(pill()).toBeNull());
  await seeState('In');
  const ids = requestsTo(SYNC).flatMap(({ body }) => body.punches.map(({ id }) => id));
  expect(new Set(ids).size).toBe(1);
}

test('a slow server does not hold up the toast', async () => {
  await clockInWith('delay');
  await wind(3000);
  await see(/Saved on this device/);
  expect(pill()).toBeOnTheScreen();
  await wind(17_000);
  await expectOnePunchDelivered();
});

test.each([
  ['timeout', /The server took too long to answer/],
  ['403', 'You are not allowed to do this.'],
  ['422', 'Some fields need correcting.'],
])(
  'after a %s the punch waits with the reason, and goes again by itself',
  async (fault, reason) => {
    await clockInWith(fault);
    if (fault === 'timeout') await wind(25_000);
    await press('1 Pending');
    await see(reason);

    backend.settings.fault = undefined;
    await wind(4000);
    await expectOnePunchDelivered();
  },
);

test('a 401 refreshes once and returns to sign-in, and the punch goes after the next', async () => {
  await clockInWith('401');
  await see(/Punches saved on this device are safe/);
  expect(requestsTo('/auth/refresh')).toHaveLength(1);

  backend.settings.fault = undefined;
  await submitSignIn();
  await arrivalAt(SYNC, 3);
  await expectOnePunchDelivered();
});

test.each([
  ['timeout', /The server took too long to answer/],
  ['403', 'You are not allowed to do this.'],
])('a first load that meets a %s offers another try, and no punch', async (fault, reason) => {
  Object.assign(backend.settings, { fault, only: '/me/clock' });
  openApp();
  await submitSignIn();
  await arrivalAt('/me/clock');
  if (fault === 'timeout') await wind(20_000);
  await see(reason);
  expect(screen.getByRole('button', { name: 'Clock in' })).toBeDisabled();

  backend.settings.fault = undefined;
  await press('Try again');
  await seeState('Out');
});
