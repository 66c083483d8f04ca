import { LIMITS } from '@esign/domain';
import { Card, SwitchRow, TextField } from '@/components';
import { useStrings } from '@/lang';
import { isLot } from '../drafts/draft';
import type { Wizard } from '../use-wizard';

/** Says who will be able to read it, and lets the sender leave the viewers out. */
export function AudienceCard({ wizard: { draft, edit } }: { wizard: Wizard }) {
  const t = useStrings().wizard.review;
  const audience = t.seenBy(isLot(draft), draft.confidential);
  return (
    <Card footnote={draft.copyRecipients.length > 0 ? `${audience} ${t.copiesToo}` : audience}>
      <SwitchRow
        icon="lock-closed-outline"
        title={t.confidential}
        value={draft.confidential}
        onChange={confidential => edit(current => ({ ...current, confidential }))}
      />
    </Card>
  );
}

export function NoteField({ wizard: { draft, edit, problems } }: { wizard: Wizard }) {
  const t = useStrings().wizard.review;
  return (
    <TextField
      multiline
      label={t.note}
      hint={t.noteHint}
      error={problems.note}
      value={draft.note}
      maxLength={LIMITS.noteLength}
      onChangeText={note => edit(current => ({ ...current, note }))}
    />
  );
}
