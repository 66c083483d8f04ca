import { replaceEqualDeep } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';
import { arranged } from '../placement/arrange';
import type { Draft } from './draft';
import { deleteDraft, saveDraft } from './draft-store';

export type DraftEditor = ReturnType<typeof useDraftEditor>;

/** Holds the open draft, and writes each change through to the device while it has a file. */
export function useDraftEditor(opened: Draft) {
  const [draft, setDraft] = useState(opened);
  const [isSaved, setSaved] = useState(true);
  const latest = useRef(opened);
  const discarded = useRef(false);
  const saving = useRef(Promise.resolve());

  /** Returns the draft as it now is. */
  const edit = useCallback((change: (draft: Draft) => Draft) => {
    const changed = change(latest.current);
    if (changed === latest.current || discarded.current) return latest.current;
    latest.current = replaceEqualDeep(latest.current, {
      ...arranged(changed),
      savedAt: new Date().toISOString()
    });
    setDraft(latest.current);
    saving.current = (changed.documents.length > 0 ? saveDraft : deleteDraft)(latest.current).then(
      () => setSaved(true),
      () => setSaved(false)
    );
    return latest.current;
  }, []);

  const discard = useCallback(async () => {
    discarded.current = true;
    await saving.current;
    await deleteDraft(latest.current);
  }, []);

  return {
    draft,
    /** The draft as it is now, for work that outlasts a render. */
    current: useCallback(() => latest.current, []),
    isSaved,
    edit,
    discard,
    whenSaved: () => saving.current
  };
}
