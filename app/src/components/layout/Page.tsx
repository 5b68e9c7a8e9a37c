import { type PropsWithChildren, type ReactElement, type ReactNode, use, useState } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  type ScrollViewProps,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { useWide } from '../../hooks/useWide';
import { PlacementContext } from '../../navigation/contexts';
import { SIZE, SPACE } from '../../themes/theme';
import { OfflineStrip } from '../feedback/OfflineStrip';
import { Divider } from './Divider';
import { PageHeader, type PageHeaderProps } from './PageHeader';

const WIDTHS = { narrow: 480, medium: 760, full: 1280 };

interface Props extends PropsWithChildren, PageHeaderProps {
  width?: keyof typeof WIDTHS;
  /** Takes the place of the title bar, and looks after the top safe area itself. */
  header?: ReactNode;
  /** Runs from edge to edge above the content, and scrolls with it. */
  hero?: ReactNode;
  /** Stays in view below the content. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  onScroll?: ScrollViewProps['onScroll'];
}

function usePullToRefresh(onRefresh: Props['onRefresh']): ScrollViewProps['refreshControl'] {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh || Platform.OS === 'web') return undefined;
  const stop = (): void => setRefreshing(false);
  const refresh = (): void => {
    setRefreshing(true);
    onRefresh().then(stop, stop);
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.success}
      colors={[colors.success]}
    />
  );
}

export function Page({
  width = 'medium',
  header,
  hero,
  footer,
  onRefresh,
  onScroll,
  children,
  ...titleBar
}: Props): ReactElement {
  const { aboveBar, aboveDisc } = use(PlacementContext);
  const insets = useSafeAreaInsets();
  const wide = useWide();
  const refreshControl = usePullToRefresh(onRefresh);
  const column: ViewStyle = {
    alignSelf: 'center',
    maxWidth: WIDTHS[width],
    paddingHorizontal: Math.max(wide ? SPACE.xxl : SPACE.lg, insets.left, insets.right),
    width: '100%',
  };
  const clearance = (aboveBar ? 0 : insets.bottom) + (aboveDisc ? SIZE.disc / 2 : 0);
  const content: ViewStyle = {
    flexGrow: 1,
    gap: wide ? SPACE.xl : SPACE.lg,
    paddingBottom: SPACE.xl + (footer ? 0 : clearance),
    paddingTop: hero ? SPACE.lg : SPACE.sm,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {header ?? (
        <View style={[column, { paddingTop: insets.top + (wide ? SPACE.md : 0) }]}>
          <PageHeader {...titleBar} />
        </View>
      )}
      <ScrollView
        // Lets a keyboard scroll a page that has nothing else to focus.
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        contentContainerStyle={{ flexGrow: 1 }}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onScroll={onScroll}
        scrollEventThrottle={32}
      >
        {hero}
        <View style={[column, content]}>
          <OfflineStrip />
          {children}
        </View>
      </ScrollView>
      {!!footer && (
        <View>
          <Divider />
          <View
            style={[
              column,
              { gap: SPACE.sm, paddingBottom: SPACE.md + clearance, paddingTop: SPACE.md },
            ]}
          >
            {footer}
          </View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
