import type { SignerDetail } from '@esign/domain';
import { Notice } from '@/components';
import { useStrings } from '@/lang';

export function Doubts({ signer: { doubts, verification } }: { signer: SignerDetail }) {
  const t = useStrings().signers.doubts;
  if (!doubts) return null;
  const { impossibleId, sameIdAs, invitedAs } = doubts;
  return (
    <>
      {impossibleId && <Notice tone="caution" message={t.impossibleId} />}
      {sameIdAs.length > 0 && <Notice tone="caution" message={t.sameIdAs(sameIdAs.join('; '))} />}
      {invitedAs && verification === 'pending' ? (
        <Notice tone="caution" message={t.invitedAs(invitedAs)} />
      ) : null}
    </>
  );
}
