import type { PunchFlag, PunchReason } from './vocabulary';

const EARTH_RADIUS_M = 6_371_000;
export const WORST_ACCURACY_M = 200;

export interface Point {
  lat: number;
  lng: number;
}

export interface Fence extends Point {
  radiusM: number;
}

export interface Fix extends Point {
  accuracyM?: number | null;
  mocked?: boolean | null;
}

/** Blocks a phone punch, or flags it when the person is a field worker. */
export type PlaceFault = PunchFlag & PunchReason;

export interface PlaceVerdict {
  distanceM: number | null;
  insideGeofence: boolean | null;
  /** How far beyond the circle's edge. 0 when inside or unknown. */
  outsideByM: number;
  flags: PlaceFault[];
  blocked: PlaceFault | null;
}

type Measurement = Omit<PlaceVerdict, 'flags' | 'blocked'>;

const UNMEASURED: Measurement = { distanceM: null, insideGeofence: null, outsideByM: 0 };

function radians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The haversine distance, to the nearest metre. */
export function distanceMetres(a: Point, b: Point): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine))));
}

function measure(fix: Fix, fence: Fence): Measurement {
  const distanceM = distanceMetres(fix, fence);
  const insideGeofence = distanceM <= fence.radiusM + (fix.accuracyM ?? 0);
  return { distanceM, insideGeofence, outsideByM: insideGeofence ? 0 : distanceM - fence.radiusM };
}

/** A false or vague fix says little about the fence, so those faults come first. */
function faultsOf(fix: Fix | null, { insideGeofence }: Measurement): PlaceFault[] {
  if (!fix) return ['no_location'];
  const faults: PlaceFault[] = [];
  if (fix.mocked) faults.push('mock_location');
  if ((fix.accuracyM ?? 0) > WORST_ACCURACY_M) faults.push('low_accuracy');
  if (!insideGeofence) faults.push('outside_geofence');
  return faults;
}

export function judgePhonePlace(fix: Fix | null, fence: Fence, fieldWorker: boolean): PlaceVerdict {
  const measurement = fix ? measure(fix, fence) : UNMEASURED;
  const faults = faultsOf(fix, measurement);
  return fieldWorker
    ? { ...measurement, flags: faults, blocked: null }
    : { ...measurement, flags: [], blocked: faults[0] ?? null };
}

/** Never blocks. A tablet indoors always has a vague fix, so that alone is not flagged. */
export function judgeKioskPlace(
  fix: Fix | null,
  kioskPin: Point,
  fence: Fence,
): PlaceVerdict & Point {
  const position = fix ?? kioskPin;
  const measurement = measure(position, fence);
  const flags = faultsOf(position, measurement).filter(fault => fault !== 'low_accuracy');
  return { ...measurement, lat: position.lat, lng: position.lng, flags, blocked: null };
}
