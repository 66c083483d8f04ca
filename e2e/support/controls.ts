import type { Page } from '@playwright/test';

type Name = string | RegExp;

export const button = (page: Page, name: Name) => page.getByRole('button', { name, exact: true });

export const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });

export const press = (page: Page, name: Name) => button(page, name).click();

/** Loads a route afresh, as a link or a reload does. */
export const visit = (page: Page, path: string) => page.goto(new URL(path, page.url()).href);

export async function openFromDrawer(page: Page, entry: Name) {
  await press(page, 'Open menu');
  await press(page, entry);
}
