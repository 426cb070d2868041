import { plural, t } from '@lingui/core/macro';
import type { Channel } from '@rpg/contract/chat';
import { changePresence, listOnline, readPresence } from '@rpg/contract/chatboxes';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CardRow } from '@/components/ui/CardRow';
import { Initial } from '@/components/ui/Initial';
import { Panel } from '@/components/ui/Panel';
import { QueryState } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { request } from '@/lib/api/client';
import { toastFailure } from '@/lib/api/toast-failure';
import { profileLink } from '@/lib/forum/places';
import { usePolledQuery } from '@/lib/polling';
import { callQuery } from '@/lib/query/options';
import { refreshCalls } from '@/lib/query/refresh';

const POLL_MS = 15_000;

function HidingSwitch() {
  const { data } = useQuery({ ...callQuery(readPresence, {}), staleTime: 0 });
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (hidden: boolean) => request(changePresence, { body: { hidden } }),
    onSuccess: () => refreshCalls(readPresence, listOnline),
    onError: (error, hidden): void => toastFailure(error, () => mutate(hidden)),
  });
  return (
    <SwitchRow
      icon="eye-off-outline"
      label={t`Hide that I am online`}
      hint={t`Staff who look you up can still see it.`}
      value={isPending ? variables : !!data?.hidden}
      disabled={!data || isPending}
      onChange={mutate}
    />
  );
}

export function OnlineSheet({ channel, onClose }: { channel: Channel; onClose: () => void }) {
  const query = usePolledQuery({
    ...callQuery(listOnline, { params: { channel } }),
    staleTime: 0,
    refetchInterval: POLL_MS,
  });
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
