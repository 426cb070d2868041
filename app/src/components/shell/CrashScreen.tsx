import { t } from '@lingui/core/macro';
import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { reportCrash } from '@/lib/crashes/reporting';

function Crash({ error, retry, ...wayOut }: ErrorBoundaryProps & { bare?: boolean; back?: '/' }) {
  useEffect(() => {
    reportCrash(error);
    void hideAsync();
  }, [error]);

  return (
    <Page title={t`Something went wrong`} {...wayOut}>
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

/** In place of the whole app. */
export const CrashScreen = (props: ErrorBoundaryProps) => <Crash {...props} bare />;

/** These two take the place of one screen, so the rest of the app goes on and stays in reach. */
export const CrashedSection = (props: ErrorBoundaryProps) => <Crash {...props} />;
export const CrashedDetail = (props: ErrorBoundaryProps) => <Crash {...props} back="/" />;
