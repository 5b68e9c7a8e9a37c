import type { Fix } from './types';

export interface Position {
  coords: { latitude: number; longitude: number; accuracy: number };
  timestamp: number;
  /** Both phone platforms send it, though the library's type leaves it out. */
  mocked?: boolean;
}

export function toFix({ coords, mocked }: Position): Fix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: Math.round(coords.accuracy),
    mocked,
  };
}
