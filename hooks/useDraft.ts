import { useEffect, useRef, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useAppStore } from '@/contexts/StoreContext';
import { getDraftKey, type DraftName } from '@/lib/drafts/draftKey';

import { useAppStateChange } from './useAppStateChange';

const WRITE_DELAY_MS = 300;
/** Bounds what a killed process loses during uninterrupted typing. */
const MAX_WRITE_DELAY_MS = 1000;

export interface Draft<Value> {
  isLoading: boolean;
  /** The draft that was stored when the component mounted. */
  restoredValue?: Value;
  /** Stores `value`, which must be JSON, after a short delay. Undefined removes the draft. */
  write(value: Value | undefined): void;
  /** Removes the stored draft and cancels a pending write. */
  remove(): void;
}

/**
 * Keeps an editor's unsaved values across Back, backgrounding and a killed process. `draftName`
 * identifies what is edited, and must not change while the component is mounted.
 */
export function useDraft<Value>(draftName: DraftName): Draft<Value> {
  const store = useAppStore();
  const { repository } = store.services;
  const key = getDraftKey(draftName);
  const [loaded, setLoaded] = useState<{ value?: Value }>();
  const isAppActive = useRef(true);

  useEffect(() => {
    repository.readValue(key).then(
      (value) => setLoaded({ value: value as Value | undefined }),
      (error: unknown) => {
        console.warn(`Reading ${key} failed`, error);
        setLoaded({});
      },
    );
  }, [repository, key]);

  function writeNow(value: Value | undefined) {
    repository.writeValue(key, value).catch((error: unknown) => {
      console.warn(`Writing ${key} failed`, error);
    });
  }

  const writeLater = useDebouncedCallback(writeNow, WRITE_DELAY_MS, {
    maxWait: MAX_WRITE_DELAY_MS,
  });

  useEffect(() => () => writeLater.flush(), [writeLater]);
  useAppStateChange((status) => {
    isAppActive.current = status === 'active';
    if (!isAppActive.current) writeLater.flush();
  });

  return {
    isLoading: loaded === undefined,
    restoredValue: loaded?.value,
    write(value) {
      writeLater(value);
      // Timers stop in the background, where an interrupted recording still joins its form.
      if (!isAppActive.current) writeLater.flush();
    },
    remove() {
      writeLater.cancel();
      writeNow(undefined);
    },
  };
}
