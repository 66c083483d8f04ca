import { isOpen, type DocumentDetail } from '@esign/domain';
import { Card, Row } from '@/components';
import { useFormat, useStrings } from '@/lang';

export function CopiesCard({ document: { status, copyRecipients } }: { document: DocumentDetail }) {
  const t = useStrings().detail;
  const format = useFormat();
  const notYet =
    status === 'completed' ? t.copySending : isOpen(status) ? t.copyLater : t.copyNever;
  return (
    <Card inset="icon" heading={t.copies}>
      {copyRecipients.map(({ email, notifiedAt }) => (
        <Row
          key={email}
          icon={notifiedAt ? 'mail-open-outline' : 'mail-outline'}
          title={email}
          subtitle={notifiedAt ? t.copySent(format.dateTime(notifiedAt)) : notYet}
        />
      ))}
    </Card>
  );
}
