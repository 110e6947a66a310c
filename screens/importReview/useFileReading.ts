import { useEffect, useState } from 'react';

import { useAppStore } from '@/contexts/StoreContext';
import type { ImportOptions, ImportResult } from '@/lib/import/importTypes';
import type { AppStore } from '@/stores/appStore';
import type { ListedDirectoryName } from '@/stores/fileListings';
import { readStoredTextFile } from '@/stores/readStoredTextFile';

export type ReadingOutcome = ImportResult | { status: 'missing' | 'failed' };

export interface ReviewedFile {
  directory: ListedDirectoryName;
  fileName: string;
}

async function readStoredFile(
  store: AppStore,
  { directory, fileName }: ReviewedFile,
  options: ImportOptions,
  control: { signal: AbortSignal; onProgress(fraction: number): void },
): Promise<ReadingOutcome> {
  const { fileStore } = store.services;
  try {
    if (!(await fileStore.getFileInfo(directory, fileName))) return { status: 'missing' };
    return await readStoredTextFile(store, { directory, fileName }, options, control);
  } catch (error) {
    console.warn(`Reading ${fileName} for review failed`, error);
    return { status: 'failed' };
  }
}

/** Reads the file again whenever `options` changes. The previous outcome stays in the meantime. */
export function useFileReading({ directory, fileName }: ReviewedFile, options: ImportOptions) {
  const store = useAppStore();
  const [reading, setReading] = useState<{ options: ImportOptions; outcome: ReadingOutcome }>();
  const [percent, setPercent] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    // Steps of 5% keep a long read from rendering the screen after every batch.
    const onProgress = (fraction: number) => setPercent(Math.floor(fraction * 20) * 5);
    void readStoredFile(store, { directory, fileName }, options, { signal, onProgress }).then(
      (outcome) => {
        if (signal.aborted) return;
        setReading({ options, outcome });
        setPercent(0);
      },
    );
    return () => controller.abort();
  }, [store, directory, fileName, options]);

  return { outcome: reading?.outcome, isReading: reading?.options !== options, percent };
}
