import { t } from '@lingui/core/macro';

import { CardRow } from '@/components/ui/CardRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { Panel } from '@/components/ui/Panel';
import { PillButton } from '@/components/ui/PillButton';
import { UserText } from '@/components/ui/UserText';
import { formatDateTime } from '@/lib/format/time';
import { signOut } from '@/lib/session/lifecycle';
import type { SavedBan } from '@/lib/session/state';
import { useFollowBan } from '@/lib/session/use-follow-ban';

export function BanNotice({ ban }: { ban: SavedBan }) {
  useFollowBan(ban);
  return (
    <Page title={t`Banned`} bare>
      <EmptyState
        icon="ban-outline"
        tone="danger"
        title={t`Your account is banned`}
        hint={t`You cannot use the app while the ban lasts. Once it is over, you can sign in again.`}
      />
      <Panel rows>
        <CardRow plain title={t`Reason`}>
          <UserText selectable text={ban.reason || t`None was given`} />
        </CardRow>
        <CardRow plain title={t`Ends`}>
          <UserText text={ban.until ? formatDateTime(ban.until) : t`No end date`} />
        </CardRow>
      </Panel>
      <PillButton label={t`Sign out`} icon="log-out-outline" onPress={() => void signOut()} />
    </Page>
  );
}
