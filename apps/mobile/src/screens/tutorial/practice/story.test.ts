import fc from 'fast-check';
import * as en from '@/lang/en';
import * as id from '@/lang/id';
import { SAMPLES } from './documents';
import { after, FRESH_REHEARSAL, PAGES } from './rehearsal';
import { storyOf } from './story';

const WRONG = 'furniture';
const anyDocument = fc.constantFrom(WRONG, WRONG, ...SAMPLES.map(sample => sample.id));
const gestures = fc.record({
  turn: fc.constantFrom(0, 0, 0, 1, 1, -1),
  control: fc.nat(7),
  id: anyDocument
});

const storyAt = (rehearsal, page: number, strings = en) =>
  storyOf(after(rehearsal, { type: 'arrive', page }), strings, 'en');
const having = (rows, ...steps: string[]) =>
  rows.filter(({ item }) => steps.includes(item.step)).map(({ document }) => document.id);

/** What can be done on a page, as it stands. */
function movesOn(page: number, rehearsal, documentId: string) {
  const toggle = { type: 'toggle', id: documentId, inReview: PAGES[page] === 'review' };
  const open = { type: 'open', id: documentId };
  const { rows, tally } = storyOf(rehearsal, en, 'en');
  const waiting = [{ type: 'beat' }, ...having(rows, 'dropped').map(() => ({ type: 'retry' }))];
  return [
    [{ type: 'playIntro' }],
    [toggle, toggle, toggle, open, { type: 'selectAll' }, { type: 'clear' }],
    [toggle, toggle, open, { ...open, atTotal: true }],
    [{ type: 'confirm', by: 'code' }],
    tally.running ? waiting : [...waiting, { type: 'replay' }],
    waiting,
    [{ type: 'beat' }]
  ][page];
}

/** Taps only Next from here, and holds what each page says against what the pages before it showed. */
function expectOneStory(rehearsal, did: { pointedItOut: boolean; retried: boolean }) {
  const [review, confirm, watch, recover, ready] = [2, 3, 4, 5, 6].map(page =>
    storyAt(rehearsal, page)
  );
  const ticked = [...review.selection.keys()];
  const holdsWrong = ticked.includes(WRONG);
  expect(ticked).toEqual(
    rehearsal.ticked.length > 0
      ? rehearsal.ticked
      : ['order', 'freight', WRONG, 'lease', 'cleaning']
  );
  if (rehearsal.ticked.length === 0) expect(review.review.instruction).toMatch('we ticked all 5');
  expect(/untick it/.test(review.review.instruction)).toBe(holdsWrong);
  if (review.review.outcome) expect(review.review.outcome).toMatch(`${ticked.length} selected`);

  expect(confirm.batch.map(document => document.id)).toEqual(ticked);
  expect(watch.rows.map(({ document }) => document.id)).toEqual(ticked);
  const failedInView = having(watch.rows, 'dropped', 'refused').length;
  if (watch.watch.outcome)
    expect(watch.watch.outcome).toMatch(
      failedInView ? `${failedInView} not signed` : 'everything is signed'
    );
  else expect(/That one failed/.test(watch.watch.narration)).toBe(failedInView > 0 && !did.retried);

  expect(having(recover.rows, 'dropped')).toHaveLength(did.retried ? 0 : 1);
  expect(/Retry the one/.test(recover.recover.instruction)).toBe(!did.retried);

  const signed = having(ready.rows, 'signed');
  expect(signed).toEqual(expect.arrayContaining(having(watch.rows, 'signed')));
  expect(having(ready.rows, 'refused')).toEqual(
    expect.arrayContaining(having(watch.rows, 'refused'))
  );
  expect(ready.ready.figures.map(([figure]) => figure)).toEqual([
    ticked.length,
    signed.length,
    ticked.length - signed.length
  ]);
  const [onInvoice, onRetry] = ready.ready.lessons.map(({ words }) => words);
  expect(/was signed/.test(onInvoice)).toBe(signed.includes(WRONG));
  expect(/ikut ditandatangani/.test(storyAt(rehearsal, 6, id).ready.lessons[0].words)).toBe(
    signed.includes(WRONG)
  );
  expect(/caught/.test(onInvoice)).toBe(review.review.outcome !== null);
  if (/caught/.test(onInvoice)) expect([did.pointedItOut, holdsWrong]).toEqual([true, false]);
  expect(/Retry mended/.test(onRetry)).toBe(did.retried);
  return [onInvoice, onRetry];
}

test('no order of moves makes the tutorial’s pages disagree', () => {
  const endings = new Set<string>();
  fc.assert(
    fc.property(fc.array(gestures, { minLength: 10, maxLength: 60, size: 'max' }), script => {
      let [page, rehearsal] = [0, FRESH_REHEARSAL];
      const did = { pointedItOut: false, retried: false };
      for (const gesture of script) {
        page = Math.min(PAGES.length - 1, Math.max(0, page + gesture.turn));
        const moves = gesture.turn
          ? [{ type: 'arrive', page }]
          : movesOn(page, rehearsal, gesture.id);
        const move = moves[gesture.control % moves.length];
        if (
          move.id === WRONG &&
          (move.atTotal || (move.inReview && rehearsal.ticked.includes(WRONG)))
        )
          did.pointedItOut = true;
        if (move.type === 'retry' && !storyOf(rehearsal, en, 'en').tally.running)
          did.retried = true;
        rehearsal = after(rehearsal, move);
        if (rehearsal.beats === 0) did.retried = false;
        expectOneStory(rehearsal, did).forEach(words => endings.add(words));
      }
    }),
    { seed: 12, numRuns: 80 }
  );
  // The runs reach each of the four verdicts on the invoice, and both on Retry.
  expect(endings.size).toBe(6);
});
