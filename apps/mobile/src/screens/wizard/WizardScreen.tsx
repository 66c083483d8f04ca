import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ComponentType } from 'react';
import { Button, EmptyState, ErrorState, LoadingState, Screen } from '@/components';
import { useCan } from '@/contexts/CompanyContext';
import { files } from '@/device/files';
import { useStrings } from '@/lang';
import { blankDraft, type Draft, type DraftOwner, type Step } from './drafts/draft';
import { readDraft } from './drafts/draft-store';
import { belongsTo, useDraftOwner } from './drafts/use-drafts';
import { CopiesStep } from './steps/CopiesStep';
import { FileStep } from './steps/FileStep';
import { PlacementStep } from './steps/PlacementStep';
import { ReviewStep } from './steps/ReviewStep';
import { SignersStep } from './steps/SignersStep';
import { useWizard, type Wizard } from './use-wizard';

const stepScreens: Record<Step, ComponentType<{ wizard: Wizard }>> = {
  file: FileStep,
  signers: SignersStep,
  copies: CopiesStep,
  placement: PlacementStep,
  review: ReviewStep
};

async function reopen(id: string, owner: DraftOwner): Promise<Draft | null> {
  const draft = await readDraft(id);
  if (!draft?.file || !belongsTo(draft, owner)) return null;
  return (await files.has(draft.file.key)) ? draft : { ...draft, file: null, step: 'file' };
}

export function WizardScreen() {
  const t = useStrings().wizard;
  const owner = useDraftOwner();
  const canSend = useCan('sendDocuments');
  const params = useLocalSearchParams<{ draft?: string }>();
  // The address gains the id of a new draft, which must not open it a second time.
  const [resumedId] = useState(params.draft);
  const fresh = () => blankDraft(randomUUID(), owner);
  const [opened, setOpened] = useState<{ draft?: Draft | null; error?: unknown }>(() =>
    resumedId ? {} : { draft: fresh() }
  );

  const resume = useEffectEvent((id: string) => reopen(id, owner));
  useEffect(() => {
    if (!resumedId) return;
    resume(resumedId).then(
      draft => setOpened({ draft }),
      (error: unknown) => setOpened({ error })
    );
  }, [resumedId]);

  const { draft, error } = opened;
  if (canSend && draft && belongsTo(draft, owner))
    return <OpenWizard key={draft.id} opened={draft} />;

  return (
    <Screen title={t.steps.file} leading="close">
      {!canSend ? (
        <EmptyState
          icon="lock-closed-outline"
          tone="neutral"
          title={t.forbiddenTitle}
          message={t.forbidden}
        />
      ) : error ? (
        <ErrorState error={error} />
      ) : draft === undefined ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="document-outline"
          tone="neutral"
          title={t.draftGoneTitle}
          message={t.draftGone}
        >
          <Button label={t.startAnother} onPress={() => setOpened({ draft: fresh() })} />
        </EmptyState>
      )}
    </Screen>
  );
}

function OpenWizard({ opened }: { opened: Draft }) {
  const wizard = useWizard(opened);
  const { id, file, step } = wizard.draft;
  const hasFile = file !== null;
  const StepScreen = stepScreens[step];

  // With the id in the address, a browser's reload resumes the draft.
  useEffect(() => {
    if (hasFile) router.setParams({ draft: id });
  }, [hasFile, id]);

  return <StepScreen wizard={wizard} />;
}
