import { defineConfig } from 'vitest/config';

const needsValidators = '{packages,apps/server}/**/*.validators.test.ts';
const needsPostgres = 'apps/server/**/*.postgres.test.ts';
const timeouts = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    globalSetup: 'scripts/build-server-for-tests.js',
    // One fewer than the cores, which is the default, would leave half of a small machine idle.
    maxWorkers: '100%',
    projects: [
      {
        test: {
          ...timeouts,
          name: 'node',
          include: ['{packages,apps/server}/**/*.test.ts'],
          exclude: ['**/node_modules/**', needsValidators, needsPostgres],
          env: { ESIGN_TEST_DATABASE_URL: '' }
        }
      },
      {
        test: {
          ...timeouts,
          name: 'validators',
          include: [needsValidators],
          env: { ESIGN_TEST_DATABASE_URL: '' }
        }
      },
      {
        test: {
          ...timeouts,
          name: 'postgres',
          include: ['apps/server/test/api/**/*.test.ts', needsPostgres],
          exclude: ['**/node_modules/**', needsValidators]
        }
      }
    ]
  }
});
