import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useScreenInView } from '../../hooks/useScreenInView';

interface Props extends PropsWithChildren {
  label: string;
  onClose: () => void;
  /** Where the content sits on the dimmed screen. */
  placement: ViewStyle;
}

export function Scrim({ label, onClose, placement, children }: Props): ReactElement | null {
  const { colors } = useTheme();
  // A screen that was left stays mounted, and its dialog would cover the next one.
  if (!useScreenInView()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <View
        aria-hidden
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, placement]}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, pointerEvents: 'box-none' } });
