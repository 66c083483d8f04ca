import { isReadyToSign } from '@esign/domain';
import { createContext, use, useState, type ReactNode } from 'react';
import { useCertificate } from '@/api/certificate';
import { Button, EmptyState, goBack, PendingState, Screen } from '@/components';
import { isRooted } from '@/device/rooted';
import { useStrings } from '@/lang';
import { CertificateScreen } from '../certificate/CertificateScreen';

const DetourContext = createContext(() => {});

/** Takes the user to Certificate, for when the server refuses one that the gate had let through. */
export function useCertificateDetour() {
  return use(DetourContext);
}

/** Wraps a whole screen that signs, and stands in for it until this device and this user may. */
export function SigningGate({ children }: { children: ReactNode }) {
  const [rooted] = useState(isRooted);
  return rooted ? <RootedDevice /> : <CertificateCheck>{children}</CertificateCheck>;
}

function CertificateCheck({ children }: { children: ReactNode }) {
  const query = useCertificate();
  // Decided once, so that a later answer never takes a screen away from under a running batch.
  const [way, setWay] = useState<'open' | 'detour'>();
  if (!way && query.data && !query.isFetching)
    setWay(isReadyToSign(query.data) ? 'open' : 'detour');

  if (way === 'open')
    return <DetourContext value={() => setWay('detour')}>{children}</DetourContext>;
  if (way === 'detour') return <CertificateScreen onContinue={() => setWay('open')} />;
  return (
    <Screen>
      <PendingState query={query} />
    </Screen>
  );
}

function RootedDevice() {
  const t = useStrings().sign;
  return (
    <Screen worksOffline footer={<Button variant="tinted" label={t.understood} onPress={goBack} />}>
      <EmptyState
        icon="shield-half-outline"
        tone="bad"
        title={t.rootedTitle}
        message={t.rootedMessage}
      />
    </Screen>
  );
}
