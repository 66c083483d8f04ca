import { workplaceWith } from '../bench/fill-archive';
import { press, visit } from './support/controls';
import { expect, test } from './support/fixtures';
import { scrollList } from './support/scrolling';
import { signIn } from './support/session';

test('deep in 5,000 documents, only rows near the screen are drawn, and only their pages refreshed', async ({
  page,
  host
}) => {
  const { server, sender } = await workplaceWith(host, 5000);
  await signIn(page, server.url, 'sender@demo.test');
  await visit(page, '/documents?status=waiting');

  let fetches = 0;
  page.on('request', request => void (fetches += Number(/\/v1\/documents\?/.test(request.url()))));
  const list = page.getByTestId('documents');
  const rows = list.getByRole('button');

  await expect(rows.first()).toBeVisible();
  const passed = await scrollList(list, 20_000);
  const opened = await scrollList(list, 50_000);
  expect(fetches).toBeGreaterThan(8);
  await expect.poll(() => rows.count()).toBeLessThan(70);

  await rows.filter({ hasText: opened }).click();
  await press(page, 'Cancel document');
  await press(page, 'Yes, cancel it');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  const [{ id }] = (await sender.get(`/documents?q=${encodeURIComponent(passed)}`)).body.items;
  await sender.post(`/documents/${id}/cancel`);

  fetches = 0;
  await press(page, 'Back');
  await expect(list).toBeVisible();
  await expect(rows.filter({ hasText: opened })).toHaveCount(0);
  expect(await list.evaluate(({ scrollTop }) => scrollTop)).toBeGreaterThan(49_000);
  expect(fetches).toBeLessThan(5);

  // The page that the refresh passed by catches up when it comes into view.
  await scrollList(list, 20_000);
  await expect(rows.filter({ hasText: passed })).toHaveCount(0);
});
