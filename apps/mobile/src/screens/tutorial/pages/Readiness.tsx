import { CERTIFICATE_STATE_NAMES, VERIFICATION_NAMES } from '@esign/domain';
import { router, type Href } from 'expo-router';
import type { useCertificate } from '@/api/certificate';
import { Card, Icon, Row, Text } from '@/components';
import { useLanguage, useStrings } from '@/lang';
import { useDeviceBiometrics } from '@/screens/authentication/use-device-biometrics';

interface CheckProps {
  title: string;
  state: string;
  met: boolean;
  /** What the way to mend it is called, if there is one. */
  fix?: string;
  href: Href;
}

function Check({ title, state, met, fix, href }: CheckProps) {
  const mark = met ? (
    <Icon name="checkmark-circle" tone="good" />
  ) : (
    <Icon name="ellipse-outline" tone={fix ? 'caution' : 'muted'} />
  );
  if (met || !fix) return <Row strong title={title} subtitle={state} leading={mark} />;
  return (
    <Row
      strong
      title={title}
      subtitle={state}
      leading={mark}
      trailing={
        <Text variant="label" tone="accent" maxFontSizeMultiplier={1.3}>
          {fix}
        </Text>
      }
      onPress={() => router.push(href)}
    />
  );
}

/** The user's real identity, certificate and biometrics, each leading to where it is mended. */
export function Readiness({ query }: { query: ReturnType<typeof useCertificate> }) {
  const { tutorial, common } = useStrings();
  const t = tutorial.ready;
  const language = useLanguage();
  const identities = { ...VERIFICATION_NAMES[language], none: t.unverified };
  const { method, isEnrolled } = useDeviceBiometrics();
  const { data, isPaused, isFetching } = query;
  const unanswered = isFetching ? t.checking : t.unknown;
  const unknown = isPaused ? common.needsConnection : unanswered;

  const identity = data && (data.signer?.verification ?? 'none');
  const state = data?.state;
  const identityFix =
    identity === 'none' || identity === 'rejected' ? t.fixes.verify : t.fixes.view;
  const certificateFixes = {
    none: t.fixes.request,
    revoked: t.fixes.request,
    expired: t.fixes.renew,
    requested: t.fixes.view,
    active: undefined
  };
  const withoutBiometrics = method ? t.biometricsOff : t.biometricsAbsent;

  return (
    <Card heading={t.readiness} inset="icon">
      <Check
        title={t.identity}
        state={identity ? identities[identity] : unknown}
        met={identity === 'verified'}
        fix={identityFix}
        href="/certificate"
      />
      <Check
        title={t.certificate}
        state={state ? CERTIFICATE_STATE_NAMES[language][state] : unknown}
        met={state === 'active'}
        fix={state ? certificateFixes[state] : t.fixes.view}
        href="/certificate"
      />
      <Check
        title={t.biometrics}
        state={isEnrolled ? t.biometricsOn : withoutBiometrics}
        met={isEnrolled}
        fix={method ? t.fixes.setUp : undefined}
        href="/settings"
      />
    </Card>
  );
}
