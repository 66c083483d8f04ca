import { Card, Row } from '@/components';
import { useFormat, useStrings } from '@/lang';
import { useDeadline } from '../documents/use-deadline';
import { useLaterDays } from './mending/ExtendDialog';
import type { MendableProps } from './mending/mend';

export function FollowUpCard({ document, onMend }: MendableProps) {
  const t = useStrings().detail;
  const format = useFormat();
  const deadline = useDeadline(document);
  const { first, last } = useLaterDays(document);
  const reminded = document.events.filter(({ type }) => type === 'reminded').at(-1);
  const canRemind = document.signatures.some(
    ({ state, problem }) =>
      state === 'ready' && problem !== 'left' && problem !== 'role_cannot_sign'
  );
  return (
    <Card
      inset="icon"
      heading={t.followUp}
      footnote={document.sentByMe ? undefined : t.standingIn(document.senderName)}
    >
      {canRemind && (
        <Row
          icon="notifications-outline"
          title={t.remind.action}
          subtitle={reminded && t.remind.last(format.dateTime(reminded.at))}
          onPress={() => onMend({ kind: 'remind' })}
        />
      )}
      <Row
        icon="calendar-outline"
        title={t.extend.action}
        subtitle={first > last ? t.extend.atLimit : deadline.words}
        disabled={first > last}
        onPress={() => onMend({ kind: 'extend' })}
      />
    </Card>
  );
}
