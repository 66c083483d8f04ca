import type { DocumentDetail } from '@esign/domain';
import { useSharePdf } from '@/api/document-files';
import { Button, FailureNotice, ProgressBar } from '@/components';
import { useOnline } from '@/contexts/ConnectionContext';
import { useStrings } from '@/lang';

export function DownloadAction({ document }: { document: DocumentDetail }) {
  const { detail, reader } = useStrings();
  const isOnline = useOnline();
  const copy = useSharePdf(document, 'signed');
  const evidence = useSharePdf(document, 'evidence');
  const latest = evidence.submittedAt > copy.submittedAt ? evidence : copy;
  return (
    <>
      <FailureNotice error={latest.error} />
      {latest.isPending && latest.progress > 0 && latest.progress < 1 && (
        <ProgressBar value={latest.progress} label={reader.downloading} />
      )}
      <Button
        icon="download-outline"
        label={detail.download}
        needsConnection
        busy={copy.isPending}
        disabled={evidence.isPending}
        onPress={() => copy.mutate(document.title)}
      />
      <Button
        compact
        variant="plain"
        icon="shield-checkmark-outline"
        label={reader.downloadEvidence}
        busy={evidence.isPending}
        disabled={!isOnline || copy.isPending}
        onPress={() => evidence.mutate(reader.evidenceName(document.title))}
      />
    </>
  );
}
