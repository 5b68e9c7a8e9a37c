import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { StatusBar, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { usePreferences } from '../services/preferences/preferences';
import { systemLook } from '../services/preferences/system-look';
import { buildTheme } from './theme';

export function LookProvider({ children }: PropsWithChildren): ReactElement {
  const { scheme, language } = usePreferences();
  const theme = useMemo(
    () => buildTheme(scheme, language, systemLook.isRightToLeft(language)),
    [scheme, language],
  );
  // react-native-web flips start and end by this prop, not by the document's direction.
  const direction = { dir: theme.rtl ? 'rtl' : 'ltr' };
  return (
    <ThemeProvider theme={theme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <View {...direction} style={{ flex: 1, backgroundColor: theme.colors.page }}>
          {children}
        </View>
      </SafeAreaProvider>
    </ThemeProvider>
  );
}
