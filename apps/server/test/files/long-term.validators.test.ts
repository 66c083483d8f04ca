import {
  changedArea,
  editElsewhere,
  formPdf,
  judgePdfA,
  pageText,
  plainPdf,
  readSamples,
  renderPage,
  TEN_YEARS_AHEAD,
  validatePdfs
} from '@esign/pades/testing';
import { PDFDocument, PDFString } from 'pdf-lib';
import { expect, it } from 'vitest';
import { declareCompromised } from '../../src/features/certificates/revocation';
import { DAY, instant } from '../../src/platform/clock';
import { documentRequest } from '../../src/start/document-seeding';
import { carryOnFrom } from '../releases/carry-on';
import { enterOffice, formOf, startOffice, type Office } from '../support';
import { signWithCode } from '../support/demo';

const SEAL = 'eSign Business platform seal';
const [JOSE, HOA] = ['José Dvořák', 'Nguyễn Thị Hoa'];
const loops = (width: number) => [
  Array.from({ length: 90 }, (_, step) =>
    [
      60 + (step * width) / 90 + 50 * Math.cos(step / 2),
      200 + (150 - step) * Math.sin(step / 2)
    ].map(Math.round)
  ),
  [[30, 30]]
];
const DRAWN = { signature: loops(800), initials: loops(350) };

async function inTenYears(server: Office['server'], files: Uint8Array[]) {
  const root = String((await server.api.get('/ca.pem')).body);
  return (await validatePdfs(files, root, TEN_YEARS_AHEAD)).map(validation => ({
    ...validation,
    signers: validation.signatures.map(({ signer }) => signer)
  }));
}

async function complete({ server, sender, sign, a, b }: Office, id: string): Promise<Buffer> {
  for (const signer of [a, b]) expect((await sign(signer, id)).status).toBe(200);
  await server.runJobs();
  return (await sender.get(`/documents/${id}/signed`)).body;
}

/** The server places whatever box is left out. */
async function sendTo(office: Office, pdf: Uint8Array, first: object, second: object) {
  const signers = [
    { signerId: office.aId, ...first },
    { signerId: office.bId, ...second }
  ];
  const request = documentRequest(office.server.clock, { signerIds: [] });
  const data = JSON.stringify({ ...request, signers, stamps: [{}], qr: undefined });
  const { status, body } = await office.sender.post('/documents', formOf({ data, file: pdf }));
  expect(status, JSON.stringify(body)).toBe(201);
  return body;
}

it('signatures made days apart hold, and so does one whose key is stolen afterwards', async () => {
  let behind = 4 * DAY;
  const clock = { now: () => new Date(Date.now() - behind) };
  const office = await startOffice({ services: { clock } });
  const { server, a, aId, bId } = office;
  const id = await office.send({ signerIds: [aId, bId] });
  await office.sign(a, id);
  const { serial } = (await a.get('/certificate')).body;

  behind = 0;
  await declareCompromised(server.services, serial, instant(clock, -DAY));
  const { sign, b } = await enterOffice(server, clock);
  expect((await sign(b, id)).body.status).toBe('completed');
  const { body: signed } = await b.get(`/documents/${id}/signed`);
  expect(await inTenYears(server, [signed])).toMatchObject([
    { problems: [], signers: [JOSE, HOA] }
  ]);
});

it('files signed without timestamps hold once upgraded, completed or half signed, and not before', async () => {
  const { server, snapshot } = await carryOnFrom('0.1.0.json.gz');
  const signer = await server.signIn('signer@a.test');
  const file = async (id: string) => (await signer.get(`/documents/${id}/file`)).body;
  const old = await file(snapshot.completed.id);
  await signWithCode(signer, snapshot.halfSignedId);
  await server.runJobs();

  const files = [await file(snapshot.completed.id), await file(snapshot.halfSignedId), old];
  const sound = {
    signatures: Array(3).fill({ trusted: true, intact: true, laterChangesAllowed: true })
  };
  expect(await inTenYears(server, files)).toMatchObject([
    sound,
    sound,
    { signatures: Array(3).fill({ trusted: false }) }
  ]);
});

it('a signed upload’s fields are locked, and it can still be countersigned here and elsewhere', async () => {
  const office = await startOffice();
  const signBoth = async (pdf: Uint8Array) =>
    complete(office, (await sendTo(office, pdf, {}, { hidden: true })).id);
  const form = await PDFDocument.load(await formPdf());
  const { context } = form;
  // Its name begins as our own fields' do, and it is its own widget, as most programs write them.
  const face = context.register(context.formXObject([], { BBox: [0, 0, 90, 20] }));
  const entries = {
    Subtype: 'Widget',
    FT: 'Tx',
    Rect: [300, 700, 390, 720],
    AP: context.register(context.obj({ N: face }))
  };
  const field = context.register(context.obj({ ...entries, T: PDFString.of('Signature') }));
  form.getForm().acroForm.addField(field);
  form.getPage(0).node.addAnnot(field);
  const upload = await editElsewhere(await form.save(), 'sign', 'Theirs');
  const completed = await signBoth(upload);

  const [asItIs, here, elsewhere, filled, filledBefore] = await inTenYears(office.server, [
    completed,
    await signBoth(completed),
    await editElsewhere(completed, 'sign', 'Meterai'),
    await editElsewhere(completed, 'fill', 'buyer'),
    await editElsewhere(upload, 'fill', 'buyer')
  ]);
  const ours = [SEAL, JOSE, HOA, SEAL];
  expect(asItIs).toMatchObject({ problems: [], signers: ['Stranger', ...ours] });
  expect(here).toMatchObject({ problems: [], signers: ['Stranger', ...ours, ...ours] });
  expect(elsewhere.signatures).toMatchObject(
    ['Stranger', ...ours, 'Stranger'].map(signer => ({
      signer,
      intact: true,
      laterChangesAllowed: true,
      trusted: signer !== 'Stranger'
    }))
  );
  expect(filled.signatures[1].summary).toMatch(/ILLEGAL_MODIFICATIONS.*buyer is locked/);
  expect(filledBefore.signatures).toMatchObject([{ laterChangesAllowed: true }]);
});

it('initials and more boxes appear only as their owner signs, each as a signature that holds', async () => {
  const office = await startOffice();
  const { a, sign, file } = office;
  await a.put('/me/drawn-signature', DRAWN);
  const annex = { page: 2, x: 0.1, y: 0.7, w: 0.3, h: 0.08 };
  const { id, signatures } = await sendTo(
    office,
    await plainPdf({ pages: 3 }),
    { initials: true, moreBoxes: [annex] },
    { initials: true }
  );
  const unsigned = await file(id);
  await sign(a, id);
  const half = await file(id);
  const completed = await complete(office, id);

  const pages = await Promise.all([unsigned, half, completed].map(pdf => renderPage(pdf, 1)));
  for (const turn of [0, 1]) {
    const [box] = signatures[turn].initials;
    const ink = changedArea(pages[turn], pages[turn + 1]);
    expect(ink.x + ink.w / 2).toBeCloseTo(box.x + box.w / 2, 2);
    expect(ink.y + ink.h / 2).toBeCloseTo(box.y + box.h / 2, 2);
    expect(ink.w).toBeLessThan(box.w + 0.005);
  }
  expect(await pageText(completed, 1)).toContain('NTH');
  expect(await pageText(completed, 2)).toContain(JOSE);
  expect(completed.subarray(unsigned.length).includes('/Subtype /Image')).toBe(false);
  expect(await inTenYears(office.server, [completed])).toMatchObject([
    { problems: [], signers: [JOSE, JOSE, JOSE, HOA, HOA, HOA, SEAL] }
  ]);
});

const archival = readSamples('pdfa');

it.skipIf(archival.length === 0)('a PDF/A upload stays PDF/A', { timeout: 120_000 }, async () => {
  const office = await startOffice();
  await office.admin.post('/stamp-quota', { add: 2 * archival.length });
  await office.b.put('/me/drawn-signature', DRAWN);
  const completed: Buffer[] = [];
  for (const { bytes } of archival) {
    const once = await complete(
      office,
      (await sendTo(office, bytes, { initials: true }, { hidden: true })).id
    );
    completed.push(
      once,
      await complete(office, (await sendTo(office, once, { hidden: true }, { initials: true })).id)
    );
  }
  const verdicts = await judgePdfA([...archival.map(({ bytes }) => bytes), ...completed]);
  const uploads = verdicts.splice(0, archival.length);
  expect(verdicts).toEqual(
    uploads.flatMap(({ profile }) => Array(2).fill({ profile, broken: [] }))
  );
});
