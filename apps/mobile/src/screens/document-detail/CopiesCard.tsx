import { isOpen } from '@esign/domain';
import { Card, Row, Text } from '@/components';
import { useFormat, useStrings } from '@/lang';
import type { MendableProps } from './mending/mend';

export function CopiesCard({
  document: { status, copyRecipients, canManage },
  onMend
}: MendableProps) {
  const t = useStrings().detail;
  const format = useFormat();
  const notYet =
    status === 'completed' ? t.copySending : isOpen(status) ? t.copyLater : t.copyNever;
  const canMend = canManage && (status === 'completed' || isOpen(status));
  return (
    <Card inset="icon" heading={t.copies}>
      {copyRecipients.map(({ email, notifiedAt, problem }) => (
        <Row
          key={email}
          icon={problem ? 'warning-outline' : notifiedAt ? 'mail-open-outline' : 'mail-outline'}
          title={email}
          onPress={canMend ? () => onMend({ kind: 'copy', email }) : undefined}
        >
          {problem ? (
            <Text variant="caption" tone="caution">
              {canMend ? `${t.copyFailed} ${t.copyRemedy}` : t.copyFailed}
            </Text>
          ) : (
            <Text variant="caption" tone="muted">
              {notifiedAt ? t.copySent(format.dateTime(notifiedAt)) : notYet}
            </Text>
          )}
        </Row>
      ))}
    </Card>
  );
}
