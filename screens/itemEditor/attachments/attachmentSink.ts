export interface AttachmentProblem {
  message: string;
  /** Offers a button to the system's settings. */
  isPermissionDenied?: boolean;
  /** Offers a "Try again" button. */
  retry?(): void;
}

/** Receives what a picker or the recorder produces. */
export interface AttachmentSink {
  addAttachment(mediaId: string): Promise<void>;
  /** Undefined clears the problem. */
  setProblem(problem: AttachmentProblem | undefined): void;
}
