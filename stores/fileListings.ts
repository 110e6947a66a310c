import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileInfo } from '@/services/fileStore/fileStore';

import type { AppStore } from './appStore';

export type ListedDirectoryName = 'inbox' | 'documents';

/** The files of each directory, newest first. A directory that has not been read has no entry. */
export type FileListings = Partial<Record<ListedDirectoryName, readonly FileInfo[] | 'unreadable'>>;

const listingsByAppStore = new WeakMap<AppStore, StoreApi<FileListings>>();

export function getFileListingStore(store: AppStore): StoreApi<FileListings> {
  const listingStore = listingsByAppStore.get(store) ?? createStore<FileListings>(() => ({}));
  listingsByAppStore.set(store, listingStore);
  return listingStore;
}

export async function refreshFileListing(store: AppStore, directory: ListedDirectoryName) {
  const listingStore = getFileListingStore(store);
  try {
    const files = await store.services.fileStore.listFiles(directory);
    listingStore.setState({ [directory]: files.sort(compareNewestFirst) });
  } catch (error) {
    console.warn(`Listing directory ${directory} failed`, error);
    listingStore.setState({ [directory]: 'unreadable' });
  }
}

function compareNewestFirst(first: FileInfo, second: FileInfo): number {
  return (
    second.modifiedAt.localeCompare(first.modifiedAt) ||
    first.fileName.localeCompare(second.fileName)
  );
}
