import { printAsync } from 'expo-print';

import type { Printer } from './printer';

/** iOS rejects with this code when the user closes the dialog without printing. */
const CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

/** In points. iOS ignores the style sheet's page margin, and Android ignores this one. */
const PAGE_MARGIN = 45;

export const devicePrinter: Printer = {
  async printHtml(html) {
    const margins = {
      top: PAGE_MARGIN,
      right: PAGE_MARGIN,
      bottom: PAGE_MARGIN,
      left: PAGE_MARGIN,
    };
    try {
      await printAsync({ html, margins });
    } catch (error) {
      if ((error as { code?: string }).code !== CANCELLATION_CODE) throw error;
    }
  },
};
