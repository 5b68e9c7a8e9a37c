import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../../../themes/colors';
import { SPACE } from '../../../themes/theme';

const COLUMN: ViewStyle = {
  alignSelf: 'center',
  flexGrow: 1,
  gap: SPACE.xl,
  justifyContent: 'center',
  maxWidth: 760,
  padding: SPACE.xl,
  width: '100%',
};

/** Covers the scanner. */
export function Panel({
  ground = 'page',
  children,
}: PropsWithChildren<{ ground?: ColorName }>): ReactElement {
  const { colors } = useTheme();
  return (
    <SafeAreaView style={[StyleSheet.absoluteFill, { backgroundColor: colors[ground] }]}>
      <ScrollView contentContainerStyle={COLUMN}>{children}</ScrollView>
    </SafeAreaView>
  );
}
