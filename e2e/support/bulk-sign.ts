import { expect, type Page } from '@playwright/test';
import { enterMailedCode } from './signing';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** Opens Bulk sign for the first time on this device, and skips the tutorial that meets the user. */
export async function openBulkSign(page: Page) {
  await page.goto(new URL('/bulk-sign', page.url()).href);
  await button(page, 'Skip').click();
  await expect(page.getByRole('heading', { name: 'Bulk sign', exact: true })).toBeVisible();
}

/** In Bulk sign: signs everything that is the user's turn with one code, and answers how many. */
export async function bulkSignAll(...[page, server, email]: Parameters<typeof enterMailedCode>) {
  await button(page, 'Select all').click();
  const sign = button(page, /^Sign \d+ documents?$/);
  const documents = (await sign.getAttribute('aria-label'))?.replace('Sign ', '') ?? '';
  await sign.click();
  await button(page, 'Confirm and sign').click();
  await enterMailedCode(page, server, email);
  await expect(page.getByRole('heading', { name: `${documents} signed` })).toBeVisible();
  return Number.parseInt(documents);
}
