import { useStore } from 'zustand';

import { useAppStore } from '@/contexts/StoreContext';
import { getFileListingStore, type ListedDirectoryName } from '@/stores/fileListings';

/** Undefined until `refreshFileListing` has read the directory. */
export function useFileListing(directory: ListedDirectoryName) {
  return useStore(getFileListingStore(useAppStore()), (listings) => listings[directory]);
}
