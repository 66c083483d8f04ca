import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { DAY, MINUTE } from '../../src/platform/clock';
import { eventsOf, signaturesIn, startOffice } from '../support';

const refusal = ({ status, body }) => `${status} ${body.code}`;

describe('turns', () => {
  it('acceptance check 4: in serial order B can sign only once A has', async () => {
    const { send, sign, detail, a, b, aId, bId, mailsTo } = await startOffice();
    const id = await send({ signerIds: [aId, bId] });
    expect((await detail(id, b)).canSign).toBe(false);
    expect(refusal(await sign(b, id))).toBe('409 not_your_turn');
    expect(await mailsTo('signer1@demo.test')).toHaveLength(1);
    expect(await mailsTo('signer2@demo.test')).toHaveLength(0);

    expect((await sign(a, id)).body).toMatchObject({
      status: 'in_progress',
      canSign: false,
      nextSigner: 'Nguyễn Thị Hoa'
    });
    expect((await detail(id, b)).canSign).toBe(true);
    expect(await mailsTo('signer2@demo.test')).toHaveLength(1);
    expect(refusal(await a.get(`/documents/${id}/signed`))).toBe('409 document_not_completed');
  });

  it('acceptance check 5: in parallel order both sign at once, and each only appends', async () => {
    const { send, sign, detail, file, a, b, aId, bId, viewer } = await startOffice();
    const id = await send({ signerIds: [aId, bId], order: 'parallel' });
    expect([(await detail(id, a)).canSign, (await detail(id, b)).canSign]).toEqual([true, true]);

    expect((await sign(b, id)).body.status).toBe('in_progress');
    const once = await file(id);
    expect((await sign(a, id)).body.status).toBe('completed');
    const { body: signed, headers } = await viewer.get(`/documents/${id}/signed`);
    expect(signed.subarray(0, once.length).equals(once)).toBe(true);
    expect(signaturesIn(signed)).toBe(2);
    expect(headers.get('content-length')).toBe(String(signed.length));
  });

  it('gives the signature, its field and its event one time, and a repeat changes nothing', async () => {
    const { send, sign, file, a } = await startOffice();
    const id = await send();
    const { body } = await sign(a, id);
    const { signedAt } = body.signatures[0];
    const signed = await file(id);
    expect(body.events.at(-1)).toMatchObject({
      type: 'signed',
      at: signedAt,
      actorId: a.session.user.id
    });
    expect(signed.toString('latin1')).toContain(`D:${signedAt.slice(0, 19).replace(/\D/g, '')}`);

    expect(await sign(a, id)).toMatchObject({ status: 200, body });
    expect((await file(id)).equals(signed)).toBe(true);
  });
});

describe('who may sign', () => {
  it('takes a live proof of the signer’s own that covers the document', async () => {
    const { send, sign, a, b, after, file } = await startOffice();
    const [id, other] = [await send(), await send()];
    const proof = await a.proof([id]);
    for (const wrong of ['made-up', await a.proof([other]), await b.proof([id])]) {
      expect(refusal(await sign(a, id, wrong))).toBe('403 proof_invalid');
    }
    const later = await after(10 * MINUTE);
    expect(refusal(await later.sign(later.a, id, proof))).toBe('403 proof_invalid');
    expect(signaturesIn(await file(id))).toBe(0);
  });

  it('hides a document from other signers and companies, and lets no admin sign for anyone', async () => {
    const { server, send, sign, b, admin } = await startOffice();
    const id = await send();
    await server.seed.member((await server.seed.company()).id, {
      email: 'x@other.test',
      role: 'admin'
    });
    for (const stranger of [b, await server.signIn('x@other.test')]) {
      for (const path of ['', '/file', '/signed']) {
        expect((await stranger.get(`/documents/${id}${path}`)).status).toBe(404);
      }
      expect((await sign(stranger, id)).status).toBe(404);
      expect((await sign(stranger, id, 'made-up')).status).toBe(404);
      expect((await stranger.post(`/documents/${id}/reject`, { reason: 'No' })).status).toBe(404);
      expect((await stranger.get('/documents?q=supply')).body.items).toEqual([]);
    }
    expect(refusal(await sign(admin, id))).toBe('403 not_a_signer');
  });

  it('takes a verified record and an active certificate', async () => {
    const { server, companyId, send, sign, admin, sender } = await startOffice();
    const pending = await server.seed.signer({
      companyId,
      fullName: 'Ratna',
      email: 'admin@demo.test',
      verification: 'pending'
    });
    const verified = await server.seed.signer({
      companyId,
      fullName: 'Agus',
      email: 'sender@demo.test'
    });
    const id = await send({ signerIds: [pending, verified], order: 'parallel' });
    expect(refusal(await sign(admin, id))).toBe('409 signer_not_verified');
    expect(refusal(await sign(sender, id))).toBe('409 certificate_required');
    await sender.post('/certificate/request');
    expect((await sign(sender, id)).status).toBe(200);
  });
});

describe('bulk signing', () => {
  it('acceptance check 7: two succeed and the cancelled one is listed with its reason', async () => {
    const { send, a, sender } = await startOffice();
    const documentIds = [await send(), await send(), await send()];
    const proof = await a.proof(documentIds);
    await sender.post(`/documents/${documentIds[1]}/cancel`);

    const { body } = await a.post(
      '/documents/bulk-sign',
      { documentIds, proof },
      { 'accept-language': 'id' }
    );
    expect(body.results).toEqual([
      { documentId: documentIds[0], ok: true, code: null, message: null, retryable: false },
      {
        documentId: documentIds[1],
        ok: false,
        code: 'document_cancelled',
        message: 'Pengirim telah membatalkan dokumen ini.',
        retryable: false
      },
      { documentId: documentIds[2], ok: true, code: null, message: null, retryable: false }
    ]);
  });

  it('answers each item in the order asked, and signs a repeated one once', async () => {
    const { send, file, a, aId, bId } = await startOffice();
    const [mine, later, uncovered] = [
      await send(),
      await send({ signerIds: [bId, aId] }),
      await send()
    ];
    const proof = await a.proof([mine, later, 'unknown']);
    const documentIds = ['unknown', mine, later, uncovered, mine];
    const { body } = await a.post('/documents/bulk-sign', { documentIds, proof });
    expect(body.results.map(result => result.code)).toEqual([
      'not_found',
      null,
      'not_your_turn',
      'proof_invalid',
      null
    ]);
    expect(signaturesIn(await file(mine))).toBe(1);
    expect((await a.post('/documents/bulk-sign', { documentIds, proof: 'made-up' })).status).toBe(
      403
    );
  });

  it('signs the rest when the database refuses one document’s revision', async () => {
    const { server, send, detail, a } = await startOffice();
    const documentIds = [await send(), await send(), await send()];
    const squatter = {
      documentId: documentIds[1],
      revision: 1,
      sha256: '',
      size: 0,
      bytes: Buffer.of()
    };
    await server.services.db.insertInto('revisions').values(squatter).execute();

    const { body } = await a.post('/documents/bulk-sign', {
      documentIds,
      proof: await a.proof(documentIds)
    });
    expect(body.results).toMatchObject([
      { ok: true },
      { code: 'internal_error', retryable: true },
      { ok: true }
    ]);
    expect(eventsOf(await detail(documentIds[1]))).toEqual(['sent']);
    expect((await a.get('/documents/counts')).body).toMatchObject({ toSign: 1, completed: 2 });
  });

  it('rebuilds a lost or outdated state from the stored bytes', async () => {
    const { server, send, sign, file, a, b, aId, bId } = await startOffice();
    const id = await send({ signerIds: [aId, bId], stamps: 1 });
    const run = (statement: string) => sql.raw(statement).execute(server.services.db);
    await run('delete from "pdfStates"');
    expect((await sign(a, id)).status).toBe(200);
    await run(`update "pdfStates" set state = '{}'`);
    expect((await sign(b, id)).status).toBe(200);
    await run('delete from "pdfStates"');
    await server.runJobs();
    expect(signaturesIn(await file(id))).toBe(3);
  });
});

describe('ending early', () => {
  it('lets only the sender cancel, and only before completion', async () => {
    const { send, sign, a, admin, sender } = await startOffice();
    const [id, done] = [await send(), await send()];
    expect(refusal(await admin.post(`/documents/${id}/cancel`))).toBe('403 not_the_sender');
    await sender.post(`/documents/${id}/cancel`);
    const { body } = await sender.post(`/documents/${id}/cancel`);
    expect(body).toMatchObject({ status: 'cancelled', nextSigner: null, canCancel: false });
    expect(eventsOf(body)).toEqual(['sent', 'cancelled']);
    expect(refusal(await sign(a, id))).toBe('409 document_cancelled');

    await sign(a, done);
    expect(refusal(await sender.post(`/documents/${done}/cancel`))).toBe('409 document_completed');
  });

  it('takes a rejection, with a reason, on the signer’s turn, and tells the sender', async () => {
    const { send, sign, a, b, aId, bId, mailsTo } = await startOffice();
    const id = await send({ signerIds: [aId, bId] });
    const reject = (signer, reason = 'Jumlah salah') =>
      signer.post(`/documents/${id}/reject`, { reason });
    expect(refusal(await reject(b))).toBe('409 not_your_turn');
    await sign(a, id);
    expect(refusal(await reject(a))).toBe('409 already_signed');
    expect(refusal(await reject(b, ' '))).toBe('422 invalid_input');

    await reject(b);
    const { body } = await reject(b, 'Again');
    expect(body).toMatchObject({ status: 'rejected', rejectReason: 'Jumlah salah' });
    expect(eventsOf(body)).toEqual(['sent', 'signed', 'rejected']);
    expect(refusal(await sign(b, id))).toBe('409 document_rejected');
    expect(await mailsTo('sender@demo.test')).toMatchObject([
      { text: expect.stringMatching(/Alasan: Jumlah salah.*Reason: Jumlah salah/s) }
    ]);
  });

  it('acceptance check 6: the job expires what is overdue, however long it was down', async () => {
    const { server, send, after, mailsTo } = await startOffice();
    for (let count = 0; count < 52; count++) await send({ stamps: count === 0 ? 2 : 0 });
    server.clock.advance(30 * DAY);
    expect(await mailsTo('sender@demo.test')).toMatchObject([
      { subject: expect.stringContaining('52') }
    ]);

    const { a, detail, quota } = await after(0);
    const { id, expiresAt } = (await a.get('/documents')).body.items[0];
    const expired = await detail(id, a);
    expect(expired).toMatchObject({ status: 'expired', canSign: false });
    expect(expired.events[1]).toMatchObject({
      type: 'expired',
      at: expiresAt,
      actorId: null,
      actorName: null
    });
    expect(await quota()).toEqual({ remaining: 10, reserved: 0 });
  });

  it('checks the time itself at signing and in lists, without the job', async () => {
    const { server, send, after } = await startOffice();
    const id = await send();
    const { a, sign } = await after(7 * DAY - MINUTE);
    const proof = await a.proof([id]);
    server.clock.advance(MINUTE);
    expect(refusal(await sign(a, id, proof))).toBe('409 document_expired');
    expect((await a.get('/documents')).body.items).toMatchObject([
      { status: 'expired', canSign: false }
    ]);
  });
});

it('notes each person’s first look, and not the sender’s', async () => {
  const { send, detail, a, viewer } = await startOffice();
  const id = await send();
  for (const reader of [a, a, viewer, a]) await detail(id, reader);
  await a.get(`/documents/${id}/file`);
  expect((await detail(id)).events.map(event => `${event.type} ${event.actorName}`)).toEqual([
    'sent Agus Pratama',
    'viewed José Dvořák',
    'viewed Putri'
  ]);
});

it('tells a signer which documents they have signed, and notes no look at them', async () => {
  const { server, send, sign, detail, a, b, aId, bId } = await startOffice();
  const both = { signerIds: [aId, bId], order: 'parallel' } as const;
  const [byA, byB, untouched] = [await send(both), await send(both), await send(both)];
  await sign(a, byA);
  await sign(b, byB);
  const path = `/documents/signed-by-me?ids=${[untouched, byB, byA.toUpperCase(), 'unknown']}`;
  expect((await a.get(path)).body).toEqual({ documentIds: [byA] });
  expect((await detail(untouched)).events).toMatchObject([{ type: 'sent' }]);

  const elsewhere = await server.seed.company('CV Lain');
  await server.seed.member(elsewhere.id, { email: 'signer1@demo.test', role: 'signer' });
  const there = await server.signIn('signer1@demo.test', elsewhere.id);
  expect((await there.get(path)).body).toEqual({ documentIds: [] });
});
