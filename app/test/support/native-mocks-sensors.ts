import { fromByteArray } from 'base64-js';
import { useEffect, useEffectEvent } from 'react';

import type { PermissionKind } from '../../src/services/permissions/types';
import { phone, type Place } from './native-mocks-phone';

const KINDS = {
  LOCATION_WHEN_IN_USE: 'location',
  ACCESS_FINE_LOCATION: 'location',
  ACCESS_COARSE_LOCATION: 'location',
  CAMERA: 'camera',
  MICROPHONE: 'microphone',
  RECORD_AUDIO: 'microphone',
} satisfies Record<string, PermissionKind>;
type SystemName = keyof typeof KINDS;
const NAMES = Object.fromEntries(Object.keys(KINDS).map(name => [name, name]));

function statusOf(name: SystemName): string {
  const answer = phone.permissions[KINDS[name]];
  if (answer !== 'approximate') return answer;
  return name === 'ACCESS_FINE_LOCATION' ? 'denied' : 'granted';
}

async function checkMultiple(names: SystemName[]) {
  return Object.fromEntries(names.map(name => [name, statusOf(name)]));
}

export const permissions = {
  PERMISSIONS: { IOS: NAMES, ANDROID: NAMES },
  checkMultiple,
  requestMultiple(names: SystemName[]) {
    for (const kind of names.map(name => KINDS[name])) {
      if (phone.permissions[kind] === 'denied') phone.permissions[kind] = phone.promptAnswer;
    }
    return checkMultiple(names);
  },
  checkLocationAccuracy: async () =>
    phone.permissions.location === 'approximate' ? 'reduced' : 'full',
  openSettings: jest.fn(async () => undefined),
};

function positionOf({ lat, lng, accuracyM, mocked }: Place, timestamp = Date.now()) {
  return { coords: { latitude: lat, longitude: lng, accuracy: accuracyM }, timestamp, mocked };
}

type OnPosition = (position: ReturnType<typeof positionOf>) => void;
let watchesStarted = 0;

/** Keeps both platforms' habit of passing off a remembered fix as a new one. */
export function geolocation(platform: { OS: string }) {
  return {
    setRNConfiguration: () => undefined,
    watchPosition(onPosition: OnPosition) {
      const id = ++watchesStarted;
      const report = () => {
        if (!phone.positionWatches.has(id) || !phone.locationOn || !phone.position) return;
        onPosition(positionOf(phone.position));
      };
      phone.positionWatches.set(id, setInterval(report, 1000));
      void Promise.resolve().then(() => {
        const old = phone.rememberedFix;
        if (old && platform.OS === 'ios') onPosition(positionOf(old, old.at));
        report();
      });
      return id;
    },
    clearWatch(id: number) {
      clearInterval(phone.positionWatches.get(id));
      phone.positionWatches.delete(id);
    },
    getCurrentPosition(onPosition: OnPosition, onError: () => void, { maximumAge = Infinity }) {
      const old = phone.rememberedFix;
      if (old && Date.now() - old.at < maximumAge) onPosition(positionOf(old, old.at));
      else if (phone.networkPosition) onPosition(positionOf(phone.networkPosition));
      else onError();
    },
  };
}

const image = {
  width: 480,
  height: 640,
  resizeAsync: async (): Promise<unknown> => image,
  toEncodedImageDataAsync: async () => ({ buffer: phone.photo.slice().buffer }),
};
const photoOutput = {
  capturePhoto: async () => ({ toImageAsync: async () => image, dispose: () => undefined }),
};

function Camera(props: { onPreviewStarted?: () => void; onError: (error: Error) => void }) {
  const start = useEffectEvent(() => {
    if (phone.cameraWorks) props.onPreviewStarted?.();
    else props.onError(new Error('The camera is in use'));
  });
  useEffect(() => start(), []);
  return null;
}

function useObjectOutput(options: { onObjectsScanned: (codes: { value: string }[]) => void }) {
  const scan = useEffectEvent((value: string) => options.onObjectsScanned([{ value }]));
  useEffect(() => {
    phone.onBadge = text => scan(text);
    return () => (phone.onBadge = undefined);
  }, []);
}

export const visionCamera = {
  Camera,
  CommonResolutions: {},
  usePhotoOutput: () => photoOutput,
  useObjectOutput,
  isScannedCode: () => true,
};

export const sound = {
  createSound: () => ({
    startRecorder: async (path: string) => phone.files.set(path, fromByteArray(phone.recording)),
    stopRecorder: async () => undefined,
  }),
};
