import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { isOffline } from '@/api/failure';
import { useFailureText, useStrings } from '@/lang';
import { gap } from '@/theme';
import { Button } from './Button';
import { Hero, type HeroProps } from './Hero';
import { defineStyles, usePalette } from './styles';

export function LoadingState({ label }: { label?: string }) {
  const t = useStrings();
  const { accent } = usePalette();
  return (
    <View style={useStyles().centre}>
      <ActivityIndicator aria-label={label ?? t.common.loading} size="large" color={accent} />
    </View>
  );
}

/** Says that there is nothing here, and what to do next. Its children are the way forward. */
export function EmptyState(props: HeroProps) {
  return (
    <View style={useStyles().centre}>
      <Hero {...props} />
    </View>
  );
}

function OfflineState() {
  const { notSavedTitle, notSaved } = useStrings().common;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title={notSavedTitle}
      message={notSaved}
    />
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  const t = useStrings();
  const explain = useFailureText();
  return (
    <EmptyState
      icon={isOffline(error) ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline(error) ? 'neutral' : 'bad'}
      title={t.common.notLoaded}
      message={explain(error)}
    >
      {onRetry && <Button variant="tinted" label={t.common.tryAgain} onPress={onRetry} />}
    </EmptyState>
  );
}

interface QueryStatus {
  error: unknown;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

/** What stands in for data that has not come: a spinner, the reason, or word of being offline. */
export function PendingState({ query }: { query: QueryStatus }) {
  if (query.isPaused) return <OfflineState />;
  if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return <LoadingState />;
}

interface LoadedProps<T> {
  query: QueryStatus & { data: T | undefined };
  children: (data: T) => ReactNode;
}

export function Loaded<T>({ query, children }: LoadedProps<T>) {
  return query.data === undefined ? <PendingState query={query} /> : children(query.data);
}

const useStyles = defineStyles(() => ({
  centre: { flexGrow: 1, justifyContent: 'center', padding: gap.lg, paddingBottom: gap.xxl * 2 }
}));
