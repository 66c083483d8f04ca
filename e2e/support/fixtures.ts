import { test as base, expect } from '@playwright/test';
import {
  spawnServerOn,
  type Host,
  type SpawnedServer
} from '../../apps/server/test/support/processes';
import { withBuiltServer } from './built-server';

export { expect };

export const test = base.extend<{ host: Host; demo: SpawnedServer }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  host: ({}, use) => withBuiltServer(use),

  /** A fresh `esign demo` for this test alone. */
  demo: async ({ host }, use) => use(await spawnServerOn(host, 'demo')),

  // Every test also proves that the app throws nothing and reaches no other host.
  page: async ({ page }, use) => {
    const faults: string[] = [];
    page.on('pageerror', error => faults.push(error.message));
    page.on('request', request => {
      const { protocol, hostname } = new URL(request.url());
      const isLocal = !protocol.startsWith('http') || ['127.0.0.1', 'localhost'].includes(hostname);
      if (!isLocal) faults.push(`Reached for ${request.url()}`);
    });
    await use(page);
    expect(faults).toEqual([]);
  }
});
