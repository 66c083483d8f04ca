import { expect, type Page } from '@playwright/test';
import { button, press, visit } from './controls';
import { enterMailedCode } from './signing';

/** Opens Bulk sign for the first time on this device, and skips the tutorial that meets the user. */
export async function openBulkSign(page: Page) {
  await visit(page, '/bulk-sign');
  await press(page, 'Skip');
  await expect(page.getByRole('heading', { name: 'Bulk sign', exact: true })).toBeVisible();
}

/** In Bulk sign: signs everything that is the user's turn with one code, and answers how many. */
export async function bulkSignAll(...[page, server, email]: Parameters<typeof enterMailedCode>) {
  await press(page, 'Select all');
  const sign = button(page, /^Sign \d+ documents?$/);
  const documents = (await sign.getAttribute('aria-label'))?.replace('Sign ', '') ?? '';
  await sign.click();
  await press(page, 'Confirm and sign');
  await enterMailedCode(page, server, email);
  await expect(page.getByRole('heading', { name: `${documents} signed` })).toBeVisible();
  return Number.parseInt(documents);
}
