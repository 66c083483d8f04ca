import { errorMessage, LIMITS } from '@esign/domain';
import { useMutation } from '@tanstack/react-query';
import { useWindowDimensions } from 'react-native';
import { Button, Card, EmptyState, Notice, Text, TextField } from '@/components';
import { files } from '@/device/files';
import { haptics } from '@/device/haptics';
import { pickPdf } from '@/device/pdf-picker';
import { useLanguage, useStrings } from '@/lang';
import { clamp } from '@/screens/reader/page-fit';
import type { Draft, DraftFile } from '../drafts/draft';
import { takeIn, titleFromFileName } from '../file-intake';
import { FileCover, useFileFacts } from '../FileCover';
import { withFile } from '../placement/marks';
import { StepFrame } from '../StepFrame';
import type { Wizard } from '../use-wizard';

/** A title follows the file's name until the sender has written their own. */
function titleFor(draft: Draft, file: DraftFile) {
  const isOwn =
    draft.title.trim() !== '' && draft.title !== titleFromFileName(draft.file?.name ?? '');
  return isOwn ? draft.title : titleFromFileName(file.name);
}

export function FileStep({ wizard }: { wizard: Wizard }) {
  const t = useStrings().wizard.file;
  const language = useLanguage();
  const { draft, edit, problems } = wizard;

  const picking = useMutation({
    async mutationFn() {
      const picked = await pickPdf();
      if (!picked) return null;
      const file = await takeIn(picked, draft.id);
      if (typeof file === 'string') {
        haptics.fail();
        return { name: picked.name, code: file };
      }
      edit(current => ({ ...withFile(current, file), title: titleFor(current, file) }));
      if (draft.file) await files.remove(draft.file.key);
      return null;
    }
  });
  const refusal = picking.data;
  const pick = { busy: picking.isPending, onPress: picking.mutate };
  const wasLost = !draft.file && draft.title !== '';

  const status = refusal ? (
    <Notice tone="bad" title={refusal.name} message={errorMessage(refusal.code, language)} />
  ) : picking.isError ? (
    <Notice tone="bad" message={t.unreadable} />
  ) : problems.file ? (
    <Notice tone="bad" message={problems.file} />
  ) : (
    wasLost && <Notice tone="caution" message={t.missing} />
  );

  if (!draft.file) {
    return (
      <StepFrame
        wizard={wizard}
        status={status}
        forward={{ ...pick, label: t.pick, icon: 'folder-open-outline' }}
      >
        <EmptyState icon="document-attach-outline" title={t.pickTitle} message={t.pickMessage} />
      </StepFrame>
    );
  }

  return (
    <StepFrame wizard={wizard} status={status}>
      <TextField
        label={t.title}
        hint={t.titleHint}
        error={problems.title}
        value={draft.title}
        maxLength={LIMITS.titleLength}
        enterKeyHint="next"
        onChangeText={title => edit(current => ({ ...current, title }))}
        onSubmitEditing={wizard.next}
      />
      <Card padded>
        <FileSummary file={draft.file} />
        <Button compact variant="tinted" label={t.replace} {...pick} />
      </Card>
      {draft.file.signed && <Notice icon="shield-checkmark-outline" message={t.alreadySigned} />}
    </StepFrame>
  );
}

function FileSummary({ file }: { file: DraftFile }) {
  const { height } = useWindowDimensions();
  return (
    <>
      <FileCover file={file} width={240} height={clamp(height - 480, 96, 320)} />
      <Text variant="strong" centered>
        {file.name}
        <Text variant="caption" tone="muted">{`\n${useFileFacts(file)}`}</Text>
      </Text>
    </>
  );
}
