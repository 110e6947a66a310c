import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_WIDTH = 350;

/** True on the smallest phones and in a slim split screen, where a row has no room for two columns. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
}
