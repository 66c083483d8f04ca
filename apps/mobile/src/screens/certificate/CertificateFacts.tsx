import type { Certificate } from '@esign/domain';
import { Card, LabelledValue, Notice } from '@/components';
import { useFormat, useStrings } from '@/lang';
import { VerificationPill } from '../signers/Verification';

/** A serial in groups of four, which can be read aloud and can wrap. */
const grouped = (serial: string) => serial.toUpperCase().replace(/(.{4})(?=.)/g, '$1 ');

export function CertificateFacts({ certificate }: { certificate: Certificate }) {
  const t = useStrings().certificate;
  const format = useFormat();
  const { signer, serial, validFrom, validTo } = certificate;
  if (!signer || signer.awaiting === 'signer') return null;

  return (
    <>
      {signer.rejectReason ? <Notice tone="bad" message={signer.rejectReason} /> : null}
      <Card padded footnote={serial ? t.issuerNote : undefined}>
        <LabelledValue label={t.holder} value={signer.fullName} />
        <LabelledValue label={t.identity}>
          <VerificationPill state={signer.verification} />
        </LabelledValue>
        {serial ? <LabelledValue label={t.serial} value={grouped(serial)} /> : null}
        {validFrom && validTo ? (
          <>
            <LabelledValue label={t.validFrom} value={format.date(validFrom)} />
            <LabelledValue label={t.validTo} value={format.date(validTo)} />
          </>
        ) : null}
      </Card>
    </>
  );
}
