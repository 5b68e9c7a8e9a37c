import { Config } from 'react-native-config';

import { version } from '../../../package.json';
import type { BuildSettings } from './types';

export const buildSettings: BuildSettings = {
  serverUrl: (Config.PABAND_SERVER_URL ?? '').replace(/\/+$/, ''),
  mapsKey: Config.GOOGLE_MAPS_KEY,
  version,
};
