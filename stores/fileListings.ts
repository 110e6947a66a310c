import isEqual from 'fast-deep-equal';

import type { FileInfo } from '@/services/fileStore/fileStore';

import type { AppStore } from './appStore';
import { createFeatureStoreGetter } from './featureStore';

export type ListedDirectoryName = 'inbox' | 'documents';

/** The files of each directory, newest first. A directory that has not been read has no entry. */
export type FileListings = Partial<Record<ListedDirectoryName, readonly FileInfo[] | 'unreadable'>>;

export const getFileListingStore = createFeatureStoreGetter<FileListings>({});

export async function refreshFileListing(store: AppStore, directory: ListedDirectoryName) {
  const listingStore = getFileListingStore(store);
  try {
    const files = await store.services.fileStore.listFiles(directory);
    const listing = reuseUnchangedFiles(files, listingStore.getState()[directory]);
    listingStore.setState({ [directory]: listing.sort(compareNewestFirst) });
  } catch (error) {
    console.warn(`Listing directory ${directory} failed`, error);
    listingStore.setState({ [directory]: 'unreadable' });
  }
}

/** An unchanged file keeps its identity, by which its preview is cached. */
function reuseUnchangedFiles(files: readonly FileInfo[], previousListing: FileListings['inbox']) {
  const previousFiles = typeof previousListing === 'object' ? previousListing : [];
  const previousFilesByName = new Map(previousFiles.map((file) => [file.fileName, file]));
  return files.map((file) => {
    const previousFile = previousFilesByName.get(file.fileName);
    return previousFile && isEqual(previousFile, file) ? previousFile : file;
  });
}

function compareNewestFirst(first: FileInfo, second: FileInfo): number {
  return (
    second.modifiedAt.localeCompare(first.modifiedAt) ||
    first.fileName.localeCompare(second.fileName)
  );
}
