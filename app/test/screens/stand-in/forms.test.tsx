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
  type,
  wind,
} from '../../support/app-on-phone';

const MESSAGES = {
  timeout: /The server took too long to answer/,
  401: /Please sign in again/,
  403: 'You are not allowed to do this.',
  422: 'This is not the right kind of value.',
};

describe('signing in', () => {
  test('shows that it is busy during a delay, and a second press sends nothing', async () => {
    Object.assign(backend.settings, { fault: 'delay', only: '/auth/signin', delayMs: 15_000 });
    openApp();
    await submitSignIn();
    await arrivalAt('/auth/signin');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
    await press('Sign in');
    await wind(15_000);
    await seeState('Out');
    expect(requestsTo('/auth/signin')).toHaveLength(1);
  });

  test.each(Object.keys(MESSAGES))(
    'explains a %s, keeps what was typed, and then works',
    async fault => {
      backend.settings.fault = fault;
      openApp();
      await submitSignIn();
      await arrivalAt('/auth/signin');
      if (fault === 'timeout') await wind(20_000);
      await see(MESSAGES[fault]);
      expect(screen.getByLabelText('E-mail or mobile number')).toHaveDisplayValue('0300 1234567');

      backend.settings.fault = undefined;
      await press('Sign in');
      await seeState('Out');
    },
  );
});

describe('the password form', () => {
  async function submitWith(fault) {
    await openClock();
    await press('Your profile', 'link');
    await press('Change password', 'link');
    await type('Current password', 'any password');
    await type('New password', 'a better password');
    Object.assign(backend.settings, { fault, only: '/auth/password', delayMs: 15_000 });
    await press('Save');
    await arrivalAt('/auth/password');
  }

  test('is busy during a delay, then confirms', async () => {
    await submitWith('delay');
    expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
    await wind(15_000);
    await see('Password changed');
  });

  test.each(['timeout', '403', '422'])('explains a %s, and keeps what was typed', async fault => {
    await submitWith(fault);
    if (fault === 'timeout') await wind(20_000);
    await see(MESSAGES[fault]);
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('a better password');
  });

  test('refreshes once on a 401, then returns to sign-in', async () => {
    await submitWith('401');
    await see(/Your sign-in has ended/);
    expect(requestsTo('/auth/refresh')).toHaveLength(1);
    expect(requestsTo('/auth/password')).toHaveLength(2);
  });
});
