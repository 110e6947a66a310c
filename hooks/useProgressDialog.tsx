import { createStore } from 'zustand';

import { ProgressDialog, type TaskProgress } from '@/components/overlays/ProgressDialog';
import { useOverlays } from '@/contexts/OverlayContext';
import { CancelledError, type ReportProgress } from '@/lib/async/progress';
import { yieldToEventLoop } from '@/lib/async/yieldToEventLoop';

/** Each yield costs a frame on a phone, so a task works this long between two of them. */
const MAX_BLOCKING_DURATION_MS = 80;

/** Returns a function that runs a task behind a progress dialog. Cancel resolves to undefined. */
export function useProgressDialog() {
  const { showOverlay } = useOverlays();

  return async function runWithProgress<Result>(
    title: string,
    task: (reportProgress: ReportProgress) => Promise<Result>,
  ): Promise<Result | undefined> {
    const progressStore = createStore<TaskProgress>(() => ({ fraction: 0, isCancelled: false }));
    let closeDialog: (() => void) | undefined;
    showOverlay((close) => {
      closeDialog = close;
      return <ProgressDialog title={title} progressStore={progressStore} />;
    });

    let lastYieldTime = Date.now();
    try {
      return await task(async (fraction) => {
        if (fraction >= 1 || Date.now() - lastYieldTime >= MAX_BLOCKING_DURATION_MS) {
          progressStore.setState({ fraction });
          await yieldToEventLoop();
          lastYieldTime = Date.now();
        }
        if (progressStore.getState().isCancelled) throw new CancelledError();
      });
    } catch (error) {
      if (error instanceof CancelledError) return undefined;
      throw error;
    } finally {
      closeDialog?.();
    }
  };
}
