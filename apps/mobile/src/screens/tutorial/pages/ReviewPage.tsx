import { useState } from 'react';
import { useStrings } from '@/lang';
import type { BulkDocument } from '@/screens/bulk-sign/selection';
import { Lesson } from '../Lesson';
import { RIGHT_INVOICE, WRONG_INVOICE } from '../practice/documents';
import { usePractice } from '../practice/PracticeContext';
import { PracticeList, usePracticeTicks } from '../practice/PracticeList';
import { ticksInReview } from '../practice/rehearsal';
import type { Cue } from '../use-coaching';

export function ReviewPage() {
  const t = useStrings().tutorial.review;
  const { documents, rehearsal, record } = usePractice();
  const [remark, setRemark] = useState<string | null>(null);
  const [previewed, setPreviewed] = useState<BulkDocument | null>(null);
  const [sawRightInvoice, setSawRightInvoice] = useState(false);

  const ticked = ticksInReview(rehearsal, documents);
  const ticks = usePracticeTicks(ticked, true, document => {
    const wronglyDropped =
      document && document.id !== WRONG_INVOICE && ticked.includes(document.id);
    setRemark(wronglyDropped ? t.nothingWrong : null);
  });
  const signable = documents.filter(({ canSign }) => canSign);
  const caught = rehearsal.sawWrongInvoice && !ticks.selection.has(WRONG_INVOICE);

  function preview(document: BulkDocument | null) {
    setRemark(null);
    setPreviewed(document);
    if (document?.id === RIGHT_INVOICE) setSawRightInvoice(true);
    if (document?.id === WRONG_INVOICE) record({ sawWrongInvoice: true });
  }
  const opening = (id: string) => () =>
    preview(documents.find(document => document.id === id) ?? null);

  function cue(): Cue | null {
    const close = { on: 'closePreview', perform: () => preview(null) } as const;
    if (caught) return previewed?.id === WRONG_INVOICE ? { ...close, hint: t.closeHint } : null;
    if (!previewed) {
      // Pointing at the sound invoice first leaves the other one for the user to find.
      const id = sawRightInvoice || rehearsal.sawWrongInvoice ? WRONG_INVOICE : RIGHT_INVOICE;
      return { on: `preview:${id}`, hint: t.openHint, perform: opening(id) };
    }
    if (previewed.id === RIGHT_INVOICE)
      return { on: 'following', hint: t.addsUp, perform: opening(WRONG_INVOICE) };
    if (previewed.id !== WRONG_INVOICE) return { ...close, hint: t.notAnInvoice };
    return {
      on: 'include',
      hint: t.untickHint,
      slow: true,
      perform: () => ticks.toggle(previewed)
    };
  }

  const next = cue();
  return (
    <Lesson
      title={t.title}
      instruction={t.instruction}
      scene={previewed?.id}
      cue={next}
      narration={caught ? next?.hint : null}
      outcome={next ? null : t.outcome}
      remark={remark}
    >
      <PracticeList
        {...ticks}
        documents={signable}
        previewed={previewed}
        found={caught}
        onPreview={preview}
      />
    </Lesson>
  );
}
