import { useRef } from 'react';

/** Returns a handler that ignores calls while `task` is running, so a double tap runs it once. */
export function useSingleFlight(task: () => Promise<unknown>): () => void {
  const isRunning = useRef(false);
  return () => {
    if (isRunning.current) return;
    isRunning.current = true;
    void task().finally(() => {
      isRunning.current = false;
    });
  };
}
