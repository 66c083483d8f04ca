import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useOnline } from '@/contexts/ConnectionContext';
import { usePalette } from './styles';

/** A `refreshControl` that spins for the user's own pull, and not for background refetches. */
export function usePullToRefresh(refresh: (() => Promise<unknown>) | undefined) {
  const palette = usePalette();
  const online = useOnline();
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;
  return (
    <RefreshControl
      // Offline, a refetch waits for the connection, and the banner already says so.
      refreshing={refreshing && online}
      onRefresh={() => {
        setRefreshing(true);
        void refresh().finally(() => setRefreshing(false));
      }}
      tintColor={palette.inkMuted}
      colors={[palette.accent]}
      progressBackgroundColor={palette.card}
    />
  );
}
