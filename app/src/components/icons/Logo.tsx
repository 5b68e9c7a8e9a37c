import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

export function Logo({ size = 122 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 512 512">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            stroke={colors.accent}
            strokeWidth={48}
            d="M124 426V218a132 132 0 1 1 132 132h-60"
          />
          <Path stroke={colors.text} strokeWidth={30} d="M256 152v66l44 30" />
        </G>
      </Svg>
    </View>
  );
}
