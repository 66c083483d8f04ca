import { LIMITS } from '@esign/domain';
import { version as hashVersion } from 'hash-wasm/package.json';
import { createHash } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { appendSignature, isCurrentState, preparePdf, rebuildState } from '../src';
import { initialsOf } from '../src/appearance/initials';
import { shownTime } from '../src/appearance/time';
import { canDrawName } from '../src/names';
import { plainPdf } from '../src/testing';
import { onePage, spelledPdf, spelledStream } from '../src/testing/spelled';
import { signedFiles, textOf } from './awkward-files';
import { prepareAccepted, signers, signFully, timeZone } from './signing-support';

const sha256Of = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');
const box = { page: 1, x: 0.1, y: 0.6, w: 0.3, h: 0.08 };
const sign = (state: string, changes = {}) =>
  appendSignature(state, {
    signer: signers[0],
    time: new Date('2027-01-06T06:45:10.900Z'),
    appearance: { kind: 'person', name: 'José Dvořák', timeZone, box, ...changes }
  });

describe('the state', () => {
  test.for(Object.entries({ unsigned: () => plainPdf({ pages: 3 }), ...signedFiles }))(
    'knows the hash, and is the same when rebuilt from the bytes: %s',
    async ([, make]) => {
      const { bytes, state, sha256, prepared } = await signFully(await make());
      expect(sha256).toBe(sha256Of(bytes));
      const rebuilt = await rebuildState(bytes, [prepared.inspection.pages.length]);
      const [kept, anew] = [state, rebuilt].map(text =>
        JSON.parse(text, (key, value) => (['savedHash', 'held'].includes(key) ? undefined : value))
      );
      expect(anew).toEqual(kept);
      const next = await sign(rebuilt);
      expect(next.sha256).toBe(sha256Of(Buffer.concat([bytes, next.bytes])));
    }
  );

  test('and the revision are no larger for a thousand pages than for two', async () => {
    const [small, large] = await Promise.all(
      [2, 1000].map(async pages => sign((await prepareAccepted(await plainPdf({ pages }))).state))
    );
    expect(large.state.length).toBeLessThan(small.state.length + 100);
    expect(large.bytes.length).toBeLessThan(small.bytes.length + 200);
  });

  test('names the library version that saved its hash, and is refused under another', async () => {
    const { state } = await prepareAccepted(await plainPdf());
    const older = state.replace(hashVersion, '4.0.0');
    expect([isCurrentState(state), isCurrentState(older)]).toEqual([true, false]);
    await expect(sign(older)).rejects.toThrow('rebuild it');
  });
});

test('signatures made at the same moment on different files do not mix', async () => {
  const files = await Promise.all(
    [1, 2, 3].map(async pages => prepareAccepted(await plainPdf({ pages })))
  );
  const revisions = await Promise.all(files.map(({ state }) => sign(state)));
  expect(revisions.map(({ sha256 }) => sha256)).toEqual(
    files.map(({ bytes }, index) => sha256Of(Buffer.concat([bytes, revisions[index].bytes])))
  );
});

test('a file of the largest size can be signed past it', async () => {
  const padding = spelledStream('x'.repeat(LIMITS.pdfBytes - 1000));
  const { bytes } = await signFully(
    spelledPdf([...onePage({ catalog: '/Padding 5 0 R' }), padding])
  );
  expect(bytes.length).toBeGreaterThan(LIMITS.pdfBytes);
  expect((await sign(await rebuildState(bytes, []))).size).toBeGreaterThan(bytes.length);
});

test('a box off its page, or on a page that was not planned, is a fault of the caller', async () => {
  const { state } = await prepareAccepted(await plainPdf({ pages: 3 }));
  await expect(sign(state, { box: { ...box, page: 2 } })).rejects.toThrow('Page 2');
  await expect(sign(state, { box: { ...box, x: 0.9 } })).rejects.toThrow('does not lie on');
  await expect(sign(state, { box: { ...box, w: NaN } })).rejects.toThrow('does not lie on');
});

test('what the plan throws reaches the caller', async () => {
  const refuse = () => {
    throw new Error('Boxes overlap');
  };
  await expect(preparePdf(await plainPdf(), refuse)).rejects.toThrow('Boxes overlap');
});

describe('times', () => {
  test.each([
    ['Asia/Jakarta', '2027-01-07 00:05:09 WIB (UTC+07:00)'],
    ['Asia/Jayapura', '2027-01-07 02:05:09 WIT (UTC+09:00)'],
    ['America/St_Johns', '2027-01-06 13:35:09 UTC-03:30']
  ])('are shown with their zone in %s', (zone, shown) => {
    expect(shownTime(new Date('2027-01-06T17:05:09.999Z'), zone)).toBe(shown);
  });

  test('are the same second in the signature as in the box', async () => {
    const { bytes } = await sign((await prepareAccepted(await plainPdf())).state);
    expect(textOf(bytes)).toContain("/M (D:20270106064510+00'00')");
    const shown = Buffer.from('2027-01-06 13:45:10', 'utf16le').swap16().toString('hex');
    expect(textOf(bytes)).toContain(shown);
  });
});

test.each([
  ['José Dvořák', true],
  ['Nguyễn Thị Hoa'.normalize('NFD'), true],
  ["Siti Nur'aini, S.H., M.Kn.", true],
  ['Ольга Петрова', true],
  ['王小明', false],
  ['Budi 🙂', false],
  ['Budi\u202e', false]
])('%s can be drawn: %s', async (name, drawable) => {
  expect(await canDrawName(name)).toBe(drawable);
});

test.each([
  ['Sukarno', 'S'],
  ["Dr. Ir. Hj. Siti Nur'aini, S.H., M.Kn.", 'SN'],
  ['Irwan Hadi', 'IH'],
  ['M. Rizky', 'MR'],
  ['I Gusti Ngurah Rai', 'IGR'],
  ['đặng thị ấm'.normalize('NFD'), 'ĐTẤ']
])('the initials of %s are %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
