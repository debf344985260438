import { useWindowDimensions } from 'react-native';
import { SIZES } from './tokens';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= SIZES.wideBreakpoint;
}
