import {
  landscapePdf,
  pageText,
  plainPdf,
  readCorpus,
  rotatedPdf,
  validatePdfs
} from '@esign/pades/testing';
import { bulkSignAll, openBulkSign } from './support/bulk-sign';
import { expect, test } from './support/fixtures';
import { signIn } from './support/session';
import { downloadSignedCopy, openDocument, signOpenDocument } from './support/signing';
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
