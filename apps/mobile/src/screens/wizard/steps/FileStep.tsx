import { LIMITS } from '@esign/domain';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, Notice, ScreenScroll, Text, TextField } from '@/components';
import { useStrings } from '@/lang';
import { gap } from '@/theme';
import { MAX_FILES } from '../drafts/draft';
import { HandoverStatus, useFileFacts, useFileRefusal } from '../FileFacts';
import { LotFiles } from '../lot/LotFiles';
import { useMovesText } from '../placement/use-advice';
import { StepFrame } from '../StepFrame';
import { useFilePicking, type FilePicking } from '../use-file-picking';
import type { DocumentProps, Wizard } from '../use-wizard';

export function FileStep({ wizard }: { wizard: Wizard }) {
  const t = useStrings().wizard.file;
  const picking = useFilePicking(wizard);
  const { draft, document } = wizard;

  if (document) return <ChosenFile wizard={wizard} document={document} picking={picking} />;
  if (draft.documents.length > 0) return <LotFiles wizard={wizard} picking={picking} />;
  return (
    <StepFrame
      wizard={wizard}
      status={picking.notices}
      forward={{
        label: t.pick,
        icon: 'folder-open-outline',
        busy: picking.busy,
        onPress: picking.add
      }}
    >
      <EmptyState
        icon="document-attach-outline"
        title={t.pickTitle}
        message={t.pickMessage(MAX_FILES)}
      />
    </StepFrame>
  );
}

function ChosenFile({ wizard, document, picking }: DocumentProps & { picking: FilePicking }) {
  const t = useStrings().wizard.file;
  const { file } = document;
  const refusal = useFileRefusal(file);
  const moves = useMovesText(document, wizard.draft);
  const button = {
    compact: true,
    variant: 'tinted',
    disabled: picking.busy,
    style: styles.button
  } as const;

  return (
    <StepFrame
      wizard={wizard}
      content="underPage"
      forward={picking.busy ? { label: t.checking, busy: true, onPress: wizard.next } : undefined}
      status={
        picking.notices ||
        (refusal ? (
          <Notice tone="bad" message={refusal} />
        ) : (
          moves && <Notice tone="caution" message={moves} />
        ))
      }
    >
      <ScreenScroll contentContainerStyle={styles.content}>
        <Text variant="strong" centered>
          {file.name}
          <Text variant="caption" tone="muted">{`\n${useFileFacts(file)}`}</Text>
        </Text>
        <TitleField wizard={wizard} document={document} error={wizard.problems.title} />
        <View style={styles.buttons}>
          <Button {...button} label={t.replace} onPress={() => picking.replace(document)} />
          <Button {...button} icon="add" label={t.add} onPress={picking.add} />
        </View>
        <HandoverStatus wizard={wizard} />
        {file.signed && !refusal && (
          <Notice icon="shield-checkmark-outline" message={t.alreadySigned} />
        )}
      </ScreenScroll>
    </StepFrame>
  );
}

export function TitleField({ wizard, document, error }: DocumentProps & { error?: string }) {
  const t = useStrings().wizard.file;
  return (
    <TextField
      label={t.title}
      hint={t.titleHint}
      error={error}
      value={document.title}
      maxLength={LIMITS.titleLength}
      enterKeyHint="done"
      onChangeText={title => wizard.editDocument(current => ({ ...current, title }))}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: gap.md, paddingTop: 0, paddingBottom: gap.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.sm },
  button: { flexGrow: 1 }
});
