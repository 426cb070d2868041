import { t } from '@lingui/core/macro';
import type { Requirement } from '@rpg/contract/groups';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { useMeets } from '@/lib/session/use-me';

/** Unmounts its children the moment that the member loses the right. The server checks it too. */
export function Restricted({ to, children }: { to: Requirement; children: ReactNode }) {
  const isStaff = useMeets('staff');
  if (useMeets(to)) return children;
  return (
    <Page title={t`No access`} back={isStaff ? '/admin' : '/'}>
      <EmptyState
        icon="lock-closed-outline"
        title={isStaff ? t`This part needs another permission` : t`This part is for admins`}
        hint={t`The community’s owner decides what each group may use.`}
        action={
          isStaff
            ? { label: t`Go to the admin panel`, onPress: () => router.navigate('/admin') }
            : { label: t`Go to Home`, onPress: () => router.navigate('/') }
        }
      />
    </Page>
  );
}
