import type { Page } from '@playwright/test';

/** Of several buttons with `name`, the last is the one in the topmost screen, sheet or dialog. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}
