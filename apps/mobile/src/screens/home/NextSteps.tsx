import { isReadyToSign, nextCertificateStep, type DocumentCounts } from '@esign/domain';
import { router, type Href } from 'expo-router';
import { useCertificate } from '@/api/certificate';
import { useSigners } from '@/api/signers';
import { Card, IconBadge, Row, type IconName } from '@/components';
import { useCan } from '@/contexts/CompanyContext';
import { useFormat, useStrings, type Strings } from '@/lang';

type Step = keyof Strings['home']['steps'];

const WAYS: Record<Step, { icon: IconName; href: Href }> = {
  review: { icon: 'shield-checkmark-outline', href: '/signers?verification=review' },
  invite: { icon: 'people-outline', href: '/members' },
  register: { icon: 'person-add-outline', href: '/signers/new' },
  certify: { icon: 'ribbon-outline', href: '/certificate' },
  renew: { icon: 'time-outline', href: '/certificate' }
};

function useStepsDue({ toSign, waiting, completed, expired }: DocumentCounts): Step[] {
  const [signs, sends, administers] = [
    useCan('sign'),
    useCan('sendDocuments'),
    useCan('manageMembers')
  ];
  const isNewCompany = sends && toSign + waiting + completed + expired === 0;
  const signers = useSigners('', undefined, { enabled: isNewCompany }).items;
  const pending = useSigners('', 'review', { enabled: administers }).items;
  const certificate = useCertificate().data;
  const hasNoSigners = isNewCompany && signers?.length === 0;
  // Someone who only ever sends is not pestered for a certificate.
  const willSign = signs && (!sends || toSign > 0 || hasNoSigners);

  const due: Record<Step, boolean> = {
    review: administers && pending !== undefined && pending.length > 0,
    invite: administers && hasNoSigners,
    register: hasNoSigners,
    certify: willSign && certificate !== undefined && !isReadyToSign(certificate),
    renew:
      signs &&
      certificate?.state === 'active' &&
      nextCertificateStep(certificate, new Date()) === 'renew'
  };
  return (Object.keys(WAYS) as Step[]).filter(step => due[step]);
}

/** What stands between this user, or their new company, and a signature. Usually nothing. */
export function NextSteps({ counts }: { counts: DocumentCounts }) {
  const t = useStrings().home;
  const steps = useStepsDue(counts);
  const format = useFormat();
  const validTo = useCertificate().data?.validTo;
  if (steps.length === 0) return null;
  return (
    <Card inset="badge" heading={t.nextSteps}>
      {steps.map(step => (
        <Row
          key={step}
          strong
          subtitle={
            step === 'renew' && validTo ? t.certificateEnds(format.date(validTo)) : undefined
          }
          {...t.steps[step]}
          leading={<IconBadge icon={WAYS[step].icon} />}
          onPress={() => router.push(WAYS[step].href)}
        />
      ))}
    </Card>
  );
}
