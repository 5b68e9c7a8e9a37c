import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatCoordinates, isNearPakistan, parseCoordinates } from '../../src/input/coordinates';

it.each([
  '31.52, 74.35',
  '31.52 74.35',
  '(31.52,74.35)',
  '31.52\t74.35',
  '31,52; 74,35',
  '۳۱٫۵۲، ۷۴٫۳۵',
  '31.52° N, 74.35° E',
  '74.35E 31.52N',
  `31°31'12.0"N 74°21'00.0"E`,
  '31° 31′ 12″ N, 74° 21′ 0″ E',
  "N 31° 31.2' E 74° 21'",
  'Latitude: 31.52\nLongitude: 74.35',
  'lat 31.52, lng 74.35',
  'geo:31.52,74.35?z=17',
  'geo:0,0?q=31.52,74.35(Shop)',
  'Our shop: https://maps.example/?q=31.52%2C74.35',
  'https://maps.example/maps/@31.52,74.35,17z',
  'https://maps.example/place/Shop/@31.6,74.4,12z/data=!3d30.1!4d70.1!8m2!3d31.52!4d74.35',
  'https://maps.example/?ll=31.52,74.35&q=Dropped%20Pin',
  'https://maps.example/?mlat=31.52&mlon=74.35#map=12/31.6/74.4',
])('finds the shop in %s', typed => {
  expect(formatCoordinates(parseCoordinates(typed)!)).toBe('31.52, 74.35');
});

it.each([
  '',
  '31.52',
  '31,52',
  '91.5, 74.35',
  '31.52, 74.35, 12',
  '31.52N 74.35N',
  `31°75'N 74°21'E`,
  'Shop 31.5, Street 74.3',
  'https://maps.example/Xy12abc',
])('finds no position in "%s"', typed => {
  expect(parseCoordinates(typed)).toBeNull();
});

it('reads south and west as negative', () => {
  expect(parseCoordinates(`0°30'S 70°15'W`)).toEqual({ lat: -0.5, lng: -70.25 });
});

it('reads back any position that it wrote, whole degrees too', () => {
  const degrees = (max: number) =>
    fc.oneof(
      fc.integer({ min: -max, max }),
      fc.integer({ min: -max * 1e6, max: max * 1e6 }).map(n => n / 1e6),
    );
  const readsBack = fc.property(degrees(90), degrees(180), (lat, lng) => {
    expect(parseCoordinates(formatCoordinates({ lat, lng }))).toEqual({ lat, lng });
  });
  fc.assert(readsBack, { seed: 1 });
});

it('notices a swapped pair', () => {
  expect(isNearPakistan({ lat: 31.52, lng: 74.35 })).toBe(true);
  expect(isNearPakistan({ lat: 74.35, lng: 31.52 })).toBe(false);
});
