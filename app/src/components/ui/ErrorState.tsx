import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** Null for a query that waits for the network. */
  error: Error | null;
  onRetry: () => unknown;
  compact?: boolean;
}

export function ErrorState({ error, onRetry, compact }: ErrorStateProps) {
  return (
    <EmptyState
      icon={error ? 'alert-circle-outline' : 'cloud-offline-outline'}
      tone={error ? 'danger' : 'warning'}
      title={error ? 'Could not load this' : 'You are offline'}
      hint={error ? error.message : 'This will load once you are connected again.'}
      action={{ label: 'Retry', onPress: () => void onRetry() }}
      compact={compact}
    />
  );
}
