import { useCallback, useRef, useState } from 'react';
import type { Draft } from './draft';
import { deleteDraft, saveDraft } from './draft-store';

export type DraftEditor = ReturnType<typeof useDraftEditor>;

/** Holds the open draft, and writes each change through to the device once it has a file. */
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
    latest.current = { ...changed, savedAt: new Date().toISOString() };
    setDraft(latest.current);
    if (changed.file) {
      saving.current = saveDraft(latest.current).then(
        () => setSaved(true),
        () => setSaved(false)
      );
    }
    return latest.current;
  }, []);

  const discard = useCallback(async () => {
    await saving.current;
    discarded.current = true;
    await deleteDraft(latest.current.id);
  }, []);

  return { draft, isSaved, edit, discard, whenSaved: () => saving.current };
}
