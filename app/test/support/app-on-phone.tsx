// Runs the whole phone app against the stand-in backend, over real HTTP and on a clock that tests
// can wind forward.
import { setTimeout as realPause } from 'node:timers/promises';
import { instantAt } from '@paband/core/time/dates';
import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { toByteArray } from 'base64-js';
import { type StandIn, startStandIn } from '../../../dev/stand-in/server';
import { App } from '../../App';
import { saveServerUrl, useSession } from '../../src/services/session/session';
import { exclusive } from '../../src/services/storage/exclusive';
import { refreshEnded } from '../../src/services/sync/refresh-facts';
import { phone, setOnline } from './native-mocks-phone';

export const MONDAY = '2026-12-14';
export const AT_SHOP = { lat: 31.52, lng: 74.35, accuracyM: 20 };

export let backend: StandIn;
let sleptMs = 0;

const sinceStart = () => sleptMs + performance.now();

/** React Native uploads a file from its URI, where Node's own FormData wants the bytes. */
globalThis.FormData = class extends FormData {
  append(name, value) {
    if (typeof value === 'string') return super.append(name, value);
    const bytes = toByteArray(value.uri.split(',')[1]);
    super.append(name, new Blob([bytes], { type: value.type }));
  }
};

beforeEach(async () => {
  const start = instantAt(MONDAY, '09:00');
  jest.useFakeTimers({
    now: start,
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  // Replies arrive when the network brings them, so React is left to schedule its own updates.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  sleptMs = 0;
  // Setting the system time moves neither the phone's steady clock nor the server's.
  phone.uptime = {
    bootId: '1',
    get elapsedMs() {
      return sinceStart();
    },
  };
  phone.position = AT_SHOP;
  backend = await startStandIn({ now: () => start + sinceStart() });
  await saveServerUrl(backend.url);
});

afterEach(async () => {
  await closeApp();
  await backend.close();
  // An answer that is still being saved must not land on the next test's phone.
  await exclusive('sender', refreshEnded);
  jest.useRealTimers();
});

/** Retries until the check holds. Unlike `waitFor`, it does not wind the clock while it waits. */
export async function until<Result>(check: () => Result): Promise<Result> {
  const deadline = jest.getRealSystemTime() + 30_000;
  for (;;) {
    try {
      return check();
    } catch (error) {
      if (jest.getRealSystemTime() > deadline) throw error;
    }
    await act(() => realPause(10));
  }
}

export const wind = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Every clock moves on, but the timers stand still. */
export function doze(ms: number) {
  sleptMs += ms;
  jest.setSystemTime(Date.now() + ms);
}

/** Timers run for the last ten seconds. */
export function sleepFor(ms: number) {
  doze(ms - 10_000);
  return wind(10_000);
}

export const see = (text: string | RegExp) => until(() => screen.getAllByText(text));

export const seeState = (name: string) => until(() => screen.getByRole('heading', { name }));

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await until(() => screen.getAllByRole(role, { name, disabled: false }).at(-1)));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await until(() => screen.getByLabelText(label)), text);
}

export const requestsTo = (path: string) => backend.received.filter(each => each.path === path);

export async function arrivalAt(path: string, count = 1) {
  await until(() => expect(requestsTo(path).length).toBeGreaterThanOrEqual(count));
  return requestsTo(path)[count - 1];
}

/** Also forgets the requests so far. */
export function setSignal(online: boolean) {
  backend.settings.fault = online ? undefined : 'drop';
  backend.received.length = 0;
  act(() => setOnline(online));
}

export const openApp = () => render(<App />);

/** Whatever was not written to the phone's store is gone. */
export async function closeApp() {
  await cleanupAsync();
  useSession.setState({ session: null, expired: false });
}

export async function submitSignIn() {
  await type('E-mail or mobile number', '0300 1234567');
  await type('Password', 'any password');
  await press('Sign in');
}

export async function openClock() {
  openApp();
  await submitSignIn();
  await seeState('Out');
}
