import { useLocalSearchParams } from 'expo-router';
import { useSigner } from '@/api/signers';
import { EmptyState, PendingState, Screen } from '@/components';
import { useCan } from '@/contexts/CompanyContext';
import { useUser } from '@/contexts/SessionContext';
import { useStrings } from '@/lang';
import { RegistrationForm } from './RegistrationForm';

/** Adds a signer. `?self=1` is for the user's own identity, `?again=<id>` for a rejected record. */
export function RegisterScreen() {
  const t = useStrings().signers;
  const { self, again } = useLocalSearchParams<{ self?: string; again?: string }>();
  const user = useUser();
  const signs = useCan('sign');
  const registersOthers = useCan('registerSigners');

  if (!signs) {
    return (
      <Screen title={t.add}>
        <EmptyState icon="lock-closed-outline" title={t.add} message={t.notForViewers} />
      </Screen>
    );
  }
  if (again) return <SubmitAgain id={again} />;
  return self || !registersOthers ? (
    <RegistrationForm title={t.verifySelf} known={user} />
  ) : (
    <RegistrationForm title={t.add} />
  );
}

function SubmitAgain({ id }: { id: string }) {
  const { submitAgain } = useStrings().signers;
  const query = useSigner(id);
  return query.data ? (
    <RegistrationForm title={submitAgain} known={query.data} />
  ) : (
    <Screen title={submitAgain}>
      <PendingState query={query} />
    </Screen>
  );
}
