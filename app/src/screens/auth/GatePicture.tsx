import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { tint } from '../../themes/colors';

const PIN = 'c-9-11-14-17-14-24a14 14 0 0 1 28 0c0 7-5 13-14 24z';
const COLLEAGUES = [
  [92, 128],
  [112, 232],
  [306, 120],
] as const;

/** A face being checked on a phone, inside a workplace's circle. */
export function GatePicture(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ alignItems: 'center' }}>
      <Svg width={380} height={304} viewBox="0 0 400 320">
        <Circle
          cx={200}
          cy={160}
          r={158}
          fill="none"
          stroke={colors.divider}
          strokeDasharray="2 8"
          strokeLinecap="round"
          strokeWidth={2}
        />
        <Circle
          cx={200}
          cy={160}
          r={140}
          fill={tint(colors.accent)}
          stroke={colors.accent}
          strokeWidth={2}
        />
        {COLLEAGUES.map(([x, y]) => (
          <G key={x}>
            <Path d={`M${x} ${y}${PIN}`} fill={colors.accent} />
            <Circle cx={x} cy={y - 24} r={5} fill={colors.tile} />
          </G>
        ))}
        <Rect
          x={140}
          y={46}
          width={120}
          height={228}
          rx={20}
          fill={colors.page}
          stroke={colors.outline}
          strokeWidth={2}
        />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round" strokeWidth={4}>
          <Path stroke={colors.divider} d="M190 60h20M170 192h60" />
          <Path
            stroke={colors.accent}
            d="M160 102v-8a8 8 0 0 1 8-8h8M224 86h8a8 8 0 0 1 8 8v8M240 156v8a8 8 0 0 1-8 8h-8M176 172h-8a8 8 0 0 1-8-8v-8"
          />
          <Circle cx={200} cy={119} r={15} stroke={colors.text} />
          <Path stroke={colors.text} d="M176 158c4-10 13-15 24-15s20 5 24 15" />
          <Circle cx={200} cy={234} r={24} fill={colors.accent} />
          <Path stroke={colors.onAccent} d="M190 234l7 7 13-14" />
        </G>
      </Svg>
    </View>
  );
}
