import type { Printer } from '@/services/printer/printer';

/** Prints from a hidden frame, so that the dialog shows the list's page and not the app. */
export const browserPrinter: Printer = {
  async printHtml(html) {
    document.querySelector('iframe[name=print]')?.remove();
    const frame = Object.assign(document.createElement('iframe'), {
      name: 'print',
      srcdoc: html,
      hidden: true,
    });
    frame.addEventListener('load', () => frame.contentWindow?.print());
    document.body.append(frame);
  },
};
