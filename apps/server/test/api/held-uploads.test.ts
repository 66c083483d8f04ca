import { HELD_UPLOADS } from '@esign/domain';
import { contractPdf, crowdedPdf, encryptedPdf, plainPdf, signedPdf } from '@esign/pades/testing';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { HOUR, MINUTE } from '../../src/platform/clock';
import { documentRequest } from '../../src/start/document-seeding';
import { formOf, startOffice } from '../support';

async function startHolding(pdf: Uint8Array) {
  const office = await startOffice();
  const { server, sender, aId } = office;
  const hold = (file = pdf) => sender.post('/uploads', formOf({ file }));
  const { body: upload } = await hold();
  const data = documentRequest(server.clock, { signerIds: [aId] });
  return { ...office, hold, upload, data, path: `/uploads/${upload.id}` };
}

const areaOf = ({ page, x, y, w, h }) => ({ page, x, y, w, h });

it('finds the signers in the signature block, namesakes and latecomers too', async () => {
  const { server, companyId, sender, upload, path, aId, bId } = await startHolding(
    await contractPdf('NGUYEN THI HOA', '(Jose Dvorak)')
  );
  expect(upload).toMatchObject({
    signed: false,
    pages: [{ width: 595.28 }],
    signers: [{ id: bId }, { id: aId }]
  });

  const namesake = { fullName: 'Jose Dvorak', email: 'other@x.test' };
  const id = await server.seed.signer({ companyId, ...namesake });
  await server.seed.signer({ companyId: (await server.seed.company()).id, ...namesake });
  expect((await sender.get(path)).body.signers).toMatchObject([{ id: bId }, { id }, { id: aId }]);
});

it('proposes the places that Send takes, with or without the upload', async () => {
  const pdf = await contractPdf('Jose Dvorak');
  const { sender, trySend, path, data, aId, bId } = await startHolding(pdf);
  const layout = { signers: [{ signerId: bId }, { signerId: aId }], stamps: [{}] };
  const { body: places } = await sender.post(`${path}/places`, layout);
  expect(places.signers).toMatchObject([
    { signerId: bId, box: { needsLook: true, hidesContent: false } },
    { signerId: aId, box: { needsLook: false, hidesContent: false } }
  ]);

  const spotOf = ({ page, x, y }) => ({ page, x, y });
  const expected = {
    signatures: places.signers.map(({ box }) => ({ box: areaOf(box) })),
    stamps: places.stamps.map(spotOf),
    qr: spotOf(places.qr)
  };
  expect((await sender.post(`${path}/send`, { ...data, ...layout })).body).toMatchObject(expected);
  expect((await trySend({ pdf, ...layout })).body).toMatchObject(expected);
});

it('says when a given place hides something, or is on no page', async () => {
  const { sender, path, aId } = await startHolding(await crowdedPdf(2, [2]));
  const signers = [{ signerId: aId, hidden: true }];
  const on = (page: number) => ({ page, x: 0.5, y: 0.5 });
  expect(
    (await sender.post(`${path}/places`, { signers, stamps: [on(2)], qr: on(1) })).body
  ).toMatchObject({
    signers: [{ box: null }],
    stamps: [{ ...on(2), hidesContent: false }],
    qr: { ...on(1), hidesContent: true }
  });
  const { body } = await sender.post(`${path}/places`, { signers: [{ signerId: 'x' }], qr: on(3) });
  expect(Object.keys(body.fields)).toEqual(['qr', 'signers.0.signerId']);
});

it('refuses at once what Send would refuse, and keeps none of it', async () => {
  const { server, hold, upload } = await startHolding(await encryptedPdf());
  expect(upload.code).toBe('pdf_encrypted');
  const changed = Buffer.from(await signedPdf());
  changed.write('%PDF-1.6');
  expect(await hold(changed)).toMatchObject({
    status: 422,
    body: { code: 'pdf_signature_broken' }
  });
  expect(server.storedFiles()).toEqual([]);
});

it('holds a file for its sender alone, and for a day', async () => {
  const { server, admin, after, path, data } = await startHolding(await plainPdf());
  const codesFor = async api =>
    (
      await Promise.all([
        api.get(path),
        api.post(`${path}/places`, data),
        api.post(`${path}/send`, data)
      ])
    ).map(({ body }) => body.code);
  expect(await codesFor(admin)).toEqual(Array(3).fill('upload_not_held'));
  await admin.delete(path);

  expect((await (await after(23 * HOUR)).sender.get(path)).status).toBe(200);
  expect(await codesFor((await after(HOUR)).sender)).toEqual(Array(3).fill('upload_not_held'));
  await server.runJobs();
  expect(server.storedFiles()).toEqual([]);
});

it('makes one document of an upload, however the send is repeated', async () => {
  const pdf = await plainPdf();
  const { server, sender, trySend, path, data } = await startHolding(pdf);
  const send = (key: string, more = {}) =>
    sender.post(`${path}/send`, { ...data, ...more }, { 'idempotency-key': key });
  expect((await send('k', { stamps: Array(11).fill({}) })).body.code).toBe('stamp_quota_exceeded');

  const [first, twin] = await Promise.all([send('k'), send('k')]);
  server.clock.advance(2 * MINUTE);
  await server.runJobs();
  for (const repeat of [twin, await send('k'), await trySend({ pdf, key: 'k' })]) {
    expect(repeat).toMatchObject({ status: 201, body: { id: first.body.id } });
  }
  expect((await send('another')).body.code).toBe('upload_not_held');
  expect(server.storedFiles()).toHaveLength(1);
});

it('keeps to the allowance, which discarding frees', async () => {
  const { server, sender, hold, path } = await startHolding(await plainPdf());
  const { db } = server.services;
  const row = await db.selectFrom('heldUploads').selectAll().executeTakeFirstOrThrow();
  const others = Array.from({ length: HELD_UPLOADS.files - 2 }, (_, n) => ({
    ...row,
    id: `u${n}`
  }));
  await db.insertInto('heldUploads').values(others).execute();

  const statuses = (await Promise.all([hold(), hold()])).map(({ status }) => status);
  expect(statuses.sort()).toEqual([201, 409]);
  expect(server.storedFiles()).toHaveLength(2);
  await sender.delete(path);
  const { body } = await hold();
  expect((await sender.get(`/uploads/${body.id}`)).status).toBe(200);

  await sender.delete(`/uploads/${body.id}`);
  await db
    .updateTable('heldUploads')
    .set({ size: HELD_UPLOADS.megabytes * 2 ** 20 })
    .where('id', '=', 'u0')
    .execute();
  expect((await hold()).body.code).toBe('upload_allowance_exceeded');
});

it('asks for a held file again when its copy is damaged or lost', async () => {
  const { server, sender, path, data } = await startHolding(await plainPdf());
  const [file] = server.storedFiles();
  writeFileSync(file, readFileSync(file, 'latin1').replace('1.7', '1.6'), 'latin1');
  expect((await sender.post(`${path}/send`, data)).body.code).toBe('upload_not_held');
  rmSync(file);
  expect((await sender.post(`${path}/send`, data)).body.code).toBe('upload_not_held');
});
