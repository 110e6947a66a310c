import { useEffect, useState } from 'react';

interface LoadResult<Value> {
  /** Undefined until the first load has finished, and after a failure. */
  value?: Value;
  hasFailed?: boolean;
}

/**
 * Runs the memoized `loadValue` when it changes and on `reload`. The previous value stays meanwhile,
 * and a superseded load is ignored. `loadValue` returns undefined to skip a load.
 */
export function useLoadedValue<Value>(
  loadValue: () => Promise<Value> | undefined,
  logMessage: string,
): LoadResult<Value> & { reload(): void } {
  const [result, setResult] = useState<LoadResult<Value>>({});
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    loadValue()?.then(
      (value) => {
        if (isCurrent) setResult({ value });
      },
      (error: unknown) => {
        console.warn(logMessage, error);
        if (isCurrent) setResult({ hasFailed: true });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, logMessage, reloadCount]);

  function reload() {
    setResult(({ value }) => ({ value }));
    setReloadCount((count) => count + 1);
  }

  return { ...result, reload };
}
