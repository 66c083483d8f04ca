import { LIMITS } from '@esign/domain';
import type { Box } from '@esign/domain';
import { writeFile } from 'node:fs/promises';
import { beforeAll, describe, expect, test } from 'vitest';
import { appendSignature } from '../src';
import { inspectPdf } from '../src/inspect';
import {
  changedArea,
  decodeQr,
  pageText,
  plainPdf,
  readCorpus,
  renderPage,
  signedPdf,
  validatePdfs
} from '../src/testing';
import type { Rendering } from '../src/testing';
import { onePage, spelledPdf } from '../src/testing/spelled';
import { inTemporaryFolder, outputOf } from '../src/testing/tools';
import {
  bytesOf,
  edited,
  ourOwnOutput,
  sharedAnnots,
  signedFiles,
  textOf,
  unsignedFiles,
  withAttachedPdf
} from './awkward-files';
import { mutatedFiles } from './mutations';
import {
  authority,
  NAMES,
  prepare,
  prepareAccepted,
  SERIAL,
  signFully,
  timeZone,
  VERIFY_URL
} from './signing-support';

const TOLERANCE_POINTS = 2;
const problemsOf = async (files: Uint8Array[]) =>
  (await validatePdfs(files, authority.rootPem)).map(({ problems }) => problems);

/** How far inside each edge of the box the change begins. At 72 dpi a pixel is a point. */
function insets(before: Rendering, after: Rendering, box: Box) {
  const { width, height } = after;
  const edges = ({ x, y, w, h }) => [x * width, y * height, -(x + w) * width, -(y + h) * height];
  return edges(changedArea(before, after)).map((edge, index) => edge - edges(box)[index]);
}

function expectChangeToFill(before: Rendering, after: Rendering, box: Box) {
  expect(Math.max(...insets(before, after, box).map(Math.abs))).toBeLessThanOrEqual(
    TOLERANCE_POINTS
  );
}

const corpus = readCorpus().filter(file => file.expect === 'accept');
const uploads = Object.entries({
  ...unsignedFiles,
  ...signedFiles,
  ...Object.fromEntries(corpus.map(({ name, bytes }) => [name, () => bytes]))
});

describe('two visible signers, a hidden one and a stamp', () => {
  const results = new Map();
  beforeAll(async () => {
    const signed = [];
    for (const [name, make] of uploads) {
      const upload = await make();
      signed.push({ name, upload, ...(await signFully(upload)) });
    }
    const validations = await validatePdfs(
      signed.map(({ bytes }) => bytes),
      authority.rootPem
    );
    signed.forEach((result, index) =>
      results.set(result.name, { ...result, ...validations[index] })
    );
  }, 240_000);

  test.each(uploads.map(([name]) => name))('%s', async name => {
    const { upload, prepared, layout, files, signatures, problems } = results.get(name);
    expect(problems).toEqual([]);
    const ours = signatures.filter(({ trusted }) => trusted).map(({ signer }) => signer);
    const seals = prepared.inspection.signed ? ['Platform seal'] : [];
    expect(ours).toEqual([...seals, ...NAMES, 'Platform seal']);
    if (prepared.inspection.signed) expect(Buffer.compare(prepared.bytes, upload)).toBe(0);

    const last = layout.stamp.page;
    const [original, qr, first, beforeSecond, second, hidden, stamp] = await Promise.all([
      // Poppler draws such fields in a style of its own, which flattening does not copy.
      !textOf(upload).includes('/NeedAppearances true') && renderPage(upload, 1),
      renderPage(files.qr, 1),
      renderPage(files.first, 1),
      last > 1 && renderPage(upload, last),
      renderPage(files.second, last),
      renderPage(files.hidden, last),
      renderPage(files.stamp, last)
    ]);
    expectChangeToFill(qr, first, layout.first);
    expectChangeToFill(beforeSecond || first, second, layout.second);
    expect(changedArea(second, hidden)).toBeNull();
    expectChangeToFill(hidden, stamp, layout.stamp);

    // The QR's margin is white, so on white paper the change stops short of its box.
    if (original) {
      expect(Math.min(...insets(original, qr, layout.qr))).toBeGreaterThanOrEqual(
        -TOLERANCE_POINTS
      );
    }
    expect(await decodeQr(files.stamp, 1, layout.qr)).toBe(VERIFY_URL);
  });
});

test('a box looks the same under every rotation', async () => {
  const [upright, ...turned] = await Promise.all(
    [0, 90, 180, 270].map(async rotate => {
      const { bytes } = await signFully(
        spelledPdf(onePage({ tree: `/MediaBox[0 0 600 600]/Rotate ${rotate}`, content: '' })),
        new Date(0)
      );
      return (await renderPage(bytes, 1)).pixels;
    })
  );
  const ink = upright.filter(grey => grey < 128).length;
  for (const pixels of turned) {
    const different = pixels.filter((grey, index) => Math.abs(grey - upright[index]) > 128);
    expect(different.length / ink).toBeLessThan(0.15);
  }
});

test('the boxes name the visible signers, and the stamp says what it is not', async () => {
  const text = await pageText(await ourOwnOutput(), 1);
  for (const words of [
    NAMES[0],
    NAMES[1],
    'WIB (UTC+07:00)',
    SERIAL,
    'Not an e-Meterai',
    'Bukan e-Meterai'
  ]) {
    expect(text).toContain(words);
  }
  expect(text).not.toContain(NAMES[2]);
});

test.each([
  ['one word', 'Sukarno', 0.3, 0.08],
  ['PDF syntax', 'Budi (Finance) \\ >> /AP', 0.3, 0.08],
  ['the longest', 'Raden Mas Haryo Suryokusumo '.repeat(6).slice(0, LIMITS.nameLength), 0.3, 0.08],
  ['the longest word', 'W'.repeat(LIMITS.nameLength), 0.15, 0.15],
  ['stacked accents in a flat box', 'NGUYỄN THỊ ẤM', 0.6, 0.025]
])('a name is whole and inside its box: %s', async (_, name, w, h) => {
  const prepared = await prepareAccepted(await plainPdf());
  const box = { page: 1, x: 0.1, y: 0.4, w, h };
  const { bytes } = await appendSignature(prepared.state, {
    signer: await authority.issue('Signer'),
    time: new Date(),
    appearance: { kind: 'person', name, timeZone, box }
  });
  const file = Buffer.concat([prepared.bytes, bytes]);
  expect((await pageText(file, 1)).replace(/\s/g, '')).toContain(name.replace(/\s/g, ''));
  // A form is clipped to its box, so a name that overran would touch the right border.
  const { width, height, pixels } = await renderPage(file, 1, 144);
  const column = Math.floor((box.x + w) * width) - 4;
  for (let row = Math.ceil(box.y * height) + 3; row < (box.y + h) * height - 4; row++) {
    expect(pixels[row * width + column]).toBe(255);
  }
});

test('attachments and links survive', async () => {
  const ask = async (upload: Uint8Array, program: string, option: string) => {
    const { bytes } = await signFully(upload);
    return inTemporaryFolder(async folder => {
      await writeFile(`${folder}/signed.pdf`, bytes);
      return outputOf(program, [option, `${folder}/signed.pdf`]);
    });
  };
  const annex = await ask(await withAttachedPdf(), 'qpdf', '--show-attachment=annex.pdf');
  expect(inspectPdf(annex)).toMatchObject({ pages: { length: 3 } });
  const links = await ask(sharedAnnots(), 'pdfinfo', '-url');
  expect(links.toString().match(/https:\/\/example\.com/g)).toHaveLength(2);
});

test('our own output can be sent again, and an RSA key can sign it', async () => {
  const again = await signFully(await ourOwnOutput());
  const { bytes } = await appendSignature(again.state, {
    signer: await authority.issue('Distributor', 'rsa'),
    time: new Date(),
    appearance: { kind: 'hidden', name: 'Distributor' },
    reason: 'Approved (in full)'
  });
  const [{ signatures, problems }] = await validatePdfs(
    [Buffer.concat([again.bytes, bytes])],
    authority.rootPem
  );
  expect(problems).toEqual([]);
  expect(new Set(signatures.map(({ field }) => field)).size).toBe(10);
});

test('a signed upload with bytes before its header satisfies the validators that can open it', async () => {
  const upload = await signedPdf(bytesOf(`From: scanner\r\n\r\n${textOf(spelledPdf(onePage()))}`));
  expect(await problemsOf([(await signFully(upload)).bytes])).toEqual([
    ["pyHanko: PdfReadError('Illegal PDF header')"]
  ]);
});

test('each seeded mutation is refused or signs validly', async () => {
  const signed = [];
  for (const upload of await mutatedFiles(105, 2)) {
    if ((await prepare(upload)).ok) signed.push(await signFully(upload));
  }
  expect(signed.length).toBeGreaterThan(15);
  const validations = await validatePdfs(
    signed.map(({ bytes }) => bytes),
    authority.rootPem
  );
  validations.forEach(({ signatures, problems }, index) => {
    const sound = { intact: true, trusted: true, laterChangesAllowed: true };
    expect(signatures.slice(-4), problems.join()).toMatchObject([sound, sound, sound, sound]);
    // A mutation inside an earlier signature's own value leaves that one as broken as it came.
    if (signed[index].prepared.inspection.signed) return;
    // Page content is signed as it came, so damage inside it is still there for qpdf to find.
    expect(problems.filter(text => !/^qpdf: .*decoding content stream/s.test(text))).toEqual([]);
  });
});

test('the validators notice a changed byte, a later edit and a stranger’s root', async () => {
  const { bytes, state } = await signFully(await plainPdf());
  const { trailer, nextId, lastSection } = JSON.parse(state);
  const [, pages] = /\/Pages (\d+) 0 R/.exec(textOf(bytes));
  const edit = `${pages} 0 obj\n${/<<\/Type \/Pages.*?(?=>>)/.exec(textOf(bytes))}/Rotate 90>>\nendobj\n`;
  const table = `xref\n${pages} 1\n${String(bytes.length).padStart(10, '0')} 00000 n \n`;
  const end = `trailer\n<<${trailer}/Size ${nextId}/Prev ${lastSection.offset}>>\nstartxref\n${bytes.length + edit.length}\n%%EOF\n`;

  const [changed, laterEdit, stranger] = await problemsOf([
    edited(bytes, '%PDF-1.7', '%PDF-1.6'),
    bytesOf(textOf(bytes) + edit + table + end),
    await signedPdf()
  ]);
  expect(changed.join()).toMatch(/pyHanko: .*INVALID.*pdfsig: .*Digest Mismatch/s);
  expect(laterEdit.join()).toMatch(/ILLEGAL_MODIFICATIONS.*the end is not signed/s);
  expect(stranger.join()).toMatch(/pyHanko: .*UNTRUSTED.*pdfsig: /s);
});
