import Geolocation from '@react-native-community/geolocation';
import { Linking, Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';

import { restartingWatch } from './restarting-watch';
import { type Position, toFix } from './to-fix';
import type { Positioning, PositionWatch } from './types';

const JUST_NOW_MS = 5_000;
const NETWORK_TIMEOUT_MS = 10_000;
// Android hands back its remembered fix when `now - fix time < maximumAge`. On a clock that was
// set back that holds even for 0.
const NEVER_REMEMBERED = Number.MIN_SAFE_INTEGER;

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  locationProvider: 'android',
});

function follow(onPosition: (position: Position) => void): () => void {
  // Its errors are passing ones, or else show in the permission and the switch, which are polled.
  const id = Geolocation.watchPosition(onPosition, () => undefined, {
    enableHighAccuracy: true,
    distanceFilter: 0,
    maximumAge: 0,
  });
  return () => Geolocation.clearWatch(id);
}

/** High accuracy means GPS alone here, so under a roof Wi-Fi and masts are asked as well. */
function watchAndroid(onPosition: (position: Position) => void): PositionWatch {
  const stopGps = follow(onPosition);
  let network: 'idle' | 'asked' | 'stopped' = 'idle';

  function settle(position?: Position): void {
    if (network === 'stopped') return;
    network = 'idle';
    if (position) onPosition(position);
  }

  return {
    nudge() {
      if (network !== 'idle') return;
      network = 'asked';
      Geolocation.getCurrentPosition(settle, () => settle(), {
        enableHighAccuracy: false,
        maximumAge: NEVER_REMEMBERED,
        timeout: NETWORK_TIMEOUT_MS,
      });
    },
    stop() {
      network = 'stopped';
      stopGps();
    },
  };
}

/**
 * iOS opens a watch with the fix it remembers. A live one bears the present time or, whatever the
 * device's clock says, follows closely on the one before.
 */
function watchIos(onPosition: (position: Position) => void): PositionWatch {
  return restartingWatch(onAnswer => {
    let previous = -Infinity;
    return follow(position => {
      const step = position.timestamp - previous;
      previous = position.timestamp;
      const live =
        Math.abs(Date.now() - position.timestamp) <= JUST_NOW_MS ||
        (step > 0 && step <= JUST_NOW_MS);
      // A negative accuracy marks the coordinates as invalid.
      if (!live || position.coords.accuracy < 0) return;
      onAnswer();
      onPosition(position);
    });
  });
}

export const positioning: Positioning = {
  isSwitchedOn: isLocationEnabled,

  watch(report) {
    const watch = Platform.OS === 'android' ? watchAndroid : watchIos;
    return watch(position => report({ fix: toFix(position) }));
  },

  openSwitch: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
