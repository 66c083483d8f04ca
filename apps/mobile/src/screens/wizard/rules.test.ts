import { findLayoutProblems, LIMITS, overlaps } from '@esign/domain';
import fc from 'fast-check';
import { blankDraft, withDocumentChanged } from './drafts/draft';
import { upgraded } from './drafts/upgrade';
import { withFileAdded, withFileReplaced, withoutDocument } from './file-edits';
import {
  adjusted,
  broughtToPage,
  droppedAt,
  nudgedBy,
  scaledBy,
  stretchedTo
} from './placement/adjustments';
import { arranged } from './placement/arrange';
import { hasMoved, marksOf, withStampCount } from './placement/marks';
import { layoutOf } from './placement/server-places';
import { onScreen, revealing, zoomedAbout } from './placement/viewpoint';
import { problemsOf } from './problems';
import { readAddresses, withTypedRecipients } from './recipients';
import { fingerprintOf, sendKeyOf } from './request';
import { ownSignersOf, signersOf, withPeople, withSeat, withSeatChanged } from './signer-edits';

const A4 = { width: 595, height: 842 };
const ZONE = 'Asia/Jakarta';
const check = (property, numRuns = 150) => fc.assert(property, { seed: 2027, numRuns });
const between = (min: number, max: number) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map(n => n / 1000);
const anyPage = fc.oneof(
  fc.constantFrom(
    A4,
    { width: 842, height: 595 },
    { width: 226, height: 1400 },
    { width: 243, height: 153 }
  ),
  fc.record({ width: between(150, 5000), height: between(150, 5000) })
);
const anyPages = fc.array(anyPage, { minLength: 1, maxLength: 3 });
const fileOf = (pages, takenAreas = []) => ({
  key: 'drafts/a',
  name: 'a.pdf',
  size: 1,
  signed: false,
  pages,
  takenAreas
});

const person = (id: string, fullName = id) => ({ id, fullName, roleCanSign: true });
const edited = (draft, change) => arranged(withDocumentChanged(draft, 'a', change));
const marksIn = draft => marksOf(draft.documents[0], draft);

function placedDraft(pages, signers: number, takenAreas = []) {
  let draft = withFileAdded(blankDraft('a', {}), 'a', fileOf(pages, takenAreas));
  for (let n = 0; n < signers; n += 1)
    draft = withSeat(withPeople(draft, [person(`s${n}`)]), `s${n}`);
  return arranged(draft);
}

describe('placement', () => {
  test('of a draft that the server has not read, only what the sender moved is sent with a place', () => {
    const draft = edited(
      edited(placedDraft([A4, A4], 2), each => withStampCount(each, 1)),
      adjusted('s1', broughtToPage(1))
    );
    expect(layoutOf(draft.documents[0], draft)).toEqual({
      signers: [
        expect.objectContaining({ box: null }),
        expect.objectContaining({ box: marksIn(draft)[1].box })
      ],
      stamps: [{}],
      qr: undefined
    });
  });

  test('a box whose place was taken while it was hidden gives way, and counts as moved', () => {
    const hide = (draft, hidden) => arranged(withSeatChanged(draft, 's0', { hidden }));
    const wanted = { page: 1, x: 0.3, y: 0.3, w: 0.2, h: 0.1 };
    const hidden = hide(edited(placedDraft([A4], 2), adjusted('s0', droppedAt(wanted))), true);
    expect(marksIn(hide(hidden, false))[0].box).toEqual(wanted);
    const [first, second] = marksIn(hide(edited(hidden, adjusted('s1', droppedAt(wanted))), false));
    expect([hasMoved(first), hasMoved(second), second.box]).toEqual([true, false, wanted]);
  });

  test('a page full of earlier signatures still takes what the sender puts on it', () => {
    const full = placedDraft([A4], 1, [{ page: 1, x: 0, y: 0, w: 1, h: 1 }]);
    expect(marksIn(full).map(({ box }) => box)).toEqual([null, null]);
    expect(marksIn(edited(full, adjusted('qr', broughtToPage(1))))[1]).toMatchObject({
      box: { page: 1 },
      hidesContent: true
    });
  });

  test('the most signers that a document may have fit on one A4 page', () => {
    expect(problemsOf(placedDraft([A4], LIMITS.signers), ZONE)).toEqual({});
  });

  const anyAdjustment = fc.oneof(
    fc.tuple(between(-1, 2), between(-1, 2)).map(
      ([x, y]) =>
        ({ box }) =>
          droppedAt({ ...box, x, y })
    ),
    fc.tuple(between(0.2, 1), between(0.1, 1)).map(
      ([w, h]) =>
        ({ kind, box }) =>
          kind === 'signature' ? stretchedTo({ ...box, w, h }) : nudgedBy(0, 0)
    ),
    fc.constantFrom([0.02, 0], [-0.02, 0], [0, 0.02], [0, -0.02]).map(
      ([x, y]) =>
        () =>
          nudgedBy(x, y)
    ),
    between(0.1, 5).map(
      factor =>
        ({ kind }) =>
          kind === 'signature' ? scaledBy(factor) : nudgedBy(0, 0)
    ),
    fc.integer({ min: 1, max: 3 }).map(page => () => broughtToPage(page))
  );

  test('no series of edits leaves a mark off its page, on another mark or, unsaid, on an earlier signature', () => {
    const earlier = { page: 1, x: 0.1, y: 0.8, w: 0.3, h: 0.1 };
    const edits = fc.array(fc.tuple(fc.nat(), anyAdjustment), { maxLength: 25 });
    check(
      fc.property(
        anyPages,
        fc.integer({ min: 1, max: 6 }),
        edits,
        anyPages,
        (pages, signers, steps, otherPages) => {
          const faultsOf = (draft, sizes) =>
            findLayoutProblems({ signers: marksIn(draft), stamps: [] }, sizes);
          let draft = edited(placedDraft(pages, signers, [earlier]), each =>
            withStampCount(each, 2)
          );
          for (const [pick, adjustment] of steps) {
            const mark = marksIn(draft)[pick % marksIn(draft).length];
            draft = edited(draft, adjusted(mark.id, adjustment(mark)));
            expect(faultsOf(draft, pages)).toEqual([]);
          }
          expect(
            marksIn(draft).filter(mark => overlaps(mark.box, earlier) && !mark.hidesContent)
          ).toEqual([]);

          const carried = edited(draft, each => withFileReplaced(each, fileOf(otherPages)));
          expect(faultsOf(carried, otherPages)).toEqual([]);
          marksIn(draft).forEach(({ by, box }, n) => {
            const now = marksIn(carried)[n];
            if (by === 'sender' && now.box.page !== box.page) expect(hasMoved(now)).toBe(true);
          });
        }
      )
    );
  });

  test('a box dropped on a free place stays exactly there, and the arrows reach every corner', () => {
    check(
      fc.property(
        anyPage,
        fc.boolean(),
        fc.boolean(),
        between(0, 1),
        (page, right, bottom, share) => {
          let draft = placedDraft([page], 0);
          const { box } = marksIn(draft)[0];
          const wanted = { ...box, x: share * (1 - box.w), y: (1 - share) * (1 - box.h) };
          draft = edited(draft, adjusted('qr', droppedAt(wanted)));
          expect(marksIn(draft)[0].box).toEqual(wanted);
          for (let presses = 0; presses < 10; presses += 1) {
            draft = edited(draft, adjusted('qr', nudgedBy(right ? 0.11 : -0.11, 0)));
            draft = edited(draft, adjusted('qr', nudgedBy(0, bottom ? 0.11 : -0.11)));
          }
          expect(marksIn(draft)[0].box).toMatchObject({
            x: right ? 1 - box.w : 0,
            y: bottom ? 1 - box.h : 0
          });
        }
      )
    );
  });

  test('at any zoom, a box in any part of the page can be brought into the window', () => {
    const stage = { room: { width: 320, height: 280 }, fit: { width: 292, height: 206 } };
    check(
      fc.property(
        between(1, 4),
        between(0, 0.8),
        between(0, 0.9),
        between(0, 320),
        (zoom, x, y, focus) => {
          const box = { page: 1, x, y, w: 0.2, h: 0.1 };
          const zoomed = zoomedAbout({ x: 14, y: 37, zoom: 1 }, zoom, focus, focus, stage);
          const { left, top, width, height } = onScreen(
            box,
            revealing(box, zoomed, stage),
            stage.fit
          );
          expect(Math.min(left, top, 320 - left - width, 280 - top - height)).toBeGreaterThan(13);
        }
      )
    );
  });
});

describe('a file’s own signer', () => {
  function lotNaming(...named) {
    const people = [person('boss', 'Budi'), person('twin', 'BUDI'), person('ani'), person('eko')];
    const draft = withSeat(withPeople(blankDraft('a', {}), people), 'boss');
    return named.reduce(
      (lot, ids, n) => withFileAdded(lot, `d${n}`, { ...fileOf([A4]), named: ids }),
      draft
    );
  }

  test.each([
    [['boss', 'ani'], ['ani']],
    [['boss'], undefined],
    [['boss', 'ani', 'eko'], undefined],
    [['boss', 'twin'], undefined],
    [undefined, undefined]
  ])('in a block that names %j is %j', (named, own) => {
    const lot = lotNaming(named, ['eko']);
    expect(ownSignersOf(lot.documents[0], lot)).toEqual(own);
    expect('documents' in problemsOf(arranged(lot), ZONE)).toBe(!own);
  });

  test('is not a witness whom most files name, but may be someone with two of them', () => {
    const ownOf = lot => lot.documents.map(each => ownSignersOf(each, lot)?.[0]);
    expect(ownOf(lotNaming(['boss', 'eko'], ['boss', 'eko']))).toEqual([undefined, undefined]);
    expect(ownOf(lotNaming(['ani'], ['ani'], ['eko'], ['eko']))).toEqual([
      'ani',
      'ani',
      'eko',
      'eko'
    ]);
  });

  test('stays on the last file of a lot, and does not get the files that are added after it', () => {
    const last = withoutDocument(lotNaming(['boss', 'ani'], ['boss', 'eko']), 'd1');
    expect(last.seats.map(({ id }) => id)).toEqual(['boss', 'ani']);
    const again = withFileAdded(last, 'd2', { ...fileOf([A4]), named: ['boss', 'eko'] });
    expect(again.documents.map(each => signersOf(each, again).map(({ id }) => id))).toEqual([
      ['boss', 'ani'],
      ['boss', 'eko']
    ]);
  });
});

test('format 1’s unanswered send keeps its key, and its untouched QR is left to the server', () => {
  const qr = { page: 1, x: 1 - 82 / 595, y: 1 - 82 / 842, w: 64 / 595, h: 64 / 842 };
  const stamp = { page: 1, x: 0.4, y: 0.4 };
  const sent = {
    title: 'A',
    order: 'serial',
    signers: [],
    stamps: [stamp],
    qr,
    copyRecipients: []
  };
  const old = {
    ...sent,
    id: 'a',
    file: fileOf([A4]),
    stamps: [{ ...stamp, w: 0.14, h: 0.1 }],
    sendKey: 'key',
    unanswered: JSON.stringify(['drafts/a', sent])
  };
  const isAsSent = draft =>
    draft.documents[0].unanswered === fingerprintOf(draft.documents[0], draft);
  const draft = upgraded(old);
  expect(sendKeyOf(draft.documents[0])).toBe('key');
  expect(layoutOf(draft.documents[0], draft)).toEqual({
    signers: [],
    stamps: [stamp],
    qr: undefined
  });
  expect([draft, upgraded({ ...old, title: 'B' })].map(isAsSent)).toEqual([true, false]);
});

describe('copy recipients', () => {
  test.each([
    [' A@X.co.id ', ['a@x.co.id'], []],
    ['a@x.id,b@x.id;\nc@x.id\td@x.id', ['a@x.id', 'b@x.id', 'c@x.id', 'd@x.id'], []],
    [
      'a@x.id "Santoso, Budi" <b@x.id>; Ani Wijaya, S.H. <c@x.id>',
      ['a@x.id', 'b@x.id', 'c@x.id'],
      []
    ],
    ["mailto:a@x.id ('b@x.id'), o'neil@x.id.", ['a@x.id', 'b@x.id', "o'neil@x.id"], []],
    ['\u200ea@x.id\u200b', ['a@x.id'], []],
    ['budi santoso@x.id tax@ legal', ['santoso@x.id'], ['budi', 'tax@', 'legal']]
  ])('%j is read', (typed, addresses, unread) => {
    expect(readAddresses(typed)).toEqual({ addresses, unread });
  });

  test.each([
    'budi@pt-maju.co. id',
    'dewi. lestari@pt-maju.co.id',
    'john,doe@gmail.com',
    'budi@pt-maju.co. id, Ani <ani@x.id>',
    'budi@pt-maju.co,id; Ani <ani@x.id>'
  ])('%j adds nobody', typedRecipients => {
    const draft = { ...blankDraft('a', {}), typedRecipients };
    expect(withTypedRecipients(draft)).toBe(draft);
  });

  test('repeats are merged, and addresses past the limit stay in the field', () => {
    const many = Array.from({ length: LIMITS.copyRecipients + 1 }, (_, n) => `p${n}@x.id`);
    const draft = {
      ...blankDraft('a', {}),
      copyRecipients: ['p0@x.id'],
      typedRecipients: many.join(' ')
    };
    expect(withTypedRecipients(draft)).toMatchObject({
      copyRecipients: many.slice(0, -1),
      typedRecipients: many.at(-1)
    });
  });
});
