import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { errorText } from '../../i18n/error-text';
import type { Tone } from '../../themes/colors';

function show(tone: Tone, title: string, message?: string): void {
  Toast.show({
    text1: title,
    text2: message,
    props: { tone },
    visibilityTime: tone === 'success' ? 4000 : 7000,
  });
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
}

export const toast = {
  success: (title: string, message?: string): void => show('success', title, message),
  warning: (title: string, message?: string): void => show('warning', title, message),
  danger: (title: string, message?: string): void => show('danger', title, message),
  failure: (error: unknown): void => show('danger', errorText(error)),
};
