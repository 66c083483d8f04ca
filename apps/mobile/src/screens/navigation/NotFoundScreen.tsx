import { router } from 'expo-router';
import { Button, EmptyState, Screen } from '@/components';
import { useStrings } from '@/lang';

export function NotFoundScreen() {
  const t = useStrings();
  return (
    <Screen leading="none" worksOffline>
      <EmptyState icon="compass-outline" title={t.menu.lostTitle} message={t.menu.lost}>
        <Button label={t.menu.goHome} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
