import { useState, type ReactNode } from 'react';
import { Card, Icon, Notice, Row } from '@/components';
import { useCompany } from '@/contexts/CompanyContext';
import { useFormat, useStrings } from '@/lang';
import { unsentOf } from '../drafts/draft';
import { LotList } from '../lot/LotList';
import { useAdvice } from '../placement/use-advice';
import { expiryDayOf } from '../request';
import { SendFrame } from '../sending/SendFrame';
import { useQuotaShortfall } from '../sending/use-quota-shortfall';
import type { DocumentProps, Wizard } from '../use-wizard';
import { ExtrasCard, FileRow, SignersCard } from './DraftSummary';
import { ExpiryCard, useExpiryProblem } from './ExpiryCard';
import { AudienceCard, NoteField } from './SharedTerms';
import { SignerWarnings } from './SignerWarnings';

export function ReviewStep({ wizard }: { wizard: Wizard }) {
  const t = useStrings().wizard;
  const { draft, document } = wizard;
  const quota = useQuotaShortfall(draft);

  const extras = <ExtrasCard wizard={wizard} stampsLeft={quota.remaining} />;

  return document ? (
    <SendFrame wizard={wizard} quota={quota} label={t.review.send}>
      <OnlyDocument wizard={wizard} document={document} />
      <SignerWarnings draft={draft} />
      <AudienceCard wizard={wizard} />
      <ExpiryCard wizard={wizard} />
      <NoteField wizard={wizard} />
      {extras}
    </SendFrame>
  ) : (
    <SendFrame
      wizard={wizard}
      quota={quota}
      content="list"
      label={t.lot.send(unsentOf(draft).length)}
    >
      <LotList
        wizard={wizard}
        opens="summary"
        header={
          <>
            <SignerWarnings draft={draft} />
            <AudienceCard wizard={wizard} />
            <FoldedTerms wizard={wizard}>
              <ExpiryCard wizard={wizard} />
              <NoteField wizard={wizard} />
              {extras}
            </FoldedTerms>
          </>
        }
      />
    </SendFrame>
  );
}

/** Keeps a lot's first documents in sight without scrolling. */
function FoldedTerms({ wizard, children }: { wizard: Wizard; children: ReactNode }) {
  const t = useStrings().wizard.lot;
  const day = useFormat().date(expiryDayOf(wizard.draft, useCompany().timeZone));
  const hasProblem = Boolean(useExpiryProblem(wizard));
  const [isOpen, setOpen] = useState(false);
  if (hasProblem && !isOpen) setOpen(true);

  return (
    <>
      <Card>
        <Row
          icon="calendar-outline"
          title={t.terms}
          subtitle={t.expiresOn(day)}
          aria-expanded={isOpen}
          trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />}
          onPress={() => setOpen(!isOpen)}
        />
      </Card>
      {isOpen && children}
    </>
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
