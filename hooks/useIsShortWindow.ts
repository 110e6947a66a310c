import { useWindowDimensions } from 'react-native';

/** In points at normal text size. */
const MIN_REGULAR_WINDOW_HEIGHT = 700;

/** True on the smallest phones, on a phone in landscape and with large text. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_WINDOW_HEIGHT;
}
