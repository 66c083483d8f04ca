import { ERRORS } from '@esign/domain';
import { plainPdf } from '@esign/pades/testing';
import { execFile, spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { signaturesIn, spawnServer, tempFolder } from '../support';

const manual = readFileSync(new URL('../../../../docs/api.md', import.meta.url), 'utf8');
const lacksTools = ['bash', 'curl', 'jq'].some(tool => spawnSync(tool, ['--version']).error);

it.skipIf(lacksTools && !process.env.CI)(
  'signs a document by the manual’s walk-through',
  async () => {
    const script = [...manual.matchAll(/^```bash\n(.*?)^```/gms)]
      .map(([, block]) => block)
      .join('');
    const [cwd, server] = [tempFolder(), await spawnServer('demo')];
    writeFileSync(join(cwd, 'contract.pdf'), await plainPdf());

    const { stdout } = await promisify(execFile)('bash', ['-euo', 'pipefail', '-c', script], {
      cwd,
      env: { PATH: process.env.PATH, ESIGN: server.url }
    });

    expect(JSON.parse(stdout).status).toBe('completed');
    expect(signaturesIn(readFileSync(join(cwd, 'signed.pdf')))).toBe(1);
    expect(readFileSync(join(cwd, 'root.pem'), 'utf8')).toContain('BEGIN CERTIFICATE');
  }
);

it('lists every error code in the manual', () => {
  expect(Object.keys(ERRORS).filter(code => !manual.includes(`\`${code}\``))).toEqual([]);
});
