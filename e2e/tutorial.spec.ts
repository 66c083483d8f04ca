import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { commitsDuring, watchCommits } from './support/commits';
import { button, press } from './support/controls';
import { expect, test } from './support/fixtures';
import { signIn } from './support/session';
import { dragByTouch } from './support/touch';

const expectPage = (page: Page, place: number) =>
  expect(page.getByRole('heading', { name: `, ${place} of 7` })).toBeFocused();

/** Waits for the page to slide into place. */
async function arriveAt(page: Page, place: number) {
  await expectPage(page, place);
  const heading = page.getByRole('heading', { name: `, ${place} of 7` });
  await expect.poll(async () => Math.round((await heading.boundingBox())?.x ?? 0)).toBe(20);
}

const expectInReach = (page: Page, name: string | RegExp) =>
  expect(button(page, name)).toBeInViewport({ ratio: 0.99 });

const swipeOn = (page: Page) => dragByTouch(page, { x: 330, y: 300 }, { x: 60, y: 306 });

test.beforeEach(async ({ page, demo }) => {
  await watchCommits(page);
  await signIn(page, demo.url, 'signer1@demo.test');
  await page.goto(`${demo.url}/bulk-sign`);
  await arriveAt(page, 1);
});

test('the whole rehearsal by swipes, offline, with nothing serious for axe', async ({
  page,
  context
}) => {
  const services: string[] = [];
  page.on(
    'request',
    request => /sign$|\/otp\/|\/biometric\//.test(request.url()) && services.push(request.url())
  );
  await context.setOffline(true);

  const steps: [() => Promise<unknown>, string][] = [
    [() => press(page, 'Confirm once'), 'five separate signatures'],
    [() => press(page, 'Select all'), 'The row that is not your turn stays out'],
    [
      async () => {
        await page.getByRole('button', { name: 'Total Rp 70,000,000' }).click();
        await page.getByRole('checkbox', { name: 'Include in this batch' }).click();
        await expectAccessible(page);
        await press(page, 'Close preview');
      },
      'Well spotted'
    ],
    [
      async () => {
        await press(page, 'Confirm and sign');
        await expectAccessible(page);
        await page.getByLabel('6-digit code').fill('246810');
      },
      'That was the only prompt'
    ],
    [async () => undefined, 'The batch has finished'],
    [() => press(page, 'Retry Invoice: freight'), 'Signed, with no new prompt']
  ];
  for (const [index, [act, outcome]] of steps.entries()) {
    await act();
    await expect(page.getByText(outcome)).toBeVisible();
    await expect(page.getByText('Practice: nothing is signed')).toBeInViewport();
    await expectAccessible(page);
    await swipeOn(page);
    await arriveAt(page, index + 2);
  }
  await expectAccessible(page);

  await context.setOffline(false);
  await press(page, 'Sign your 12 documents');
  await expect(page.getByRole('checkbox')).toHaveCount(12);
  await expectAccessible(page);
  expect(services).toEqual([]);
});

test('buttons, arrow keys and a reload, on a short screen that scrolls', async ({
  page,
  context
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await expectInReach(page, 'Confirm once');
  await press(page, 'Next');
  await arriveAt(page, 2);
  await expectInReach(page, 'Select all');

  const heading = page.getByRole('heading', { name: ', 2 of 7' });
  await dragByTouch(page, { x: 200, y: 400 }, { x: 170, y: 130 });
  await expect(page.getByText('Tick a few rows')).not.toBeInViewport();
  await expect(heading).toBeInViewport();
  await arriveAt(page, 2);

  // A drag that is held halfway: the page follows it, and React renders nothing for the frames.
  await page.mouse.move(300, 300);
  await page.mouse.down();
  const commits = await commitsDuring(page, async () => {
    await page.mouse.move(160, 300, { steps: 40 });
    await expect.poll(async () => (await heading.boundingBox())?.x).toBeLessThan(-50);
  });
  expect(commits).toBeLessThan(8);
  await page.mouse.move(40, 300, { steps: 4 });
  await page.mouse.up();
  await arriveAt(page, 3);
  await page.keyboard.press('ArrowLeft');
  await arriveAt(page, 2);
  // The drag ticked no row, so page 3 ticked them all.
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(5);

  await page.keyboard.press('ArrowRight');
  await expectPage(page, 3);
  await page.reload();
  await expectPage(page, 3);
  await expectInReach(page, 'Read this one in full: Invoice: laptops');

  await context.setOffline(true);
  for (const place of [4, 5, 6, 7]) {
    await press(page, 'Next');
    await expectPage(page, place);
    if (place === 4) await expectInReach(page, 'Confirm and sign');
  }
  await press(page, 'Back');
  await expectPage(page, 6);
  await expectInReach(page, /^Retry/);
  await press(page, 'Skip');
  await expect(page).toHaveURL(/\/bulk-sign$/);
});
