import type { DocumentDetail } from '@esign/domain';
import { Button, FailureNotice } from '@/components';
import { useStrings } from '@/lang';
import { useShareSignedCopy } from '@/api/document-files';

export function DownloadAction({ document }: { document: DocumentDetail }) {
  const t = useStrings().detail;
  const share = useShareSignedCopy(document);
  return (
    <>
      <FailureNotice error={share.error} />
      <Button
        icon="download-outline"
        label={t.download}
        needsConnection
        busy={share.isPending}
        onPress={() => share.mutate()}
      />
    </>
  );
}
