import { FIELD_STATE_NAMES, isOpen, type DocumentDetail } from '@esign/domain';
import { View } from 'react-native';
import {
  Avatar,
  Card,
  RoundButton,
  Row,
  StatusPill,
  Text,
  type StatusPillProps
} from '@/components';
import { useFormat, useLanguage, useStrings } from '@/lang';
import { gap } from '@/theme';
import type { MendableProps, Signature } from './mending/mend';
import { SignerRemedies } from './SignerRemedies';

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
export function SignersCard({ document, onMend }: MendableProps) {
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
          document={document}
          onMend={onMend}
        />
      ))}
    </Card>
  );
}

function SignerRow({ signature, document, onMend }: MendableProps & { signature: Signature }) {
  const t = useStrings().detail;
  const format = useFormat();
  const { fullName, isMine, isExternal, hidden, signedAt, problem } = signature;
  const progress = progressOf(signature, document);
  const labels = {
    ...FIELD_STATE_NAMES[useLanguage()],
    ...t.progress,
    ...(isMine && { ready: t.yourTurn })
  };
  const canReplace = document.canManage && isOpen(document.status) && progress !== 'signed';
  const replace = () => onMend({ kind: 'replace', signature });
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
      trailing={
        canReplace &&
        !problem && (
          <RoundButton
            variant="bare"
            tone="accent"
            icon="swap-horizontal"
            label={t.replace.title(fullName)}
            onPress={replace}
          />
        )
      }
    >
      <View style={{ paddingTop: gap.xs }}>
        {problem && progress !== 'signed' ? (
          <StatusPill tone="caution" icon="warning" label={t.problems[problem]} />
        ) : (
          <StatusPill label={labels[progress]} {...LOOKS[progress]} />
        )}
      </View>
      {canReplace && <SignerRemedies signature={signature} onReplace={replace} />}
      {problem && progress === 'signed' && (
        <Text variant="caption" tone="caution">
          {document.status === 'completed' ? t.signedCopyFailed : t.problems[problem]}
        </Text>
      )}
    </Row>
  );
}
