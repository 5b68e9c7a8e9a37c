import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { Icon } from '../../components/icons/Icon';
import { Logo } from '../../components/icons/Logo';
import { Stack } from '../../components/layout/Stack';

const SIZE = 76;
const THICKNESS = 6;
const GAP = 12;
const MIDDLE = SIZE / 2;
const RADIUS = MIDDLE - THICKNESS / 2;
const ROUND = 2 * Math.PI * RADIUS;

/** One arc a step, filling clockwise from the top. */
export function ProgressRing({ done, total }: { done: number; total: number }): ReactElement {
  const { colors } = useTheme();
  const arc = ROUND / total - GAP;
  return (
    <Stack aria-hidden align="center" justify="center" style={{ height: SIZE, width: SIZE }}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {Array.from({ length: total }, (_, step) => (
          <Circle
            key={step}
            cx={MIDDLE}
            cy={MIDDLE}
            r={RADIUS}
            fill="none"
            stroke={step < done ? colors.accent : colors.divider}
            strokeDasharray={[arc, ROUND - arc]}
            strokeDashoffset={ROUND * (1.25 - step / total) - GAP / 2}
            strokeLinecap="round"
            strokeWidth={THICKNESS}
          />
        ))}
      </Svg>
      {done === total ? <Icon icon={Check} size={32} color="success" /> : <Logo size={44} />}
    </Stack>
  );
}
