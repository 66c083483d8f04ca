import { findLayoutProblems, LIMITS, overlaps } from '@esign/domain';
import fc from 'fast-check';
import { pageInView, stackPages } from '../reader/page-fit';
import { blankDraft } from './drafts/draft';
import {
  adjusted,
  broughtToPage,
  droppedAt,
  marksOf,
  nudgedBy,
  scaledBy,
  stretchedTo,
  withFile,
  withStamp,
  withStartingPlaces
} from './placement/marks';
import { onScreen, revealing, zoomedAbout } from './placement/viewpoint';
import { readAddresses, withTypedRecipients } from './recipients';
import { problemsOf, requestOf } from './request';
import { withSigner } from './signer-edits';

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

function placedDraft(pages, signers: number, takenAreas = []) {
  let draft = { ...blankDraft('a', {}), title: 'A', file: fileOf(pages, takenAreas) };
  for (let n = 0; n < signers; n += 1) draft = withSigner(draft, { id: `s${n}` });
  return withStartingPlaces(draft);
}

describe('placement', () => {
  test('a simple contract needs no dragging: side by side at the foot of the last page', () => {
    const { signers, qr, stamps } = withStamp(placedDraft([A4, A4], 2), 2);
    const [left, right] = signers.map(signer => signer.box);
    expect([left.page, right.page, stamps[0].page, qr.page]).toEqual([2, 2, 2, 1]);
    expect(left.y).toBe(right.y);
    expect(left.y).toBeGreaterThan(0.75);
    expect([left.x < stamps[0].x, stamps[0].x < right.x]).toEqual([true, true]);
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

  test('no series of edits leaves a mark off its page, on another mark or on an earlier signature', () => {
    const earlier = { page: 1, x: 0.1, y: 0.8, w: 0.3, h: 0.1 };
    const edits = fc.array(fc.tuple(fc.nat(), anyAdjustment), { maxLength: 25 });
    check(
      fc.property(
        anyPages,
        fc.integer({ min: 1, max: 6 }),
        edits,
        anyPages,
        (pages, signers, steps, otherPages) => {
          let draft = withStamp(withStamp(placedDraft(pages, signers, [earlier]), 1), pages.length);
          expect(problemsOf(draft, ZONE)).toEqual({});
          for (const [pick, adjustment] of steps) {
            const mark = marksOf(draft)[pick % marksOf(draft).length];
            draft = adjusted(draft, mark.id, adjustment(mark));
            expect(findLayoutProblems(requestOf(draft, ZONE), pages)).toEqual([]);
          }
          expect(marksOf(draft).filter(({ box }) => overlaps(box, earlier))).toEqual([]);
          expect(problemsOf(withFile(draft, fileOf(otherPages)), ZONE)).toEqual({});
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
          let draft = { ...placedDraft([page], 1), qr: null };
          const { box } = draft.signers[0];
          const wanted = { ...box, x: share * (1 - box.w), y: (1 - share) * (1 - box.h) };
          draft = adjusted(draft, 's0', droppedAt(wanted));
          expect(draft.signers[0].box).toEqual(wanted);
          for (let presses = 0; presses < 10; presses += 1) {
            draft = adjusted(draft, 's0', nudgedBy(right ? 0.11 : -0.11, 0));
            draft = adjusted(draft, 's0', nudgedBy(0, bottom ? 0.11 : -0.11));
          }
          expect(draft.signers[0].box).toMatchObject({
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

test('the page counter names the page that was scrolled to, and the last one at the end', () => {
  check(
    fc.property(fc.array(anyPage, { minLength: 1, maxLength: 30 }), fc.nat(), (pages, pick) => {
      const rows = stackPages(pages, 358, 12);
      const travel = rows.at(-1).offset + rows.at(-1).length - 600;
      const row = rows[pick % rows.length];
      if (row.offset < travel - 1) expect(pageInView(rows, row.offset, 600)).toBe(row.page);
      if (travel > 0) expect(pageInView(rows, travel, 600)).toBe(rows.length);
    })
  );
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
