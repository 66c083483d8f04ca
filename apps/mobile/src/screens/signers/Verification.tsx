import type { SignerDetail, Verification } from '@esign/domain';
import { Hero, StatusPill, type IconName } from '@/components';
import { useStrings } from '@/lang';
import type { Tone } from '@/theme';

const LOOKS: Record<Verification, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'caution', icon: 'time-outline' },
  verified: { tone: 'good', icon: 'shield-checkmark-outline' },
  rejected: { tone: 'bad', icon: 'close-circle-outline' }
};

export function VerificationPill({ state, large }: { state: Verification; large?: boolean }) {
  return <StatusPill label={useStrings().signers.states[state]} large={large} {...LOOKS[state]} />;
}

/** Who this is, where their verification stands, and why. */
export function VerificationHero({ signer }: { signer: SignerDetail }) {
  const t = useStrings().signers;
  const { fullName, verification, rejectReason, verifiedBy, awaiting } = signer;
  const why =
    rejectReason ?? (verifiedBy ? t.verifiedBy[verifiedBy] : t.awaiting[awaiting ?? 'admin']);
  return (
    <Hero title={fullName} message={why} {...LOOKS[verification]}>
      <VerificationPill large state={verification} />
    </Hero>
  );
}
