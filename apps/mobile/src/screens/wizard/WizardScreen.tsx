import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { Button, EmptyState, ErrorState, LoadingState, Screen } from '@/components';
import { useCan } from '@/contexts/CompanyContext';
import { files } from '@/device/files';
import { randomUUID } from '@/device/random';
import { useStrings } from '@/lang';
import { blankDraft, unsentOf, type Draft, type DraftOwner } from './drafts/draft';
import { readDraft } from './drafts/draft-store';
import { belongsTo, useDraftOwner } from './drafts/use-drafts';
import { withFileFacts } from './file-edits';
import { OpenWizard } from './OpenWizard';

async function reopen(id: string, owner: DraftOwner): Promise<Draft | null> {
  let draft = await readDraft(id);
  if (!draft || !belongsTo(draft, owner)) return null;
  for (const { file } of unsentOf(draft)) {
    if (await files.has(file.key)) continue;
    draft = {
      ...withFileFacts(draft, file.key, { refusal: 'missing' }),
      step: 'file',
      opened: null,
      run: null
    };
  }
  return draft;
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
