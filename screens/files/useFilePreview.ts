import { useEffect, useState } from 'react';

import { useAppStore } from '@/contexts/StoreContext';
import { createTaskQueue } from '@/lib/async/createTaskQueue';
import type { FileInfo } from '@/services/fileStore/fileStore';
import { previewFile, type FilePreview } from '@/stores/actions/previewFile';
import type { ListedDirectoryName } from '@/stores/fileListings';

/** A preview can hold a whole file in memory, so only one is read at a time. */
const enqueuePreview = createTaskQueue();

/** A listing keeps the `FileInfo` of an unchanged file, so each file is read once per launch. */
const previewsByFile = new WeakMap<FileInfo, FilePreview>();

interface PreviewState {
  preview?: FilePreview;
  key?: Uint8Array;
}

export function useFilePreview(directory: ListedDirectoryName, file: FileInfo) {
  const store = useAppStore();
  const [state, setState] = useState<PreviewState>({ preview: previewsByFile.get(file) });
  const hasPreview = state.preview !== undefined;

  useEffect(() => {
    if (hasPreview) return;
    const controller = new AbortController();
    const { signal } = controller;
    void enqueuePreview(async () => {
      if (signal.aborted) return;
      const preview = await previewFile(store, { directory, fileName: file.fileName }, { signal });
      if (preview.kind !== 'refused') previewsByFile.set(file, preview);
      if (!signal.aborted) setState({ preview });
    });
    return () => controller.abort();
  }, [store, directory, file, hasPreview]);

  async function tryKey(key: Uint8Array): Promise<boolean> {
    const preview = await previewFile(store, { directory, fileName: file.fileName }, { key });
    if (preview.kind === 'encrypted') return false;
    setState({ preview, key });
    return true;
  }

  return { ...state, tryKey };
}
