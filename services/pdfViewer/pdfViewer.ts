import type { ComponentType } from 'react';

export interface PdfViewProps {
  uri: string;
  title: string;
  onError(): void;
}

export type PdfViewer =
  /** Shows the document inside the app. It may suspend. */
  | { View: ComponentType<PdfViewProps> }
  /** Rejects if the device has no app for PDFs. */
  | { openInApp(uri: string): Promise<void> };
