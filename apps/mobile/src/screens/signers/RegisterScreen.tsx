import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useCertificate } from '@/api/certificate';
import { useSigner } from '@/api/signers';
import { EmptyState, PendingState, Screen } from '@/components';
import { useCan } from '@/contexts/CompanyContext';
import { useUser } from '@/contexts/SessionContext';
import { useStrings } from '@/lang';
import { RegistrationForm } from './RegistrationForm';

/** Adds a signer. `?self=1` is for the user's own identity, `?again=<id>` for a rejected or invited one. */
export function RegisterScreen() {
  const t = useStrings().signers;
  const { self, again } = useLocalSearchParams<{ self?: string; again?: string }>();
  const signs = useCan('sign');
  const registersOthers = useCan('registerSigners');

  if (!signs) {
    return (
      <Screen title={t.add}>
        <EmptyState icon="lock-closed-outline" title={t.add} message={t.notForViewers} />
      </Screen>
    );
  }
  if (again) return <CompleteRecord id={again} />;
  return self || !registersOthers ? <RegisterSelf /> : <RegistrationForm title={t.add} />;
}

/** A record's name is the one from the ID card, so it comes before the account's. */
function RegisterSelf() {
  const title = useStrings().signers.verifySelf;
  const user = useUser();
  const query = useCertificate();
  // Settled once, so that the record which this form makes does not replace the form.
  const [recordId, setRecordId] = useState<string | null>();
  if (recordId === undefined && query.data) setRecordId(query.data.signer?.id ?? null);

  if (recordId) return <CompleteRecord id={recordId} title={title} />;
  if (recordId === null) return <RegistrationForm title={title} account={user} />;
  return (
    <Screen title={title}>
      <PendingState query={query} />
    </Screen>
  );
}

function CompleteRecord({ id, title }: { id: string; title?: string }) {
  const t = useStrings().signers;
  const query = useSigner(id);
  return query.data ? (
    <RegistrationForm title={title ?? t.inPerson} record={query.data} />
  ) : (
    <Screen title={title ?? t.inPerson}>
      <PendingState query={query} />
    </Screen>
  );
}
