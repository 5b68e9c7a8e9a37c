import { ageAt } from '../../../src/services/uptime/age';
import { takeStamp } from '../../../src/services/uptime/stamp';
import { phone } from '../../support/native-mocks-phone';

afterEach(() => jest.useRealTimers());

test('the age is the time that passed, whatever was done to the clock', () => {
  const stamp = takeStamp();
  jest.useFakeTimers({ now: new Date('2020-01-01') });
  phone.uptime.elapsedMs += 90_000;
  expect(ageAt(stamp, takeStamp())).toBe(90_000);
});

test.each([
  ['after a restart, even once the uptime has caught up', '1', { elapsedMs: 9_000, bootId: '2' }],
  ['when the uptime ran backwards', '1', { elapsedMs: 10, bootId: '1' }],
  ['when the device cannot name its boot', null, { elapsedMs: 9_000, bootId: null }],
])('the age is unknown %s', (_, bootId, later) => {
  phone.uptime = { elapsedMs: 5_000, bootId };
  const stamp = takeStamp();
  phone.uptime = later;
  expect(ageAt(stamp, takeStamp())).toBeUndefined();
});
