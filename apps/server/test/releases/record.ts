// Records this version's stored data, for every later version's migrations to be tested against:
// npx tsx apps/server/test/releases/record.ts
import { plainPdf } from '@esign/pades/testing';
import { sql } from 'kysely';
import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { version } from '../../../../package.json';
import { saveDrawnSignature } from '../../src/features/accounts/drawn-signature';
import { argon2Hasher } from '../../src/features/accounts/password-hasher';
import { readPdf } from '../../src/features/documents/stored-pdf';
import { loadCurrent } from '../../src/features/documents/expire-documents';
import { inviteSigner } from '../../src/features/signers/invite-signer';
import { createInMemoryServer } from '../../src/start/in-memory';
import { createVault } from '../../src/platform/keys/vault';
import { keyPrefixesIn } from '../../src/platform/storage/file-store';
import { migrations } from '../../src/start/migrations';
import { writeSnapshot, type Snapshot } from './snapshot';

const masterKey = randomBytes(32);
const { seed, services, runJobs, close } = await createInMemoryServer({
  services: { vault: createVault(masterKey), passwords: argon2Hasher }
});

const { id: companyId } = await seed.company();
const admin = await seed.member(companyId, { email: 'admin@a.test', role: 'admin' });
const signer = await seed.member(companyId, { email: 'signer@a.test', role: 'signer' });
const signerIds = [];
for (const { email, fullName } of [admin, signer]) {
  signerIds.push(await seed.signer({ companyId, email, fullName, withCertificate: true }));
}
await seed.stamps(admin, 5);
await inviteSigner(services, admin, { fullName: 'Far Away', email: 'far@b.test' });
await saveDrawnSignature(services, signer.userId, {
  signature: [
    [
      [0, 0],
      [500, 200]
    ]
  ],
  initials: null
});

const document = {
  signerIds,
  stamps: 1,
  note: 'As agreed',
  confidential: true,
  copyRecipients: ['copy@a.test'],
  pdf: await plainPdf()
};
const completed = await seed.document(admin, document);
await seed.sign(admin, completed.id);
await seed.sign(signer, completed.id);
await runJobs();
// Its jobs and mail stay queued.
const halfSigned = await seed.document(admin, document);
await seed.sign(admin, halfSigned.id);

const tables: Snapshot['tables'] = {};
const names = sql<{ name: string }>`select name from sqlite_master
  where type = 'table' and name not like 'kysely%' order by rowid`;
for (const { name } of (await names.execute(services.db)).rows) {
  const rows = sql<Record<string, unknown>>`select * from ${sql.table(name)}`;
  tables[name] = (await rows.execute(services.db)).rows;
}

const files: Snapshot['files'] = {};
const root = services.settings.dataDir;
for (const prefix of await keyPrefixesIn(root)) {
  for (const key of readdirSync(join(root, prefix))) {
    files[`${prefix}/${key}`] = readFileSync(join(root, prefix, key));
  }
}

const pdf = await readPdf(services, await loadCurrent(services, completed.id));
const sha256 = createHash('sha256').update(pdf).digest('hex');
writeSnapshot(join(import.meta.dirname, `${version}.json.gz`), {
  takenAt: services.clock.now().toISOString(),
  lastMigration: Object.keys(migrations).sort().at(-1)!,
  masterKey,
  tables,
  files,
  completed: { id: completed.id, sha256 },
  halfSignedId: halfSigned.id
});
await close();
