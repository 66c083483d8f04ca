import { LIMITS } from '@esign/domain';
import { Card, SwitchRow, TextField } from '@/components';
import { useStrings } from '@/lang';
import { isLot } from '../drafts/draft';
import type { Wizard } from '../use-wizard';

/** The note for the signers, and who may read the document. */
export function SharedTerms({ wizard: { draft, edit, problems } }: { wizard: Wizard }) {
  const t = useStrings().wizard.review;
  const audience = t.seenBy(isLot(draft), draft.confidential);
  return (
    <>
      <Card footnote={draft.copyRecipients.length > 0 ? `${audience} ${t.copiesToo}` : audience}>
        <SwitchRow
          icon="lock-closed-outline"
          title={t.confidential}
          value={draft.confidential}
          onChange={confidential => edit(current => ({ ...current, confidential }))}
        />
      </Card>
      <TextField
        multiline
        label={t.note}
        hint={t.noteHint}
        error={problems.note}
        value={draft.note}
        maxLength={LIMITS.noteLength}
        onChangeText={note => edit(current => ({ ...current, note }))}
      />
    </>
  );
}
