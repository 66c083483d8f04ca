import { fieldMessage } from '@esign/domain';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { useCompany, useRoleCheck } from '@/contexts/CompanyContext';
import { useOnline } from '@/contexts/ConnectionContext';
import { haptics } from '@/device/haptics';
import { useLanguage } from '@/lang';
import {
  documentInHand,
  STEPS,
  withDocumentChanged,
  type DocumentChange,
  type Draft,
  type DraftDocument,
  type DraftFile,
  type Step
} from './drafts/draft';
import { useDraftEditor } from './drafts/use-draft-editor';
import { firstStepWith, problemsOf, stepOfField, type Problems } from './problems';
import { useFreshPeople } from './reading/use-fresh-people';
import { useReadings } from './reading/use-readings';
import { withTypedRecipients } from './recipients';
import { useSending } from './sending/use-sending';

export type Wizard = ReturnType<typeof useWizard>;

export interface DocumentProps {
  wizard: Wizard;
  document: DraftDocument;
}

/** A lot whose sending was interrupted carries on by itself this soon. Later, it waits for a tap. */
const RESUMES_WITHIN_MS = 10 * 60_000;

const comesBefore = (a: Step, b: Step) => STEPS.indexOf(a) < STEPS.indexOf(b);

/** The open draft, the way between its steps, and what stands in that way. */
export function useWizard(opened: Draft) {
  const { timeZone } = useCompany();
  const online = useOnline();
  const language = useLanguage();
  const editor = useDraftEditor(opened);
  const { draft, edit: editDraft } = editor;
  // Nobody is told off for a field before they have tried to move past it.
  const [showsProblems, setShowsProblems] = useState(false);
  const [refused, setRefused] = useState<Problems>();

  const sending = useSending(editor, fields => {
    setRefused(fields);
    editDraft(current => ({ ...current, step: firstStepWith(fields) ?? current.step }));
  });
  const { isSending } = sending;
  const readings = useReadings(editor, isSending);
  useFreshPeople(editor);
  useRoleCheck(draft.step);

  const edit = useCallback(
    (change: (draft: Draft) => Draft) => {
      setRefused(undefined);
      return editDraft(current => (isSending ? current : change(current)));
    },
    [editDraft, isSending]
  );

  /** Changes the document in hand. */
  const editDocument = useCallback(
    (change: DocumentChange) =>
      edit(current => withDocumentChanged(current, documentInHand(current)?.id, change)),
    [edit]
  );

  /** Goes to a step, or to an earlier one that is not finished. */
  function goTo(target: Step) {
    if (isSending) return;
    Keyboard.dismiss();
    sending.forgetFailures();
    const { step } = editDraft(current => {
      const typed = withTypedRecipients(current);
      const unfinished = firstStepWith({ ...problemsOf(typed, timeZone), ...refused });
      return {
        ...typed,
        opened: null,
        run: null,
        step: unfinished && comesBefore(unfinished, target) ? unfinished : target
      };
    });
    setShowsProblems(step !== target);
    if (step !== target) haptics.warn();
  }

  /** Sends these documents, or all that are left, unless something is unfinished. */
  function send(ids?: string[]) {
    const unfinished = firstStepWith(problemsOf(editor.current(), timeZone));
    if (!unfinished) return void sending.send(ids);
    haptics.warn();
    goTo(unfinished);
    setShowsProblems(true);
  }

  const resume = useEffectEvent(() => {
    const wasJustCutOff =
      opened.run === 'going' && Date.now() - Date.parse(opened.savedAt) < RESUMES_WITHIN_MS;
    if (wasJustCutOff) void sending.send();
  });
  useEffect(() => resume(), []);

  const own = Object.entries(showsProblems ? problemsOf(draft, timeZone) : {});
  const worded: Problems = {
    ...Object.fromEntries(own.map(([path, key = '']) => [path, fieldMessage(key, language)])),
    ...refused
  };

  const position = STEPS.indexOf(draft.step);
  const [previous, following] = [STEPS[position - 1], STEPS[position + 1]];

  return {
    draft,
    current: editor.current,
    document: documentInHand(draft),
    edit,
    editDocument,
    isSaved: editor.isSaved,
    discard: editor.discard,
    /** This step's problems, in the user's language. */
    problems: Object.fromEntries(
      Object.entries(worded).filter(([path]) => stepOfField(path) === draft.step)
    ),
    showProblems: setShowsProblems,
    goTo,
    back: previous && (() => goTo(previous)),
    next: () => following && goTo(following),
    /** Opens one of several documents on top of the step, or with null returns to the step. */
    open: useCallback(
      (part: Draft['opened']) => void edit(current => ({ ...current, opened: part })),
      [edit]
    ),
    readings,
    /** The server's word on whom the file names is still to come. */
    isBeingRead: (file: DraftFile) =>
      online && (sending.handover.isDue(file) || readings.isRereading(file)),
    send,
    sending
  };
}
