import { expect, type Page } from '@playwright/test';
import { field, press } from './controls';

/** Signs in through the screens as a new visitor, and ends on Home in the named company. */
export async function signIn(
  page: Page,
  serverUrl: string,
  email: string,
  { password = 'Demo-2027!', company = 'PT Nusantara Jaya' } = {}
) {
  if (page.url().startsWith(serverUrl)) await page.evaluate(() => sessionStorage.clear());
  await page.goto(serverUrl);
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await press(page, 'Sign in');
  await page.getByRole('button', { name: company }).click();
  await expect(page.getByRole('button', { name: 'Waiting on others' })).toBeVisible();
}
