import { Card, Row } from '@/components';
import { useStrings } from '@/lang';
import type { DraftFile } from '../drafts/draft';
import { FileCover, useFileFacts } from '../FileCover';
import { SignerDisc } from '../SignerDisc';
import type { Wizard } from '../use-wizard';
import { PendingWarning } from './SignersStep';

interface DraftSummaryProps {
  wizard: Wizard;
  file: DraftFile;
  stampsLeft: number | undefined;
}

/** All that will be sent. Each row leads back to the step that set it. */
export function DraftSummary({ wizard: { draft, goTo }, file, stampsLeft }: DraftSummaryProps) {
  const { review: t, steps, placement } = useStrings().wizard;
  const { signers, stamps, qr, copyRecipients, order } = draft;
  const facts = useFileFacts(file);
  const stampPages = [...new Set(stamps.map(stamp => stamp.page))].sort((a, b) => a - b).join(', ');

  return (
    <>
      <Card>
        <Row
          strong
          title={draft.title}
          subtitle={facts}
          leading={<FileCover file={file} width={52} height={64} />}
          onPress={() => goTo('file')}
        />
      </Card>
      <Card heading={signers.length > 1 ? t.signersInOrder[order] : steps.signers}>
        {signers.map(({ id, fullName, email, box }, position) => (
          <Row
            key={id}
            title={fullName}
            subtitle={`${email}\n${box ? t.boxOnPage(box.page) : t.hidden}`}
            leading={
              <SignerDisc position={position} numbered={order === 'serial' && signers.length > 1} />
            }
            onPress={() => goTo('signers')}
          />
        ))}
      </Card>
      <PendingWarning signers={signers} />
      <Card heading={t.extras} inset="icon">
        <Row
          icon="mail-outline"
          title={steps.copies}
          subtitle={copyRecipients.join(', ') || t.nothing}
          onPress={() => goTo('copies')}
        />
        <Row
          icon="ribbon-outline"
          title={t.stamps}
          subtitle={stamps.length > 0 ? t.stampsOn(stamps.length, stampPages) : t.nothing}
          value={
            stamps.length > 0 && stampsLeft !== undefined ? t.stampsLeft(stampsLeft) : undefined
          }
          onPress={() => goTo('placement')}
        />
        {qr && (
          <Row
            icon="qr-code-outline"
            title={placement.qr}
            subtitle={t.qrOnPage(qr.page)}
            onPress={() => goTo('placement')}
          />
        )}
      </Card>
    </>
  );
}
