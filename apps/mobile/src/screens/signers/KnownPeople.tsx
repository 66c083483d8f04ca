import type { Signer } from '@esign/domain';
import { Card } from '@/components';
import { useStrings } from '@/lang';
import { SignerRow } from './SignerRow';

/** Those who were not invited, under the names that their records have. */
export function KnownPeople({ signers }: { signers: Signer[] }) {
  const t = useStrings().signers.invite;
  return (
    <Card inset="badge" heading={t.known} footnote={t.knownNote}>
      {signers.map(signer => (
        <SignerRow key={signer.id} signer={signer} />
      ))}
    </Card>
  );
}
