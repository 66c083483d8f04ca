import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { eventsOf, signaturesIn, startOffice } from '../support';

it('signs nothing by half when the database is full, and the rest once there is room', async () => {
  const { server, send, detail, file, a, aId, bId } = await startOffice();
  const documentIds: string[] = [];
  while (documentIds.length < 5) documentIds.push(await send({ signerIds: [aId, bId] }));
  const proof = await a.proof(documentIds);
  const bulkSign = async () =>
    (await a.post('/documents/bulk-sign', { documentIds, proof })).body.results;
  // SQLite takes a limit below its present size to mean that size.
  const limitPages = (pages: number) =>
    sql`pragma max_page_count = ${sql.lit(pages)}`.execute(server.services.db);

  await limitPages(1);
  const results = await bulkSign();
  expect(results.at(-1)).toMatchObject({ ok: false, code: 'storage_full', retryable: true });
  for (const { documentId, ok } of results) {
    expect(eventsOf(await detail(documentId))).toEqual(ok ? ['sent', 'signed'] : ['sent']);
    expect(signaturesIn(await file(documentId))).toBe(Number(ok));
  }

  await limitPages(1_000_000);
  expect((await bulkSign()).filter(({ ok }) => !ok)).toEqual([]);
  for (const id of documentIds) expect(signaturesIn(await file(id))).toBe(1);
});
