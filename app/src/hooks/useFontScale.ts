import { useWindowDimensions } from 'react-native';
import { systemLook } from '../services/preferences/system-look';

/** How much the reader has enlarged text, in the phone's settings or the browser's. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale * systemLook.textZoom;
}
