import { nextCertificateStep, type Certificate, type CertificateState } from '@esign/domain';
import { Hero, StatusPill, type StatusPillProps } from '@/components';
import { useCan, useCompany } from '@/contexts/CompanyContext';
import { useStrings, type Strings } from '@/lang';

const LOOKS: Record<CertificateState, Omit<StatusPillProps, 'label'>> = {
  none: { tone: 'neutral', icon: 'remove-circle-outline' },
  requested: { tone: 'caution', icon: 'time' },
  active: { tone: 'good', icon: 'checkmark-circle' },
  expired: { tone: 'bad', icon: 'alarm' },
  revoked: { tone: 'bad', icon: 'close-circle' }
};

/** The one thing that the holder most needs to know just now. */
function situationOf(certificate: Certificate): keyof Strings['certificate']['situations'] {
  const { state, signer } = certificate;
  if (!signer || signer.awaiting === 'signer') return 'unregistered';
  if (signer.verification === 'rejected') return 'identityRejected';
  if (signer.verification === 'pending' && state !== 'requested') return 'identityPending';
  if (state === 'active' && nextCertificateStep(certificate, new Date()) === 'renew')
    return 'endingSoon';
  return state;
}

export function CertificateHero({ certificate }: { certificate: Certificate }) {
  const t = useStrings().certificate;
  const company = useCompany();
  const situation = useCan('sign') ? situationOf(certificate) : 'viewer';
  const { state } = certificate;
  return (
    <Hero
      icon="ribbon"
      tone={state === 'none' ? 'info' : LOOKS[state].tone}
      title={t.situations[situation].title}
      message={t.situations[situation].message(company.name)}
    >
      <StatusPill large label={t.states[state]} {...LOOKS[state]} />
    </Hero>
  );
}
