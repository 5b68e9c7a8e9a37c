import { judgeTime } from '@paband/core/attendance/device-clock';
import { localTime } from '@paband/core/time/dates';
import { arrivalAt, press, see, setSignal } from './app-on-phone';

export const SYNC = '/punches/sync';
export const WRONG_CLOCK = 'This device’s clock is wrong';

export const moveClock = (ms: number) => jest.setSystemTime(Date.now() + ms);

export async function punchOffline(button: string) {
  setSignal(false);
  await press(button);
  await see(/Saved on this device/);
  await arrivalAt(SYNC);
}

/** What the server's rule makes of the next punch to be sent, if it is this long on its way. */
export async function judgedTime(transitMs = 0) {
  const { body, at } = await arrivalAt(SYNC);
  const [sent] = body.punches;
  const verdict = judgeTime({ ...sent, at: Date.parse(sent.at) }, at + transitMs);
  return { ...verdict, at: localTime(verdict.at) };
}
