import { DetailRow } from '@/components/ui/DetailRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { Panel } from '@/components/ui/Panel';
import { PillButton } from '@/components/ui/PillButton';
import { formatDateTime } from '@/lib/format/time';
import { signOut } from '@/lib/session/lifecycle';
import { useSession } from '@/lib/session/use-session';

export default function BannedScreen() {
  const session = useSession();
  if (session.status !== 'banned') return null;
  const { reason, until } = session.ban;
  return (
    <Page title="Banned" bare>
      <EmptyState
        icon="ban-outline"
        tone="danger"
        title="Your account is banned"
        hint="You cannot use the app while the ban lasts. Once it is over, sign out and sign in again."
      />
      <Panel rows>
        <DetailRow label="Reason" value={reason || 'None was given'} />
        <DetailRow label="Ends" value={until ? formatDateTime(until) : 'No end date'} />
      </Panel>
      <PillButton label="Sign out" icon="log-out-outline" onPress={() => void signOut()} />
    </Page>
  );
}
