import { PDFDocument } from 'pdf-lib';
import { deflateSync } from 'node:zlib';
import { formPdf, mixedSizesPdf, plainPdf, signedPdf } from '../src/testing';
import { onePage, spelledPdf, spelledStream } from '../src/testing/spelled';
import { signFully } from './signing-support';

export const textOf = (bytes: Uint8Array) => Buffer.from(bytes).toString('latin1');
export const bytesOf = (text: string) => Buffer.from(text, 'latin1');
export const edited = (bytes: Uint8Array, from: string | RegExp, to: string) =>
  bytesOf(textOf(bytes).replace(from, to));

const drawing = (content: string) => spelledPdf(onePage({ content }));
const MARK = '0.5 g 20 700 40 40 re f';
const LINK = '<</Type/Annot/Subtype/Link/Rect[20 20 60 40]/A<</S/URI/URI(https://example.com)>>>>';

function twoPages(kids: string, pageEntries: string, ...more: string[]) {
  const [catalog, , page, content] = onePage({ page: pageEntries });
  const tree = `<</Type/Pages/Kids[${kids}]/Count 2/MediaBox[0 0 600 800]>>`;
  return spelledPdf([catalog, tree, page, content, page, ...more]);
}

export const sharedAnnots = () => twoPages('3 0 R 5 0 R', '/Annots 6 0 R', '[7 0 R]', LINK);

/** Text fields with the given names and no appearances, which viewers are asked to draw. */
export function formWithNames(...names: string[]) {
  const refs = names.map((_, index) => `${index + 5} 0 R`).join(' ');
  const font =
    '/DA(/Helv 12 Tf 0 g)/DR<</Font<</Helv<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>';
  return spelledPdf([
    ...onePage({
      catalog: `/AcroForm<</Fields[${refs}]/NeedAppearances true${font}>>`,
      page: `/Annots[${refs}]`
    }),
    ...names.map((name, index) => {
      const rect = `[50 ${750 - 30 * index} 250 ${770 - 30 * index}]`;
      return `<</Type/Annot/Subtype/Widget/FT/Tx/F 4/T${name}/V(Value ${index})/Rect${rect}>>`;
    })
  ]);
}

/** The page lies in an object stream. A hybrid file also has a table, which lists it as free. */
export function packedPdf({ hybrid = false, offsetWidth = 2, gap = '' } = {}) {
  const [catalog, tree, page, content] = onePage();
  let text = '%PDF-1.5\n';
  const add = (id: number, body: string) => {
    const offset = text.length;
    text += `${id} 0 obj\n${body}\nendobj\n`;
    return offset;
  };
  const packed = spelledStream(
    textOf(deflateSync(`3 0 ${page}`)),
    '/Type/ObjStm/N 1/First 4/Filter/FlateDecode'
  );
  const offsets = [
    0,
    add(1, catalog),
    add(2, tree),
    0,
    add(4, content),
    add(5, packed),
    text.length + gap.length
  ];
  const hex = (value: number, width: number) => value.toString(16).padStart(2 * width, '0');
  const rows = offsets.map((offset, id) =>
    id === 3 ? `02${hex(5, offsetWidth)}0000` : `0${offset ? 1 : 0}${hex(offset, offsetWidth)}0000`
  );
  let start = text.length;
  text += gap;
  const entries = `/Type/XRef/Size 7/Root 1 0 R/W[1 ${offsetWidth} 2]`;
  const stream = add(6, spelledStream(textOf(Buffer.from(rows.join(''), 'hex')), entries));
  if (hybrid) {
    start = text.length;
    const table = offsets.map(
      at => `${String(at).padStart(10, '0')} ${at ? '00000 n' : '65535 f'} \n`
    );
    text += `xref\n0 7\n${table.join('')}trailer\n<</Size 7/Root 1 0 R/XRefStm ${stream}>>\n`;
  }
  return bytesOf(`${text}startxref\n${start}\n%%EOF`);
}

export async function withAttachedPdf() {
  const pdf = await PDFDocument.load(await plainPdf());
  await pdf.attach(await plainPdf({ pages: 3 }), 'annex.pdf');
  return pdf.save({ useObjectStreams: false });
}

/** Signed, then given validation data in a revision that no signature covers, as Acrobat does. */
export async function signedThenUpdated(store = '<<>>') {
  const signed = textOf(await signedPdf(spelledPdf(onePage()), 'hidden'));
  const last = (pattern: RegExp) => [...signed.matchAll(pattern)].at(-1)[1];
  const id = Number(last(/\/Size (\d+)/g));
  const catalog = `1 0 obj\n${last(/\n1 0 obj\n(.*)>>/g)}/DSS ${id} 0 R>>\nendobj\n`;
  const body = `${signed}${catalog}${id} 0 obj\n${store}\nendobj\n`;
  const row = (offset: number) => `${String(offset).padStart(10, '0')} 00000 n \n`;
  return bytesOf(
    `${body}xref\n1 1\n${row(signed.length)}${id} 1\n${row(signed.length + catalog.length)}` +
      `trailer\n<</Root 1 0 R/Size ${id + 1}/Prev ${last(/startxref\n(\d+)/g)}>>\n` +
      `startxref\n${body.length}\n%%EOF\n`
  );
}

type Maker = () => Uint8Array | Promise<Uint8Array>;

/** Files that are accepted, and are each a way to get a signature misplaced or invalid. */
export const unsignedFiles: Record<string, Maker> = {
  'turned by 90, cropped off centre': () => plainPdf({ rotate: 90, cropBox: [70, 30, 560, 700] }),
  'turned by 180, cropped off centre': () => plainPdf({ rotate: 180, cropBox: [70, 30, 560, 700] }),
  'turned by -90, with a user unit': () => plainPdf({ rotate: -90, userUnit: 0.8 }),
  'mixed sizes': mixedSizesPdf,
  'inherited, reversed and offset boxes': () =>
    spelledPdf(
      onePage({ tree: '/MediaBox[500 700 -100 -100]/CropBox[-50 -150 520 620]/Rotate 450' })
    ),
  'content that leaves a transform, a clip and a save open': () =>
    drawing(`${MARK} 0.5 0 0 -0.5 9 700 cm 0 0 9 9 re W n q 2 0 0 2 0 0 cm q BT`),
  'content with a restore too many': () => drawing(`q ${MARK} Q 2 0 0 2 0 0 cm Q`),
  'content with q and Q in strings and image data': () =>
    drawing(
      `${MARK} 2 0 0 2 0 0 cm q /Q<</A(Q \\) Q)>>DP % Q\nBI/W 7/H 1/BPC 8/CS/G ID Q EI \x80\x81 EI`
    ),
  'content with an error that stops a viewer': () => drawing(`${MARK} BT /F1 undefined Tf ET`),
  'content that ends inside a path': () => drawing(`${MARK} 0 0 600 800 re`),
  'content in a filter that we do not read': () =>
    spelledPdf([
      ...onePage().slice(0, 3),
      spelledStream('\x0d2 0 0 2 0 0 cm\x80', '/Filter/RunLengthDecode')
    ]),
  'a comment that covers the whole page': () =>
    spelledPdf(onePage({ page: '/Annots[<</Subtype/Square/F 4/IC[1 1 0.8]/Rect[0 0 600 800]>>]' })),
  'an Annots array shared by two pages': sharedAnnots,
  'one page listed twice': () => twoPages('3 0 R 3 0 R', ''),
  'inline and missing annotations': () =>
    spelledPdf(onePage({ page: `/Annots[${LINK} 9 0 R null]` })),
  'a filled form': formPdf,
  'field names repeated or with periods, drawn by the viewer': () =>
    formWithNames('(a.b)', '(a\\056c)', '(name)', '<feff006e0061006d0065>', '(Signature1)'),
  'field names that are not text': () => formWithNames('<9f41>', '<feffd800>', '<feff004100>'),
  'metadata that is not XML, and a lone backslash': () =>
    spelledPdf([
      ...onePage({ catalog: '/Metadata 5 0 R/Lang(C:\\Root)' }),
      spelledStream('<a>R&D</a>')
    ]),
  'an annotation that is the catalog, and a signature that never came': () =>
    spelledPdf([
      ...onePage({ catalog: '/AcroForm<</Fields[5 0 R]>>/Self 1 0 R', page: '/Annots[1 0 R]' }),
      '<</FT/Sig/T(blank)/V<</SubFilter/adbe.pkcs7.detached/ByteRange[0 0 0 0]/Contents<0000>>>>>'
    ]),
  'a hybrid table': () => packedPdf({ hybrid: true }),
  'bytes before the header and after the end': () =>
    bytesOf(`From: scanner\r\n\r\n${textOf(drawing(MARK))}${'\0'.repeat(3000)}<html>`),
  'wrong offsets, and a PDF attached': async () =>
    edited(await withAttachedPdf(), '\n1 0 obj', '\n% inserted by a gateway\n1 0 obj'),
  'generation numbers above zero': () =>
    bytesOf(
      textOf(drawing(MARK))
        .replace(/\b3 0 (R|obj)/g, '3 7 $1')
        .replace(/00000( n \n\d{10} 00000 n \ntrailer)/, '00007$1')
    )
};

/** Each has to keep its bytes. */
export const signedFiles: Record<string, Maker> = {
  'signed, turned and cropped': async () =>
    signedPdf(await plainPdf({ rotate: 270, cropBox: [70, 30, 560, 700] })),
  'signed, with an Annots array shared by two pages': () => signedPdf(sharedAnnots()),
  'signed, with wide table fields and space before the table': () =>
    signedPdf(packedPdf({ offsetWidth: 8, gap: '\r\n' })),
  'signed, with a hybrid table': () => signedPdf(packedPdf({ hybrid: true })),
  'signed, then given validation data': () => signedThenUpdated(),
  'signed, with bytes after the end': async () =>
    bytesOf(`${textOf(await signedPdf())}${'\0'.repeat(100)}`)
};

export const ourOwnOutput = async () => (await signFully(await plainPdf())).bytes;
