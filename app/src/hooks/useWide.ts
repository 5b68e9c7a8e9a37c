import { useWindowDimensions } from 'react-native';
import { SIZE } from '../themes/theme';

export function useWide(): boolean {
  return useWindowDimensions().width >= SIZE.wideFrom;
}
