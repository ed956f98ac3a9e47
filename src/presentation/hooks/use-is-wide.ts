import { useWindowDimensions } from 'react-native';

const WIDE_BREAKPOINT = 720;

/** True when the window is wide enough for two columns. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_BREAKPOINT;
}
