import { Button, Card, RoundButton, Row, Text, TextField } from '@/components';
import { useStrings } from '@/lang';
import { gap } from '@/theme';
import { withTypedRecipients } from '../recipients';
import { StepFrame } from '../StepFrame';
import type { Wizard } from '../use-wizard';

export function CopiesStep({ wizard }: { wizard: Wizard }) {
  const { copies: t, signers } = useStrings().wizard;
  const { draft, edit, problems, showProblems } = wizard;

  function add() {
    edit(withTypedRecipients);
    showProblems(true);
  }

  function type(typedRecipients: string) {
    edit(current => ({ ...current, typedRecipients }));
    showProblems(false);
  }

  const remove = (email: string) =>
    edit(current => ({
      ...current,
      copyRecipients: current.copyRecipients.filter(other => other !== email)
    }));

  return (
    <StepFrame wizard={wizard}>
      <Text tone="muted">{t.intro}</Text>
      <TextField
        kind="email"
        label={t.field}
        hint={t.hint}
        error={Object.values(problems)[0]}
        value={draft.typedRecipients}
        autoComplete="off"
        submitBehavior="submit"
        onChangeText={type}
        onSubmitEditing={add}
      />
      <Button
        variant="tinted"
        icon="add"
        label={t.add}
        disabled={draft.typedRecipients.trim() === ''}
        onPress={add}
      />
      {draft.copyRecipients.length > 0 && (
        <Card heading={t.count(draft.copyRecipients.length)} inset="icon">
          {draft.copyRecipients.map(email => (
            <Row
              key={email}
              icon="mail-outline"
              title={email}
              trailing={
                <RoundButton
                  variant="bare"
                  tone="muted"
                  icon="close"
                  label={signers.drop(email)}
                  onPress={() => remove(email)}
                />
              }
              style={{ paddingVertical: gap.xs, paddingRight: gap.xs }}
            />
          ))}
        </Card>
      )}
    </StepFrame>
  );
}
