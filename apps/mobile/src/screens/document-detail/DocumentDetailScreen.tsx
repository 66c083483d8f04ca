import { isOpen } from '@esign/domain';
import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { isOffline } from '@/api';
import {
  Button,
  Card,
  FailureNotice,
  Hero,
  Notice,
  PendingState,
  Screen,
  Segmented,
  showToast,
  Text
} from '@/components';
import { haptics } from '@/device/haptics';
import { useStrings } from '@/lang';
import { DocumentStatusPill, STATUS_LOOKS } from '../documents/DocumentStatusPill';
import { holdUpOf } from '../documents/hold-up';
import { SendAnotherButton } from '../wizard/SendAnotherButton';
import { CopiesCard } from './CopiesCard';
import { DownloadAction } from './DownloadAction';
import { FactsCard } from './FactsCard';
import { FollowUpCard } from './FollowUpCard';
import type { Mend, MendableProps } from './mending/mend';
import { MendDialog } from './mending/MendDialog';
import { PreviewCard } from './PreviewCard';
import { QrCard } from './QrCard';
import { RejectDialog } from './RejectDialog';
import { SignerActions } from './SignerActions';
import { SignersCard } from './SignersCard';
import { RetryStamps, StampsCard } from './StampsCard';
import { standingOf } from './standing';
import { Timeline } from './Timeline';
import { useRoutedDocument } from './use-routed-document';

export function DocumentDetailScreen() {
  const t = useStrings();
  const query = useRoutedDocument();
  const [tab, setTab] = useState<'overview' | 'timeline'>('overview');
  const [rejecting, setRejecting] = useState(false);
  const [mend, setMend] = useState<Mend>();
  const scroll = useRef<ScrollView>(null);
  const document = query.data;

  function endMend(done?: string) {
    setMend(undefined);
    if (!done) return;
    haptics.succeed();
    showToast(done);
    if (mend?.kind === 'cancel') scroll.current?.scrollTo({ y: 0 });
  }

  if (!document) {
    return (
      <Screen title={t.detail.title}>
        <PendingState query={query} />
      </Screen>
    );
  }

  const { id, status, canSign, canManage, canRetryStamps, heldUp } = document;
  const mainAction =
    status === 'completed' ? (
      <DownloadAction document={document} />
    ) : canRetryStamps ? (
      <RetryStamps documentId={id} />
    ) : (
      canSign && <SignerActions documentId={id} onReject={() => setRejecting(true)} />
    );
  const holdUp = holdUpOf(document, t);
  return (
    <Screen title={t.detail.title} scrollRef={scroll} onRefresh={query.refetch} footer={mainAction}>
      <FailureNotice error={isOffline(query.error) ? null : query.error} />
      <Hero
        icon="document-text"
        tone={STATUS_LOOKS[status].tone}
        title={document.title}
        message={standingOf(document, t)}
      >
        <DocumentStatusPill large status={status} />
      </Hero>
      {holdUp && (
        <Notice tone="caution" message={holdUp}>
          {status === 'completed' && canManage && heldUp && (
            <Button
              compact
              variant="plain"
              label={t.detail.mendCopy.resend}
              onPress={() => setMend({ kind: 'copy', email: heldUp.name })}
            />
          )}
        </Notice>
      )}
      <Segmented
        tabs
        label={t.detail.title}
        value={tab}
        onChange={setTab}
        options={[
          { value: 'overview', label: t.detail.overview },
          { value: 'timeline', label: t.detail.timeline }
        ]}
      />
      {tab === 'overview' ? (
        <Overview document={document} onMend={setMend} />
      ) : (
        <Timeline document={document} />
      )}
      <RejectDialog documentId={id} visible={rejecting} onClose={() => setRejecting(false)} />
      {/* A dialog outlasts its button, to say why if the document has ended meanwhile. */}
      {mend && <MendDialog mend={mend} document={document} onClose={endMend} />}
    </Screen>
  );
}

function Overview({ document, onMend }: MendableProps) {
  const t = useStrings().detail;
  return (
    <>
      {document.note ? (
        <Card padded heading={t.noteFrom(document.senderName)}>
          <Text selectable>{document.note}</Text>
        </Card>
      ) : null}
      <PreviewCard document={document} />
      <SignersCard document={document} onMend={onMend} />
      {document.canManage && isOpen(document.status) && (
        <FollowUpCard document={document} onMend={onMend} />
      )}
      {document.stamps.length > 0 && <StampsCard document={document} />}
      {document.copyRecipients.length > 0 && <CopiesCard document={document} onMend={onMend} />}
      <FactsCard document={document} />
      <QrCard verifyUrl={document.verifyUrl} />
      <SendAnotherButton document={document} />
      {document.canCancel && (
        <Button
          variant="tinted"
          destructive
          icon="ban-outline"
          label={t.cancel.action}
          needsConnection
          onPress={() => onMend({ kind: 'cancel' })}
        />
      )}
    </>
  );
}
