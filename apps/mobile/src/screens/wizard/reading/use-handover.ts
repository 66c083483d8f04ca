import type { ErrorCode, HeldUpload } from '@esign/domain';
import { useRef, useState } from 'react';
import { isOffline } from '@/api';
import { fileRefusalOf, holdUpload } from '@/api/send-document';
import { createStore } from '@/api/store';
import type { FileKey } from '@/types/files';
import { isLot, unsentOf, type Draft, type DraftFile } from '../drafts/draft';
import type { DraftEditor } from '../drafts/use-draft-editor';
import { withFileFacts } from '../file-edits';
import { withPeople } from '../signer-edits';
import { useErrand } from './use-errand';

/** A file whose upload is cut off this often waits for Send. */
const TRIES = 3;

export function withUploadRead(draft: Draft, key: FileKey, { id, signers }: HeldUpload) {
  const named = signers.map(signer => signer.id);
  return withFileFacts(withPeople(draft, signers), key, { uploadId: id, named });
}

/** Nothing is worth doing to a draft whose only file is refused, so that goes back to step 1. */
export function withFileRefused(draft: Draft, key: FileKey, refusal: ErrorCode): Draft {
  return { ...withFileFacts(draft, key, { refusal }), step: isLot(draft) ? draft.step : 'file' };
}

/** Hands the draft's files to the server, one after another, while the sender carries on. */
export function useHandover({ draft, edit }: DraftEditor, isSending: boolean) {
  const [progress] = useState(() => createStore(0));
  const [failures, setFailures] = useState<
    Partial<Record<FileKey, { tries: number; error: unknown }>>
  >({});
  const [underWay, setUnderWay] = useState<FileKey>();
  const transfer = useRef<{ key: FileKey; done: Promise<void> }>(undefined);

  const triesOf = (key: FileKey) => failures[key]?.tries ?? 0;
  const isDue = ({ key, uploadId, refusal }: DraftFile) =>
    !uploadId && !refusal && triesOf(key) < TRIES;

  async function handOver(key: FileKey, signal: AbortSignal) {
    progress.set(0);
    setUnderWay(key);
    try {
      const held = await holdUpload(key, { signal, onProgress: progress.set });
      edit(current => withUploadRead(current, key, held));
    } catch (error) {
      if (signal.aborted) return;
      const refusal = fileRefusalOf(error);
      const tries = isOffline(error) ? triesOf(key) + 1 : TRIES;
      if (refusal) edit(current => withFileRefused(current, key, refusal));
      else setFailures(earlier => ({ ...earlier, [key]: { tries, error } }));
    } finally {
      setUnderWay(now => (now === key && !signal.aborted ? undefined : now));
    }
  }

  // Send uploads what is still here itself, but waits for a file that is already on its way.
  const key = unsentOf(draft).find(
    ({ file }) => isDue(file) && (!isSending || file.key === underWay)
  )?.file.key;
  useErrand(
    key && {
      name: `${key} ${triesOf(key)}`,
      run: signal => (transfer.current = { key, done: handOver(key, signal) }).done
    }
  );

  return {
    /** Of the file that is being uploaded. */
    progress,
    isDue,
    /** Why the server does not hold a file, which is then uploaded at Send. */
    failureOf: (file: DraftFile) =>
      triesOf(file.key) < TRIES ? undefined : failures[file.key]?.error,
    transferOf: (file: DraftFile) =>
      transfer.current?.key === file.key ? transfer.current.done : undefined
  };
}
