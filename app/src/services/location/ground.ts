import type { Point } from '@paband/core/attendance/geofence';

const METRES_PER_DEGREE = 111_195;

/** Metres on ground taken as flat, which is close enough for a picture. */
export interface Offset {
  east: number;
  north: number;
}

function metresPerDegreeEast({ lat }: Point): number {
  return METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

export function offsetBetween(from: Point, to: Point): Offset {
  return {
    east: (to.lng - from.lng) * metresPerDegreeEast(from),
    north: (to.lat - from.lat) * METRES_PER_DEGREE,
  };
}

/** Six decimals are a tenth of a metre. */
export function roundPoint({ lat, lng }: Point): Point {
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}

export function pointAt(from: Point, { east, north }: Offset): Point {
  return roundPoint({
    lat: from.lat + north / METRES_PER_DEGREE,
    lng: from.lng + east / metresPerDegreeEast(from),
  });
}
