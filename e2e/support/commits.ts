import type { Page } from '@playwright/test';

/** React tells its developer tools of every commit. Call this before the app loads. */
export const watchCommits = (page: Page) =>
  page.addInitScript(`
    window.commits = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => (window.commits += 1)
    };`);

export async function commitsDuring(page: Page, work: () => Promise<unknown>) {
  const before = await page.evaluate<number>('commits');
  if (!(before > 0)) throw new Error('React is not reporting its commits');
  await work();
  return (await page.evaluate<number>('commits')) - before;
}
