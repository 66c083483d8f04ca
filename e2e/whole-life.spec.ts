import { decodeQr, plainPdf, validatePdfs } from '@esign/pades/testing';
import { readFile } from 'node:fs/promises';
import { codeIn, linkIn, type Client } from '../apps/server/test/support/api-client';
import { cardWith, selfieOfMan } from '../apps/server/test/support/photos';
import { expect, test } from './support/fixtures';
import { signIn } from './support/session';
import { downloadSignedCopy, openDocument, signOpenDocument } from './support/signing';
import { sendDocument } from './support/wizard';

const TITLE = 'Distribution agreement';
const MEMBER = { name: 'Dewi Lestari', email: 'signer1@demo.test' };
const OUTSIDER = { name: 'José Dvořák', email: 'jose@partner.test' };
const LEGAL = 'legal@partner.test';

/** The sender registers someone who has no account, and an admin approves their photos. */
async function registerOutsider(server: Client) {
  const selfie = await selfieOfMan();
  const form = new FormData();
  form.set('fullName', OUTSIDER.name);
  form.set('email', OUTSIDER.email);
  form.set('phone', '0812 3456 7890');
  form.set('nationalId', '3171 0101 9001 0001');
  form.set('consent', 'true');
  form.set('selfie', new Blob([new Uint8Array(selfie)]));
  form.set('idPhoto', new Blob([new Uint8Array(await cardWith(selfie))]));

  const sender = await server.signIn('sender@demo.test');
  const { id } = (await sender.post('/signers', form)).body;
  const admin = await server.signIn('admin@demo.test', sender.companyId);
  const review = await admin.post(`/signers/${id}/review`, { decision: 'approve' });
  expect(review.body).toMatchObject({ verification: 'verified', isMember: false });
  return sender;
}

test('a stamped document passes a member, an outsider and a copy recipient', async ({
  page,
  context,
  demo
}) => {
  const sender = await registerOutsider(demo);

  await test.step('it is sent, and the member signs', async () => {
    await signIn(page, demo.url, 'sender@demo.test');
    await sendDocument(page, {
      file: { name: 'agreement.pdf', bytes: await plainPdf() },
      title: TITLE,
      signers: [MEMBER.name, OUTSIDER.name],
      copyTo: [LEGAL],
      stamps: 1
    });
    await expect(page.getByText('After the last signature')).toBeVisible();
    expect((await sender.get('/stamp-quota')).body).toEqual({ remaining: 9, reserved: 1 });

    await signIn(page, demo.url, MEMBER.email);
    await openDocument(page, TITLE);
    await signOpenDocument(page, demo, MEMBER.email);
    await expect(page.getByText('Signs by email link')).toBeVisible();
  });

  // Opened only now, since a tab in the background is slowed down.
  const portal = await context.newPage();

  await test.step('the outsider reads it on the portal, which the app shows', async () => {
    await portal.goto(linkIn(await demo.mailTo(OUTSIDER.email, /Please sign/)));
    await portal.getByLabel('National ID').fill('3171010190010001');
    await portal.getByRole('button', { name: 'Open the document' }).click();
    await expect(portal.locator('.spoken').first()).not.toBeEmpty();
    await page.reload();
    await expect(page.getByText('Opened the document')).toBeVisible();
  });

  await test.step('the outsider signs, and the open detail follows it to completion', async () => {
    await portal.getByRole('checkbox').check();
    await portal.getByRole('button', { name: 'Email me a code' }).click();
    await portal.getByLabel('Code').fill(codeIn(await demo.mailTo(OUTSIDER.email, /^\d{6}\b/)));
    await portal.getByRole('button', { name: 'Sign', exact: true }).click();
    await expect(portal.getByRole('link', { name: 'Download the signed copy' })).toBeVisible();

    await page.bringToFront();
    await expect(page.getByText('Affixed', { exact: true })).toBeVisible();
    expect((await sender.get('/stamp-quota')).body).toEqual({ remaining: 9, reserved: 0 });
  });

  const { bytes } = await downloadSignedCopy(page);

  await test.step('the copy recipient gets the same file, and its QR vouches for it', async () => {
    await portal.goto(linkIn(await demo.mailTo(LEGAL, /Signed copy/)));
    const [download] = await Promise.all([
      portal.waitForEvent('download'),
      portal.getByRole('link', { name: 'Download the signed copy' }).click()
    ]);
    expect(bytes.equals(await readFile(await download.path()))).toBe(true);

    await portal.goto((await decodeQr(bytes))!);
    await portal.getByLabel('PDF file').setInputFiles(await download.path());
    await portal.getByRole('button', { name: 'Check this file' }).click();
    await expect(portal.getByText('Your file is this document, unchanged.')).toBeVisible();
  });

  const [{ problems, signatures }] = await validatePdfs(
    [bytes],
    String((await demo.api.get('/ca.pem')).body)
  );
  expect(problems).toEqual([]);
  expect(signatures.map(({ signer }) => signer)).toEqual([
    MEMBER.name,
    OUTSIDER.name,
    expect.stringMatching(/seal/i)
  ]);
});
