import { squareBox, type Box } from '@esign/domain';
import {
  crowdedPdf,
  formPdf,
  readCorpus,
  readSamples,
  renderPages,
  type Rendering
} from '@esign/pades/testing';
import { withPdf } from '@esign/pages';
import { expect, test } from 'vitest';
import { startOffice } from '../support';

const LONGER_SIDE = 800;
// In levels of grey.
const NOTICEABLE = 64;
const FAINTEST_MARK = 10;

const poppler = (program: string) => (bytes: Uint8Array) =>
  renderPages(bytes, ['-scale-to', String(LONGER_SIDE)], program);

const pdfium = (bytes: Uint8Array) =>
  withPdf(bytes, pdf =>
    Array.from({ length: pdf.pageCount }, (_, index): Rendering => {
      const size = pdf.size(index + 1);
      const scale = LONGER_SIDE / Math.max(size.width, size.height);
      const [width, height] = [Math.round(size.width * scale), Math.round(size.height * scale)];
      const green = ({ pixels }) =>
        new Uint8Array(width * height).map((_, at) => pixels[4 * at + 1]);
      return { width, height, pixels: pdf.draw(index + 1, { width, height }, green) };
    })
  );

const VIEWERS = {
  'Debian’s Poppler': poppler('/usr/bin/pdftoppm'),
  'conda-forge’s Poppler': poppler('pdftoppm'),
  PDFium: pdfium
};

/** The index of each pixel in a box, or within `margin` pixels of it. */
function* pixelsIn({ width, height }: Rendering, { x, y, w, h }: Box, margin = 0) {
  for (let row = Math.round(y * height) - margin; row < (y + h) * height + margin; row++) {
    for (let column = Math.round(x * width) - margin; column < (x + w) * width + margin; column++)
      yield row * width + column;
  }
}

function changedPixels(before: Rendering, after: Rendering): Set<number> {
  const changed = new Set<number>();
  before.pixels.forEach(
    (grey, at) => Math.abs(grey - after.pixels[at]) < NOTICEABLE || changed.add(at)
  );
  return changed;
}

/** Signed, and full to their edges, so the sender has to choose what to cover. */
const WITHOUT_ROOM = ['signed-rotate180.pdf', 'signed-twice-xref-stream.pdf'];

/** Pixels that a viewer makes up for a live form: outlines, a list's arrow, its setting of a value. */
const VIEWERS_OWN = {
  'irs-form-xfa-usage-rights.pdf': { PDFium: 700 },
  'libreoffice-form-filled.pdf': {
    'Debian’s Poppler': 200,
    'conda-forge’s Poppler': 200,
    PDFium: 300
  }
};

const uploads = [
  { name: 'a filled form', bytes: await formPdf() },
  { name: 'a full page', bytes: await crowdedPdf() },
  ...readCorpus().filter(file => file.expect === 'accept'),
  ...readSamples('placing')
];

test.each(uploads.map(({ name, bytes }) => [name, bytes] as const))(
  '%s looks as it came, but for marks that hide nothing',
  async (name, upload) => {
    const { server, sender, trySend, send, sign, detail, a, aId } = await startOffice();
    const { body } = await trySend({ pdf: upload, signers: [{ signerId: aId }] });
    const mustChoose = Boolean(body.fields?.qr);
    expect(mustChoose).toBe(WITHOUT_ROOM.includes(name));
    const id = mustChoose ? await send({ pdf: upload, qr: { page: 1, x: 0.6, y: 0.6 } }) : body.id;
    await sign(a, id);
    await server.runJobs();
    const { qr, pages, signatures } = await detail(id);
    const qrBox = squareBox('qr', qr, pages[qr.page - 1]);
    const marks = [qrBox, signatures[0].box];
    const { body: signed } = await sender.get(`/documents/${id}/signed`);

    for (const [viewer, draw] of Object.entries(VIEWERS)) {
      const [before, after] = await Promise.all([draw(upload), draw(signed)]);
      expect(after).toHaveLength(pages.length);
      after.forEach((page, index) => {
        const where = `page ${index + 1} in ${viewer}`;
        const original = before[index] ?? { ...page, pixels: page.pixels.map(() => 255) };
        const changed = changedPixels(original, page);
        for (const mark of marks.filter(box => box.page === index + 1)) {
          // On a poster a mark is a pixel or two, so it is judged by its ink over its area.
          let ink = 0;
          for (const at of pixelsIn(page, mark, 2)) {
            ink += Math.abs(page.pixels[at] - original.pixels[at]) || 0;
            changed.delete(at);
          }
          const area = mark.w * page.width * mark.h * page.height;
          expect.soft(ink / area, `a mark on ${where}`).toBeGreaterThan(FAINTEST_MARK);
        }
        expect
          .soft(changed.size, `the rest of ${where}`)
          .toBeLessThanOrEqual(VIEWERS_OWN[name]?.[viewer] ?? 0);

        if (mustChoose || qr.page !== index + 1) return;
        const hidden = [...pixelsIn(page, qrBox)].map(at => original.pixels[at]);
        expect
          .soft(Math.max(...hidden) - Math.min(...hidden), `under the QR on ${where}`)
          .toBeLessThan(NOTICEABLE);
      });
    }
  }
);
