import { version } from '../../../package.json';
import type { BuildSettings } from './types';

export const buildSettings: BuildSettings = {
  serverUrl: location.origin,
  mapsKey: undefined,
  version,
};
