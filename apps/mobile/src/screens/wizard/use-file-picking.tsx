import { errorMessage } from '@esign/domain';
import { useMutation } from '@tanstack/react-query';
import { Notice } from '@/components';
import { haptics } from '@/device/haptics';
import { pickPdfs } from '@/device/pdf-picker';
import { randomUUID } from '@/device/random';
import { useLanguage, useStrings } from '@/lang';
import type { PickedFile } from '@/types/picked-file';
import { MAX_FILES, withDocumentChanged, type DraftDocument } from './drafts/draft';
import { forgetFile } from './drafts/draft-store';
import { withFileAdded, withFileReplaced, withoutDocument } from './file-edits';
import { takeIn } from './file-intake';
import type { Wizard } from './use-wizard';

export type FilePicking = ReturnType<typeof useFilePicking>;

/** Adds files to the draft, replaces one or removes one, and says which were left out and why. */
export function useFilePicking({ draft, current, edit }: Wizard) {
  const t = useStrings().wizard.file;
  const language = useLanguage();
  const fileOf = (id?: string) => current().documents.find(each => each.id === id)?.file;

  /** Returns the reason if it is left out. */
  async function take({ name, read }: PickedFile, replacedId?: string) {
    const others = current().documents.filter(({ id }) => id !== replacedId);
    if (others.length >= MAX_FILES) return t.tooMany(MAX_FILES);
    const bytes = await read();
    if (others.some(({ file }) => file.name === name && file.size === bytes?.length))
      return t.repeated;
    const file = await takeIn(name, bytes, draft.id);
    if (typeof file === 'string') return errorMessage(file, language);

    const replaced = fileOf(replacedId);
    if (!replaced) return void edit(now => withFileAdded(now, randomUUID(), file));
    edit(now => withDocumentChanged(now, replacedId, each => withFileReplaced(each, file)));
    return void (await forgetFile(replaced));
  }

  const { mutate, isPending, isError, data } = useMutation({
    mutationFn: (replacedId: string | undefined) =>
      pickPdfs(replacedId === undefined, async picked => {
        const namesByReason = new Map<string, string[]>();
        for (const file of picked) {
          const reason = await take(file, replacedId).catch(() => t.unreadable);
          if (reason) namesByReason.set(reason, [...(namesByReason.get(reason) ?? []), file.name]);
        }
        if (namesByReason.size > 0) haptics.fail();
        return [...namesByReason];
      })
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
