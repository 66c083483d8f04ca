import { LIMITS, overlaps } from '@esign/domain';
import { inspectPdf } from '@esign/pades/inspect';
import { contractPdf, crowdedPdf, formPdf, plainPdf, signedPdf } from '@esign/pades/testing';
import { expect, it } from 'vitest';
import { carryOnFrom } from '../releases/carry-on';
import { startOffice } from '../support';

const boxOn = (page: number) => ({ page, x: 0.1, y: 0.7, w: 0.3, h: 0.08 });

it('puts a box that is left out just above its signer’s name', async () => {
  const { trySend, aId, bId } = await startOffice();
  const pdf = await contractPdf('Nguyen Thi Hoa', 'Jose Dvorak');
  const signers = [{ signerId: bId, hidden: true }, { signerId: aId }];
  const [hidden, { box }] = (await trySend({ pdf, signers })).body.signatures;
  expect(hidden.box).toBeNull();
  expect(box.x).toBeGreaterThan(0.45);
  expect(box.y + box.h).toBeCloseTo(0.7, 1);
});

it('moves the QR to a page with room, adds a page, or leaves the choice to the sender', async () => {
  const { trySend, sign, file, a, aId } = await startOffice();
  expect((await trySend({ pdf: await crowdedPdf(3, [2]) })).body).toMatchObject({
    pageCount: 3,
    qr: { page: 2 }
  });

  const leftOut = { signers: [{ signerId: aId }], stamps: [{}] };
  const { body } = await trySend({ pdf: await crowdedPdf(), ...leftOut });
  const added = { page: 2 };
  expect(body).toMatchObject({
    pageCount: 2,
    qr: added,
    stamps: [added],
    signatures: [{ box: added }]
  });
  expect((await sign(a, body.id)).status).toBe(200);
  expect(inspectPdf(await file(body.id))).toMatchObject({ pages: body.pages });

  const pdf = await signedPdf(await crowdedPdf());
  const { fields } = (await trySend({ pdf, ...leftOut })).body;
  expect(Object.keys(fields)).toEqual(['signers.0.box', 'stamps.0', 'qr']);
  const qr = { page: 1, x: 0.8, y: 0.1 };
  expect((await trySend({ pdf, qr })).body).toMatchObject({ pageCount: 1, qr });
});

it('puts initials side by side on each page that has none of the signer’s boxes', async () => {
  const { trySend, aId, bId } = await startOffice();
  const { body } = await trySend({
    pdf: await plainPdf({ pages: 4 }),
    signers: [
      { signerId: aId, box: boxOn(3), moreBoxes: [boxOn(4)], initials: true },
      { signerId: bId, box: { ...boxOn(3), x: 0.5 }, initials: true }
    ]
  });
  const [first, second] = body.signatures;
  expect(first).toMatchObject({ moreBoxes: [boxOn(4)], initials: [{ page: 1 }, { page: 2 }] });
  expect(second.initials).toMatchObject([
    { page: 1, y: first.initials[0].y },
    { page: 2 },
    { page: 4 }
  ]);
  expect(overlaps(first.initials[0], second.initials[0])).toBe(false);
});

it('places a further box on the page that it names, and refuses one on a full page', async () => {
  const { trySend, aId } = await startOffice();
  const pdf = await crowdedPdf(3, [1, 3]);
  const sendWithBoxOn = async (page: number) =>
    (await trySend({ pdf, signers: [{ signerId: aId, box: boxOn(3), moreBoxes: [{ page }] }] }))
      .body;
  expect((await sendWithBoxOn(1)).signatures[0].moreBoxes).toMatchObject([
    { page: 1, w: expect.closeTo(0.25) }
  ]);
  expect((await sendWithBoxOn(2)).fields).toEqual({
    'signers.0.moreBoxes.0': expect.stringContaining('no free space')
  });
});

it('names each fault of more boxes, initials and stamps', async () => {
  const { trySend, aId, bId } = await startOffice();
  const { body } = await trySend({
    pdf: await plainPdf({ pages: LIMITS.initialledPages + 1 }),
    signers: [
      {
        signerId: aId,
        box: boxOn(1),
        moreBoxes: [boxOn(1), { page: LIMITS.initialledPages + 2 }],
        initials: true
      },
      { signerId: bId, hidden: true, moreBoxes: [boxOn(2)] }
    ],
    stamps: [{ page: 1, x: 0.5 }]
  });
  expect(body.fields).toEqual({
    'signers.0.moreBoxes.0': expect.stringContaining('overlaps'),
    'signers.0.moreBoxes.1': 'The document has no such page.',
    'signers.0.initials': 'Initials can go on a document of at most 50 pages.',
    'signers.1.moreBoxes': 'A hidden signature has no box or initials.',
    'stamps.0.y': 'This is required.'
  });
});

it('reads the QR’s place from the file when it was not recorded', async () => {
  const { server, send, detail, file } = await startOffice();
  const qr = { page: 1, x: 0.6, y: 0.5 };
  const earlier = await file(
    await send({ pdf: await plainPdf({ pages: 2, rotate: 90 }), qr: { ...qr, page: 2 } })
  );
  const ids = [await send({ qr }), await send({ pdf: await signedPdf(earlier), qr })];
  await server.services.db.updateTable('documentFiles').set({ qr: null }).execute();
  for (const id of ids) {
    expect((await detail(id)).qr).toMatchObject({
      page: 1,
      x: expect.closeTo(0.6),
      y: expect.closeTo(0.5)
    });
  }
});

it('finds the QR of a document from release 0.1, and takes it off its source', async () => {
  const { server, snapshot } = await carryOnFrom('0.1.0.json.gz');
  const sender = await server.signIn('admin@a.test');
  const path = `/documents/${snapshot.completed.id}`;
  const { qr, pages } = (await sender.get(path)).body;
  expect(
    [qr.page, (1 - qr.x) * pages[0].width, (1 - qr.y) * pages[0].height].map(Math.round)
  ).toEqual([1, 82, 82]);
  expect(inspectPdf((await sender.get(`${path}/source`)).body)).toMatchObject({
    signed: false,
    takenAreas: []
  });
});

it('gives a sender back their PDF and choices, to send another like it', async () => {
  const { sender, admin, send, sign, a, aId, bId } = await startOffice();
  const choices = {
    title: 'Lease',
    order: 'parallel',
    note: 'As agreed',
    confidential: true,
    copyRecipients: ['legal@x.test']
  };
  const id = await send({
    ...choices,
    pdf: await crowdedPdf(),
    signers: [{ signerId: aId }, { signerId: bId, box: boxOn(1) }],
    stamps: [{}]
  });
  await sign(a, id);

  const { body } = await sender.get(`/documents/${id}/choices`);
  expect(body).toMatchObject({
    ...choices,
    signers: [
      { id: aId, hidden: false, box: null },
      { id: bId, box: boxOn(1) }
    ],
    qr: null
  });
  expect(body.stamps).toEqual([{}]);
  const source = async (of: string) => (await sender.get(`/documents/${of}/source`)).body;
  expect(inspectPdf(await source(id))).toMatchObject({
    pages: [{}],
    signed: false,
    takenAreas: []
  });
  expect((await admin.get(`/documents/${id}/source`)).body.code).toBe('not_the_sender');

  const signed = await signedPdf();
  expect((await source(await send({ pdf: signed }))).equals(signed)).toBe(true);
});

it('takes a file that was completed here for countersigning, clear of its marks', async () => {
  const { server, sender, send, sign, detail, a, aId } = await startOffice();
  let pdf = await signedPdf(await formPdf());
  for (const round of [1, 2]) {
    const { takenAreas } = inspectPdf(pdf);
    const id = await send({ pdf, signers: [{ signerId: aId }] });
    await sign(a, id);
    await server.runJobs();
    const { status, signatures } = await detail(id);
    expect(status).toBe('completed');
    expect(takenAreas).toHaveLength(2 * round - 1);
    expect(takenAreas.filter(area => overlaps(area, signatures[0].box))).toEqual([]);
    pdf = (await sender.get(`/documents/${id}/signed`)).body;
  }
});
