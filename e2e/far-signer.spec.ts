import { plainPdf, validatePdfs } from '@esign/pades/testing';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { codeIn, linkIn } from '../apps/server/test/support/api-client';
import { cardWith, onScreen, selfieOfMan } from '../apps/server/test/support/photos';
import { expectAccessible } from './support/accessibility';
import { PHONE } from './support/browser';
import { button, field, press } from './support/controls';
import { expect, test } from './support/fixtures';
import { signIn } from './support/session';
import { dragByTouch } from './support/touch';
import { choosePdf, openWizard, reviewAndSend } from './support/wizard';

const TITLE = 'Supply agreement';
const VENDOR = { name: 'Hendra Gunawan', email: 'hendra@vendor.test' };

/** As a phone's camera saves it: large, and on its side with a note that says so. */
const fromCamera = async (scene: Buffer) => ({
  name: 'IMG_0001.jpg',
  mimeType: 'image/jpeg',
  buffer: await sharp(scene).rotate(270).resize(3000).withMetadata({ orientation: 6 }).toBuffer()
});

test('a vendor is invited in the wizard, and ends with a valid copy without touching the app', async ({
  page,
  browser,
  demo
}) => {
  const selfie = await selfieOfMan();
  const phone = await (await browser.newContext(PHONE)).newPage();
  const reached = new Set<string>();
  const faults: string[] = [];
  phone.on('request', request => {
    if (request.url().startsWith('http'))
      reached.add(new URL(request.url()).pathname.split('/')[1]);
  });
  phone.on('pageerror', error => faults.push(error.message));

  await test.step('the sender invites him, and sends', async () => {
    await signIn(page, demo.url, 'sender@demo.test');
    await openWizard(page);
    await choosePdf(page, { name: `${TITLE}.pdf`, bytes: await plainPdf() });
    await expect(page.getByText(/^Kept on the server/)).toBeVisible();
    await press(page, 'Next');
    await press(page, /^Invite by email/);
    await field(page, 'Full name').fill(VENDOR.name);
    await field(page, 'Email').fill(VENDOR.email);
    await press(page, 'Send invitation');
    await expect(page.getByRole('dialog')).toBeHidden();
    await press(page, 'Next');
    await expect(page.getByLabel('Email address')).toBeVisible();
    await press(page, 'Next');
    await expect(page.locator('[data-testid=page-stage][aria-busy=false] canvas')).toBeVisible();
    await reviewAndSend(page);
  });

  await test.step('he registers, and loses nothing to a slip or a refused selfie', async () => {
    await phone.goto(linkIn(await demo.mailTo(VENDOR.email, /Invitation to sign/)));
    await expect(phone.getByText('of PT Nusantara Jaya asks you')).toBeVisible();
    await field(phone, 'Phone').fill('0812 3456 7890');
    await field(phone, 'National ID').fill('3171 0101 0190');
    await field(phone, 'ID card photo').setInputFiles(await fromCamera(await cardWith(selfie)));
    await field(phone, 'Selfie').setInputFiles(await fromCamera(await onScreen(selfie)));
    await phone.getByRole('checkbox').check();
    await press(phone, 'Submit');
    await expect(phone.getByText('must be exactly 16 digits')).toBeInViewport();
    await expectAccessible(phone);
    await field(phone, 'National ID').fill('3171 0101 0190 0001');
    await press(phone, 'Submit');
    await expect(phone.getByText('a photo of a print or a screen')).toBeInViewport();

    await field(phone, 'Selfie').setInputFiles(await fromCamera(selfie));
    await press(phone, 'Submit');
    await expect(phone.getByText('Your identity is being checked')).toBeVisible();
  });

  await test.step('the admin follows the mail and approves', async () => {
    await signIn(page, demo.url, 'admin@demo.test');
    await page.goto(linkIn(await demo.mailTo('admin@demo.test', /An identity to review/)));
    await press(page, 'Zoom in: ID card photo');
    await press(page, 'Approve');
    await page.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();
    await expect(phone.getByText('Your identity is verified')).toBeVisible();
  });

  await test.step('he reads, and cannot go on until a page is drawn', async () => {
    await phone.route('**/pages/*', route => route.abort());
    await phone.goto(`${linkIn(await demo.mailTo(VENDOR.email, /is verified/))}/`);
    await expect(button(phone, 'Retry').first()).toBeVisible();
    await expect(button(phone, 'Email me a code')).toBeDisabled();
    await phone.unrouteAll();
    await button(phone, 'Retry').first().click();
    await expect(phone.locator('.spoken').first()).not.toBeEmpty();
    await phone.getByRole('link', { name: 'Go to your box' }).click();
    await expect(phone.locator('.mark')).toBeInViewport();
    await expect(phone.getByRole('listitem')).toContainText('Your turn');
    await expectAccessible(phone);
  });

  await test.step('he draws and signs, and a wrong code and a reload cost one try and no ink', async () => {
    await phone.getByRole('checkbox').check();
    await press(phone, 'Email me a code');
    const code = codeIn(await demo.mailTo(VENDOR.email, /^\d{6}\b/));
    await phone.getByText('Draw your signature').click();
    const pad = phone.getByRole('img', { name: 'Signature', exact: true });
    await pad.click({ trial: true });
    const { x, y, width, height } = (await pad.boundingBox())!;
    await dragByTouch(phone, { x: x + 20, y: y + height / 2 }, { x: x + width - 20, y: y + 20 });
    await expectAccessible(phone);
    await field(phone, 'Code').fill(code === '000000' ? '000001' : '000000');
    await press(phone, 'Sign');
    await expect(phone.getByText('Tries left: 2')).toBeInViewport();
    await phone.reload();
    await expect(phone.getByText('Tries left: 2')).toBeVisible();
    await expect(pad.locator('path')).toHaveAttribute('d', /^M\d+,\d+(L\d+,\d+){3,}$/);
    await field(phone, 'Code').fill(code);
    await press(phone, 'Sign');
  });

  const [download] = await Promise.all([
    phone.waitForEvent('download'),
    phone.getByRole('link', { name: 'Download the signed copy' }).click()
  ]);
  expect(await phone.evaluate(() => sessionStorage.length)).toBe(0);
  const root = String((await demo.api.get('/ca.pem')).body);
  const [{ problems, signatures }] = await validatePdfs(
    [await readFile(await download.path())],
    root
  );
  expect(problems).toEqual([]);
  expect(signatures[0]).toMatchObject({ signer: VENDOR.name, intact: true, trusted: true });
  expect([faults, [...reached].sort()]).toEqual([[], ['portal', 'r', 's']]);
  await phone.context().close();
});
