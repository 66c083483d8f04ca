import { fieldMessage } from '@esign/domain';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { useCompany } from '@/contexts/CompanyContext';
import { haptics } from '@/device/haptics';
import { useLanguage } from '@/lang';
import { STEPS, type Draft, type Step } from './drafts/draft';
import { useDraftEditor } from './drafts/use-draft-editor';
import { withStartingPlaces } from './placement/marks';
import { withTypedRecipients } from './recipients';
import { firstStepWith, problemsOf, stepOfField, type Problems } from './request';
import { useSending } from './use-sending';

export type Wizard = ReturnType<typeof useWizard>;

const comesBefore = (a: Step, b: Step) => STEPS.indexOf(a) < STEPS.indexOf(b);

/** The open draft, the way between its steps, and what stands in that way. */
export function useWizard(opened: Draft) {
  const { timeZone } = useCompany();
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

  const edit = useCallback(
    (change: (draft: Draft) => Draft) => {
      setRefused(undefined);
      return editDraft(current => (isSending ? current : change(current)));
    },
    [editDraft, isSending]
  );

  /** Goes to a step, or to an earlier one that is not finished. */
  function goTo(target: Step) {
    if (isSending) return;
    Keyboard.dismiss();
    sending.forgetError();
    const { step } = editDraft(current => {
      const typed = withTypedRecipients(current);
      const ready = comesBefore(target, 'placement') ? typed : withStartingPlaces(typed);
      const unfinished = firstStepWith({ ...problemsOf(ready, timeZone), ...refused });
      return {
        ...ready,
        step: unfinished && comesBefore(unfinished, target) ? unfinished : target
      };
    });
    setShowsProblems(step !== target);
    if (step !== target) haptics.warn();
  }

  function send() {
    const unfinished = firstStepWith(problemsOf(draft, timeZone));
    if (!unfinished) return void sending.send();
    haptics.warn();
    goTo(unfinished);
    setShowsProblems(true);
  }

  const own = Object.entries(showsProblems ? problemsOf(draft, timeZone) : {});
  const worded: Problems = {
    ...Object.fromEntries(own.map(([path, key = '']) => [path, fieldMessage(key, language)])),
    ...refused
  };

  const position = STEPS.indexOf(draft.step);
  const [previous, following] = [STEPS[position - 1], STEPS[position + 1]];

  return {
    draft,
    edit,
    isSaved: editor.isSaved,
    discard: editor.discard,
    /** This step's problems, in the user's language. */
    problems: Object.fromEntries(
      Object.entries(worded).filter(([path]) => stepOfField(path) === draft.step)
    ),
    showProblems: setShowsProblems,
    goTo,
    back: previous && (() => goTo(previous)),
    next: () => (following ? goTo(following) : send()),
    sending
  };
}
