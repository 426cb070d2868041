import { t } from '@lingui/core/macro';

import { MemberShortcuts } from '@/components/admin/member/MemberShortcuts';
import { MemberTabs } from '@/components/admin/member/MemberTabs';
import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { idLine, presenceLine } from '@/lib/admin/member-labels';
import { useMemberDetails } from '@/lib/admin/queries';
import { refreshModeration } from '@/lib/moderation/refresh';
import { useNow } from '@/lib/use-now';
import { useRouteParams } from '@/lib/use-route-params';

export default function MemberScreen() {
  const { id, tab } = useRouteParams<{ id: string; tab?: string }>();
  const now = useNow();
  const query = useMemberDetails(id);
  const details = query.data;
  return (
    <Page
      title={details?.user.username ?? t`Member`}
      subtitle={
        details &&
        `${presenceLine({ ...details.user, online: details.online }, now)} · ${idLine(id)}`
      }
      back="/panel/search"
      headerExtra={details?.state === 'active' && <MemberShortcuts details={details} />}
      onRefresh={() => Promise.all([query.refetch(), refreshModeration()])}
    >
      <QueryView query={query}>
        {(loaded) => <MemberTabs details={loaded} firstTab={tab} />}
      </QueryView>
    </Page>
  );
}
