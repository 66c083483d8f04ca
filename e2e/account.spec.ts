import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { button, field, openFromDrawer, press } from './support/controls';
import { expect, test } from './support/fixtures';
import { signIn } from './support/session';
import { dragByTouch } from './support/touch';

test('no link, reload or Back gets around an overdue password', async ({ page, demo }) => {
  await page.goto(demo.url);
  await field(page, 'Email').fill('stale@demo.test');
  await field(page, 'Password').fill('Demo-2027!');
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  const overdue = page.getByText('more than six months old');
  await expect(overdue).toBeVisible();

  await page.goto(`${demo.url}/documents`);
  await expect(overdue).toBeVisible();
  await page.goBack();
  await field(page, 'Current password').fill('Demo-2027!');
  await field(page, 'New password').fill('Baru-2028#');
  await field(page, 'Confirm new password').fill('Baru-2028#');
  await press(page, 'Change password');
  await expect(button(page, 'Waiting on others 0')).toBeVisible();
});

test('a reload stays put, with the lists that were saved, until the company changes', async ({
  page,
  demo
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await signIn(page, demo.url, 'admin@demo.test');
  await openFromDrawer(page, 'Members');
  await expect(page.getByText('viewer@demo.test')).toBeVisible();
  await expect.poll(() => page.evaluate(() => sessionStorage['server-data'])).toContain('viewer@');

  await page.route('**/api/**', route => route.abort());
  await page.reload();
  await expect(page.getByRole('alert').filter({ hasText: 'Needs a connection' })).toBeVisible();
  await expect(page.getByText('viewer@demo.test')).toBeVisible();
  await expect(button(page, 'Invite member')).toBeDisabled();
  await expectAccessible(page);
  await page.unroute('**/api/**');
  await expect(button(page, 'Invite member')).toBeEnabled();

  await openFromDrawer(page, /Switch company/);
  await press(page, /CV Sinar Baru/);
  await expect(button(page, 'Waiting on others 0')).toBeVisible();
  await expect(page).toHaveURL(`${demo.url}/`);
  await expect
    .poll(() => page.evaluate(() => sessionStorage['server-data']))
    .not.toContain('viewer@');
});

/** A window that the page opens gets a copy of its storage, as a duplicate does. */
async function duplicate(page: Page) {
  const [copy] = await Promise.all([
    page.waitForEvent('popup'),
    page.evaluate(() => void window.open('/'))
  ]);
  return copy;
}

const tokenIn = (tab: Page) => tab.evaluate(() => sessionStorage.getItem('refresh-token'));

/** Each load spends the refresh token, and the other tab has to hear of the new one. */
async function expectLoadRenews(tab: Page, other: Page, url: string) {
  const [refresh] = await Promise.all([
    tab.waitForResponse('**/auth/refresh'),
    tab.waitForResponse('**/documents/counts'),
    tab.goto(url)
  ]);
  expect(refresh.status()).toBe(200);
  const { refreshToken } = await refresh.json();
  await expect.poll(() => tokenIn(other)).toContain(refreshToken);
}

test('a duplicated tab and its original both stay signed in, though one was away for a refresh', async ({
  page,
  context,
  demo
}) => {
  await signIn(page, demo.url, 'sender@demo.test');
  const first = await tokenIn(page);

  // The original hears that the copy's refresh has begun, and leaves before it is answered.
  await context.route(
    '**/auth/refresh',
    async route => {
      await expect.poll(() => tokenIn(page)).not.toBe(first);
      await page.goto('about:blank');
      await route.continue();
    },
    { times: 1 }
  );
  const [copy] = await Promise.all([
    duplicate(page),
    context.waitForEvent('response', response => response.url().endsWith('/auth/refresh'))
  ]);
  await expect.poll(() => tokenIn(copy)).not.toContain(JSON.parse(first!).refresh);

  await expectLoadRenews(page, copy, demo.url);
  await expectLoadRenews(copy, page, demo.url);
  await expectLoadRenews(page, copy, demo.url);
});

test('a mailed link keeps its document through a reload and sign-in, and a finger draws a signature', async ({
  page,
  demo
}) => {
  const admin = await demo.signIn('admin@demo.test');
  const [{ id, title }] = (await admin.get('/documents')).body.items;
  await page.goto(`${demo.url}/documents/${id}?company=${admin.companyId}`);
  await expect(page).toHaveURL(/sign-in/);
  await page.reload();
  await field(page, 'Email').fill('admin@demo.test');
  await field(page, 'Password').fill('Demo-2027!');
  await press(page, 'Sign in');
  await expect(page.getByRole('heading', { name: title })).toBeVisible();

  await press(page, 'Back');
  await openFromDrawer(page, 'Settings');
  await press(page, /Drawn signature/);
  const pad = page.getByRole('img', { name: 'Signature', exact: true });
  await pad.click({ trial: true });
  const { x, y, width, height } = (await pad.boundingBox())!;
  await pad.click({ trial: true, position: { x: width / 10, y: height * 0.9 } });
  await dragByTouch(
    page,
    { x: x + width / 10, y: y + height * 0.9 },
    { x: x + width / 2, y: y + height / 10 }
  );
  await press(page, 'Save signature');
  await expect(page.getByText('Your signature is saved.')).toBeVisible();
  const [stroke] = (await admin.get('/me/drawn-signature')).body.drawn.signature;
  expect([stroke[0], stroke.at(-1)].flat()).toEqual(
    [100, 450, 500, 50].map(at => expect.closeTo(at, -1))
  );
});
