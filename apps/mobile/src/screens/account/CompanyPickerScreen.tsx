import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { activateCompany, membershipsQuery } from '@/api/memberships';
import { Avatar, Button, Card, EmptyState, Icon, Loaded, Row, Screen, Text } from '@/components';
import { useOnline } from '@/contexts/ConnectionContext';
import { useSession } from '@/contexts/SessionContext';
import { useStrings } from '@/lang';
import { useStartAfresh } from '../navigation/use-start-afresh';
import { SignOutDialog } from './SignOutDialog';

export function CompanyPickerScreen() {
  const t = useStrings();
  const { user, company } = useSession();
  const memberships = useQuery(membershipsQuery);
  const online = useOnline();
  const choice = useMutation({ mutationFn: activateCompany });
  const [leaving, setLeaving] = useState(false);
  const email = user?.email ?? '';
  // Even if the choice could not be stored for the next start, it holds for this one.
  useStartAfresh(choice.isSuccess || choice.isError);

  return (
    <Screen
      title={t.account.companies.title}
      leading={company ? 'back' : 'none'}
      onRefresh={memberships.refetch}
      footer={
        !company && (
          <>
            <Text variant="caption" tone="muted" centered>
              {t.account.companies.signedInAs(email)}
            </Text>
            <Button
              variant="plain"
              label={t.account.signOut.action}
              onPress={() => setLeaving(true)}
            />
          </>
        )
      }
    >
      <Loaded query={memberships}>
        {list =>
          list.length === 0 ? (
            <EmptyState
              icon="business-outline"
              title={t.account.companies.none}
              message={t.account.companies.askForInvite(email)}
            >
              <Button
                variant="tinted"
                label={t.account.companies.checkAgain}
                busy={memberships.isFetching}
                onPress={memberships.refetch}
              />
            </EmptyState>
          ) : (
            <Card inset="badge">
              {list.map(membership => {
                const active = membership.companyId === company?.companyId;
                const role = t.common.roles[membership.role];
                return (
                  <Row
                    key={membership.companyId}
                    strong
                    title={membership.name}
                    subtitle={active ? t.account.companies.current(role) : role}
                    leading={<Avatar name={membership.name} />}
                    trailing={active ? <Icon name="checkmark-circle" tone="accent" /> : undefined}
                    // Switching offline would trade the saved lists for nothing.
                    disabled={!online && company !== null && !active}
                    onPress={() => choice.mutate(membership)}
                  />
                );
              })}
            </Card>
          )
        }
      </Loaded>
      {leaving && <SignOutDialog onCancel={() => setLeaving(false)} />}
    </Screen>
  );
}
