import { LIMITS } from '@esign/domain';
import { useState } from 'react';
import { useStrings } from '@/lang';
import type { BulkDocument } from '@/screens/bulk-sign/selection';
import { Lesson } from '../Lesson';
import { usePractice } from '../practice/PracticeContext';
import { PracticeList, usePracticeTicks } from '../practice/PracticeList';
import type { Cue } from '../use-coaching';

/** Enough for the later pages to show a signature and both kinds of failure. */
const ENOUGH = 3;

export function SelectPage() {
  const { select: t, backToList } = useStrings().tutorial;
  const { documents, rehearsal } = usePractice();
  const [remark, setRemark] = useState<string | null>(null);
  const [previewed, setPreviewed] = useState<BulkDocument | null>(null);
  const ticks = usePracticeTicks(rehearsal.ticked, false, document =>
    setRemark(document?.nextSigner ? t.notYourTurn(document.nextSigner) : null)
  );
  const count = ticks.selection.size;

  function preview(document: BulkDocument | null) {
    setRemark(null);
    setPreviewed(document);
  }

  function cue(): Cue | null {
    if (count >= ENOUGH) return null;
    if (previewed) return { on: 'closePreview', hint: backToList, perform: () => preview(null) };
    return { on: 'selectAll', hint: count > 0 ? t.more : t.hint, perform: ticks.selectAll };
  }

  return (
    <Lesson
      title={t.title}
      instruction={t.instruction}
      scene={previewed?.id}
      cue={cue()}
      outcome={count >= ENOUGH ? t.outcome(count) : null}
      remark={remark}
    >
      <PracticeList
        {...ticks}
        documents={documents}
        footnote={t.limit(LIMITS.bulkDocuments)}
        previewed={previewed}
        onPreview={preview}
      />
    </Lesson>
  );
}
