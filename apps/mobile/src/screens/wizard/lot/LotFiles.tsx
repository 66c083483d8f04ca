import { Button, CardList, RoundButton, Row, Text } from '@/components';
import { useStrings } from '@/lang';
import { gap } from '@/theme';
import { MAX_FILES, unsentOf, type DraftDocument } from '../drafts/draft';
import { HandoverStatus, useFileFacts, useFileRefusal } from '../FileFacts';
import { StepFrame } from '../StepFrame';
import type { FilePicking } from '../use-file-picking';
import type { Wizard } from '../use-wizard';

const refusedFirst = (a: DraftDocument, b: DraftDocument) => +!a.file.refusal - +!b.file.refusal;

/** Step 1 with several files. */
export function LotFiles({ wizard, picking }: { wizard: Wizard; picking: FilePicking }) {
  const { file: t, lot } = useStrings().wizard;
  const documents = unsentOf(wizard.draft).sort(refusedFirst);
  const refused = documents.filter(({ file }) => file.refusal);

  return (
    <StepFrame
      wizard={wizard}
      content="list"
      status={picking.notices}
      forward={
        picking.busy
          ? { label: t.checking, busy: true, onPress: wizard.next }
          : refused.length > 0
            ? {
                label: lot.removeRefused(refused.length),
                onPress: () => refused.forEach(picking.remove)
              }
            : undefined
      }
    >
      <CardList
        items={documents}
        inset="icon"
        header={
          <>
            <Text variant="heading">{lot.count(documents.length)}</Text>
            <Text tone="muted">{lot.eachItsOwn}</Text>
            <HandoverStatus wizard={wizard} />
            <Button
              compact
              variant="tinted"
              icon="add"
              label={t.add}
              disabled={picking.busy || wizard.draft.documents.length >= MAX_FILES}
              onPress={picking.add}
            />
          </>
        }
        renderRow={document => (
          <FileRow document={document} onRemove={() => picking.remove(document)} />
        )}
      />
    </StepFrame>
  );
}

function FileRow({
  document: { title, file },
  onRemove
}: {
  document: DraftDocument;
  onRemove: () => void;
}) {
  const t = useStrings().wizard;
  const refusal = useFileRefusal(file);
  return (
    <Row
      icon={refusal ? 'alert-circle-outline' : 'document-text-outline'}
      title={title || file.name}
      subtitle={useFileFacts(file)}
      trailing={
        <RoundButton
          variant="bare"
          tone="muted"
          icon="close"
          label={t.signers.drop(title)}
          onPress={onRemove}
        />
      }
      style={{ paddingVertical: gap.sm, paddingRight: gap.xs }}
    >
      {refusal && (
        <Text role="alert" variant="caption" tone="bad">
          {refusal}
        </Text>
      )}
    </Row>
  );
}
