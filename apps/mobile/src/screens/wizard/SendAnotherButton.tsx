import { errorMessage, pdfFileName, type DocumentDetail } from '@esign/domain';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { fetchAsSent } from '@/api/send-document';
import { Button, FailureNotice, Notice } from '@/components';
import { useCan, useCompany } from '@/contexts/CompanyContext';
import { randomUUID } from '@/device/random';
import { useLanguage, useStrings } from '@/lang';
import { anotherLike, sameSpanFromToday } from './drafts/another-like';
import { blankDraft } from './drafts/draft';
import { saveDraft } from './drafts/draft-store';
import { useDraftOwner } from './drafts/use-drafts';
import { takeIn } from './file-intake';

/** Starts a draft with the PDF, people and choices of a document that the user has sent. */
export function SendAnotherButton({ document }: { document: DocumentDetail }) {
  const t = useStrings().wizard;
  const language = useLanguage();
  const owner = useDraftOwner();
  const { timeZone } = useCompany();
  const canSend = useCan('sendDocuments');

  const {
    mutate,
    isPending,
    error,
    data: refusal
  } = useMutation({
    async mutationFn(draftId: string) {
      const [bytes, choices] = await fetchAsSent(document.id);
      const file = await takeIn(pdfFileName(choices.title), bytes, draftId);
      if (typeof file === 'string') return file;
      const blank = {
        ...blankDraft(draftId, owner),
        expiryDay: sameSpanFromToday(document, timeZone)
      };
      await saveDraft(anotherLike(choices, file, blank));
      return null;
    }
  });

  const start = () =>
    mutate(randomUUID(), {
      onSuccess: (refused, draft) =>
        refused ?? router.push({ pathname: '/documents/new', params: { draft } })
    });

  if (!canSend || !document.sentByMe) return null;
  return (
    <>
      <FailureNotice error={error} />
      {refusal && <Notice tone="bad" message={errorMessage(refusal, language)} />}
      <Button
        variant="tinted"
        icon="copy-outline"
        label={t.sendAnother}
        needsConnection
        busy={isPending}
        onPress={start}
      />
    </>
  );
}
