import { useMemo, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { PaneContext } from '@/contexts/PaneContext';

interface PaneProps {
  hasSnackbar: boolean;
  tabBarHeight?: number;
  /** The edges that do not touch the display's edge, and so need no safe-area inset. */
  innerEdges: Partial<Record<'top' | 'right' | 'bottom' | 'left', boolean>>;
  children: ReactNode;
}

/** Tells the screens inside it which part of the display they have. */
export function Pane({ hasSnackbar, tabBarHeight = 0, innerEdges, children }: PaneProps) {
  const outerInsets = useSafeAreaInsets();
  const top = innerEdges.top ? 0 : outerInsets.top;
  const right = innerEdges.right ? 0 : outerInsets.right;
  const bottom = innerEdges.bottom ? 0 : outerInsets.bottom;
  const left = innerEdges.left ? 0 : outerInsets.left;
  const insets = useMemo(() => ({ top, right, bottom, left }), [top, right, bottom, left]);
  const pane = useMemo(() => ({ hasSnackbar, tabBarHeight }), [hasSnackbar, tabBarHeight]);

  return (
    <PaneContext value={pane}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </PaneContext>
  );
}
