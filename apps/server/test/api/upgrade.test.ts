import { sql } from 'kysely';
import { createHash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { loadDocument } from '../../src/features/documents/load-documents';
import { readPdf } from '../../src/features/documents/stored-pdf';
import { compareHash, fileHashes } from '../../src/features/documents/verify-document';
import { HOUR } from '../../src/platform/clock';
import { migrate } from '../../src/platform/storage/migrate';
import { migrations } from '../../src/start/migrations';
import { carryOnFrom, emptyDatabase, releases } from '../releases/carry-on';
import { formOf } from '../support';
import { signWithCode } from '../support/demo';

const sha256 = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');
const sizeOf = ({ tables, completed }) =>
  tables.revisions.find(row => row.sha256 === completed.sha256).size;

it.each(releases)("today's server carries on from the data in %s", async release => {
  const { server, snapshot } = await carryOnFrom(release);
  const signer = await server.signIn('signer@a.test');
  const copy = await signer.get(`/documents/${snapshot.completed.id}/signed`);
  expect(sha256(copy.body.subarray(0, sizeOf(snapshot)))).toBe(snapshot.completed.sha256);
  expect(copy.body.includes('/DocTimeStamp')).toBe(true);
  expect((await signer.get('/documents?status=to_sign&q=supply')).body.items).toHaveLength(1);

  await signWithCode(signer, snapshot.halfSignedId);
  await server.mailTo('copy@a.test');
  expect((await signer.get(`/documents/${snapshot.halfSignedId}`)).body.status).toBe('completed');
  expect((await signer.get('/stamp-quota')).body).toEqual({ remaining: 3, reserved: 0 });
});

describe('files that were signed without timestamps', () => {
  async function start() {
    const { server, snapshot } = await carryOnFrom('0.1.0.json.gz');
    const { services } = server;
    const file = async (id: string) => readPdf(services, await loadDocument(services, id));
    const timestampsIn = async (id: string) =>
      String(await file(id)).split('/DocTimeStamp').length - 1;
    return { server, snapshot, db: services.db, id: snapshot.completed.id, file, timestampsIn };
  }

  it('gain them once, unasked, and an older download still counts as complete', async () => {
    const { server, snapshot, db, id, file, timestampsIn } = await start();
    const signer = await server.signIn('signer@a.test');
    const [old, before] = [await file(id), (await signer.get(`/documents/${id}`)).body];
    await server.runJobs();
    expect(await timestampsIn(id)).toBe(2);
    expect((await signer.get(`/documents/${id}/signed`)).body).toEqual(await file(id));
    const { status, completedAt, events } = before;
    expect((await signer.get(`/documents/${id}`)).body).toMatchObject({
      status,
      completedAt,
      events
    });

    const check = async (pdf: Buffer) => {
      const request = {
        method: 'POST',
        body: formOf({ file: pdf }),
        headers: { 'accept-language': 'en' }
      };
      return (await server.fetch(new Request(before.verifyUrl, request))).text();
    };
    expect(await check(old)).toContain('this document, unchanged. It is complete');
    expect(await check(await file(id))).toContain('this document, unchanged.');
    expect(await check(await readPdf(server.services, { id, revision: 2 }))).toContain(
      'earlier version'
    );

    const signed = await db
      .selectFrom('auditEvents')
      .select('certificateSerial')
      .where('type', '=', 'signed')
      .where('documentId', '=', id)
      .orderBy('at')
      .execute();
    expect(signed.map(event => event.certificateSerial)).toEqual(
      snapshot.tables.certificates.filter(row => row.signerId).map(row => row.serial)
    );
  });

  it('gain them while half signed too, and can then be completed', async () => {
    const { server, snapshot, file, timestampsIn } = await start();
    const id = snapshot.halfSignedId;
    const old = sha256(await file(id));
    await server.runJobs();
    const document = await loadDocument(server.services, id);
    expect(compareHash(document, await fileHashes(server.services, document), old)).toBe('same');
    expect(await timestampsIn(id)).toBe(2);
    const signer = await server.signIn('signer@a.test');
    await signWithCode(signer, id);
    await server.runJobs();
    expect((await signer.get(`/documents/${id}`)).body.status).toBe('completed');
  });

  it('are left alone while damaged, and gain them once put back', async () => {
    const { server, snapshot, id, timestampsIn } = await start();
    const { files } = server.services;
    const key = snapshot.tables.documentFiles.find(row => row.documentId === id).fileKey as string;
    const bytes = snapshot.files[`${key.slice(0, 2)}/${key}`];
    await files.put(key, Buffer.from(bytes).fill(0, 100, 101));
    await server.runJobs();
    await files.put(key, bytes);
    expect(await timestampsIn(id)).toBe(0);
    server.clock.advance(HOUR);
    await server.runJobs();
    expect(await timestampsIn(id)).toBe(2);
  });
});

it('refuses a database that a later version has migrated', async () => {
  const connection = await emptyDatabase();
  await migrate(connection, migrations);
  await sql`insert into kysely_migration values ('999-later', '2099')`.execute(connection.db);
  await expect(migrate(connection, migrations)).rejects.toThrow('a later version');
});
