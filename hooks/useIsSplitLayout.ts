import { useWindowDimensions } from 'react-native';

import { isSplitLayout } from '@/lib/tablet/splitLayout';

/** Whether the app's window has room for the sidebar beside the open list. */
export function useIsSplitLayout(): boolean {
  return isSplitLayout(useWindowDimensions());
}
