import { BackHandler, Platform } from 'react-native';
import { getDeviceName } from 'react-native-device-info';

import { nativeDevice } from '../../native/NativePabandDevice';
import type { Device } from './types';

export const device: Device = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  name: getDeviceName,

  keepAwake() {
    nativeDevice.setKeepAwake(true);
    return () => nativeDevice.setKeepAwake(false);
  },

  brighten() {
    nativeDevice.setFullBrightness(true);
    return () => nativeDevice.setFullBrightness(false);
  },

  holdBackButton() {
    const held = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => held.remove();
  },

  playTone: tone => nativeDevice.playTone(tone === 'success'),
};
