import { useAppStore } from '@/contexts/StoreContext';
import { importFiles } from '@/stores/actions/inbox';

import { useNavigator } from './useNavigator';
import { useSingleFlight } from './useSingleFlight';

/** Returns a handler that opens the system's file picker and then shows Shared Files. */
export function useFileImport(): () => void {
  const store = useAppStore();
  const { openFiles } = useNavigator();
  return useSingleFlight(async () => {
    const fileNames = await importFiles(store);
    if (fileNames.length > 0) openFiles('shared');
  });
}
