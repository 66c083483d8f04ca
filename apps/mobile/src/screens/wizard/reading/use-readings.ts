import type { Places } from '@esign/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { isOffline, refusalOf } from '@/api';
import { fetchPlaces, fetchUpload } from '@/api/send-document';
import {
  documentInHand,
  isLot,
  unsentOf,
  withDocumentChanged,
  type Draft,
  type DraftDocument,
  type DraftFile
} from '../drafts/draft';
import type { DraftEditor } from '../drafts/use-draft-editor';
import { withFileFacts } from '../file-edits';
import { choicesOf, layoutOf, withPlaces } from '../placement/server-places';
import { signersOf } from '../signer-edits';
import { useErrand, type Errand } from './use-errand';
import { withUploadRead } from './use-handover';

interface Answer {
  question: string;
  places?: Places;
  error?: unknown;
}

const uploadsOf = (draft: Draft) => draft.documents.flatMap(({ file }) => file.uploadId ?? []);

const questionOf = (document: DraftDocument, draft: Draft) =>
  `${document.file.uploadId} ${choicesOf(document, draft)}`;

/** Keeps asking the server about the files that it holds: whom they name, and where marks belong. */
export function useReadings({ draft, current: latest, edit }: DraftEditor, isSending: boolean) {
  const [toReread, setToReread] = useState<string[]>([]);
  const rereadNames = useCallback(() => setToReread(uploadsOf(latest())), [latest]);
  // People may have been registered since the wizard was last in front.
  useFocusEffect(rereadNames);
  const [answers, setAnswers] = useState<Partial<Record<string, Answer>>>({});
  const [outages, setOutages] = useState(0);

  function answerTo(document: DraftDocument) {
    const answer = answers[document.id];
    return answer?.question === questionOf(document, draft) ? answer : undefined;
  }

  function errandFor(document: DraftDocument): Errand | undefined {
    const { id, file } = document;
    const { uploadId } = file;
    if (!uploadId || file.refusal || document.unanswered !== null) return undefined;

    const errand = (
      name: string,
      ask: Errand['run'],
      giveUp: (error: unknown) => void
    ): Errand => ({
      name: `${name} ${outages}`,
      run: signal =>
        ask(signal).catch((error: unknown) => {
          if (signal.aborted) return;
          if (isOffline(error)) setOutages(count => count + 1);
          else if (!refusalOf(error, 'upload_not_held')) giveUp(error);
          else edit(current => withFileFacts(current, file.key, { uploadId: undefined }));
        })
    });

    if (toReread.includes(uploadId)) {
      const strikeOff = () => setToReread(ids => ids.filter(other => other !== uploadId));
      const reread = async (signal: AbortSignal) => {
        const held = await fetchUpload(uploadId, signal);
        edit(current => withUploadRead(current, file.key, held));
        strikeOff();
      };
      return errand(uploadId, reread, strikeOff);
    }

    // While a lot's signers are being chosen, each tick would outdate every answer.
    const isEarly = isLot(draft) && !draft.opened && ['file', 'signers'].includes(draft.step);
    if (isEarly || answerTo(document) || signersOf(document, draft).length === 0) return undefined;
    const question = questionOf(document, draft);
    const note = (answer: Omit<Answer, 'question'>) =>
      setAnswers(earlier => ({ ...earlier, [id]: { question, ...answer } }));
    const place = async (signal: AbortSignal) => {
      const places = await fetchPlaces(uploadId, layoutOf(document, draft), signal);
      edit(current =>
        withDocumentChanged(current, id, now =>
          questionOf(now, current) === question ? withPlaces(places)(now, current) : now
        )
      );
      note({ places });
    };
    return errand(question, place, error => note({ error }));
  }

  const inHand = documentInHand(draft);
  const isRereading = ({ uploadId = '' }: DraftFile) => toReread.includes(uploadId);
  // Send waits for the names, but not for the places.
  const rankOf = (each: DraftDocument) => (each === inHand ? 0 : isRereading(each.file) ? 1 : 2);
  const queue = isSending ? [] : unsentOf(draft).sort((a, b) => rankOf(a) - rankOf(b));
  useErrand(queue.reduce<Errand | undefined>((first, each) => first ?? errandFor(each), undefined));

  return {
    /** The server's answer about a document as it now is, once there is one. */
    answerTo,
    isRereading,
    /** Where the server last said that each signer's initials go. */
    initialsOf: ({ id }: DraftDocument) => answers[id]?.places?.signers ?? [],
    /** For when someone has been added to the company's signers. */
    rereadNames
  };
}
