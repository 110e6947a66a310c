import { useState } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

const SCROLL_EVENT_INTERVAL_MS = 16;

/** Returns the props of a scroll view that has a line at its top edge while it is scrolled. */
export function useScrollDivider(): Pick<
  ScrollViewProps,
  'onScroll' | 'scrollEventThrottle' | 'style'
> {
  const { colors } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
    scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    style: {
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: isScrolled ? colors.hairline : 'transparent',
    },
  };
}
