import type { DocumentDetail } from '@esign/domain';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { ApiFailure, refreshCompanyData, refusalOf, useCompanyQuery } from '@/api';
import { adoptDocument, refreshDocuments } from '@/api/documents';
import { findSentDocument, sendDocument } from '@/api/send-document';
import { createStore } from '@/api/store';
import { useCompany } from '@/contexts/CompanyContext';
import { haptics } from '@/device/haptics';
import type { DraftEditor } from './drafts/use-draft-editor';
import { expiryDayOf, fingerprintOf, requestOf, type Problems } from './request';

const ASK_AGAIN_MS = 10_000;
/** Stands for a try that the server knows of and this draft does not. */
const UNKNOWN_TRY = 'unknown';

/** After silence or a server's own fault, the document may have been made all the same. */
const madeNothing = (error: unknown) =>
  !(error instanceof ApiFailure) || (error.status ?? 500) < 500 || error.code === 'storage_full';

export type Sending = ReturnType<typeof useSending>;

/** Sends the draft, and finds out what became of any try that got no answer, after a restart too. */
export function useSending(
  { draft, edit, discard, whenSaved }: DraftEditor,
  onRefused: (fields: Problems) => void
) {
  const { timeZone } = useCompany();
  const [progress] = useState(() => createStore(0));
  const [isSending, setSending] = useState(false);
  const [error, setError] = useState<unknown>();
  const transfer = useRef<AbortController>(undefined);

  const { data: found } = useCompanyQuery(
    ['sent-draft', draft.sendKey],
    signal => findSentDocument(draft.sendKey, signal),
    {
      enabled: draft.unanswered !== null && !isSending,
      refetchInterval: ({ state }) => (state.data ? false : ASK_AGAIN_MS),
      gcTime: 0
    }
  );
  const wasEditedSince = Boolean(found) && draft.unanswered !== fingerprintOf(draft, timeZone);

  const { mutate: conclude, data: sentId } = useMutation({
    async mutationFn(document: DocumentDetail) {
      // A draft that cannot be deleted is harmless: sending it again finds this same document.
      await discard().catch(() => undefined);
      await adoptDocument(document);
      void refreshDocuments();
      return document.id;
    }
  });

  useEffect(() => {
    if (found && !wasEditedSince) conclude(found);
  }, [found, wasEditedSince, conclude]);

  // As an effect, so that a send that ends after the user has left takes them nowhere.
  useEffect(() => {
    if (!sentId) return;
    haptics.succeed();
    router.replace(`/documents/${sentId}`);
  }, [sentId]);

  async function send() {
    if (transfer.current || !draft.file) return;
    transfer.current = new AbortController();
    progress.set(0);
    setError(undefined);
    setSending(true);
    const { unanswered: earlierTry } = draft;
    const dated = { ...draft, expiryDay: expiryDayOf(draft, timeZone) };
    edit(() => ({ ...dated, unanswered: earlierTry ?? fingerprintOf(dated, timeZone) }));
    try {
      await whenSaved();
      const { signal } = transfer.current;
      const data = requestOf(dated, timeZone);
      conclude(
        await sendDocument({
          key: draft.sendKey,
          data,
          file: draft.file.key,
          signal,
          onProgress: progress.set
        })
      );
    } catch (failure) {
      handleFailure(failure, earlierTry);
      transfer.current = undefined;
      setSending(false);
    }
  }

  function handleFailure(failure: unknown, earlierTry: string | null) {
    if (refusalOf(failure, 'idempotency_key_reused')) {
      edit(current => ({ ...current, unanswered: UNKNOWN_TRY }));
      return;
    }
    // With no answer, or after Stop, all that can be said is that the outcome is unknown.
    if (failure instanceof ApiFailure && failure.kind !== 'refused') return;
    haptics.fail();
    if (madeNothing(failure)) edit(current => ({ ...current, unanswered: earlierTry }));
    if (refusalOf(failure, 'stamp_quota_exceeded')) void refreshCompanyData('stamp-quota');
    const fields = refusalOf(failure)?.fields;
    if (fields) onRefused(fields);
    else setError(failure);
  }

  return {
    send,
    stop: () => transfer.current?.abort(),
    isSending,
    progress,
    error,
    forgetError: () => setError(undefined),
    /** Set when an earlier try arrived after all, and the draft has changed since. */
    superseded:
      found && wasEditedSince
        ? {
            open: () => conclude(found),
            keepChanges: () =>
              edit(current => ({ ...current, sendKey: randomUUID(), unanswered: null }))
          }
        : undefined
  };
}
