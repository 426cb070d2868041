import { MemberShortcuts } from '@/components/admin/member/MemberShortcuts';
import { MemberTabs } from '@/components/admin/member/MemberTabs';
import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { presenceLine } from '@/lib/admin/member-labels';
import { useMemberDetails } from '@/lib/admin/queries';
import { refreshModeration } from '@/lib/moderation/refresh';
import { useMe } from '@/lib/session/use-me';
import { useNow } from '@/lib/use-now';
import { useRouteParams } from '@/lib/use-route-params';

export default function MemberScreen() {
  const { id, tab } = useRouteParams<{ id: string; tab?: string }>();
  const me = useMe();
  const now = useNow();
  const query = useMemberDetails(id);
  const file = query.data;
  return (
    <Page
      title={file?.user.username ?? 'Member'}
      subtitle={file && `${presenceLine({ ...file.user, online: file.online }, now)} · ID ${id}`}
      back="/panel/search"
      headerExtra={
        file?.state === 'active' && (
          <MemberShortcuts
            member={{ id, name: file.user.username }}
            canMessage={id !== me.id}
            canMute={file.user.role === 'player'}
          />
        )
      }
      onRefresh={() => Promise.all([query.refetch(), refreshModeration()])}
    >
      <QueryView query={query}>{(loaded) => <MemberTabs file={loaded} firstTab={tab} />}</QueryView>
    </Page>
  );
}
