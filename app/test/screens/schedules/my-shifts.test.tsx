import { DAY } from '@paband/core/time/dates';
import { closeApp, openApp, openClock, press, see, setSignal } from '../../support/app-on-phone';

test('coming shifts show when the app is started days later without a signal', async () => {
  await openClock();
  await closeApp();
  setSignal(false);
  jest.setSystemTime(Date.now() + 6 * DAY);
  openApp();
  await press(/shifts/i);
  await see('Your next shift');
  await see('Mon, 21 Dec');
  // Three whole weeks of six days, and the card of the next shift.
  expect(await see('9 am – 6 pm')).toHaveLength(19);
});
