import { isOpen, type DocumentDetail } from '@esign/domain';
import { awaitsStamps, useRetryStamps } from '@/api/documents';
import { Button, Card, FailureNotice, IconBadge, Row, Text } from '@/components';
import { useStrings } from '@/lang';
import type { Tone } from '@/theme';

type Stamp = DocumentDetail['stamps'][number];
type Progress = Stamp['state'] | 'affixing' | 'unused';

const TONES: Record<Progress, Tone> = {
  pending: 'neutral',
  affixing: 'info',
  affixed: 'good',
  failed: 'bad',
  unused: 'neutral'
};

function progressOf({ state }: Stamp, document: DocumentDetail): Progress {
  if (state !== 'affixed' && !isOpen(document.status)) return 'unused';
  return state === 'pending' && awaitsStamps(document) ? 'affixing' : state;
}

export function StampsCard({ document }: { document: DocumentDetail }) {
  const t = useStrings().detail;
  return (
    <Card inset="badge" heading={t.stamps}>
      {document.stamps.map((stamp, position) => {
        const progress = progressOf(stamp, document);
        const detail = progress === 'failed' ? stamp.failure : stamp.serial;
        return (
          <Row
            key={position}
            strong
            leading={<IconBadge icon="ribbon" tone={TONES[progress]} />}
            title={t.stampOn(stamp.page)}
          >
            <Text variant="label" tone={TONES[progress]}>
              {t.stampProgress[progress]}
            </Text>
            {detail ? (
              <Text variant="caption" tone="muted" selectable>
                {detail}
              </Text>
            ) : null}
          </Row>
        );
      })}
    </Card>
  );
}

export function RetryStamps({ documentId }: { documentId: string }) {
  const t = useStrings().detail;
  const retry = useRetryStamps(documentId);
  return (
    <>
      <FailureNotice error={retry.error} />
      <Button
        icon="refresh"
        label={t.retryStamps}
        needsConnection
        busy={retry.isPending}
        onPress={() => retry.mutate()}
      />
    </>
  );
}
