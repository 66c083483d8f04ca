import type { Signer, SignerDetail, Verification } from '@esign/domain';
import { Hero, StatusPill, type IconName } from '@/components';
import { useStrings } from '@/lang';
import type { Tone } from '@/theme';

interface Standing {
  state: Verification;
  awaiting?: Signer['awaiting'];
}

const LOOKS: Record<Verification | 'invited', { tone: Tone; icon: IconName }> = {
  invited: { tone: 'info', icon: 'mail-outline' },
  pending: { tone: 'caution', icon: 'time-outline' },
  verified: { tone: 'good', icon: 'shield-checkmark-outline' },
  rejected: { tone: 'bad', icon: 'close-circle-outline' }
};

const lookOf = ({ state, awaiting }: Standing) => LOOKS[awaiting === 'signer' ? 'invited' : state];

export function VerificationPill({ large, ...standing }: Standing & { large?: boolean }) {
  const t = useStrings().signers;
  const label = standing.awaiting === 'signer' ? t.invited : t.states[standing.state];
  return <StatusPill label={label} large={large} {...lookOf(standing)} />;
}

/** Who this is, where their verification stands, and why. */
export function VerificationHero({ signer }: { signer: SignerDetail }) {
  const t = useStrings().signers;
  const { fullName, verification: state, rejectReason, verifiedBy, awaiting } = signer;
  const why =
    rejectReason ?? (verifiedBy ? t.verifiedBy[verifiedBy] : t.awaiting[awaiting ?? 'admin']);
  return (
    <Hero title={fullName} message={why} {...lookOf({ state, awaiting })}>
      <VerificationPill large state={state} awaiting={awaiting} />
    </Hero>
  );
}
