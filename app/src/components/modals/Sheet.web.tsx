import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { useWide } from '../../hooks/useWide';
import { RADIUS } from '../../themes/theme';
import { Stack } from '../layout/Stack';
import { type OverlayProps, UnsavedContext } from './overlay';
import { Scrim } from './Scrim';
import { SheetHeader } from './SheetHeader';
import { useGuardedClose } from './useGuardedClose';

const styles = StyleSheet.create({
  atEnd: { justifyContent: 'flex-end' },
  side: { alignSelf: 'flex-end', borderStartWidth: 1, flex: 1, width: 460 },
  bottom: {
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    maxHeight: '92%',
    maxWidth: 640,
    width: '100%',
  },
});

/** In a browser a sheet is a true dialog, which holds the keyboard's focus and closes on Escape. */
export function Sheet({ open, title, onClose, children }: OverlayProps): ReactElement | null {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const wide = useWide();
  const { setUnsaved, close } = useGuardedClose(onClose);
  if (!open) return null;
  return (
    <Scrim label={title} onClose={close} placement={styles.atEnd}>
      <View
        style={[
          wide ? styles.side : styles.bottom,
          { backgroundColor: colors.overlay, borderColor: colors.divider, paddingBottom: bottom },
        ]}
      >
        <SheetHeader title={title} onClose={close} />
        <ScrollView tabIndex={0}>
          <UnsavedContext value={setUnsaved}>
            <Stack padding="lg">{children}</Stack>
          </UnsavedContext>
        </ScrollView>
      </View>
    </Scrim>
  );
}
