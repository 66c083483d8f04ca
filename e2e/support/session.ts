import { expect, type Page } from '@playwright/test';

/** Signs in through the screens as a new visitor, and ends on Home in the named company. */
export async function signIn(
  page: Page,
  serverUrl: string,
  email: string,
  { password = 'Demo-2027!', company = 'PT Nusantara Jaya' } = {}
) {
  if (page.url().startsWith(serverUrl)) await page.evaluate(() => sessionStorage.clear());
  await page.goto(serverUrl);
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('button', { name: company }).click();
  await expect(page.getByRole('button', { name: 'Waiting on others' })).toBeVisible();
}
