import { plainPdf, validatePdfs } from '@esign/pades/testing';
import type { Page } from '@playwright/test';
import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { linkIn } from '../apps/server/test/support/api-client';
import { cardWith, onScreen, selfieOfMan } from '../apps/server/test/support/photos';
import { runCliOn, spawnServerOn } from '../apps/server/test/support/processes';
import { chromiumLaunch } from './support/browser';
import { field, openFromDrawer, press } from './support/controls';
import { expect, test } from './support/fixtures';
import { signIn } from './support/session';
import { downloadSignedCopy, openDocument, signOpenDocument } from './support/signing';
import { sendDocument } from './support/wizard';

// Chromium reads this file afresh each time its fake camera starts.
const lens = join(tmpdir(), `esign-camera-${process.pid}.mjpeg`);
const account = { company: 'PT Fajar Baru', password: 'Hari-Pertama-1' };

test.use({
  permissions: ['camera'],
  launchOptions: chromiumLaunch([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${lens}`
  ])
});
test.afterAll(() => rmSync(lens, { force: true }));

async function photograph(page: Page, which: RegExp, scene: Buffer) {
  writeFileSync(lens, await sharp(scene).resize(720, 960).jpeg({ quality: 92 }).toBuffer());
  await press(page, which);
  // As a person would, wait to see the picture.
  await page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 0.3);
  await press(page, 'Take photo');
  await expect(page.getByRole('button', { name: which })).toContainText('Taken');
}

async function acceptInvitation(page: Page, link: string, fullName: string) {
  await page.goto(link);
  await page.locator('[name=fullName]').fill(fullName);
  await page.locator('[name=phone]').fill('0812 3456 7890');
  await page.locator('[name=password]').fill(account.password);
  await page.locator('[name=confirmation]').fill(account.password);
  await page.getByRole('button').click();
  await expect(page.locator('form')).toHaveCount(0);
}

test('a new company goes from an empty folder to its first signed document', async ({
  page,
  host
}) => {
  const selfie = await selfieOfMan();
  const card = await sharp(await cardWith(selfie))
    .rotate(90)
    .toBuffer();
  const server = await spawnServerOn(host, 'serve');
  const signInAs = (email: string) => signIn(page, server.url, email, account);

  await test.step('the admin sets a password and invites a signer', async () => {
    const details = ['--name', account.company, '--tax-id', '0123456789012000'];
    const { stdout } = await runCliOn(
      host,
      ['company', 'create', ...details, '--admin', 'ratna@fajar.test'],
      { ESIGN_DATA_DIR: server.dataDir }
    );
    await acceptInvitation(page, /http\S+/.exec(stdout)![0], 'Ratna Wulandari');
    await signInAs('ratna@fajar.test');
    await openFromDrawer(page, 'Members');
    await press(page, 'Invite member');
    await field(page, 'Email').fill('budi@fajar.test');
    await page.getByRole('radio', { name: /^Signer/ }).click();
    await press(page, 'Send invitation');
  });

  await test.step('the signer joins, fails the check with a screen, and passes in person', async () => {
    await acceptInvitation(page, linkIn(await server.mailTo('budi@fajar.test')), 'Budi Santoso');
    await signInAs('budi@fajar.test');
    await openFromDrawer(page, 'Certificate');
    await press(page, 'Verify my identity');
    await page.getByLabel('National ID').fill('3171 0101 9000 0001');
    await page.getByRole('checkbox', { name: 'I consent' }).click();
    await photograph(page, /^ID card photo/, card);
    await photograph(page, /^Selfie/, await onScreen(selfie));
    await press(page, 'Submit');
    await expect(page.getByText('a photo of a print or a screen')).toBeVisible();

    await press(page, 'Submit again');
    await photograph(page, /^Selfie/, selfie);
    await press(page, 'Submit');
    await expect(page.getByText('An admin still has to review this identity.')).toBeVisible();
    await press(page, 'Done');
    await expect(page).toHaveURL(/\/certificate$/);
  });

  await test.step('the admin sees both photos, approves, and sends a document', async () => {
    await signInAs('ratna@fajar.test');
    await openFromDrawer(page, 'Signers');
    await press(page, /Budi Santoso/);
    await expect(page.getByRole('img', { name: 'ID card photo' }).first()).toBeVisible();
    await expect(page.getByRole('img', { name: 'Selfie' }).first()).toBeVisible();
    await press(page, 'Approve');
    await page.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();
    await expect(page.getByText('Reviewed and approved by an admin.')).toBeVisible();
    const file = { name: 'First agreement.pdf', bytes: await plainPdf() };
    await sendDocument(page, { file, signers: ['Budi Santoso'] });
  });

  await test.step('the signer requests a certificate and signs', async () => {
    await signInAs('budi@fajar.test');
    await openFromDrawer(page, 'Certificate');
    await press(page, 'Request certificate');
    await expect(page.getByText('Active', { exact: true })).toBeVisible();
    await openDocument(page, 'First agreement');
    await signOpenDocument(page, server, 'budi@fajar.test');

    const { bytes } = await downloadSignedCopy(page);
    const root = (await server.api.get('/ca.pem')).body.toString();
    expect(await validatePdfs([bytes], root)).toMatchObject([
      { problems: [], signatures: [{ signer: 'Budi Santoso', intact: true, trusted: true }] }
    ]);
  });
});
