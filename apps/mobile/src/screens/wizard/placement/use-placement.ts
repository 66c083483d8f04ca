import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { haptics } from '@/device/haptics';
import { documentInHand, type DraftFile } from '../drafts/draft';
import { signersOf } from '../signer-edits';
import type { Wizard } from '../use-wizard';
import { adjusted, type Adjustment } from './adjustments';
import { marksOf, pageShown } from './marks';
import { A4 } from './starting-places';
import { useStage } from './use-stage';

export type Placement = ReturnType<typeof usePlacement>;

function stageUseIn({ draft, document }: Wizard) {
  const part = document && (draft.opened?.part ?? draft.step);
  if (part === 'placement') return 'placing';
  return part === 'file' && document?.file.refusal !== 'missing' ? 'preview' : undefined;
}

/** The page on the stage and the marks on it, shared by the stage and the controls under it. */
export function usePlacement(wizard: Wizard) {
  const { draft, document, editDocument } = wizard;
  const use = stageUseIn(wizard);
  const placed = use === 'placing' ? document : undefined;
  const marks = placed ? marksOf(placed, draft) : [];
  const page = placed ? pageShown(placed, marks) : 1;
  const [selectedId, select] = useState<string>();
  const selected = marks.find(mark => mark.id === selectedId);
  const focus = selected?.box?.page === page ? selected.box : undefined;

  // A stage that is out of use keeps its page, so that the view under it stays as it is.
  const [onStage, setOnStage] = useState<{ file: DraftFile; page: number }>();
  if (use && document && (onStage?.file.key !== document.file.key || onStage.page !== page)) {
    setOnStage({ file: document.file, page });
  }
  const pageSize = onStage?.file.pages[onStage.page - 1] ?? A4;
  const camera = useStage(pageSize, focus, use === 'placing');

  const startAfresh = useEffectEvent(() => {
    select(undefined);
    camera.zoomOnFocus(1);
  });
  useEffect(() => () => startAfresh(), [use]);

  // Choosing a mark on the page shifts nothing, because a finger is on it. Choosing its chip does.
  const [reveals, setReveals] = useState(0);
  const first = marks.find(({ box }) => box?.page === page)?.box;
  const reveal = useEffectEvent(() => first && camera.reveal(focus ?? first));
  useEffect(() => void reveal(), [reveals, first, camera.stage]);

  /** Returns where the mark ended up. */
  const adjust = useCallback(
    (id: string, adjustment: Adjustment) => {
      const next = editDocument(adjusted(id, adjustment));
      setReveals(count => count + 1);
      return documentInHand(next)?.places[id]?.box;
    },
    [editDocument, setReveals]
  );

  return {
    use,
    onStage,
    camera,
    page,
    pageSize,
    marks,
    signers: placed ? signersOf(placed, draft) : [],
    initials: placed ? wizard.readings.initialsOf(placed) : [],
    /** The server's word on the marks is still to come. */
    isAsking: Boolean(placed?.file.uploadId && !wizard.readings.answerTo(placed)),
    selected,
    select,
    choose(id: string | undefined) {
      haptics.select();
      select(id);
      setReveals(count => count + 1);
    },
    adjust
  } as const;
}
