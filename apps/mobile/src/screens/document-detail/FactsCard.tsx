import type { DocumentDetail } from '@esign/domain';
import { Card, LabelledValue } from '@/components';
import { useFormat, useStrings } from '@/lang';
import { useDeadline } from '../documents/use-deadline';

export function FactsCard({ document }: { document: DocumentDetail }) {
  const t = useStrings().detail;
  const format = useFormat();
  const { day } = useDeadline(document);
  return (
    <Card padded heading={t.facts}>
      <LabelledValue label={t.sender} value={document.senderName} />
      <LabelledValue label={t.sentAt} value={format.dateTime(document.createdAt)} />
      {document.completedAt ? (
        <LabelledValue label={t.completedAt} value={format.dateTime(document.completedAt)} />
      ) : (
        <LabelledValue label={t.lastDay} value={day} />
      )}
      <LabelledValue
        label={t.seenBy}
        value={document.confidential ? t.confidential : t.notConfidential}
      />
    </Card>
  );
}
