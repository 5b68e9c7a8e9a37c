import type { Point } from '@paband/core/attendance/geofence';
import { type ReactElement, useEffect, useState } from 'react';
import MapView, {
  Circle,
  type LatLng,
  Marker,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';
import { useTheme } from 'styled-components/native';

import { nativeDevice } from '../../native/NativePabandDevice';
import { tint } from '../../themes/colors';
import { buildSettings } from '../config/build-settings';
import { pointAt, roundPoint } from './ground';
import type { FencePictureProps, StreetMapProps } from './types';

const MARGIN = 1.4;

function toLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

function middleAndSpan(degrees: number[]): [number, number] {
  const [low, high] = [Math.min(...degrees), Math.max(...degrees)];
  return [(low + high) / 2, (high - low) * MARGIN];
}

function regionAround({ fence, point }: FencePictureProps): Region {
  const corners = [fence.radiusM, -fence.radiusM].map(metres =>
    pointAt(fence, { east: metres, north: metres }),
  );
  const shown = point ? [...corners, point] : corners;
  const [latitude, latitudeDelta] = middleAndSpan(shown.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = middleAndSpan(shown.map(({ lng }) => lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

export function StreetMap({ fallback, ...picture }: StreetMapProps): ReactElement {
  const { fence, point, height, insetTop = 0, onMovePin } = picture;
  const { colors, scheme } = useTheme();
  const [stage, setStage] = useState<'off' | 'started' | 'ready'>('off');

  useEffect(() => {
    // Google's map crashes the app when it is mounted without a key.
    const { mapsKey } = buildSettings;
    if (mapsKey) void nativeDevice.startMaps(mapsKey).then(() => setStage('started'));
  }, []);

  if (stage === 'off') return fallback;
  const movable = onMovePin !== undefined;
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={{ height }}
      region={regionAround(picture)}
      // Android has no map to pad until it is ready.
      mapPadding={stage === 'ready' ? { top: insetTop, right: 0, bottom: 0, left: 0 } : undefined}
      userInterfaceStyle={scheme}
      scrollEnabled={movable}
      zoomEnabled={movable}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setStage('ready')}
      onPress={({ nativeEvent: { coordinate } }) =>
        onMovePin?.(roundPoint({ lat: coordinate.latitude, lng: coordinate.longitude }))
      }
    >
      <Circle
        center={toLatLng(fence)}
        radius={fence.radiusM}
        fillColor={tint(colors.accent)}
        strokeColor={colors.success}
        strokeWidth={2}
      />
      <Marker coordinate={toLatLng(fence)} pinColor={colors.accent} />
      {point && <Marker coordinate={toLatLng(point)} pinColor={colors.warning} />}
      {point?.accuracyM ? (
        <Circle
          center={toLatLng(point)}
          radius={point.accuracyM}
          fillColor={tint(colors.warning)}
          strokeColor={colors.warning}
        />
      ) : null}
    </MapView>
  );
}
