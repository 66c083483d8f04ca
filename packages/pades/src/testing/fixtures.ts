// Made with pdf-lib or spelled out by hand, so that they owe nothing to the code they test.
import { createCipheriv } from 'node:crypto';
import { degrees, PDFDocument, PDFName, StandardFonts } from 'pdf-lib';
import { drawObject, popGraphicsState, pushGraphicsState, scale, translate } from 'pdf-lib';
import { rebuildState } from '../signing/state';
import { appendSignature } from '../signing/append';
import { testAuthority } from './authority';
import { onePage, spelledPdf } from './spelled';

interface PageOptions {
  size?: [number, number];
  rotate?: number;
  /** Left, bottom, right and top. */
  cropBox?: [number, number, number, number];
  userUnit?: number;
}

const A4: [number, number] = [595.28, 841.89];
const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const CLAUSES = [
  '1. The supplier delivers the goods within thirty days of each order.',
  '2. The buyer pays within fourteen days of delivery.',
  '3. Either party may end this agreement with ninety days of notice.'
];

/** Text at the top of each page, leaving the rest blank for boxes. */
async function documentOf(pages: PageOptions[], title = 'Supply agreement') {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  pages.forEach(({ size = A4, rotate = 0, cropBox, userUnit }, index) => {
    const page = pdf.addPage(size);
    page.setRotation(degrees(rotate));
    const [left, bottom, right, top] = cropBox ?? [0, 0, ...size];
    if (cropBox) page.setCropBox(left, bottom, right - left, top - bottom);
    if (userUnit) page.node.set(PDFName.of('UserUnit'), pdf.context.obj(userUnit));
    page.drawText(`${title}, page ${index + 1}`, { font, x: left + 50, y: top - 60, size: 16 });
    page.drawText(CLAUSES.join('\n'), {
      font,
      x: left + 50,
      y: top - 90,
      size: 10,
      lineHeight: 15
    });
  });
  return pdf;
}

const save = (pdf: PDFDocument) => pdf.save({ objectsPerTick: Infinity });

export async function plainPdf(options: PageOptions & { pages?: number; title?: string } = {}) {
  return save(
    await documentOf(Array<PageOptions>(options.pages ?? 1).fill(options), options.title)
  );
}

export const landscapePdf = () => plainPdf({ size: [A4[1], A4[0]] });
export const rotatedPdf = (rotate = 90) => plainPdf({ rotate });

/** A4, Letter on its side, and A5 turned by 90 degrees. */
export async function mixedSizesPdf() {
  return save(await documentOf([{}, { size: [792, 612] }, { size: [420, 595], rotate: 90 }]));
}

/** A filled text field and a ticked check box. */
export async function formPdf() {
  const pdf = await documentOf([{}]);
  const page = pdf.getPage(0);
  const buyer = pdf.getForm().createTextField('buyer');
  buyer.setText('PT Nusantara Jaya');
  buyer.addToPage(page, { x: 50, y: 660, width: 200, height: 22 });
  const agreed = pdf.getForm().createCheckBox('agreed');
  agreed.addToPage(page, { x: 270, y: 660, width: 22, height: 22 });
  agreed.check();
  // Seeded tests edit its bytes, so they must be the same each time.
  pdf.setCreationDate(new Date(0));
  pdf.setModificationDate(new Date(0));
  return save(pdf);
}

/** Pages of text from edge to edge, but for those that are named, which are blank. */
export async function crowdedPdf(pages = 1, blankPages: number[] = []) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const text = `${CLAUSES.join(' ')}\n`.repeat(70);
  for (let number = 1; number <= pages; number++) {
    const page = pdf.addPage(A4);
    if (!blankPages.includes(number))
      page.drawText(text, { font, x: 4, y: 830, size: 10, lineHeight: 12 });
  }
  return save(pdf);
}

/** A page that ends in a signature block, with the names side by side at 70% of its height. */
export async function contractPdf(...names: string[]) {
  const pdf = await documentOf([{}]);
  const page = pdf.getPage(0);
  names.forEach((name, index) => {
    const style = { x: 70 + 280 * index, size: 11 };
    page.drawText(index === 0 ? 'Pihak Pertama,' : 'Pihak Kedua,', {
      ...style,
      y: 0.3 * A4[1] + 80
    });
    page.drawText(name, { ...style, y: 0.3 * A4[1] - 11 });
  });
  return save(pdf);
}

/** One page and that many small objects, as a long tagged document has. */
export async function manyObjectsPdf(count: number) {
  const pdf = await documentOf([{}]);
  const { context, catalog } = pdf;
  const root = context.nextRef();
  const page = pdf.getPage(0).ref;
  const elements = Array.from({ length: count }, (_, index) =>
    context.register(context.obj({ Type: 'StructElem', S: 'P', P: root, Pg: page, K: index }))
  );
  context.assign(root, context.obj({ Type: 'StructTreeRoot', K: elements }));
  catalog.set(PDFName.of('StructTreeRoot'), root);
  return save(pdf);
}

/** A scan of about that many bytes, a megabyte of grey noise to a page at most. */
export async function sizedPdf(bytes: number) {
  const count = Math.ceil(bytes / MEGABYTE);
  const pdf = await documentOf(Array<PageOptions>(count).fill({}));
  const noise = createCipheriv('aes-128-ctr', Buffer.alloc(16), Buffer.alloc(16));
  const rows = Math.max(1, Math.floor(bytes / count / KILOBYTE) - 2);
  for (const page of pdf.getPages()) {
    const image = pdf.context.stream(noise.update(Buffer.alloc(rows * KILOBYTE)), {
      Type: 'XObject',
      Subtype: 'Image',
      Width: KILOBYTE,
      Height: rows,
      ColorSpace: 'DeviceGray',
      BitsPerComponent: 8
    });
    const name = page.node.newXObject('Scan', pdf.context.register(image));
    const placed = [translate(50, 450), scale(495, 250), drawObject(name)];
    page.pushOperators(pushGraphicsState(), ...placed, popGraphicsState());
  }
  return save(pdf);
}

export const benchPdfs = {
  '100 KB': () => sizedPdf(100 * KILOBYTE),
  '2 MB': () => sizedPdf(2 * MEGABYTE),
  '19 MB scan': () => sizedPdf(19 * MEGABYTE),
  '1,000 pages': () => plainPdf({ pages: 1000 })
};

/** Declares a password, which is as far as anything that refuses it reads. */
export async function encryptedPdf() {
  const key = `<${'ab'.repeat(32)}>`;
  const encryption = `<</Filter/Standard/V 1/R 2/P -44/O${key}/U${key}>>`;
  return spelledPdf([...onePage(), encryption], '/Encrypt 5 0 R/ID[<01><01>]');
}

/** Has the structure of a certified file. The signature's value means nothing. */
export async function certifiedPdf() {
  return spelledPdf([
    ...onePage({ catalog: '/Perms<</DocMDP 6 0 R>>/AcroForm<</Fields[5 0 R]>>' }),
    '<</FT/Sig/T(Author)/V 6 0 R>>',
    '<</Type/Sig/ByteRange[0 1 2 3]/Contents<01>/Reference[<</TransformMethod/DocMDP>>]>>'
  ]);
}

/** A download that stopped half way. */
export async function damagedPdf() {
  const whole = await plainPdf({ pages: 3 });
  return whole.slice(0, whole.length / 2);
}

/** Signed once, at the bottom left of page 1, under a root that nobody else has. */
export async function signedPdf(unsigned?: Uint8Array, kind: 'person' | 'hidden' = 'person') {
  const bytes = unsigned ?? (await plainPdf());
  const name = 'Earlier Signer';
  const box = { page: 1, x: 0.08, y: 0.88, w: 0.3, h: 0.07 };
  const revision = await appendSignature(await rebuildState(bytes, []), {
    signer: await (await testAuthority()).issue(name),
    time: new Date(),
    appearance: { kind, name, timeZone: 'UTC', box }
  });
  return new Uint8Array(Buffer.concat([bytes, revision.bytes]));
}
