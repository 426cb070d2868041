import { t } from '@lingui/core/macro';

import { failureMessage, isRefusal } from '@/lib/api/failure';
import { useOnline } from '@/lib/network/use-online';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** Null for a query that waits for the network. */
  error: Error | null;
  onRetry: () => unknown;
  compact?: boolean;
}

export function ErrorState({ error, onRetry, compact }: ErrorStateProps) {
  const failure = useOnline() ? error : null;
  if (error && isRefusal(error, 'not_found')) {
    return (
      <EmptyState
        icon="map-outline"
        title={error.message}
        hint={t`It may have been removed, or the link may be old.`}
        compact={compact}
      />
    );
  }
  return (
    <EmptyState
      icon={failure ? 'alert-circle-outline' : 'cloud-offline-outline'}
      tone={failure ? 'danger' : 'warning'}
      title={failure ? t`Could not load this` : t`You are offline`}
      hint={failure ? failureMessage(failure) : t`This will load once you are connected again.`}
      action={{ label: t`Retry`, onPress: () => void onRetry() }}
      compact={compact}
    />
  );
}
