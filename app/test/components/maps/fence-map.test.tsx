import { onlineManager } from '@tanstack/react-query';
import { renderAsync, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';

import { layOutFence } from '../../../src/components/maps/fence-layout';
import { FenceMap } from '../../../src/components/maps/FenceMap';
import { buildSettings } from '../../../src/services/config/build-settings';
import { pointAt } from '../../../src/services/location/ground';
import { buildTheme } from '../../../src/themes/theme';

const fence = { lat: 31.52, lng: 74.35, radiusM: 150 };

test.each([
  { key: 'k', enabled: true, online: true, google: true },
  { key: '', enabled: true, online: true, google: false },
  { key: 'k', enabled: false, online: true, google: false },
  { key: 'k', enabled: true, online: false, google: false },
])('Google’s map needs a key, consent and a connection: %j', async given => {
  buildSettings.mapsKey = given.key;
  onlineManager.setOnline(given.online);
  await renderAsync(
    <ThemeProvider theme={buildTheme('dark', 'en', false)}>
      <FenceMap fence={fence} height={200} mapEnabled={given.enabled} />
    </ThemeProvider>,
  );
  expect(screen.UNSAFE_queryByProps({ provider: 'google' }) !== null).toBe(given.google);
  expect(screen.queryByText(/31\.52000, 74\.35000/) === null).toBe(given.google);
});

test('a nearby point is drawn to the fence’s scale, north up', () => {
  const north = { lat: 31.5232, lng: 74.35 };
  const { pin, point, pxPerMetre } = layOutFence({ fence, point: north, height: 280 }, 375);
  expect(point).toMatchObject({ x: pin.x, beyondEdge: false });
  expect((pin.y - (point?.y ?? NaN)) / pxPerMetre).toBeCloseTo(356, 0);
});

test.each([0, 80, 900, 5_000, 1_000_000])('a point %d m away stays in the picture', metres => {
  for (let turn = 0; turn < 2 * Math.PI; turn += Math.PI / 6) {
    const away = pointAt(fence, { east: metres * Math.sin(turn), north: metres * Math.cos(turn) });
    const { pin, point } = layOutFence({ fence, point: away, height: 280, insetTop: 60 }, 320);
    for (const spot of [pin, point]) {
      expect(spot?.x).toBeGreaterThan(0);
      expect(spot?.x).toBeLessThan(320);
      expect(spot?.y).toBeGreaterThan(60);
      expect(spot?.y).toBeLessThan(280);
    }
  }
});
