import { isOpen, type DocumentDetail } from '@esign/domain';
import { View } from 'react-native';
import { Avatar, Card, Row, StatusPill, type StatusPillProps } from '@/components';
import { useFormat, useStrings } from '@/lang';
import { gap } from '@/theme';

type Signature = DocumentDetail['signatures'][number];
type Progress = 'signed' | 'rejected' | 'ready' | 'opened' | 'waiting' | 'unsigned';

const LOOKS: Record<Progress, Omit<StatusPillProps, 'label'>> = {
  signed: { tone: 'good', icon: 'checkmark-circle' },
  rejected: { tone: 'bad', icon: 'close-circle' },
  ready: { tone: 'info', icon: 'create' },
  opened: { tone: 'info', icon: 'eye' },
  waiting: { tone: 'neutral', icon: 'hourglass' },
  unsigned: { tone: 'neutral', icon: 'remove-circle' }
};

function progressOf(
  { state, signerId, isExternal }: Signature,
  { status, events }: DocumentDetail
): Progress {
  if (state === 'signed' || state === 'rejected') return state;
  if (!isOpen(status)) return 'unsigned';
  const hasOpened =
    isExternal && events.some(({ type, actorId }) => type === 'viewed' && actorId === signerId);
  return state === 'ready' && hasOpened ? 'opened' : state;
}

/** Who has signed and who is next, hidden signatures and external signers included. */
export function SignersCard({ document }: { document: DocumentDetail }) {
  const t = useStrings().detail;
  const { signatures, order } = document;
  const signed = signatures.filter(({ state }) => state === 'signed').length;
  return (
    <Card
      inset="badge"
      heading={t.signers(signed, signatures.length)}
      footnote={signatures.length > 1 ? t.orders[order] : undefined}
    >
      {signatures.map(signature => (
        <SignerRow
          key={signature.signerId}
          signature={signature}
          progress={progressOf(signature, document)}
        />
      ))}
    </Card>
  );
}

function SignerRow({ signature, progress }: { signature: Signature; progress: Progress }) {
  const t = useStrings().detail;
  const format = useFormat();
  const { fullName, isMine, isExternal, hidden, signedAt } = signature;
  const notes = [
    signedAt && format.dateTime(signedAt),
    isExternal && t.external,
    hidden && t.hidden
  ];
  return (
    <Row
      strong
      leading={<Avatar name={fullName} tone={LOOKS[progress].tone} />}
      title={isMine ? t.you(fullName) : fullName}
      subtitle={notes.filter(Boolean).join(' · ')}
    >
      <View style={{ paddingTop: gap.xs }}>
        <StatusPill
          label={progress === 'ready' && isMine ? t.yourTurn : t.progress[progress]}
          {...LOOKS[progress]}
        />
      </View>
    </Row>
  );
}
