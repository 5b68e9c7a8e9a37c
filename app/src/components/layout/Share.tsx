import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';

/** In a wrapping row: takes `width`, or what its content needs, and a share of the line's rest. */
export function Share({ width, children }: PropsWithChildren<{ width?: number }>): ReactElement {
  const fontScale = useFontScale();
  return (
    <View style={{ flexBasis: width && width * fontScale, flexGrow: 1, maxWidth: '100%' }}>
      {children}
    </View>
  );
}
