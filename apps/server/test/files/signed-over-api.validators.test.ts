import { LIMITS } from '@esign/domain';
import {
  changedArea,
  decodeQr,
  pageText,
  plainPdf,
  readCorpus,
  renderPage,
  sizedPdf,
  TEN_YEARS_AHEAD,
  validatePdfs
} from '@esign/pades/testing';
import { PDFDocument, PDFName } from 'pdf-lib';
import { expect, it } from 'vitest';
import { mutatedFiles } from '../../../../packages/pades/test/mutations';
import { codeIn, linkIn, startOffice } from '../support';

type Office = Awaited<ReturnType<typeof startOffice>>;

const validate = async ({ server }: Office, files: Uint8Array[]) =>
  validatePdfs(files, String((await server.api.get('/ca.pem')).body), TEN_YEARS_AHEAD);

/** Has `a` and `b` sign, and the stamps affixed. */
async function complete(office: Office, id: string): Promise<Buffer> {
  for (const signer of [office.a, office.b])
    expect((await office.sign(signer, id)).status).toBe(200);
  await office.server.runJobs();
  const { status, body } = await office.sender.get(`/documents/${id}/signed`);
  expect(status).toBe(200);
  return body;
}

it('gives each signer, external and hidden ones too, a valid signature of their own', async () => {
  const office = await startOffice();
  const { server, companyId, aId, bId } = office;
  const guestId = await server.seed.signer({
    companyId,
    fullName: 'Sukarno',
    email: 'tamu@luar.test'
  });
  const id = await office.send({
    pdf: await plainPdf(),
    signerIds: [guestId, aId, bId],
    hidden: [bId],
    stamps: 1
  });
  const link = linkIn(await server.mailTo('tamu@luar.test'));
  await server.page(`${link}/code`, { consent: 'true' });
  await server.page(`${link}/sign`, { code: codeIn(await server.mailTo('tamu@luar.test')) });
  const signed = await complete(office, id);

  const [{ problems, signatures }] = await validate(office, [signed]);
  const { verifyUrl, stamps } = await office.detail(id);
  expect(problems).toEqual([]);
  expect(signatures.map(({ signer }) => signer)).toEqual([
    'Sukarno',
    'José Dvořák',
    'Nguyễn Thị Hoa',
    'eSign Business platform seal'
  ]);
  expect(await decodeQr(signed)).toBe(verifyUrl);
  expect(await pageText(signed, 1)).toContain(stamps[0].serial);
});

it('acceptance check 9: a visible signature fills its box, a hidden one shows only in the timeline', async () => {
  const office = await startOffice();
  const { send, sign, file, a, b, aId, bId } = office;
  const id = await send({
    pdf: await plainPdf({ rotate: 90 }),
    signerIds: [aId, bId],
    hidden: [bId]
  });
  const blank = await renderPage(await file(id), 1);
  const { box } = (await sign(a, id)).body.signatures[0];
  const once = await renderPage(await file(id), 1);
  const { events } = (await sign(b, id)).body;

  const drawn = changedArea(blank, once)!;
  for (const side of ['x', 'y', 'w', 'h'])
    expect(Math.abs(drawn[side] - box[side]) * 842).toBeLessThan(3);
  expect(changedArea(once, await renderPage(await file(id), 1))).toBeNull();
  expect(events.at(-1)).toMatchObject({ type: 'signed', actorName: 'Nguyễn Thị Hoa' });
});

it('signs validly a file at the size limit, its own signed copy, and one whose state was lost', async () => {
  const office = await startOffice();
  const send = (pdf: Uint8Array) => office.send({ pdf, signerIds: [office.aId, office.bId] });
  const scan = await PDFDocument.load(await sizedPdf(19 * 2 ** 20));
  const room = LIMITS.pdfBytes - (await scan.save()).length - 500;
  scan.catalog.set(
    PDFName.of('Padding'),
    scan.context.register(scan.context.stream(new Uint8Array(room)))
  );
  const large = await complete(office, await send(await scan.save()));
  expect(large.length).toBeGreaterThan(LIMITS.pdfBytes);

  const again = await send(await complete(office, await send(await plainPdf())));
  await office.server.services.db.deleteFrom('pdfStates').execute();
  const twice = await complete(office, again);

  expect(await validate(office, [large, twice])).toMatchObject([
    { problems: [], signatures: { length: 2 } },
    { problems: [], signatures: { length: 5 } }
  ]);
});

it(
  'answers every seeded mutation of a fixture, signed or not, with a 4xx, or signs it validly',
  { timeout: 180_000 },
  async () => {
    const office = await startOffice();
    const signed: Buffer[] = [];
    for (const pdf of await mutatedFiles(105, 6)) {
      const { status, body } = await office.trySend({ pdf, signerIds: [office.aId, office.bId] });
      expect([201, 413, 422]).toContain(status);
      if (status === 201) signed.push(await complete(office, body.id));
    }

    expect(signed.length).toBeGreaterThan(10);
    for (const { signatures, problems } of await validate(office, signed)) {
      const sound = { intact: true, trusted: true, laterChangesAllowed: true };
      expect(signatures.slice(-2), problems.join()).toMatchObject([sound, sound]);
    }
  }
);

const corpus = readCorpus();

it.skipIf(corpus.length === 0)(
  'gives each corpus file the result in its manifest',
  { timeout: 300_000 },
  async () => {
    const office = await startOffice();
    await office.admin.post('/stamp-quota', { add: corpus.length });
    const accepted: { name: string; signed: Buffer }[] = [];
    for (const { name, bytes, expect: expected, pages } of corpus) {
      const request = { pdf: bytes, signerIds: [office.aId, office.bId], stamps: 1 };
      let { body } = await office.trySend(request);
      // On a signed upload with no free space, the sender has to choose.
      if (body.fields?.qr)
        ({ body } = await office.trySend({ ...request, qr: { page: 1, x: 0.7, y: 0.7 } }));
      const allowed = { accept: ['sent'], either: ['sent', 'pdf_certified'] }[expected] ?? [
        expected.replace('refuse-', 'pdf_')
      ];
      expect(allowed, `${name}: ${JSON.stringify(body.fields)}`).toContain(
        body.code ?? body.status
      );
      if (body.code) continue;
      expect(body.pageCount, name).toBe(pages);
      accepted.push({ name, signed: await complete(office, body.id) });
    }

    const validations = await validate(
      office,
      accepted.map(({ signed }) => signed)
    );
    validations.forEach(({ signatures }, index) => {
      const sound = { intact: true, trusted: true, laterChangesAllowed: true };
      expect(signatures.slice(-3), accepted[index].name).toMatchObject([sound, sound, sound]);
    });
  }
);
