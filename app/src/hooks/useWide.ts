import { useWindowDimensions } from 'react-native';
import { SIZE } from '../themes/theme';
import { useFontScale } from './useFontScale';

/** Larger text needs a wider window for the same layout. */
function useRoom(): number {
  return useWindowDimensions().width / Math.max(1, useFontScale());
}

export function useWide(): boolean {
  return useRoom() >= SIZE.wideFrom;
}

/** Large text on a phone: what stood side by side must stack, and ornaments give way. */
export function useCramped(): boolean {
  return useRoom() < SIZE.crampedBelow;
}
