import { pageText, TEN_YEARS_AHEAD, validatePdfs } from '@esign/pades/testing';
import { createHash } from 'node:crypto';
import { PDFDocument } from 'pdf-lib';
import { expect, it } from 'vitest';
import { DAY, instant } from '../../src/platform/clock';
import { carryOnFrom } from '../releases/carry-on';
import { startOffice, type Api, type TestServer } from '../support';

/** Checks the seal, ten years on, and that the hash is the signed copy's. Answers with the text. */
async function readSheet(server: TestServer, member: Api, id: string) {
  const { body: sheet } = await member.get(`/documents/${id}/evidence`);
  const root = String((await server.api.get('/ca.pem')).body);
  expect(await validatePdfs([sheet], root, TEN_YEARS_AHEAD)).toMatchObject([
    { problems: [], signatures: [{ signer: 'eSign Business platform seal', trusted: true }] }
  ]);

  const pages = (await PDFDocument.load(sheet)).getPageIndices();
  const text = (await Promise.all(pages.map(page => pageText(sheet, page + 1)))).join(' ');
  const { body: signed } = await member.get(`/documents/${id}/signed`);
  expect(text).toContain(createHash('sha256').update(signed).digest('hex'));
  return text.replace(/\s+/g, ' ');
}

it('says who signed, how, and who vouched for them, with any title as text', async () => {
  const { server, send, sign, admin, sender, a, b, aId, bId } = await startOffice();
  await server.services.db
    .updateTable('signers')
    .set({
      verifier: 'admin',
      reviewedBy: admin.session.user.id,
      submittedBy: sender.session.user.id
    })
    .where('id', '=', aId)
    .execute();
  const title = 'Sewa) Tj \\ (<b>{name}</b> 合同 fi';
  const ids = [await send({ title, signerIds: [aId, bId], stamps: 1 }), await send()];
  const [id] = ids;
  await a.get(`/documents/${id}/file`);
  await a.post('/documents/bulk-sign', { documentIds: ids, proof: await a.proof(ids) });
  await sender.patch(`/documents/${id}`, { expiresAt: instant(server.clock, 30 * DAY) });
  await sign(b, id);
  await server.runJobs();

  const text = await readSheet(server, sender, id);
  const [about, first, second, timeline] = text.split(/Signer \d|Timeline/);
  expect(about).toContain(title);
  for (const fact of [
    'José Dvořák',
    'signer1@demo.test',
    'submitted by Agus Pratama',
    'review by the admin Ratna',
    'ditinjau oleh admin Ratna',
    (await a.get('/certificate')).body.serial,
    'One-time code',
    'In a batch'
  ]) {
    expect(first).toContain(fact);
  }
  expect(first).not.toContain('No view was recorded');
  for (const fact of [
    'Nguyễn Thị Hoa',
    'Demo data',
    'No view was recorded',
    'This document alone'
  ]) {
    expect(second).toContain(fact);
  }
  expect(timeline).toMatch(
    /Sent: Agus.*Viewed: José.*Signed: José.*Extended.*Signed: Nguyễn.*Stamp affixed/
  );
  expect(text).not.toMatch(/\b\d{16}\b/);
});

it('speaks of a format 1 document as it is downloaded today', async () => {
  const { server, snapshot } = await carryOnFrom('0.1.0.json.gz');
  const signer = await server.signIn('signer@a.test');
  const text = await readSheet(server, signer, snapshot.completed.id);
  expect(text).toContain((await signer.get('/certificate')).body.serial);
  expect(text).not.toMatch(/null|undefined/);
});
