import type { DocumentDetail } from '@esign/domain';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { isOffline, refusalOf, useCompanyQuery } from '@/api';
import { adoptDocument, refreshDocuments } from '@/api/documents';
import { fileRefusalOf, withdrawSend } from '@/api/send-document';
import { useCompany } from '@/contexts/CompanyContext';
import { haptics } from '@/device/haptics';
import { isLot, unsentOf, withDocumentChanged, type DraftDocument } from '../drafts/draft';
import type { DraftEditor } from '../drafts/use-draft-editor';
import { useHandover, withFileRefused } from '../reading/use-handover';
import { expiryDayOf, fingerprintOf, requestOf, sendKeyOf } from '../request';
import { madeNothing, sendFile } from './send-one';

const ASK_AGAIN_MS = 10_000;
/** Stands for a try that the server knows of and this draft does not. */
const UNKNOWN_TRY = 'unknown';
export const STOPPED = 'stopped';

/** A document that was made although its sender had pressed Stop, or has changed it since. */
interface Surprise {
  kind: 'tooLate' | 'changedSince';
  of: DraftDocument;
  sent: DocumentDetail;
}

/** Sends the draft's documents in turn, and has the server settle any try that got no answer. */
export function useSending(
  editor: DraftEditor,
  onRefused: (fields: Record<string, string>) => void
) {
  const { draft, current, edit, discard, whenSaved } = editor;
  const { timeZone } = useCompany();
  /** The document that is being sent. */
  const [turn, setTurn] = useState<string>();
  const [failures, setFailures] = useState<Partial<Record<string, unknown>>>({});
  const [surprise, setSurprise] = useState<Surprise>();
  const run = useRef<AbortController>(undefined);
  const stoppedKey = useRef<string>(undefined);
  const isSending = turn !== undefined;
  const handover = useHandover(editor, isSending);

  const unsentNow = (id: string) => unsentOf(current()).find(each => each.id === id);
  const note = (id: string, facts: Partial<DraftDocument>) =>
    edit(now => withDocumentChanged(now, id, document => ({ ...document, ...facts })));
  const renewKey = ({ id, voidTries }: DraftDocument) =>
    note(id, { unanswered: null, voidTries: voidTries + 1 });

  async function noteSent(id: string, sent: DocumentDetail) {
    await adoptDocument(sent);
    note(id, { unanswered: null, sentId: sent.id });
  }

  /** Gets the server's last word on an unanswered try. True if it made a document. */
  async function settle(tried: DraftDocument) {
    const key = sendKeyOf(tried);
    const sent = await withdrawSend(key);
    const now = unsentNow(tried.id);
    if (now && sendKeyOf(now) === key) {
      if (!sent) renewKey(now);
      else if (now.unanswered !== fingerprintOf(now, current()))
        setSurprise({ kind: 'changedSince', of: now, sent });
      else if (stoppedKey.current === key) setSurprise({ kind: 'tooLate', of: now, sent });
      else await noteSent(now.id, sent);
    }
    return sent !== null;
  }

  const inDoubt = draft.documents.find(({ unanswered }) => unanswered !== null);
  useCompanyQuery(
    ['unanswered-send', inDoubt && sendKeyOf(inDoubt)],
    async () => (inDoubt ? settle(inDoubt) : false),
    {
      enabled: inDoubt !== undefined && !isSending && !surprise,
      refetchInterval: ASK_AGAIN_MS,
      gcTime: 0
    }
  );

  async function sendOne(id: string, signal: AbortSignal) {
    const before = unsentNow(id);
    if (!before || (before.unanswered !== null && (await settle(before)))) return;
    const stop = new Promise(resolve => signal.addEventListener('abort', resolve));
    if (!signal.aborted) await Promise.race([handover.transferOf(before.file), stop]);
    if (signal.aborted) throw new Error(STOPPED);

    const document = unsentNow(id);
    if (!document || document.file.refusal) return;
    const [key, data] = [sendKeyOf(document), requestOf(document, current(), timeZone)];
    note(id, { unanswered: fingerprintOf(document, current()) });
    try {
      await whenSaved();
      const onProgress = handover.progress.set;
      await noteSent(id, await sendFile(document.file, { key, data, signal, onProgress }));
    } catch (error) {
      if (signal.aborted) stoppedKey.current = key;
      if (madeNothing(error)) note(id, { unanswered: null });
      if (refusalOf(error, 'idempotency_key_reused')) note(id, { unanswered: UNKNOWN_TRY });
      const [refusal, fields] = [fileRefusalOf(error), refusalOf(error)?.fields];
      if (refusal) edit(now => withFileRefused(now, document.file.key, refusal));
      else if (fields && !isLot(current())) onRefused(fields);
      else throw error;
    }
  }

  /** One failure does not stop the rest, but a lost connection does. */
  async function send(ids = unsentOf(current()).map(({ id }) => id)) {
    if (run.current) return;
    const { signal } = (run.current = new AbortController());
    const markRun = (state: 'going' | 'ended') =>
      edit(now => ({
        ...now,
        expiryDay: expiryDayOf(now, timeZone),
        run: isLot(now) ? state : null
      }));
    markRun('going');
    for (const id of ids) {
      const fail = (failure: unknown) => setFailures(earlier => ({ ...earlier, [id]: failure }));
      setTurn(id);
      fail(undefined);
      try {
        await sendOne(id, signal);
      } catch (error) {
        fail(signal.aborted ? STOPPED : error);
        if (signal.aborted || isOffline(error)) break;
        haptics.fail();
      }
    }
    // A wizard that has been closed writes no more: the draft may be open in another by now.
    if (!run.current) return;
    run.current = undefined;
    markRun('ended');
    setTurn(undefined);
    void refreshDocuments();
  }

  useEffect(
    () => () => {
      run.current?.abort();
      run.current = undefined;
    },
    []
  );

  const isDone = draft.documents.length > 0 && unsentOf(draft).length === 0;
  const onlyId = isLot(draft) ? null : draft.documents[0]?.sentId;
  useEffect(() => {
    if (!isDone) return;
    haptics.succeed();
    // A draft that cannot be deleted is harmless: it knows that it was sent.
    discard().catch(() => undefined);
    if (onlyId) router.replace(`/documents/${onlyId}`);
  }, [isDone, onlyId, discard]);

  return {
    send,
    stop: () => run.current?.abort(),
    isSending,
    isDone,
    turn,
    handover,
    /** Why each document's last try failed: an error, or `STOPPED`. */
    failures,
    forgetFailures: () => setFailures({}),
    surprise: surprise && {
      kind: surprise.kind,
      title: surprise.sent.title,
      accept: () => void noteSent(surprise.of.id, surprise.sent).then(() => setSurprise(undefined)),
      keepChanges() {
        renewKey(surprise.of);
        setFailures({});
        setSurprise(undefined);
      }
    }
  };
}
