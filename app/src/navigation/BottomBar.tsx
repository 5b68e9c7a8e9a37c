import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { SIZE } from '../themes/theme';
import { BarItem } from './BarItem';
import { SiteMapContext } from './contexts';

const DIP = SIZE.disc / 2 + 6;
const SHOULDER = 10;

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  half: { flex: 1, flexDirection: 'row', height: SIZE.bar },
  disc: {
    alignItems: 'center',
    borderRadius: DIP,
    height: 2 * DIP - 1,
    justifyContent: 'center',
    marginHorizontal: -8,
    marginTop: 0.5 - DIP,
    width: 2 * DIP - 1,
    zIndex: 1,
  },
});

/** The bar's top edge: a half circle around the disc, entered and left by a small shoulder. */
function dippedEdge(width: number): string {
  const centre = width / 2;
  const reach = Math.sqrt((DIP + SHOULDER) ** 2 - SHOULDER ** 2);
  const share = DIP / (DIP + SHOULDER);
  const [x, y] = [reach * share, SHOULDER * share];
  const shoulder = `A${SHOULDER} ${SHOULDER} 0 0 1`;
  return [
    `M0 0.5 H${centre - reach}`,
    `${shoulder} ${centre - x} ${y}`,
    `A${DIP} ${DIP} 0 0 0 ${centre + x} ${y}`,
    `${shoulder} ${centre + reach} 0.5 H${width}`,
  ].join(' ');
}

export function BottomBar({ current }: { current?: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const height = SIZE.bar + useSafeAreaInsets().bottom;
  const { bar, punchDisc: Disc } = use(SiteMapContext);
  const edge = Disc ? dippedEdge(width) : `M0 0.5 H${width}`;
  const lit = bar.some(({ name }) => name === current) ? current : 'More';
  const items = bar.map(screen => (
    <BarItem key={screen.name} screen={screen} current={screen.name === lit} />
  ));
  const half = Math.ceil(items.length / 2);
  return (
    <View role="navigation" aria-label={t('menu.label')} style={[styles.bar, { height }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={width} height={height}>
          <Path d={`${edge} V${height} H0 Z`} fill={colors.bar} />
          <Path d={edge} fill="none" stroke={colors.barEdge} />
        </Svg>
      </View>
      <View style={styles.half}>{items.slice(0, half)}</View>
      {Disc && (
        <View style={[styles.disc, { backgroundColor: colors.page }]}>
          <Disc />
        </View>
      )}
      <View style={styles.half}>{items.slice(half)}</View>
    </View>
  );
}
