import type { DocumentDetail } from '@esign/domain';
import { useState } from 'react';
import { isOffline } from '@/api';
import { FailureNotice, Hero, PendingState, Screen, Segmented } from '@/components';
import { useStrings } from '@/lang';
import { DocumentStatusPill, STATUS_LOOKS } from '../documents/DocumentStatusPill';
import { CancelDocument } from './CancelDocument';
import { CopiesCard } from './CopiesCard';
import { DownloadAction } from './DownloadAction';
import { FactsCard } from './FactsCard';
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
  const document = query.data;

  if (!document) {
    return (
      <Screen title={t.detail.title}>
        <PendingState query={query} />
      </Screen>
    );
  }

  const { id, status, canSign, canRetryStamps } = document;
  const mainAction =
    status === 'completed' ? (
      <DownloadAction document={document} />
    ) : canRetryStamps ? (
      <RetryStamps documentId={id} />
    ) : (
      canSign && <SignerActions documentId={id} onReject={() => setRejecting(true)} />
    );
  return (
    <Screen title={t.detail.title} onRefresh={query.refetch} footer={mainAction}>
      <FailureNotice error={isOffline(query.error) ? null : query.error} />
      <Hero
        icon="document-text"
        tone={STATUS_LOOKS[status].tone}
        title={document.title}
        message={standingOf(document, t)}
      >
        <DocumentStatusPill large status={status} />
      </Hero>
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
      {tab === 'overview' ? <Overview document={document} /> : <Timeline document={document} />}
      <RejectDialog documentId={id} visible={rejecting} onClose={() => setRejecting(false)} />
    </Screen>
  );
}

function Overview({ document }: { document: DocumentDetail }) {
  return (
    <>
      <PreviewCard document={document} />
      <SignersCard document={document} />
      {document.stamps.length > 0 && <StampsCard document={document} />}
      {document.copyRecipients.length > 0 && <CopiesCard document={document} />}
      <FactsCard document={document} />
      <QrCard verifyUrl={document.verifyUrl} />
      <CancelDocument document={document} />
    </>
  );
}
