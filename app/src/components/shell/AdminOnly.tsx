import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { useIsAdmin } from '@/lib/session/use-me';

/** Unmounts its children the moment that an admin is demoted. The server checks the role too. */
export function AdminOnly({ children }: { children: ReactNode }) {
  if (useIsAdmin()) return children;
  return (
    <Page title="Admins only" back="/">
      <EmptyState
        icon="lock-closed-outline"
        title="This part is for admins"
        hint="Your account does not have the admin role."
        action={{ label: 'Go to Home', onPress: () => router.navigate('/') }}
      />
    </Page>
  );
}
