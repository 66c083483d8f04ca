import { plainPdf } from '@esign/pades/testing';
import { createHash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DAY, MINUTE } from '../../src/platform/clock';
import { hashToken } from '../../src/platform/keys/tokens';
import { carryOnFrom } from '../releases/carry-on';
import { codeIn, formOf, linkIn, signaturesIn, startOffice } from '../support';

const HOSTILE = '<script>alert(1)</script> & "Co"';
const GUEST = 'tamu@luar.test';

describe('the QR code’s page', () => {
  it('shows status, signers, times and hash, and nothing private', async () => {
    const { server, send, sign, file, a, aId, bId } = await startOffice();
    const id = await send({ title: HOSTILE, signerIds: [aId, bId] });
    const { verifyUrl, signatures } = (await sign(a, id)).body;
    const { body } = await server.page(verifyUrl);

    const hash = createHash('sha256')
      .update(await file(id))
      .digest('hex');
    for (const shown of [
      'In progress',
      'José Dvořák',
      signatures[0].signedAt,
      hash,
      '&lt;script&gt;'
    ]) {
      expect(body).toContain(shown);
    }
    for (const kept of ['<script', '@demo.test', id, aId, '.pdf">', 'false', 'null'])
      expect(body).not.toContain(kept);
    expect(
      (await server.page(verifyUrl, undefined, { 'accept-language': 'id-ID' })).body
    ).toContain('Dalam proses');
    for (const path of ['/v/unknown', '/v/%00']) expect((await server.page(path)).status).toBe(404);

    server.clock.advance(8 * DAY);
    expect((await server.page(verifyUrl)).body).toContain('Expired');
  });

  it('tells this file from an earlier version, a changed one and another document', async () => {
    const { server, send, sign, file, a } = await startOffice();
    const id = await send();
    const unsigned = await file(id);
    const { verifyUrl } = (await sign(a, id)).body;
    const signed = await file(id);
    const check = async (file: Uint8Array) => (await server.page(verifyUrl, formOf({ file }))).body;

    expect(await check(signed)).toContain('is this document, unchanged');
    expect(await check(unsigned)).toContain('an earlier version');
    for (const other of [
      signed.with(500, signed[500] ^ 1),
      Buffer.concat([signed, Buffer.of(10)]),
      await file(await send())
    ]) {
      expect(await check(other)).toContain('does not match');
    }
  });
});

describe('copies', () => {
  it('acceptance check 12: each recipient gets one mail on completion, with a link that expires', async () => {
    const { server, send, sign, detail, file, mailsTo, a } = await startOffice();
    const id = await send({ copyRecipients: ['legal@x.test', 'sender@demo.test'] });
    expect(await mailsTo('legal@x.test')).toEqual([]);
    await sign(a, id);
    await sign(a, id);

    const mails = await mailsTo('legal@x.test');
    expect(mails).toMatchObject([
      { subject: 'Salinan bertanda tangan: Supply agreement / Signed copy' }
    ]);
    expect(await mailsTo('sender@demo.test')).toHaveLength(1);
    expect((await detail(id)).copyRecipients[0].notifiedAt).toEqual(expect.any(String));

    const link = linkIn(mails[0]);
    const download = /href="([^"]+\.pdf)"/.exec((await server.page(link)).body)![1];
    expect((await server.page(download)).body.equals(await file(id))).toBe(true);
    expect((await server.page(link.replace('/c/', '/s/'))).status).toBe(404);
    const evidence = `${link}/evidence.pdf`;
    expect(signaturesIn((await server.page(evidence)).body)).toBeGreaterThan(0);
    server.clock.advance(30 * DAY);
    for (const path of [link, download, evidence])
      expect((await server.page(path)).status).toBe(410);
  });

  it('completes while mail is down, and says notified only once the mail has gone', async () => {
    const { server, send, sign, detail, mailsTo, a } = await startOffice();
    const id = await send({ copyRecipients: ['legal@x.test'] });
    const proof = await a.proof([id]);
    const { mailer } = server.services;
    const working = mailer.send;
    mailer.send = () => Promise.reject(new Error('down'));
    await sign(a, id, proof);
    await server.runJobs();
    expect(await detail(id)).toMatchObject({
      status: 'completed',
      copyRecipients: [{ notifiedAt: null }]
    });

    mailer.send = working;
    server.clock.advance(MINUTE);
    expect(await mailsTo('legal@x.test')).toHaveLength(1);
    expect(await mailsTo('sender@demo.test')).toMatchObject([
      { subject: 'Selesai: Supply agreement / Completed' }
    ]);
  });
});

describe('an external signer', () => {
  async function invite(document = {}) {
    const office = await startOffice();
    const { server, companyId, send } = office;
    const guestId = await server.seed.signer({
      companyId,
      fullName: 'Sukarno',
      email: GUEST
    });
    const id = await send({ title: HOSTILE, signerIds: [guestId], ...document });
    const link = linkIn(await server.mailTo(GUEST));
    const post = (step: string, form: Record<string, string>) =>
      server.page(`${link}/${step}`, form);
    return { ...office, guestId, id, link, post };
  }

  it('reads, consents, enters a code and signs, and the app shows their progress', async () => {
    const { server, detail, file, guestId, id, link, post } = await invite();
    expect((await server.page(link)).body).not.toContain('<script>');
    expect((await server.page(`${link}/document.pdf`)).body.equals(await file(id))).toBe(true);
    expect((await server.page(link.replace('/s/', '/c/'))).status).toBe(404);
    expect((await post('sign', { code: '123456' })).status).toBe(422);
    expect((await post('code', {})).body).toContain('Tick the box');

    expect((await post('code', { consent: 'true' })).status).toBe(303);
    const code = codeIn(await server.mailTo(GUEST));
    const reopened = (await server.page(`${link}/sign`)).headers.get('location')!;
    expect((await server.page(reopened)).body).toContain('name="code"');
    const wrong = await post('sign/', { code: code === '000000' ? '000001' : '000000' });
    expect((await server.page(wrong.headers.get('location')!)).body).toContain('Tries left: 2');
    for (const typed of [`${code.slice(0, 3)} ${code.slice(3)}`, code]) {
      expect((await post('sign', { code: typed })).status).toBe(303);
    }

    expect(await detail(id)).toMatchObject({
      status: 'completed',
      signatures: [{ state: 'signed', isExternal: true }],
      events: [
        { type: 'sent' },
        { type: 'viewed', actorId: guestId },
        { type: 'signed', actorName: 'Sukarno' }
      ]
    });
    expect(signaturesIn((await server.page(`${link}/signed.pdf`)).body)).toBe(1);
  });

  it('finds the note and each of their boxes, in a long document too', async () => {
    const { server, companyId, send } = await startOffice();
    const signerId = await server.seed.signer({ companyId, fullName: 'Sukarno', email: GUEST });
    const box = { page: 2, x: 0.1, y: 0.7, w: 0.3, h: 0.08 };
    const signers = [{ signerId, box, moreBoxes: [{ ...box, page: 51, x: 0.25 }] }];
    await send({ pdf: await plainPdf({ pages: 51 }), note: HOSTILE, signers });
    const link = linkIn(await server.mailTo(GUEST));

    const { body } = await server.page(link);
    expect(body).toMatch(/Note from the sender.*&lt;script&gt;.*class="mark" x="10.00%"/s);
    expect(body.match(/<img/g)).toHaveLength(50);
    const further = await server.page(/href="([^"]+)#box-2"/.exec(body)![1]);
    expect(further.body).toMatch(/Page 51 of 51.*id="box-2".*class="mark" x="25.00%"/s);
    for (const [, path] of further.body.matchAll(/ src="([^"]+)"/g)) {
      expect((await server.page(path)).status, path).toBe(200);
    }
  });

  it('loses the link and the code at once on being replaced', async () => {
    const { server, sender, detail, aId, guestId, id, link, post } = await invite();
    await post('code', { consent: 'true' });
    const code = codeIn(await server.mailTo(GUEST));
    await sender.post(`/documents/${id}/signers/${guestId}/replace`, { signerId: aId });
    for (const part of ['', '/state', '/pages/1', '/document.pdf']) {
      expect((await server.page(link + part)).status, part).toBe(404);
    }
    expect((await post('sign', { code })).status).toBe(404);
    expect((await detail(id)).signatures).toMatchObject([{ signerId: aId, state: 'ready' }]);
  });

  it('keeps a format 1 link, and gives their ID only if they have never signed', async () => {
    const { server, snapshot } = await carryOnFrom('0.1.0.json.gz');
    const { db } = server.services;
    const [hasSigned, hasNot] = snapshot.tables.signers.map(({ id }) => id as string);
    // The recorded signers are members. This leaves the rows that outsiders would have had.
    await db.updateTable('memberships').set({ status: 'invited' }).execute();
    await db.deleteFrom('certificates').where('signerId', '=', hasNot).execute();
    for (const signerId of [hasSigned, hasNot]) {
      const link = { documentId: snapshot.halfSignedId, signerId, expiresAt: '9999' };
      await db
        .insertInto('documentLinks')
        .values({ ...link, hash: hashToken(signerId) })
        .execute();
    }
    const isShown = async (token: string) =>
      (await server.page(`/s/${token}`)).body.includes('Supply agreement');
    expect([await isShown(hasSigned), await isShown(hasNot)]).toEqual([true, false]);
    await server.page(`/s/${hasNot}/identify`, { nationalId: '0'.repeat(16) });
    expect(await isShown(hasNot)).toBe(true);
    const rows = await db.selectFrom('signers').selectAll().orderBy('email').execute();
    expect(rows).toMatchObject(snapshot.tables.signers);
  });

  it('cannot sign one document with another’s code', async () => {
    const { server, send, guestId, post } = await invite();
    await send({ signerIds: [guestId] });
    const second = linkIn(await server.mailTo(GUEST));
    await post('code', { consent: 'true' });
    const code = codeIn(await server.mailTo(GUEST));
    expect((await server.page(`${second}/sign`, { code })).status).toBe(422);
  });

  it('rejects with a reason, which the page then shows', async () => {
    const { server, detail, id, link, post } = await invite();
    expect((await post('reject', { reason: '' })).status).toBe(422);
    await post('reject', { reason: 'Bukan untuk saya' });
    expect(await detail(id)).toMatchObject({
      status: 'rejected',
      rejectReason: 'Bukan untuk saya'
    });
    expect((await server.page(link)).body).toMatch(/You rejected.*Bukan untuk saya/s);
  });

  it('can neither sign nor read once the document is cancelled', async () => {
    const { server, sender, id, link, post } = await invite();
    await post('code', { consent: 'true' });
    const code = codeIn(await server.mailTo(GUEST));
    await sender.post(`/documents/${id}/cancel`);
    expect(await post('sign', { code })).toMatchObject({
      status: 409,
      body: expect.stringContaining('cancelled')
    });
    expect((await server.page(`${link}/document.pdf`)).status).toBe(409);
  });

  it('is not what a removed member becomes for a document sent before', async () => {
    const { companyId, send, sign, mailsTo, admin, a, aId, bId } = await startOffice();
    const id = await send({ signerIds: [aId, bId] });
    const members = `/companies/${companyId}/members`;
    const leaver = (await admin.get(members)).body.items.find(
      ({ email }) => email === 'signer2@demo.test'
    );
    await admin.delete(`${members}/${leaver.id}`);
    await sign(a, id);
    expect((await mailsTo('signer2@demo.test')).filter(mail => mail.text.includes('/s/'))).toEqual(
      []
    );
  });
});
