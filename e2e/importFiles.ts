import type { FileChooser, Page } from '@playwright/test';

/** Picks `files` with the Import button of the current screen. */
export async function importFiles(page: Page, files: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import a file' }).last().click();
  await (await fileChooser).setFiles(files);
}
