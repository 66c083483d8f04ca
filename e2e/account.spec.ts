import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { signIn } from './support/session';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });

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
  await button(page, 'Change password').click();
  await expect(button(page, 'Waiting on others 12')).toBeVisible();
});

test('a reload stays put, with the lists that were saved, until the company changes', async ({
  page,
  demo
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await signIn(page, demo.url, 'admin@demo.test');
  await button(page, 'Open menu').click();
  await button(page, 'Members').click();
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

  await button(page, 'Open menu').click();
  await button(page, /Switch company/).click();
  await button(page, /CV Sinar Baru/).click();
  await expect(button(page, 'Waiting on others 0')).toBeVisible();
  await expect(page).toHaveURL(`${demo.url}/`);
  await expect
    .poll(() => page.evaluate(() => sessionStorage['server-data']))
    .not.toContain('viewer@');
});
