import { type ParamListBase, type RouteProp, useIsFocused } from '@react-navigation/native';
import { type ReactElement, use, useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';
import { ErrorBoundary } from '../components/feedback/ErrorBoundary';
import { useWide } from '../hooks/useWide';
import { PlacementContext, SiteMapContext } from './contexts';
import { LazyScreen } from './LazyScreen';
import type { ScreenDefinition } from './model';

/** Loads a route's screen and tells its page where it sits. */
export function ScreenFrame({ route }: { route: RouteProp<ParamListBase> }): ReactElement | null {
  const { bar, menu, stacked, punchDisc } = use(SiteMapContext);
  const wide = useWide();
  const focused = useIsFocused();
  const frame = useRef<View>(null);
  useEffect(() => {
    // The keyboard and screen readers would otherwise stay in the menu, or on a hidden screen.
    if (focused && Platform.OS === 'web') frame.current?.focus();
  }, [focused]);

  const isThis = ({ name }: ScreenDefinition): boolean => name === route.name;
  const screens = [...menu, ...stacked];
  const screen = screens.find(isThis);
  if (!screen) return null;

  const isTab = menu.some(isThis);
  const aboveBar = isTab && !wide;
  const placement = {
    title: screen.title(),
    hasBack: isTab ? !wide && !bar.some(isThis) : screen !== screens[0],
    aboveBar,
    aboveDisc: aboveBar && !!punchDisc,
  };
  // A browser would let the Tab key wander into the screens that lie behind this one.
  const hidden = Platform.OS === 'web' && !focused;
  return (
    <View
      ref={frame}
      role="main"
      tabIndex={-1}
      style={{ flex: 1, display: hidden ? 'none' : 'flex' }}
    >
      <PlacementContext value={placement}>
        <ErrorBoundary>
          <LazyScreen screen={screen} params={route.params} />
        </ErrorBoundary>
      </PlacementContext>
    </View>
  );
}
