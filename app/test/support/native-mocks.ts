// Replaces the native libraries and not our wrappers, so that the phone's own code runs in Jest.
import { phone as mockPhone, resetPhone } from './native-mocks-phone';
import * as mockSensors from './native-mocks-sensors';
import * as mockStorage from './native-mocks-storage';

beforeEach(resetPhone);

jest.mock('react-native-mmkv', () => mockStorage.mmkv);
jest.mock('react-native-keychain', () => mockStorage.keychain);
jest.mock('@dr.pogodin/react-native-fs', () => mockStorage.fileSystem);
jest.mock('react-native-permissions', () => mockSensors.permissions);
jest.mock('react-native-vision-camera', () => mockSensors.visionCamera);
jest.mock('react-native-nitro-sound', () => mockSensors.sound);
jest.mock('@react-native-community/geolocation', () =>
  mockSensors.geolocation(
    jest.requireActual<{ Platform: { OS: string } }>('react-native').Platform,
  ),
);

jest.mock('../../src/native/NativePabandDevice', () => ({
  nativeDevice: {
    uptime: () => ({ ...mockPhone.uptime }),
    privateFolder: () => '/private',
    flush: mockStorage.flush,
    setKeepAwake: (on: boolean) => (mockPhone.awake = on),
    setFullBrightness: (on: boolean) => (mockPhone.bright = on),
    playTone: (success: boolean) => mockPhone.tones.push(success ? 'success' : 'failure'),
    startMaps: async () => undefined,
  },
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener(listener: (state: object) => void) {
    const report = () =>
      listener({ isConnected: mockPhone.online, isInternetReachable: mockPhone.online });
    mockPhone.onConnection.add(report);
    report();
    return () => mockPhone.onConnection.delete(report);
  },
}));

jest.mock('react-native-config', () => ({ Config: { PABAND_SERVER_URL: 'https://paband.test' } }));

jest.mock('react-native-device-info', () => ({
  getDeviceName: async () => 'Gate tablet',
  isLocationEnabled: async () => mockPhone.locationOn,
}));

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'MapCircle',
  Marker: 'MapMarker',
  PROVIDER_GOOGLE: 'google',
}));

jest.mock('react-native-pdf', () => 'Pdf');

jest.mock('react-native-share', () => ({
  open: async (file: { url: string; type: string }) => mockPhone.shared.push(file),
}));

jest.mock('react-native-notify-kit', () => ({
  AlarmType: {},
  TriggerType: {},
  AuthorizationStatus: { AUTHORIZED: 1 },
  requestPermission: async () => ({ authorizationStatus: 1 }),
  createChannel: async ({ id }: { id: string }) => id,
  createTriggerNotification: async (
    { id, title, body }: { id: string; title: string; body: string },
    { timestamp }: { timestamp: number },
  ) => mockPhone.reminders.set(id, { title, body, atMs: timestamp }),
  cancelTriggerNotification: async (id: string) => mockPhone.reminders.delete(id),
  cancelNotification: async (id: string) => mockPhone.reminders.delete(id),
}));

jest.mock('react-native-background-fetch', () => ({
  configure: async () => 2,
  finish: () => undefined,
  registerHeadlessTask(task: (event: object) => Promise<void>) {
    mockPhone.runBackgroundTask = () => task({ taskId: 'fetch', timeout: false });
  },
}));
