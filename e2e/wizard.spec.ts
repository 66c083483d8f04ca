import {
  changedArea,
  contractPdf,
  mixedSizesPdf,
  plainPdf,
  readCorpus,
  renderPage,
  landscapePdf
} from '@esign/pades/testing';
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { commitsDuring, watchCommits } from './support/commits';
import { press, visit } from './support/controls';
import { expect, test } from './support/fixtures';
import { signIn } from './support/session';
import { dragByTouch, pinchOpen, type Point } from './support/touch';
import { choosePdf, fillToPlacement, openWizard, reviewAndSend } from './support/wizard';

const [DEWI, BUDI] = ['Dewi Lestari', 'Budi Santoso'];
type Area = { x: number; y: number; w: number; h: number };

test.beforeEach(async ({ page, demo }) => {
  await watchCommits(page);
  await signIn(page, demo.url, 'sender@demo.test');
});

const sheet = (page: Page) => page.locator('[data-testid^=pdf-page-][aria-busy=false] canvas');
const mark = (page: Page, name: string) => page.getByRole('img', { name }).getByTestId('mark-face');
const edges = ({ x, y, w, h }: Area) => [x, y, x + w, y + h];

async function centreOf(locator: ReturnType<typeof sheet>): Promise<Point> {
  // A trial click waits until the element has stopped moving.
  await locator.hover({ trial: true });
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function pointOnPage(page: Page, across: number, down: number): Promise<Point> {
  const { x, y, width, height } = (await sheet(page).boundingBox())!;
  return { x: x + width * across, y: y + height * down };
}

/** Where the sender sees a mark, in fractions of the page as it is drawn. */
async function seenAt(page: Page, name: string): Promise<Area> {
  await centreOf(mark(page, name));
  const [paper, box] = [
    (await sheet(page).boundingBox())!,
    (await mark(page, name).boundingBox())!
  ];
  return {
    x: (box.x - paper.x) / paper.width,
    y: (box.y - paper.y) / paper.height,
    w: box.width / paper.width,
    h: box.height / paper.height
  };
}

/** The drawn page in grey, in the form that Poppler's renderings have. */
async function drawnPage(page: Page) {
  const { width, height, greys } = await sheet(page).evaluate((canvas: HTMLCanvasElement) => {
    const { data } = canvas.getContext('2d')!.getImageData(0, 0, canvas.width, canvas.height);
    const greys = Array.from(
      data.filter((_, index) => index % 4 === 1),
      grey => String.fromCharCode(grey)
    );
    return { width: canvas.width, height: canvas.height, greys: btoa(greys.join('')) };
  });
  return { width, height, pixels: Buffer.from(greys, 'base64') };
}

const inkOf = (image: Awaited<ReturnType<typeof renderPage>>) =>
  changedArea({ ...image, pixels: new Uint8Array(image.pixels.length).fill(255) }, image)!;

async function dragByMouse(page: Page, from: Point, to: Point) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 6 });
  await page.mouse.up();
}

test('a box lands within 2 pt of where it was dragged, on rotated, cropped and mixed-size pages', async ({
  page,
  demo
}) => {
  const signer = await demo.signIn('signer1@demo.test');
  const mixed = await mixedSizesPdf();
  const cases = [
    { bytes: mixed, number: 3, drag: dragByTouch },
    { bytes: mixed, number: 2, drag: dragByMouse },
    {
      bytes: await plainPdf({ rotate: 270, cropBox: [60, 100, 540, 780] }),
      number: 1,
      drag: dragByTouch
    }
  ];

  for (const { bytes, number, drag } of cases) {
    await fillToPlacement(page, { file: { name: 'lease.pdf', bytes }, signers: [DEWI] });
    if (number === 2) {
      await page.getByRole('radio', { name: DEWI }).click();
      await press(page, 'Previous page');
      await press(page, 'Move it here');
    }
    await expect(page.getByTestId(`pdf-page-${number}`).locator('canvas')).toBeVisible();
    const shown = inkOf(await drawnPage(page));

    await drag(page, await centreOf(mark(page, DEWI)), await pointOnPage(page, 0.42, 0.55));
    const moved = await seenAt(page, DEWI);
    expect(moved.x + moved.w / 2).toBeCloseTo(0.42, 2);
    expect(moved.y + moved.h / 2).toBeCloseTo(0.55, 2);

    await press(page, 'Zoom in');
    await press(page, 'Zoom in');
    const knob = await centreOf(page.getByTestId('resize-knob'));
    await drag(page, knob, { x: knob.x + 30, y: knob.y + 20 });
    const placed = await seenAt(page, DEWI);
    expect((placed.w - moved.w) * (await sheet(page).boundingBox())!.width).toBeCloseTo(30, 0);

    const id = await reviewAndSend(page);
    const before = await renderPage((await signer.get(`/documents/${id}/file`)).body, number, 144);
    await signer.post(`/documents/${id}/sign`, { proof: await signer.proof([id]) });
    const after = await renderPage((await signer.get(`/documents/${id}/signed`)).body, number, 144);
    const pointsApart = (a: Area, b: Area) =>
      Math.max(
        ...edges(a).map(
          (edge, n) => (Math.abs(edge - edges(b)[n]) * (n % 2 ? before.height : before.width)) / 2
        )
      );

    expect(pointsApart(changedArea(before, after)!, placed)).toBeLessThan(2);
    // The page that the sender saw is the page that a reader sees, to within a pixel of the phone.
    expect(pointsApart(inkOf(await renderPage(bytes, number, 144)), shown)).toBeLessThan(4);
  }
});

test('a finger reaches all four corners of a landscape page, and the draft survives a reload', async ({
  page
}) => {
  await fillToPlacement(page, {
    file: { name: 'Floor plan.pdf', bytes: await landscapePdf() },
    signers: [DEWI, BUDI]
  });
  await dragByTouch(page, await centreOf(mark(page, 'QR code')), await pointOnPage(page, 0.5, 0.4));

  for (const [across, down] of [
    [0, 0],
    [1, 0],
    [0, 1],
    [1, 1]
  ]) {
    await dragByTouch(
      page,
      await centreOf(mark(page, DEWI)),
      await pointOnPage(page, across, down)
    );
    const { x, y, w, h } = await seenAt(page, DEWI);
    expect(x + w * across).toBeCloseTo(across, 2);
    expect(y + h * down).toBeCloseTo(down, 2);
  }

  await dragByTouch(page, await centreOf(mark(page, BUDI)), await centreOf(mark(page, 'QR code')));
  const [budi, qr] = [await seenAt(page, BUDI), await seenAt(page, 'QR code')];
  expect(budi.y + budi.h < qr.y || qr.y + qr.h < budi.y).toBe(true);

  // A box that is held follows the pointer, and React renders nothing until it is let go.
  const grip = await centreOf(mark(page, DEWI));
  await page.mouse.move(grip.x, grip.y);
  await page.mouse.down();
  await expect(page.getByRole('radio', { name: DEWI })).toBeChecked();
  const commits = await commitsDuring(page, async () => {
    await page.mouse.move(grip.x - 60, grip.y, { steps: 30 });
    expect((await centreOf(mark(page, DEWI))).x).toBeCloseTo(grip.x - 60, 0);
  });
  expect(commits).toBeLessThan(3);
  await page.mouse.up();

  const { width } = (await sheet(page).boundingBox())!;
  await pinchOpen(page, await pointOnPage(page, 0.25, 0.4));
  await expect
    .poll(async () => (await sheet(page).boundingBox())?.width ?? 0)
    .toBeGreaterThan(width * 1.3);

  await page.reload();
  await expect(sheet(page)).toBeVisible();
  expect((await seenAt(page, BUDI)).y).toBeCloseTo(budi.y, 2);

  await visit(page, '/documents?status=draft');
  const row = await centreOf(page.getByRole('button', { name: /^Floor plan/ }));
  await dragByTouch(page, row, { x: row.x - 140, y: row.y });
  await press(page, 'Delete draft');
  await expect(page.getByText('No drafts')).toBeVisible();
});

test('25 contracts go to the director and each one’s own employee in at most 30 taps', async ({
  page,
  demo
}) => {
  const sender = await demo.signIn('sender@demo.test');
  const people = ['Ani', 'Bayu', 'Citra', 'Dimas', 'Eka'].flatMap(first =>
    ['Wijaya', 'Saputra', 'Halim', 'Nugroho', 'Siregar'].map(last => ({
      fullName: `${first} ${last}`,
      email: `${first}.${last}@staff.test`.toLowerCase()
    }))
  );
  await sender.post('/signers/invite-many', { people });
  const files = await Promise.all(
    people.map(async ({ fullName }, index) => ({
      name: `PKWT_${index}.pdf`,
      mimeType: 'application/pdf',
      buffer: Buffer.from(await contractPdf(DEWI, fullName))
    }))
  );

  let taps = 0;
  await page.exposeFunction('countTap', () => (taps += 1));
  await page.evaluate('addEventListener("pointerdown", () => countTap(), true)');
  await press(page, 'New document');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose a PDF');
  await (await chooser).setFiles(files);
  await expect(page.getByText('25 documents')).toBeVisible();
  await press(page, 'Next');
  await page.getByRole('checkbox', { name: /In 25 of 25 files/ }).click();
  await press(page, /^Continue with/);
  for (let step = 2; step < 5; step += 1) await press(page, 'Next');
  await expect(
    page
      .getByRole('img', { name: /^Signature block/ })
      .first()
      .locator('img')
  ).toBeAttached();
  await expectAccessible(page);
  await press(page, 'Send 25 documents');
  await expect(page.getByText('25 of 25 sent')).toBeVisible();
  expect(taps).toBe(9);

  const { items } = (await sender.get('/documents?q=PKWT&limit=50')).body;
  const sent = items.filter(({ title }) => /^PKWT \d+$/.test(title));
  expect(sent).toHaveLength(25);
  for (const { id, title } of sent) {
    const [director, employee, ...others] = (await sender.get(`/documents/${id}`)).body.signatures;
    expect([director.fullName, employee.fullName, others]).toEqual([
      DEWI,
      people[title.slice(5)].fullName,
      []
    ]);
    expect(director.box.x + director.box.w).toBeLessThan(employee.box.x);
  }
});

test('pages are drawn after an outage that cut off the renderer as it loaded', async ({
  page,
  context
}) => {
  const worker = /pdf\.worker\.js/;
  await context.route(worker, route => route.abort());
  const file = { name: 'lease.pdf', bytes: await plainPdf() };
  await openWizard(page);
  await choosePdf(page, file);
  await expect(page.getByText('This page could not be shown.')).toBeVisible();

  await context.unroute(worker);
  await choosePdf(page, file);
  await expect(sheet(page)).toBeVisible();
});

test('step 1 gives each corpus file the verdict in its manifest, and draws those it accepts', async ({
  page
}) => {
  const corpus = readCorpus();
  test.skip(corpus.length === 0, 'There is no corpus beside this checkout.');
  await openWizard(page);

  for (const { name, path, pages, expect: verdict } of corpus) {
    await choosePdf(page, path);
    await expect(page.getByText(name)).toBeVisible();
    const refusal = page.getByRole('alert');
    if (verdict === 'accept' || (verdict === 'either' && (await refusal.count()) === 0)) {
      await expect(page.getByText(new RegExp(`${name}\\s+${pages} pages? `))).toBeVisible();
      await expect(sheet(page), name).toBeVisible();
      // The frame has the parser's idea of the page, and the canvas the renderer's.
      const stretch = () =>
        sheet(page).evaluate(
          ({ width, height, clientWidth, clientHeight }: HTMLCanvasElement) =>
            (width / height) * (clientHeight / clientWidth)
        );
      await expect.poll(stretch, name).toBeCloseTo(1, 1);
    } else {
      await expect(refusal, name).toContainText(
        verdict === 'refuse-encrypted' ? 'is encrypted' : 'is certified'
      );
    }
  }
});
