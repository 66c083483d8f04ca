import type { DocumentCounts } from '@esign/domain';
import { router } from 'expo-router';
import { View } from 'react-native';
import { isOffline, refreshCompanyData } from '@/api';
import { useDocumentCounts } from '@/api/documents';
import { Button, Card, FailureNotice, IconBadge, Loaded, Screen, Text } from '@/components';
import { useCan, useCompany } from '@/contexts/CompanyContext';
import { useUser } from '@/contexts/SessionContext';
import { useStrings } from '@/lang';
import { gap } from '@/theme';
import { useReturnToCodeEntry } from '../authentication/interrupted-prompt';
import { CountRow } from './CountRow';
import { NextSteps } from './NextSteps';
import { StampCard } from './StampCard';
import { ToSignCard } from './ToSignCard';

const tallies = [
  { count: 'toSign', status: 'to_sign', icon: 'create-outline', tone: 'info' },
  { count: 'waiting', status: 'waiting', icon: 'hourglass-outline', tone: 'caution' },
  { count: 'completed', status: 'completed', icon: 'checkmark-done-outline', tone: 'good' },
  { count: 'expired', status: 'expired', icon: 'alarm-outline', tone: 'neutral' }
] as const;

const openList = (status: string) => router.push({ pathname: '/documents', params: { status } });

export function HomeScreen() {
  const t = useStrings();
  const user = useUser();
  const company = useCompany();
  const sends = useCan('sendDocuments');
  const counts = useDocumentCounts();
  useReturnToCodeEntry();

  return (
    <Screen
      title={t.menu.home}
      leading="menu"
      onRefresh={() => refreshCompanyData()}
      footer={
        sends && (
          <Button
            icon="add"
            label={t.home.newDocument}
            onPress={() => router.push('/documents/new')}
          />
        )
      }
    >
      <View style={{ gap: gap.xxs, paddingHorizontal: gap.xs }}>
        <Text variant="headline">{t.home.greeting(user.fullName)}</Text>
        <Text tone="muted">{`${company.name} · ${t.common.roles[company.role]}`}</Text>
      </View>
      <Loaded query={counts}>
        {data => (
          <>
            {!isOffline(counts.error) && <FailureNotice error={counts.error} />}
            <NextSteps counts={data} />
            <Counts counts={data} />
            <StampCard />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

/** What waits for the user leads the screen. With nothing to sign, it is a row like the others. */
function Counts({ counts }: { counts: DocumentCounts }) {
  const t = useStrings();
  const urgent = counts.toSign > 0;
  return (
    <>
      {urgent && <ToSignCard count={counts.toSign} onOpen={() => openList('to_sign')} />}
      <Card inset="badge" heading={urgent ? undefined : t.menu.documents}>
        {tallies.slice(urgent ? 1 : 0).map(({ count, status, icon, tone }) => (
          <CountRow
            key={count}
            title={t.home.counts[count]}
            count={counts[count]}
            leading={<IconBadge icon={icon} tone={tone} />}
            onPress={() => openList(status)}
          />
        ))}
      </Card>
    </>
  );
}
