import { plainPdf } from '@esign/pades/testing';
import type { Locator, Page } from '@playwright/test';
import { setTimeout } from 'node:timers/promises';
import { linkIn } from '../apps/server/test/support/api-client';
import { openBulkSign } from './support/bulk-sign';
import { button, field, press } from './support/controls';
import { expect, test } from './support/fixtures';
import { signIn } from './support/session';
import { fillToPlacement } from './support/wizard';

const GAPS = [0, 100, 250];

/**
 * Two touches on one spot, on a CPU four times slower. The gap runs from when the page has taken the
 * first, so the second meets whatever that opened.
 */
async function doubleTap(control: Locator, gap: number) {
  const page = control.page();
  await control.click({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await setTimeout(gap);
  await page.touchscreen.tap(x + width / 2 + 3, y + height / 2 - 3);
  await devtools.send('Emulation.setCPUThrottlingRate', { rate: 1 });
  await devtools.detach();
  // Time for what must not happen.
  await setTimeout(300);
}

/** A double tap on `control` ends on the heading `opens`, from where `back` returns. */
async function expectOneStep(
  page: Page,
  control: string | RegExp,
  opens: string | RegExp,
  back: string | RegExp
) {
  for (const gap of GAPS) {
    await doubleTap(button(page, control), gap);
    await expect(
      page.getByRole('heading', { name: opens, exact: true }),
      `${gap} ms apart`
    ).toBeVisible();
    await button(page, back).last().click();
  }
}

test('a second tap passes nothing that a signer must see', async ({ page, demo }) => {
  await signIn(page, demo.url, 'signer1@demo.test');
  await press(page, /^To sign/);
  await button(page, /Your turn/)
    .first()
    .click();
  await expectOneStep(page, 'Sign', 'Read before you sign', /^(Back|Close)$/);
  await press(page, 'Sign');
  await expectOneStep(page, 'Continue', 'Confirm', 'Back');

  await openBulkSign(page);
  await expectOneStep(page, 'How bulk signing works', /1 of 7$/, 'Skip');
  await press(page, 'Select all');
  await expectOneStep(page, 'Sign 12 documents', 'Sign 12 documents?', 'Close');
  expect((await demo.page('/demo/inbox')).body).not.toMatch(/<h2>\d{6} /);
});

test('a second tap skips no step of the wizard, and does nothing twice', async ({ page, demo }) => {
  await signIn(page, demo.url, 'admin@demo.test');
  for (const [index, gap] of GAPS.entries()) {
    await press(page, 'Add stamps');
    await field(page, 'Number of stamps').fill('1');
    await doubleTap(button(page, 'Add to quota'), gap);
    await expect(page.getByLabel(`Stamps remaining ${11 + index}`)).toBeVisible();
  }

  await fillToPlacement(page, {
    file: { name: 'Sewa.pdf', bytes: await plainPdf() },
    signers: ['Dewi Lestari']
  });
  await press(page, 'Back');
  await expectOneStep(page, 'Next', 'Place fields', 'Back');
});

test('on the portal, a second tap still ends on success', async ({ page, demo }) => {
  const admin = await demo.signIn('admin@demo.test');
  async function choosePassword(password: string, submit: string, gap: number) {
    await field(page, 'New password').fill(password);
    await field(page, 'Confirm password').fill(password);
    await doubleTap(button(page, submit), gap);
  }
  for (const gap of GAPS) {
    const email = `new${gap}@demo.test`;
    await admin.post(`/companies/${admin.companyId}/members`, { email, role: 'viewer' });
    await page.goto(linkIn(await demo.mailTo(email)));
    await field(page, 'Full name').fill('Sri Rahayu');
    await field(page, 'Phone').fill('081234567890');
    await choosePassword('Pertama-2027!', 'Accept invitation', gap);
    await expect(page.getByRole('heading', { name: 'You have joined' })).toBeVisible();

    await demo.api.post('/auth/forgot-password', { email });
    await page.goto(linkIn(await demo.mailTo(email, /Reset/)));
    await choosePassword('Kedua-2027!', 'Save password', gap);
    await expect(page.getByRole('heading', { name: 'Your password is changed' })).toBeVisible();
  }
});
