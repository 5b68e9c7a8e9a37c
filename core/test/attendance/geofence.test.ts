import { expect, test } from 'vitest';
import { judgeKioskPlace, judgePhonePlace } from '@paband/core/attendance/geofence';

const SHOP = { lat: 31.52, lng: 74.35, radiusM: 150 };
const AT_SHOP = { lat: 31.52, lng: 74.35, accuracyM: 20 };
const UP_THE_ROAD = { ...AT_SHOP, lat: 31.5232 };

test('a fix 356 m away is 206 m outside', () => {
  expect(judgePhonePlace(UP_THE_ROAD, SHOP, false)).toMatchObject({
    distanceM: 356,
    outsideByM: 206,
    insideGeofence: false,
  });
});

test('inside reaches to the radius plus the accuracy', () => {
  const fix = { ...UP_THE_ROAD, accuracyM: 200 };
  expect(judgePhonePlace(fix, { ...SHOP, radiusM: 156 }, false)).toMatchObject({
    insideGeofence: true,
    blocked: null,
  });
  expect(judgePhonePlace(fix, { ...SHOP, radiusM: 155 }, false).blocked).toBe('outside_geofence');
});

test.each([
  ['outside_geofence', UP_THE_ROAD],
  ['no_location', null],
  ['low_accuracy', { ...AT_SHOP, accuracyM: 201 }],
  ['low_accuracy', { ...UP_THE_ROAD, accuracyM: 5000 }],
  ['mock_location', { ...AT_SHOP, mocked: true }],
])('%s blocks a punch, and only flags a field worker’s', (fault, fix) => {
  expect(judgePhonePlace(fix, SHOP, false)).toMatchObject({ blocked: fault, flags: [] });
  expect(judgePhonePlace(fix, SHOP, true)).toMatchObject({ blocked: null, flags: [fault] });
});

test('a kiosk without a fix uses its pin', () => {
  expect(judgeKioskPlace(null, SHOP, SHOP)).toMatchObject({
    lat: 31.52,
    lng: 74.35,
    distanceM: 0,
    flags: [],
  });
});

test('a kiosk that was carried away is flagged, and one with a vague fix is not', () => {
  expect(judgeKioskPlace(UP_THE_ROAD, SHOP, SHOP)).toMatchObject({
    blocked: null,
    flags: ['outside_geofence'],
  });
  expect(judgeKioskPlace({ ...AT_SHOP, accuracyM: 900 }, SHOP, SHOP).flags).toEqual([]);
});
