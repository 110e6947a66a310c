/**
 * Called between the steps of a long task, with the finished fraction from 0 to 1. It lets input
 * and rendering run, and rejects with `CancelledError` once the user has cancelled. A task reports
 * 1 before its last step, which can no longer be cancelled.
 */
export type ReportProgress = (fraction: number) => Promise<void>;

export class CancelledError extends Error {
  constructor() {
    super('The task was cancelled');
  }
}

export const ignoreProgress: ReportProgress = () => Promise.resolve();

/** Maps the progress of one part of a task to the range from `start` to `end` of the whole. */
export function scaleProgress(report: ReportProgress, start: number, end: number): ReportProgress {
  return (fraction) => report(start + (end - start) * fraction);
}

/** Returns a function that adds to a count of finished units and reports it out of `totalCount`. */
export function createProgressCounter(report: ReportProgress, totalCount: number) {
  let finishedCount = 0;
  return (count: number) => {
    finishedCount += count;
    return report(Math.min(finishedCount / Math.max(totalCount, 1), 1));
  };
}
