import { t } from '@lingui/core/macro';
import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { reportCrash } from '@/lib/crashes/reporting';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => {
    reportCrash(error);
    void hideAsync();
  }, [error]);

  return (
    <Page title={t`Something went wrong`} bare>
      <EmptyState
        icon="bug-outline"
        tone="danger"
        title={t`This screen could not be shown`}
        hint={t`Your drafts are safe. If it happens again, tell us through Contact.`}
        action={{ label: t`Try again`, onPress: () => void retry() }}
      />
    </Page>
  );
}
