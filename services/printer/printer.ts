export interface Printer {
  /** Shows the system's print dialog, which can also save a PDF. Cancelling it is no error. */
  printHtml(html: string): Promise<void>;
}
