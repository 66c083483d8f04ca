import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { activateCompany, formerCompaniesQuery, membershipsQuery } from '@/api/memberships';
import {
  Avatar,
  Button,
  Card,
  EmptyState,
  Icon,
  Loaded,
  Notice,
  Row,
  Screen,
  Text
} from '@/components';
import { useOnline } from '@/contexts/ConnectionContext';
import { useMailedLink } from '@/contexts/MailedLinkContext';
import { useSession } from '@/contexts/SessionContext';
import { useStrings } from '@/lang';
import { useStartAfresh } from '../navigation/use-start-afresh';
import { SignOutDialog } from './SignOutDialog';

export function CompanyPickerScreen() {
  const t = useStrings();
  const { user, company, removedFrom } = useSession();
  const memberships = useQuery(membershipsQuery);
  const former = useQuery({ ...formerCompaniesQuery, enabled: memberships.data?.length === 0 });
  const removedBy = removedFrom ?? former.data?.map(({ name }) => name).join(', ');
  const online = useOnline();
  const { awaitedCompanyId, noteCompanyChosen } = useMailedLink();
  const { mutate: choose, ...choice } = useMutation({
    mutationFn: activateCompany,
    onSettled: noteCompanyChosen
  });
  const awaited = memberships.data?.find(({ companyId }) => companyId === awaitedCompanyId);
  useEffect(() => {
    if (awaited) choose(awaited);
  }, [awaited, choose]);
  const canGoBack = company !== null && !awaitedCompanyId;
  const [leaving, setLeaving] = useState(false);
  const email = user?.email ?? '';
  // Even if the choice could not be stored for the next start, it holds for this one.
  useStartAfresh(choice.isSuccess || choice.isError);

  return (
    <Screen
      title={t.account.companies.title}
      leading={canGoBack ? 'back' : 'none'}
      onRefresh={memberships.refetch}
      footer={
        !canGoBack && (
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
      {removedFrom && memberships.data?.length !== 0 ? (
        <Notice tone="caution" message={t.account.companies.removed(removedFrom)} />
      ) : null}
      <Loaded query={memberships}>
        {list =>
          list.length === 0 ? (
            <EmptyState
              icon="business-outline"
              title={t.account.companies.none}
              message={
                removedBy
                  ? t.account.companies.removed(removedBy)
                  : former.isLoading
                    ? undefined
                    : t.account.companies.askForInvite(email)
              }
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
                    onPress={() => choose(membership)}
                  />
                );
              })}
            </Card>
          )
        }
      </Loaded>
      {leaving && user && <SignOutDialog userId={user.id} onCancel={() => setLeaving(false)} />}
    </Screen>
  );
}
