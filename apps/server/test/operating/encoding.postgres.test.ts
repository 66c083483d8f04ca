import { expect, it } from 'vitest';
import { freshDatabaseUrl, runCli, tempFolder } from '../support';

it('refuses a database that could not hold every name', async () => {
  const ESIGN_DATABASE_URL = await freshDatabaseUrl(
    "encoding 'LATIN1' locale 'C' template template0"
  );
  const { code, stderr } = await runCli(['serve'], {
    ESIGN_DATABASE_URL,
    ESIGN_DATA_DIR: tempFolder()
  });
  expect(stderr).toContain('is encoded as LATIN1, and must be UTF8');
  expect(code).toBe(1);
});
