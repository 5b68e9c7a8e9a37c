import { Platform } from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  type Permission,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';

import type { PermissionKind, Permissions, PermissionState } from './types';

// Android admits that a permission is blocked only in its answer to a request.
const foundBlocked = new Set<PermissionKind>();

function systemNames(kind: PermissionKind): Permission[] {
  const { ANDROID, IOS } = PERMISSIONS;
  const names =
    Platform.OS === 'ios'
      ? { location: [IOS.LOCATION_WHEN_IN_USE], camera: [IOS.CAMERA], microphone: [IOS.MICROPHONE] }
      : {
          // Android 12 ignores a request for the precise one alone.
          location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
          camera: [ANDROID.CAMERA],
          microphone: [ANDROID.RECORD_AUDIO],
        };
  return names[kind];
}

async function stateOf(
  kind: PermissionKind,
  query: typeof checkMultiple,
): Promise<PermissionState> {
  const answers = Object.values(await query(systemNames(kind)));
  if (answers.every(answer => answer === 'granted')) {
    const reduced =
      kind === 'location' && Platform.OS === 'ios' && (await checkLocationAccuracy()) === 'reduced';
    return reduced ? 'approximate' : 'granted';
  }
  if (answers.includes('granted')) return 'approximate';
  return answers.includes('denied') ? 'denied' : 'blocked';
}

export const permissions: Permissions = {
  async check(kind) {
    const state = await stateOf(kind, checkMultiple);
    return state === 'denied' && foundBlocked.has(kind) ? 'blocked' : state;
  },

  async ask(kind) {
    const state = await stateOf(kind, requestMultiple);
    if (state === 'blocked') foundBlocked.add(kind);
    else foundBlocked.delete(kind);
    return state;
  },

  openSettings: () => openSettings('application'),
};
