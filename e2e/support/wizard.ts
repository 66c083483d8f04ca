import { expect, type Page } from '@playwright/test';
import { field, press, visit } from './controls';

/** A path, or a file made by the test. */
type Upload = string | { name: string; bytes: Uint8Array };

interface NewDocument {
  file: Upload;
  /** Otherwise the file's name. */
  title?: string;
  /** By full name, in signing order. */
  signers: (string | { name: string; hidden: boolean })[];
  order?: 'serial' | 'parallel';
  copyTo?: string[];
  stamps?: number;
}

export const openWizard = (page: Page) => visit(page, '/documents/new');

export async function choosePdf(page: Page, file: Upload) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, /^Choose (a|another) PDF$/);
  const files =
    typeof file === 'string'
      ? file
      : { name: file.name, mimeType: 'application/pdf', buffer: Buffer.from(file.bytes) };
  await (await chooser).setFiles(files);
}

/** Opens the wizard and fills in its first three steps. Ends on Place fields. */
export async function fillToPlacement(page: Page, document: NewDocument) {
  const signers = document.signers.map(signer =>
    typeof signer === 'string' ? { name: signer, hidden: false } : signer
  );
  await openWizard(page);
  await choosePdf(page, document.file);
  await expect(page.getByText(/^Kept on the server/)).toBeVisible();
  if (document.title) await field(page, 'Title').fill(document.title);
  await press(page, 'Next');

  for (const { name } of signers) await page.getByRole('checkbox', { name }).click();
  await press(page, /^Continue with/);
  if (document.order === 'parallel') await page.getByRole('radio', { name: 'Parallel' }).click();
  for (const { name, hidden } of signers) {
    if (hidden) await page.getByRole('checkbox', { name: `Hide signature of ${name}` }).click();
  }
  await press(page, 'Next');

  await page.getByLabel('Email address').fill(document.copyTo?.join(', ') ?? '');
  await press(page, 'Next');

  for (let added = 0; added < (document.stamps ?? 0); added += 1) {
    await press(page, 'Add a stamp or a box');
    await press(page, /^Add stamp/);
  }
  await expect(page.locator('[data-testid=page-stage][aria-busy=false] canvas')).toBeVisible();
  await expect(page.locator('[data-testid^=pdf-page-]')).toHaveAttribute('aria-busy', 'false');
}

/** From Place fields to the sent document's detail. Returns the document's id. */
export async function reviewAndSend(page: Page) {
  await press(page, 'Next');
  await press(page, 'Send');
  await expect(page).toHaveURL(/\/documents\/(?!new)[\w-]+$/);
  return page.url().split('/').pop() ?? '';
}

/** The whole wizard, as a signed-in sender. Returns the document's id. */
export async function sendDocument(page: Page, document: NewDocument) {
  await fillToPlacement(page, document);
  return reviewAndSend(page);
}
