import { errorMessage, type Language } from '@esign/domain';
import type { Strings } from '@/lang';
import { tallyOf, type ItemState } from '@/screens/bulk-sign/item-state';
import { selectionOf, type Reading } from '@/screens/bulk-sign/selection';
import { FIRST_INVOICE, practiceDocuments, WRONG_INVOICE } from './documents';
import { LIKE_THE_FIRST } from './sample-lines';
import { mishapsIn, stepOf, type Rehearsal } from './rehearsal';

/** Enough for the later pages to show a signature and both kinds of failure. */
const ENOUGH = 3;

export const cancellation = (language: Language): ItemState => ({
  step: 'refused',
  code: 'document_cancelled',
  message: errorMessage('document_cancelled', language)
});

/** What the pages show and say about a rehearsal. They count and claim nothing by themselves. */
export function storyOf(
  rehearsal: Rehearsal,
  { tutorial: t, samples }: Strings,
  language: Language
) {
  const { ticked, tickedForThem, opened, sawDifferences, sawWrongInvoice, confirmedBy } = rehearsal;
  const documents = practiceDocuments(samples);
  const batch = documents.filter(({ id }) => ticked.includes(id));
  const rows = batch.map(document => {
    const step = stepOf(rehearsal, document.id);
    const item: ItemState = step === 'refused' ? cancellation(language) : { step };
    return { document, item };
  });
  const tally = tallyOf(rows.map(({ item }) => item));
  const rowOf = (id?: string) => rows.find(({ document }) => document.id === id);
  const mishaps = mishapsIn(ticked);
  const [wrong, dropped, cancelled] = [WRONG_INVOICE, mishaps.dropped, mishaps.cancelled].map(
    rowOf
  );
  const isCaught = sawWrongInvoice && !wrong;
  const awaitsRetry = dropped?.item.step === 'dropped';
  const isRecovered = dropped?.item.step === 'signed';
  const reading: Reading = {
    opened,
    compared: sawDifferences ? LIKE_THE_FIRST.map(id => [id, FIRST_INVOICE]) : []
  };
  const owningUp = (words: string) =>
    tickedForThem ? `${t.tickedForYou(batch.length)} ${words}` : words;

  function wrongInvoice() {
    if (wrong) return wrong.item.step === 'signed' ? t.ready.missed : t.ready.nearlyMissed;
    return isCaught ? t.ready.caught : t.ready.leftOut;
  }

  return {
    documents,
    batch,
    selection: selectionOf(batch),
    reading,
    rows,
    tally,
    select: { outcome: batch.length >= ENOUGH ? t.select.outcome(batch.length) : null },
    review: {
      instruction: owningUp(
        wrong ? t.review.untickIt : isCaught ? t.review.done : t.review.pointAtIt
      ),
      outcome: isCaught ? t.review.outcome(batch.length) : null
    },
    confirm: { instruction: owningUp(confirmedBy ? t.confirm.done : t.confirm.instruction) },
    watch: {
      instruction: confirmedBy ? t.watch.instruction : t.watch.unconfirmed,
      narration: rehearsal.retried
        ? t.recover.retrying
        : tally.failed > 0
          ? t.watch.carryingOn
          : t.watch.running,
      outcome: tally.running ? null : t.watch.outcome(tally.failed)
    },
    recover: {
      dropped,
      cancelled,
      instruction: awaitsRetry ? t.recover.instruction : t.recover.done,
      narration: rehearsal.retried ? t.recover.retrying : null,
      outcome: isRecovered ? t.recover.outcome : null
    },
    ready: {
      figures: [
        [tally.total, t.ready.selected],
        [tally.signed, t.ready.signed],
        [tally.failed, t.ready.failed]
      ] as const,
      lessons: [
        { learnt: isCaught, words: wrongInvoice() },
        { learnt: isRecovered, words: isRecovered ? t.ready.recovered : t.ready.unrecovered }
      ]
    }
  };
}
