import {
  landscapePdf,
  pageText,
  plainPdf,
  readCorpus,
  rotatedPdf,
  validatePdfs
} from '@esign/pades/testing';
import { demoSender } from '../apps/server/test/support/demo';
import { expectAccessible } from './support/accessibility';
import { bulkSignAll, openBulkSign } from './support/bulk-sign';
import { button, press, visit } from './support/controls';
import { expect, test } from './support/fixtures';
import { signIn } from './support/session';
import {
  downloadSignedCopy,
  enterMailedCode,
  openDocument,
  signOpenDocument
} from './support/signing';
import { pinchOpen } from './support/touch';
import { sendDocument } from './support/wizard';

const DEWI = { name: 'Dewi Lestari', email: 'signer1@demo.test' };
const BUDI = { name: 'Budi Santoso', email: 'signer2@demo.test' };

/** A real file from the corpus where that is present, and a generated one otherwise. */
async function pdf(name: string, generate: () => Promise<Uint8Array>) {
  return {
    name,
    bytes: readCorpus().find(file => file.name === name)?.bytes ?? (await generate())
  };
}

test('documents go through the wizard, are signed singly and in bulk, and validate', async ({
  page,
  demo
}) => {
  const contract = await pdf('word2016-hybrid-xref.pdf', plainPdf);
  const scan = await pdf('scanner-konica-rotate90.pdf', () => rotatedPdf(90));
  const memo = await pdf('google-docs-document.pdf', landscapePdf);

  await test.step('the sender sends three', async () => {
    await signIn(page, demo.url, 'sender@demo.test');
    await sendDocument(page, {
      file: contract,
      title: 'Supply contract',
      signers: [DEWI.name, BUDI.name]
    });
    await expect(page.getByText(`Waiting for ${DEWI.name}.`)).toBeVisible();
    await sendDocument(page, { file: scan, title: 'Scanned order', signers: [BUDI.name] });
    await sendDocument(page, {
      file: memo,
      title: 'Quiet memo',
      signers: [{ name: BUDI.name, hidden: true }]
    });
  });

  await test.step('the first signer signs one', async () => {
    await signIn(page, demo.url, DEWI.email);
    await openDocument(page, 'Supply contract');
    await signOpenDocument(page, demo, DEWI.email);
    await expect(page.getByText(`Waiting for ${BUDI.name}.`)).toBeVisible();
  });

  await test.step('the second signs all three with one code', async () => {
    await signIn(page, demo.url, BUDI.email);
    await openBulkSign(page);
    expect(await bulkSignAll(page, demo, BUDI.email)).toBe(3);
  });

  const copies: Buffer[] = [];
  for (const title of ['Supply contract', 'Scanned order', 'Quiet memo']) {
    await openDocument(page, title);
    const { name, bytes } = await downloadSignedCopy(page);
    expect(name).toContain(title);
    copies.push(bytes);
  }

  const validations = await validatePdfs(copies, String((await demo.api.get('/ca.pem')).body));
  expect(validations.flatMap(({ problems }) => problems)).toEqual([]);
  expect(validations.map(({ signatures }) => signatures.map(({ signer }) => signer))).toEqual([
    [DEWI.name, BUDI.name],
    [BUDI.name],
    [BUDI.name]
  ]);
  expect(await pageText(copies[1], 1)).toContain(BUDI.name);
  expect(await pageText(copies[2], 1)).not.toContain(BUDI.name);
});

test('a signer finds the clause that was slipped into one of five contracts', async ({
  page,
  demo
}) => {
  await signIn(page, demo.url, DEWI.email);
  await openBulkSign(page);
  await page.getByRole('searchbox').fill('distribusi');
  await press(page, /^Compare 5 documents/);
  await expect(page.getByRole('heading', { name: '5 documents are alike' })).toBeVisible();
  await press(page, 'Select all');
  await press(page, 'Read this one in full: Perjanjian Distribusi Bali');
  await expect(page.getByRole('img', { name: /^Page 1 of 2.*Pasal 1/ })).toBeVisible();
  await press(page, 'Close preview');

  await button(page, /Rp850\.000\.000/).evaluate(row => row.scrollIntoView({ block: 'center' }));
  await expect(page.getByRole('checkbox', { name: /Lombok.*Compared/ })).toBeChecked();
  await expectAccessible(page);

  await press(page, /^Added in this one.*10 \(sepuluh\) tahun/);
  await expect(page.getByTestId('marked-lines')).toBeInViewport({ ratio: 0.99 });
  await page.getByRole('checkbox', { name: 'Include in this batch' }).click();
  await press(page, 'Close preview');
  await press(page, 'Sign 4 documents');
  await press(page, 'Confirm and sign');

  // A phone may close the app while its owner fetches the code.
  await page.waitForFunction(() => JSON.stringify(sessionStorage).includes('challengeId'));
  await page.reload();
  await enterMailedCode(page, demo, DEWI.email);
  await expect(page.getByRole('heading', { name: '4 documents signed' })).toBeVisible();
});

test('of 500 pages the reader loads those in view, and keeps its place and zoom', async ({
  page,
  demo
}) => {
  const { sender, upload } = await demoSender(demo);
  const { body } = await sender.post('/documents', await upload(await plainPdf({ pages: 500 })));
  await signIn(page, demo.url, DEWI.email);
  await visit(page, `/documents/${body.id}/sign`);
  await press(page, /Go to page/);
  await page.getByLabel('Page number').fill('250');
  await press(page, 'Go');
  const wanted = page.getByTestId('page-250');
  await expect(wanted.locator('img')).toBeInViewport({ ratio: 0.99 });
  await expect.poll(() => page.getByTestId(/^page-/).count()).toBeLessThan(9);

  await pinchOpen(page, { x: 200, y: 300 });
  await expect(button(page, 'Zoom out')).toBeEnabled();
  const sharpness = () =>
    wanted
      .locator('img')
      .last()
      .evaluate((band: HTMLImageElement) => band.naturalWidth / band.width);
  await expect.poll(sharpness).toBeGreaterThanOrEqual(2);

  const before = await wanted.boundingBox();
  await press(page, 'Continue');
  await press(page, 'Back');
  await expect
    .poll(() => wanted.boundingBox())
    .toEqual({ ...before, x: expect.closeTo(before.x, -1), y: expect.closeTo(before.y, -1) });
});
