import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { BackHandler } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { RADIUS, SPACE } from '../../themes/theme';
import { TextInputContext } from '../inputs/text-input-context';
import { Stack } from '../layout/Stack';
import { type OverlayProps, UnsavedContext } from './overlay';
import { SheetHeader } from './SheetHeader';
import { useGuardedClose } from './useGuardedClose';

const SHEET_INPUT = { Input: BottomSheetTextInput };

function OpenSheet({ title, onClose, children }: OverlayProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheetModal>(null);
  const { unsaved, setUnsaved, close } = useGuardedClose(onClose);

  useEffect(() => sheet.current?.present(), []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => subscription.remove();
  }, [close]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.6}
        pressBehavior={unsaved ? 0 : 'close'}
      />
    ),
    [unsaved],
  );

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      topInset={insets.top + SPACE.xl}
      stackBehavior="push"
      enablePanDownToClose={!unsaved}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundStyle={{ backgroundColor: colors.overlay, borderRadius: RADIUS.sheet }}
      handleIndicatorStyle={{ backgroundColor: colors.outline }}
      // A sheet that its owner closed also reports here, late, when another may have opened.
      onDismiss={() => sheet.current && onClose()}
    >
      <BottomSheetScrollView
        accessibilityViewIsModal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <SheetHeader title={title} onClose={close} />
        <UnsavedContext value={setUnsaved}>
          <TextInputContext value={SHEET_INPUT}>
            <Stack padding="lg">{children}</Stack>
          </TextInputContext>
        </UnsavedContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

export function Sheet(props: OverlayProps): ReactElement | null {
  return props.open ? <OpenSheet {...props} /> : null;
}
