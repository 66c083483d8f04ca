// Makes the README's screenshots from the demo: `npm run build && npx tsx scripts/screenshots.ts`
import { chromium, type Locator, type Page } from '@playwright/test';
import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { samplePdf } from '../apps/server/src/start/document-seeding';
import { spawnServerOn } from '../apps/server/test/support/processes';
import { PHONE, chromiumLaunch } from '../e2e/support/browser';
import { builtServerHost } from '../e2e/support/built-server';
import { bulkSignAll } from '../e2e/support/bulk-sign';
import { press } from '../e2e/support/controls';
import { signIn } from '../e2e/support/session';
import { fillToPlacement } from '../e2e/support/wizard';

const FOLDER = 'docs/screenshots';
const SIGNER = 'signer1@demo.test';

async function capture(page: Page, name: string, settleMs = 900) {
  await page.waitForTimeout(settleMs);
  const picture = sharp(await page.screenshot()).resize({ width: 540 });
  await picture.png({ palette: true, compressionLevel: 9 }).toFile(`${FOLDER}/${name}.png`);
}

const scrollToTop = (row: Locator) =>
  row.evaluate(element => {
    element.style.scrollMarginTop = '8px';
    element.scrollIntoView();
  });

const host = builtServerHost();
const browser = await chromium.launch(chromiumLaunch());
try {
  await mkdir(FOLDER, { recursive: true });
  const demo = await spawnServerOn(host, 'demo');
  const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 2 });

  await signIn(page, demo.url, 'sender@demo.test');
  await fillToPlacement(page, {
    file: { name: 'Invoice.pdf', bytes: await samplePdf() },
    signers: ['Dewi Lestari'],
    stamps: 1
  });
  await capture(page, 'wizard');

  await signIn(page, demo.url, SIGNER);
  await page.goto(`${demo.url}/bulk-sign`);
  await press(page, 'Confirm once');
  await capture(page, 'tutorial', 3200);
  await press(page, 'Next');
  await press(page, 'Next');
  const wrongInvoice = page.getByRole('checkbox', { name: 'Invoice: furniture' });
  await wrongInvoice.click();
  await scrollToTop(wrongInvoice);
  await capture(page, 'tutorial-review');

  await press(page, 'Skip');
  await press(page, 'Select all');
  await capture(page, 'bulk-select');

  await press(page, 'Clear');
  await page.getByRole('searchbox').fill('distribusi');
  await press(page, /^Compare 5/);
  await press(page, 'Select all');
  await press(page, /^Read this one in full/);
  await page.getByRole('img', { name: 'Pasal 1' }).waitFor();
  await press(page, 'Close preview');
  await scrollToTop(page.getByRole('checkbox', { name: 'Medan' }));
  await capture(page, 'differences', 2000);

  await press(page, 'Back');
  await press(page, 'Clear');
  await bulkSignAll(page, demo, SIGNER);
  await capture(page, 'bulk-signed');
} finally {
  await browser.close();
  await host.end();
}
