import { LIMITS } from '@esign/domain';
import {
  certifiedPdf,
  damagedPdf,
  encryptedPdf,
  mixedSizesPdf,
  plainPdf,
  signedPdf
} from '@esign/pades/testing';
import { expect, it, vi } from 'vitest';
import { DAY, HOUR, instant } from '../../src/platform/clock';
import { formOf, signaturesIn, startOffice } from '../support';

it('sends a PDF, and answers with all that was asked for', async () => {
  const { server, trySend, aId, bId, file } = await startOffice();
  const { status, body } = await trySend({
    title: '  Kontrak\u200b   2027 ',
    pdf: await mixedSizesPdf(),
    signerIds: [aId.toUpperCase(), bId],
    hidden: [bId],
    stamps: [{ page: 2, x: 0.5, y: 0.5 }],
    copyRecipients: ['Legal@Example.com ', 'legal@example.com'],
    expiresAt: instant(server.clock, 3 * DAY).replace(/T.*/, 'T23:59:59+07:00')
  });

  expect(status).toBe(201);
  expect(body).toMatchObject({
    title: 'Kontrak 2027',
    status: 'sent',
    pageCount: 3,
    expiresAt: expect.stringMatching(/T16:59:59.000Z$/),
    nextSigner: 'José Dvořák',
    signatures: [
      { signerId: aId, sequence: 1, hidden: false, state: 'ready', box: { page: 1, x: 0.1 } },
      { signerId: bId, sequence: 2, hidden: true, state: 'waiting', box: null }
    ],
    stamps: [{ page: 2, x: 0.5, y: 0.5, state: 'pending', serial: null }],
    copyRecipients: [{ email: 'legal@example.com', notifiedAt: null }],
    events: [{ type: 'sent', actorName: 'Agus Pratama' }]
  });
  expect(body.pages[2]).toEqual({ width: 595, height: 420 });
  expect(signaturesIn(await file(body.id))).toBe(0);
});

it('keeps every byte of an upload that is already signed, and seals its QR on', async () => {
  const { send, file } = await startOffice();
  const pdf = await signedPdf();
  const stored = await file(await send({ pdf }));
  expect(stored.subarray(0, pdf.length).equals(pdf)).toBe(true);
  expect(signaturesIn(stored)).toBe(2);
});

it('names every bad field at once, whichever check finds it', async () => {
  const { server, companyId, trySend, aId, bId } = await startOffice();
  const person = { fullName: 'Joko', email: 'joko@x.test' };
  const rejected = await server.seed.signer({ companyId, ...person, verification: 'rejected' });
  const foreign = await server.seed.signer({
    companyId: (await server.seed.company()).id,
    ...person
  });
  const box = { page: 1, x: 0.1, y: 0.1, w: 0.3, h: 0.1 };

  const { status, body } = await trySend({
    title: ' ',
    order: 'any',
    expiresAt: instant(server.clock, 23 * HOUR),
    signers: [
      { signerId: aId, box },
      { signerId: bId, box },
      { signerId: rejected, box: { ...box, x: 0.8 } },
      { signerId: foreign }
    ],
    stamps: [{ page: 2, x: 0, y: 0 }],
    qr: { page: 1, x: 0.99, y: 0.5 },
    copyRecipients: ['ok@x.test', 'nobody']
  });

  expect([status, body.code]).toEqual([422, 'invalid_input']);
  expect(Object.keys(body.fields).sort()).toEqual([
    'copyRecipients.1',
    'expiresAt',
    'order',
    'qr',
    'signers.1.box',
    'signers.2.box',
    'signers.2.signerId',
    'signers.3.signerId',
    'stamps.0',
    'title'
  ]);
  expect(body.fields.order).toBe('This must be one of: serial, parallel.');
  expect(server.storedFiles()).toEqual([]);
});

it('keeps a note with its lines, and whether the document is confidential', async () => {
  const { trySend } = await startOffice();
  expect(
    (await trySend({ note: ' Renewal\r\nSame  terms\u200b ', confidential: true })).body
  ).toMatchObject({ note: 'Renewal\nSame terms', confidential: true });
  expect((await trySend({ note: ' \n' })).body).toMatchObject({ note: null, confidential: false });
});

it('refuses a signer whose role cannot sign, until that changes', async () => {
  const { server, companyId, admin, trySend } = await startOffice();
  const email = 'viewer@demo.test';
  const signerIds = [await server.seed.signer({ companyId, email, fullName: 'Putri' })];
  expect((await trySend({ signerIds })).body.fields).toEqual({
    'signers.0.signerId': expect.stringContaining('role cannot sign')
  });

  const members = `/companies/${companyId}/members`;
  const { id } = (await admin.get(members)).body.items.find(member => member.email === email);
  await admin.patch(`${members}/${id}`, { role: 'signer' });
  expect((await trySend({ signerIds })).status).toBe(201);
});

it('refuses data of any other shape, and lists past their limits', async () => {
  const { server, sender, trySend } = await startOffice();
  const file = await plainPdf();
  const fieldsOf = async (parts: { data?: string }) =>
    Object.keys((await sender.post('/documents', formOf({ ...parts, file }))).body.fields);
  expect(await fieldsOf({})).toEqual(['data']);
  for (const data of ['not json', 'null', '[]']) expect(await fieldsOf({ data })).toEqual(['data']);
  const data = JSON.stringify({ signers: [null, 7], stamps: [null], qr: 1 });
  expect(await fieldsOf({ data })).toContain('stamps.0');

  const { body } = await trySend({
    expiresAt: instant(server.clock, 90 * DAY + HOUR),
    signers: Array.from({ length: LIMITS.signers + 1 }, (_, n) => ({
      signerId: `s${n}`,
      hidden: true
    })),
    stamps: LIMITS.stamps + 1,
    copyRecipients: Array.from({ length: LIMITS.copyRecipients + 1 }, (_, n) => `r${n}@x.test`)
  });
  expect(Object.keys(body.fields).sort()).toEqual([
    'copyRecipients',
    'expiresAt',
    'signers',
    'stamps'
  ]);
});

it('refuses a file with its cause, before anyone is invited', async () => {
  const { server, trySend, mailsTo, quota } = await startOffice();
  const files = {
    not_a_pdf: new TextEncoder().encode('Nama,Jumlah'),
    pdf_encrypted: await encryptedPdf(),
    pdf_certified: await certifiedPdf(),
    pdf_damaged: await damagedPdf()
  };
  for (const [code, pdf] of Object.entries(files)) {
    expect(await trySend({ pdf, stamps: 1 })).toMatchObject({ status: 422, body: { code } });
  }
  expect((await trySend({ pdf: new Uint8Array(LIMITS.pdfBytes + 1) })).status).toBe(413);
  expect((await trySend({ pdf: files.pdf_encrypted, title: '' })).body).toMatchObject({
    code: 'pdf_encrypted',
    fields: { title: 'This is required.' }
  });

  expect(await mailsTo('signer1@demo.test')).toEqual([]);
  expect(await quota()).toEqual({ remaining: 10, reserved: 0 });
  expect(server.storedFiles()).toEqual([]);
});

it('leaves no document, reservation or file when the disk fills at the commit', async () => {
  const { server, sender, trySend, quota } = await startOffice();
  vi.spyOn(server.services.db, 'transaction').mockImplementationOnce(() => {
    throw Object.assign(new Error('database or disk is full'), { code: 'SQLITE_FULL' });
  });
  expect(await trySend({ stamps: 1 })).toMatchObject({
    status: 507,
    body: { code: 'storage_full' }
  });
  expect((await sender.get('/documents')).body.items).toEqual([]);
  expect(await quota()).toEqual({ remaining: 10, reserved: 0 });
  expect(server.storedFiles()).toEqual([]);
});

it('makes one document per Idempotency-Key, and tells its sender which', async () => {
  const { server, sender, admin, send, trySend, after } = await startOffice();
  expect((await trySend({ key: 'k/1', title: '' })).status).toBe(422);
  expect((await sender.get('/documents/by-key/k%2F1')).status).toBe(404);

  const expiresAt = instant(server.clock, 25 * HOUR);
  const id = await send({ key: 'k/1', expiresAt });
  expect((await sender.get('/documents/by-key/k%2F1')).body.id).toBe(id);
  expect((await admin.get('/documents/by-key/k%2F1')).status).toBe(404);
  for (const other of [{ title: 'Another' }, { pdf: await plainPdf() }]) {
    expect((await trySend({ key: 'k/1', ...other })).body.code).toBe('idempotency_key_reused');
  }
  expect(server.storedFiles()).toHaveLength(1);
  expect(await send({ key: 'k/1' }, admin)).not.toBe(id);

  // By now the expiry is too near for a new document.
  expect(await (await after(2 * HOUR)).send({ key: 'k/1', expiresAt })).toBe(id);
});

it('gives the last word on a key, even while its request is on the way', async () => {
  const { server, sender, admin, send, trySend, quota } = await startOffice();
  const withdraw = async (key: string, from = sender) =>
    (await from.post(`/documents/by-key/${key}/withdraw`)).body.document;
  const { prepareUpload } = server.services.pdfWorkers;
  const answers = [];
  vi.spyOn(server.services.pdfWorkers, 'prepareUpload').mockImplementationOnce(async (...task) => {
    answers.push(await withdraw('stopped'), await withdraw('stopped'));
    return prepareUpload(...task);
  });
  expect((await trySend({ key: 'stopped', stamps: 1 })).body.code).toBe('send_withdrawn');
  expect(answers).toEqual([null, null]);
  expect(await quota()).toEqual({ remaining: 10, reserved: 0 });
  expect(server.storedFiles()).toEqual([]);

  await withdraw('too-late', admin);
  const id = await send({ key: 'too-late' });
  expect(await withdraw('too-late')).toMatchObject({ id, status: 'sent' });
  expect(await send({ key: 'too-late' })).toBe(id);
});

it('names a download after its title, whatever that holds', async () => {
  const { sender, send } = await startOffice();
  const nameOf = async (title: string) =>
    (await sender.get(`/documents/${await send({ title })}/file`)).headers.get(
      'content-disposition'
    );
  expect(await nameOf('Kontrak.PDF')).toBe('inline; filename="Kontrak.pdf"');
  expect(await nameOf('../../etc/"passwd"\r\nX: 1')).toBe('inline; filename="etc passwd X 1.pdf"');
  expect(await nameOf('...')).toBe('inline; filename="document.pdf"');
  expect(await nameOf('Sewa 東京')).toBe(
    `inline; filename="sewa __.pdf"; filename*=UTF-8''Sewa%20%E6%9D%B1%E4%BA%AC.pdf`
  );
});
