import { judgePhonePlace } from '@paband/core/attendance/geofence';
import { type ReactElement, useId } from 'react';
import Svg, { Circle, Defs, G, Line, Path, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { offsetBetween } from '../../services/location/ground';
import type { FencePictureProps } from '../../services/location/types';
import type { FenceLayout } from './fence-layout';

const PIN = 'M0 0C-3-6-10-11-10-18a10 10 0 0 1 20 0C10-11 3-6 0 0z';
const ARROW = 'M0-13L10 10L0 5L-10 10z';
const RINGS = [1.5, 2, 3, 4];

interface Props extends FencePictureProps {
  width: number;
  layout: FenceLayout;
}

/** The grid is fixed to the ground, so that it visibly slides when the pin is moved. */
function gridPath({ fence, layout, width, height }: Props): string {
  const { pin, pxPerMetre, gridM } = layout;
  const step = gridM * pxPerMetre;
  const anchor = offsetBetween(fence, { lat: Math.ceil(fence.lat), lng: Math.floor(fence.lng) });
  const lines = (origin: number, length: number): number[] =>
    Array.from({ length: length / step + 2 }, (_, index) => (origin % step) + index * step);
  return [
    ...lines(pin.x + anchor.east * pxPerMetre, width).map(x => `M${x.toFixed(1)} 0V${height}`),
    ...lines(pin.y - anchor.north * pxPerMetre, height).map(y => `M0 ${y.toFixed(1)}H${width}`),
  ].join('');
}

export function FenceShapes(props: Props): ReactElement {
  const { fence, point: fix, layout, width, height } = props;
  const { pin, point, pxPerMetre } = layout;
  const { colors } = useTheme();
  const glow = useId();
  const radius = fence.radiusM * pxPerMetre;
  const halo = (fix?.accuracyM ?? 0) * pxPerMetre;
  const { insideGeofence } = judgePhonePlace(fix ?? null, fence, false);
  const ink = insideGeofence ? colors.text : colors.warning;

  return (
    <Svg width={width} height={height}>
      <Defs>
        <RadialGradient id={glow}>
          <Stop offset={0.3} stopColor={colors.accent} stopOpacity={0.14} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path d={gridPath(props)} stroke={colors.text} strokeOpacity={0.06} />
      <G transform={`translate(${pin.x} ${pin.y})`}>
        <Circle r={radius * 2.8} fill={`url(#${glow})`} />
        <G fill="none" stroke={colors.success}>
          {RINGS.map(times => (
            <Circle key={times} r={radius * times} strokeOpacity={0.36 / times} />
          ))}
          <Circle r={radius} fill={colors.accent} fillOpacity={0.14} strokeWidth={2} />
        </G>
      </G>
      {point && !insideGeofence && (
        <Line
          x1={pin.x}
          y1={pin.y}
          x2={point.x}
          y2={point.y}
          stroke={ink}
          strokeWidth={2}
          strokeDasharray="1 6"
          strokeLinecap="round"
        />
      )}
      <G transform={`translate(${pin.x} ${pin.y})`}>
        <Path d={PIN} fill={colors.success} stroke={colors.page} strokeWidth={1.5} />
        <Circle cy={-18} r={3.5} fill={colors.page} />
      </G>
      {point && (
        <G transform={`translate(${point.x} ${point.y}) rotate(${point.bearing})`} fill={ink}>
          {point.beyondEdge ? (
            <Path d={ARROW} stroke={colors.page} strokeWidth={2} strokeLinejoin="round" />
          ) : (
            <>
              <Circle r={halo} fillOpacity={0.12} stroke={ink} strokeOpacity={0.35} />
              <Circle r={7} stroke={colors.page} strokeWidth={2.5} />
            </>
          )}
        </G>
      )}
    </Svg>
  );
}
