import { Platform } from 'react-native';

import { takeFreshFix } from '../../../src/services/location/fresh-fix';
import { trackLocation } from '../../../src/services/location/tracker';
import type { FixOutcome } from '../../../src/services/location/types';
import { phone } from '../../support/native-mocks-phone';

const SHOP = { lat: 31.52, lng: 74.35, accuracyM: 20 };
const HOME = { lat: 31.56, lng: 74.31, accuracyM: 20 };
const DAY = 86_400_000;

let closeScreen: (() => void) | undefined;

async function openScreen() {
  const shown = jest.fn();
  closeScreen = trackLocation(shown);
  await jest.advanceTimersByTimeAsync(0);
  return shown;
}

/** Undefined if the tap has no answer by then. */
async function tapAndWait(ms: number) {
  let outcome: FixOutcome | undefined;
  void takeFreshFix().then(answer => (outcome = answer));
  await jest.advanceTimersByTimeAsync(ms);
  return outcome;
}

describe.each(['android', 'ios'] as const)('on %s', platform => {
  beforeEach(() => {
    jest.useFakeTimers();
    jest.replaceProperty(Platform, 'OS', platform);
  });

  afterEach(() => {
    closeScreen?.();
    jest.useRealTimers();
  });

  test('with location switched off, yesterday’s fix at the shop is not used', async () => {
    phone.rememberedFix = { ...SHOP, at: Date.now() - DAY };
    phone.locationOn = false;
    expect(await tapAndWait(0)).toEqual({ problem: 'switched_off' });
  });

  test('a fix from a moment before location was switched off is not used either', async () => {
    phone.position = SHOP;
    await openScreen();
    phone.locationOn = false;
    expect(await tapAndWait(0)).toEqual({ problem: 'switched_off' });
  });

  test('a request that never answers times out within 15 s', async () => {
    expect(await tapAndWait(15_000)).toEqual({ problem: 'timed_out' });
    expect(phone.positionWatches.size).toBe(0);
  });

  test.each([
    ['right', -DAY],
    ['set back to before that fix', DAY],
  ])('a remembered fix is ignored when the clock is %s', async (_, fixTime) => {
    phone.rememberedFix = { ...SHOP, at: Date.now() + fixTime };
    expect(await tapAndWait(15_000)).toEqual({ problem: 'timed_out' });
  });

  test('a tap is answered at once from the open screen’s fix', async () => {
    phone.position = { ...SHOP, mocked: true };
    await openScreen();
    phone.position = null;
    await jest.advanceTimersByTimeAsync(3_000);
    expect(await tapAndWait(0)).toEqual({ fix: { ...SHOP, mocked: true } });
  });

  test('that fix goes stale, even if the clock is set back to keep it young', async () => {
    phone.position = SHOP;
    await openScreen();
    phone.position = null;
    await jest.advanceTimersByTimeAsync(9_500);
    jest.setSystemTime(Date.now() - 9_500);
    phone.position = HOME;
    expect(await tapAndWait(2_000)).toEqual({ fix: HOME });
  });

  test('a rough first fix is given a moment to sharpen', async () => {
    phone.position = { ...SHOP, accuracyM: 900 };
    setTimeout(() => (phone.position = SHOP), 1_500);
    expect(await tapAndWait(3_000)).toEqual({ fix: SHOP });
  });

  test('a fix that stays rough is passed on for the rules to judge', async () => {
    phone.position = { ...SHOP, accuracyM: 900 };
    expect(await tapAndWait(5_000)).toEqual({ fix: phone.position });
  });

  test.each(['denied', 'blocked', 'approximate'] as const)(
    'a permission that is %s is reported as such, with no prompt',
    async state => {
      phone.position = SHOP;
      phone.permissions.location = state;
      expect(await tapAndWait(0)).toEqual({ problem: state });
    },
  );

  test('an open screen recovers when location is switched on, and stops reading when closed', async () => {
    phone.locationOn = false;
    phone.position = SHOP;
    const shown = await openScreen();
    expect(shown).toHaveBeenLastCalledWith({ problem: 'switched_off' });

    phone.locationOn = true;
    await jest.advanceTimersByTimeAsync(3_000);
    expect(shown).toHaveBeenLastCalledWith({ fix: SHOP });

    closeScreen?.();
    expect(phone.positionWatches.size).toBe(0);
  });

  if (platform === 'android') {
    test('under a roof, Wi-Fi and masts answer in place of GPS', async () => {
      phone.networkPosition = { ...SHOP, accuracyM: 45 };
      expect(await tapAndWait(5_000)).toEqual({ fix: phone.networkPosition });
    });
  }
});
