import { defineConfig } from '@playwright/test';
import { PHONE, chromiumLaunch } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: chromiumLaunch(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure'
  }
});
