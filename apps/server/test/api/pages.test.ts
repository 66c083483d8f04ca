import { readFile, writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';
import { locatePdf } from '../../src/features/documents/stored-pdf';
import { createPageWorkers } from '../../src/features/pages/page-drawing';
import { carryOnFrom } from '../releases/carry-on';
import { startOffice, type Office } from '../support';

async function contract(salary: string) {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([595, 842]);
  const lines = [
    `Salary: ${salary}`,
    ...[1, 2, 3, 4, 5].map(clause => `Clause ${clause} stays as it is.`)
  ];
  page.drawText(lines.join('\n'), { x: 70, y: 780, size: 11 });
  return pdf.save();
}

const darkest = async (picture: Buffer) => (await sharp(picture).stats()).channels[0].min;

/** Flips a bit of the stored file, and answers with what puts it back. */
async function damage({ server: { services } }: Office, id: string) {
  const path = services.files.pathOf((await locatePdf(services, { id, revision: 0 })).fileKey);
  const sound = await readFile(path);
  await writeFile(path, sound.with(200, sound[200] ^ 1));
  return () => writeFile(path, sound);
}

test('a page is drawn as it stands, once for all who ask, and has its text', async () => {
  const { server, a, viewer, send, sign } = await startOffice();
  const id = await send({ pdf: await contract('100') });
  const drawing = vi.spyOn(server.services.pageDrawing.tasks, 'picture');
  const [whole] = await Promise.all(
    [a, viewer].map(who => who.get(`/documents/${id}/pages/1?width=400`))
  );
  expect(drawing).toHaveBeenCalledOnce();
  expect(whole.headers.get('content-type')).toBe('image/png');
  expect(await sharp(whole.body).metadata()).toMatchObject({ width: 400, height: 566 });
  expect((await a.get(`/documents/${id}/pages/1/text`)).body.text).toMatch(
    /^Salary: 100\nClause 1/
  );

  const box = `/documents/${id}/pages/1?x=0.1&y=0.3&w=0.3&h=0.08`;
  expect(await darkest((await a.get(box)).body)).toBe(255);
  await sign(a, id);
  expect(await darkest((await a.get(box)).body)).toBeLessThan(100);
});

test('a page that is not there is a 404, and a bad size names its field', async () => {
  const { a, send } = await startOffice();
  const pages = `/documents/${await send()}/pages`;
  for (const page of ['0', '2', '1.5', 'last', '2/text'])
    expect((await a.get(`${pages}/${page}`)).status).toBe(404);
  for (const [query, field] of [
    ['width=0', 'width'],
    ['width=99999', 'width'],
    ['width=wide', 'width'],
    ['y=0.9&h=0.2', 'h']
  ]) {
    const { status, body } = await a.get(`${pages}/1?${query}`);
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  }
});

test('only a whole page that is looked at counts as a view', async () => {
  const { a, send, detail } = await startOffice();
  const id = await send();
  const views = async () =>
    (await detail(id)).events.filter(event => event.type === 'viewed').length;
  await a.post('/documents/compare', { documentIds: [id] });
  for (const rest of ['?ahead=true', '?y=0.1&h=0.1', '/text'])
    await a.get(`/documents/${id}/pages/1${rest}`);
  expect(await views()).toBe(0);
  await a.get(`/documents/${id}/pages/1`);
  expect(await views()).toBe(1);
});

test('comparing shows the changed line, and neither our QR nor a signature', async () => {
  const { a, b, aId, bId, send, sign } = await startOffice();
  const signerIds = [bId, aId];
  const first = await send({ signerIds, pdf: await contract('100') });
  const same = await send({
    signerIds,
    pdf: await contract('100'),
    qr: { page: 1, x: 0.7, y: 0.05 }
  });
  const raised = await send({ signerIds, pdf: await contract('700') });
  await sign(b, same);
  expect(
    (await a.post('/documents/compare', { documentIds: [first, same, raised] })).body.items
  ).toMatchObject([
    { documentId: first, referenceId: null, differences: [] },
    { documentId: same, referenceId: first, differences: [] },
    {
      documentId: raised,
      referenceId: first,
      differences: [
        { documentId: raised, page: 1, text: 'Salary: 700', counterpart: { documentId: first } }
      ]
    }
  ]);
});

test('neither pages nor comparing give away a document that the caller may not see', async () => {
  const { a, viewer, send } = await startOffice();
  const secret = await send({ pdf: await contract('700'), confidential: true });
  const open = await send({ pdf: await contract('100') });
  for (const path of [`/documents/${secret}/pages/1`, `/documents/${secret}/pages/1/text`]) {
    expect([(await a.get(path)).status, (await viewer.get(path)).status]).toEqual([200, 404]);
  }
  const { body } = await viewer.post('/documents/compare', {
    documentIds: [secret, crypto.randomUUID(), open]
  });
  expect(body.items.map(item => item.readInFull)).toEqual([
    'not_compared',
    'not_compared',
    'unlike'
  ]);
});

test('a damaged file is neither drawn nor compared, cached or not, until it is put back', async () => {
  const office = await startOffice();
  const documentIds = [await office.send(), await office.send()];
  const outcome = async () => [
    (await office.a.get(`/documents/${documentIds[1]}/pages/1?width=200`)).body.code,
    (await office.a.post('/documents/compare', { documentIds })).body.items[1].readInFull
  ];
  expect(await outcome()).toEqual([undefined, null]);
  const putBack = await damage(office, documentIds[1]);
  expect(await outcome()).toEqual(['stored_file_damaged', 'not_compared']);
  await putBack();
  expect(await outcome()).toEqual([undefined, null]);
});

test("release 0.1's documents are compared without their QR codes, whose places it did not record", async () => {
  const { server, snapshot } = await carryOnFrom('0.1.0.json.gz');
  const signer = await server.signIn('signer@a.test');
  const documentIds = [snapshot.completed.id, snapshot.halfSignedId];
  const { items } = (await signer.post('/documents/compare', { documentIds })).body;
  expect(items[1]).toMatchObject({ referenceId: documentIds[0], differences: [] });
});

test('a page that takes too long is refused, and a fresh thread draws the next', async () => {
  const script = new URL('pages.worker.js', pathToFileURL(process.env.ESIGN_TEST_CLI));
  const pageDrawing = createPageWorkers(script, { threads: 1, time: 4000 });
  onTestFinished(pageDrawing.close);
  const { a, send } = await startOffice({ services: { pageDrawing } });

  const pdf = await PDFDocument.load(await contract('100'));
  const endless = pdf.context.flateStream('0 0 m 595 9 l 300 842 l f\n'.repeat(100_000));
  pdf.addPage([595, 842]).node.addContentStream(pdf.context.register(endless));
  const pages = `/documents/${await send({ pdf: await pdf.save() })}/pages`;
  expect((await a.get(`${pages}/2?width=2000`)).body.code).toBe('page_not_drawn');
  expect((await a.get(`${pages}/1`)).status).toBe(200);
});
