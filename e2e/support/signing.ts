import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { codeIn, type Client } from '../../apps/server/test/support/api-client';
import { press, visit } from './controls';

type Mailbox = Pick<Client, 'mailTo'>;

/** Finds a document by its title in Documents, and opens it. */
export async function openDocument(page: Page, title: string) {
  await visit(page, '/documents');
  await page.getByRole('searchbox').fill(title);
  await page.getByRole('button', { name: title }).click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

/** Types the code that was just mailed to `email` into the open sheet. */
export async function enterMailedCode(page: Page, server: Mailbox, email: string) {
  const code = codeIn(await server.mailTo(email, /^\d{6}\b/));
  await page.getByLabel('6-digit code').fill(code);
}

/** From a document's detail, through the sign flow, and back to the detail. */
export async function signOpenDocument(page: Page, server: Mailbox, email: string) {
  await press(page, 'Sign');
  await press(page, 'Continue');
  await press(page, 'Confirm and sign');
  await enterMailedCode(page, server, email);
  await expect(page.getByRole('heading', { name: 'Document signed' })).toBeVisible();
  await press(page, 'Done');
}

/** From a document's detail. Waits for it to be completed. */
export async function downloadSignedCopy(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, 'Download signed copy')
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
