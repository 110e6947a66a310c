import { createContext, use, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

/** Above this font scale, two texts no longer fit side by side on a phone. */
const MAX_REGULAR_FONT_SCALE = 1.3;

const LargeTextContext = createContext(false);

/** Subscribes to the font scale once, so that rows need no listener of their own. */
export function LargeTextProvider({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return <LargeTextContext value={fontScale > MAX_REGULAR_FONT_SCALE}>{children}</LargeTextContext>;
}

/** True if a row should stack the texts that it otherwise shows side by side. */
export function useIsLargeText(): boolean {
  return use(LargeTextContext);
}
