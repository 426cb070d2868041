import { t } from '@lingui/core/macro';
import { Platform } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { PillButton } from '@/components/ui/PillButton';
import { failureMessage, isRefusal } from '@/lib/api/failure';
import { useBuildCheck } from '@/lib/session/use-build-check';

export function UpdateNotice({ message }: { message: string }) {
  const check = useBuildCheck();
  const stillRefused = isRefusal(check.error, 'update_required');

  return (
    <Page title={t`Update required`} bare>
      <EmptyState
        icon="cloud-download-outline"
        title={message}
        hint={t`Updating does not sign you out, and your drafts are kept.`}
      />
      {check.isError && (
        <Notice
          tone="warning"
          message={
            stillRefused ? t`This version is still not accepted.` : failureMessage(check.error)
          }
        />
      )}
      {Platform.OS === 'web' ? (
        <PillButton label={t`Reload`} onPress={() => window.location.reload()} />
      ) : (
        <PillButton label={t`Check again`} busy={check.isPending} onPress={() => check.mutate()} />
      )}
    </Page>
  );
}
