import { useMutation } from '@tanstack/react-query';
import { Button, Card, FailureNotice, goBack, Icon, Notice, Row, Sheet, Text } from '@/components';
import { useStrings } from '@/lang';
import { STEPS } from './drafts/draft';
import type { Wizard } from './use-wizard';

interface WizardSheetProps {
  wizard: Wizard;
  onClose: () => void;
}

export function StepsSheet({ wizard, onClose }: WizardSheetProps) {
  const t = useStrings().wizard;
  return (
    <Sheet visible title={t.allSteps} onClose={onClose}>
      <Card>
        {STEPS.map((step, index) => (
          <Row
            key={step}
            title={`${index + 1}. ${t.steps[step]}`}
            strong={step === wizard.draft.step}
            trailing={
              step === wizard.draft.step ? (
                <Icon name="ellipse" size={10} tone="accent" />
              ) : undefined
            }
            onPress={() => {
              onClose();
              wizard.goTo(step);
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}

export function LeaveSheet({ wizard, onClose }: WizardSheetProps) {
  const t = useStrings().wizard;
  function leave() {
    onClose();
    goBack();
  }
  const discarding = useMutation({ mutationFn: wizard.discard, onSuccess: leave });

  return (
    <Sheet visible title={t.leaveTitle} onClose={onClose}>
      {wizard.isSaved ? (
        <Text tone="muted">{t.leaveMessage}</Text>
      ) : (
        <Notice tone="bad" message={t.notSaved} />
      )}
      <FailureNotice error={discarding.error} />
      <Button label={t.keepDraft} onPress={leave} />
      <Button
        variant="plain"
        destructive
        label={t.drafts.discardDraft}
        onPress={discarding.mutate}
      />
    </Sheet>
  );
}

type SurpriseSheetProps = NonNullable<Wizard['sending']['surprise']> & { isOneOfMany: boolean };

export function SurpriseSheet({
  kind,
  title,
  accept,
  keepChanges,
  isOneOfMany
}: SurpriseSheetProps) {
  const t = useStrings().wizard.review;
  const hasChanges = kind === 'changedSince';
  // Closing drops no changes: the draft stays as it is, and asks again when it is next opened.
  return (
    <Sheet visible guarded title={t.surprises[kind].title} onClose={hasChanges ? goBack : accept}>
      <Text tone="muted">{t.surprises[kind].message(title)}</Text>
      <Button label={isOneOfMany ? t.leaveAsSent : t.openSent} onPress={accept} />
      {hasChanges && <Button variant="plain" label={t.keepChanges} onPress={keepChanges} />}
    </Sheet>
  );
}
