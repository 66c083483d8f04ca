import type { ErrorBoundaryProps } from 'expo-router';
import { ErrorState, Screen } from '@/components';

/** Stands in for a screen that threw while drawing, so that the app does not close. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <Screen leading="none" worksOffline>
      <ErrorState error={error} onRetry={() => void retry()} />
    </Screen>
  );
}
