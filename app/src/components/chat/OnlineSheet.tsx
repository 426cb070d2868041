import { plural, t } from '@lingui/core/macro';
import type { Channel } from '@rpg/contract/chat';
import { router } from 'expo-router';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CardRow } from '@/components/ui/CardRow';
import { Initial } from '@/components/ui/Initial';
import { Panel } from '@/components/ui/Panel';
import { QueryState } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useHiding, useOnlineMembers } from '@/lib/chat/use-presence';
import { profileLink } from '@/lib/forum/places';

function HidingSwitch() {
  const { hidden, busy, setHidden } = useHiding();
  return (
    <SwitchRow
      icon="eye-off-outline"
      label={t`Hide that I am online`}
      hint={t`Staff who look you up can still see it.`}
      value={hidden}
      disabled={busy}
      onChange={setHidden}
    />
  );
}

export function OnlineSheet({ channel, onClose }: { channel: Channel; onClose: () => void }) {
  const query = useOnlineMembers(channel);
  const others = query.data ? query.data.count - query.data.items.length : 0;

  function openProfile(id: string): void {
    onClose();
    router.push(profileLink(id));
  }

  return (
    <Sheet visible title={t`Who is online`} onClose={onClose}>
      <Panel rows>
        <HidingSwitch />
      </Panel>
      <QueryState
        compact
        query={query}
        isEmpty={({ count }) => count === 0}
        empty={{ icon: 'people-outline', title: t`Nobody shows as online` }}
      >
        {({ items }) => (
          <Panel rows>
            {items.map(({ id, name, staff }) => (
              <CardRow
                key={id}
                plain
                leading={<Initial name={name} size={34} />}
                title={name}
                titleLines={1}
                trailing={staff && <Badge label={t`Staff`} tone="accent" />}
                onPress={() => openProfile(id)}
              />
            ))}
          </Panel>
        )}
      </QueryState>
      {others > 0 && (
        <AppText variant="meta" tone="muted" center>
          {plural(others, { one: 'And # more member', other: 'And # more members' })}
        </AppText>
      )}
    </Sheet>
  );
}
