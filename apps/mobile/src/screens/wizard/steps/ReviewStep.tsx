import { Card, Notice } from '@/components';
import { useStrings } from '@/lang';
import { unsentOf } from '../drafts/draft';
import { LotList } from '../lot/LotList';
import { useAdvice } from '../placement/use-advice';
import { SendFrame } from '../sending/SendFrame';
import { useQuotaShortfall } from '../sending/use-quota-shortfall';
import type { DocumentProps, Wizard } from '../use-wizard';
import { ExtrasCard, FileRow, SignersCard } from './DraftSummary';
import { ExpiryCard } from './ExpiryCard';
import { SharedTerms } from './SharedTerms';
import { SignerWarnings } from './SignerWarnings';

export function ReviewStep({ wizard }: { wizard: Wizard }) {
  const t = useStrings().wizard;
  const { draft, document } = wizard;
  const quota = useQuotaShortfall(draft);

  const terms = (
    <>
      {document && <OnlyDocument wizard={wizard} document={document} />}
      <SignerWarnings draft={draft} />
      <ExpiryCard wizard={wizard} />
      <SharedTerms wizard={wizard} />
      <ExtrasCard wizard={wizard} stampsLeft={quota.remaining} />
    </>
  );

  return document ? (
    <SendFrame wizard={wizard} quota={quota} label={t.review.send}>
      {terms}
    </SendFrame>
  ) : (
    <SendFrame
      wizard={wizard}
      quota={quota}
      content="list"
      label={t.lot.send(unsentOf(draft).length)}
    >
      <LotList wizard={wizard} opens="summary" header={terms} />
    </SendFrame>
  );
}

function OnlyDocument(props: DocumentProps) {
  const advice = useAdvice(props);
  return (
    <>
      <Card>
        <FileRow {...props} />
      </Card>
      <SignersCard {...props} onPress={() => props.wizard.goTo('signers')} />
      {advice.map(
        ({ tone, message, lasts }) =>
          lasts && <Notice key={message} tone={tone} message={message} />
      )}
    </>
  );
}
