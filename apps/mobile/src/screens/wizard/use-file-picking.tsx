import { errorMessage } from '@esign/domain';
import { useMutation } from '@tanstack/react-query';
import { Notice } from '@/components';
import { haptics } from '@/device/haptics';
import { pickPdfs } from '@/device/pdf-picker';
import { randomUUID } from '@/device/random';
import { useLanguage, useStrings } from '@/lang';
import type { PickedFile } from '@/types/picked-file';
import { MAX_FILES, withDocumentChanged, type DraftDocument, type DraftFile } from './drafts/draft';
import { forgetFile } from './drafts/draft-store';
import { withFileAdded, withFileReplaced, withoutDocument } from './file-edits';
import { isAmong, takeIn } from './file-intake';
import type { Wizard } from './use-wizard';

export type FilePicking = ReturnType<typeof useFilePicking>;

/** Adds files to the draft, replaces one or removes one, and says which were left out and why. */
export function useFilePicking({ draft, current, edit }: Wizard) {
  const t = useStrings().wizard.file;
  const language = useLanguage();

  /** Returns the kept file, or the reason for leaving it out. */
  async function take({ name, read }: PickedFile, others: DraftFile[]) {
    if (others.length >= MAX_FILES) return t.tooMany(MAX_FILES);
    const bytes = await read();
    if (bytes && (await isAmong(others, name, bytes))) return t.repeated;
    const file = await takeIn(name, bytes, draft.id);
    return typeof file === 'string' ? errorMessage(file, language) : file;
  }

  async function takeAll(picked: PickedFile[], replacedId: string | undefined) {
    const others = draft.documents.flatMap(({ id, file }) => (id === replacedId ? [] : file));
    const taken: DraftFile[] = [];
    const namesByReason = new Map<string, string[]>();
    for (const each of picked) {
      const result = await take(each, [...others, ...taken]).catch(() => t.unreadable);
      if (typeof result !== 'string') taken.push(result);
      else namesByReason.set(result, [...(namesByReason.get(result) ?? []), each.name]);
    }
    if (namesByReason.size > 0) haptics.fail();

    const [first] = taken;
    const replaced = first && current().documents.find(({ id }) => id === replacedId);
    if (replaced) {
      edit(now => withDocumentChanged(now, replacedId, each => withFileReplaced(each, first)));
      await forgetFile(replaced.file);
    } else {
      edit(now => taken.reduce((grown, file) => withFileAdded(grown, randomUUID(), file), now));
    }
    return [...namesByReason];
  }

  const { mutate, isPending, isError, data } = useMutation({
    mutationFn: (replacedId: string | undefined) =>
      pickPdfs(replacedId === undefined, picked => takeAll(picked, replacedId))
  });
  const leftOut = isError ? [[t.unreadable, []] as const] : (data ?? []);

  return {
    busy: isPending,
    add: () => mutate(undefined),
    replace: ({ id }: DraftDocument) => mutate(id),
    remove({ id, file }: DraftDocument) {
      edit(now => withoutDocument(now, id));
      void forgetFile(file);
    },
    notices:
      leftOut.length > 0 &&
      leftOut.map(([reason, names]) => (
        <Notice key={reason} tone="bad" title={names.join(', ')} message={reason} />
      ))
  };
}
