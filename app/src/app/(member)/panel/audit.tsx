import type { AuditTopic } from '@rpg/contract/audit';
import type { Person } from '@rpg/contract/moderation';
import { useState } from 'react';
import { View } from 'react-native';

import { AuditRow } from '@/components/admin/audit/AuditRow';
import { FilterChips } from '@/components/admin/FilterChips';
import { PersonChip } from '@/components/admin/PersonChip';
import { ListPage } from '@/components/ui/ListPage';
import { Wrap } from '@/components/ui/Wrap';
import { TOPIC_LABELS } from '@/lib/admin/audit-labels';
import { personIn } from '@/lib/admin/places';
import { useAuditLog } from '@/lib/admin/queries';
import { itemsOf } from '@/lib/query/options';
import { useRouteParams } from '@/lib/use-route-params';

export default function AuditLogScreen() {
  const params = useRouteParams<{ about?: string; name?: string }>();
  const [topic, setTopic] = useState<AuditTopic>();
  const [actor, setActor] = useState<Person | null>(null);
  const [target, setTarget] = useState(personIn(params));
  const query = useAuditLog({ topic, actorId: actor?.id, targetId: target?.id });
  return (
    <ListPage
      title="Audit log"
      subtitle="Entries cannot be changed or removed"
      back="/admin"
      overlap={false}
      header={
        <View>
          <FilterChips label="Topic" labels={TOPIC_LABELS} value={topic} onChange={setTopic} />
          <Wrap label="People">
            <PersonChip relation="By" person={actor} onChange={setActor} />
            <PersonChip relation="About" person={target} onChange={setTarget} />
          </Wrap>
        </View>
      }
      query={query}
      items={itemsOf(query.data)}
      keyOf={({ id }) => id}
      renderItem={(entry) => <AuditRow entry={entry} />}
      empty={{
        icon: 'receipt-outline',
        title: 'No entries',
        hint: topic || actor || target ? 'Try fewer filters.' : 'What admins do is recorded here.',
      }}
    />
  );
}
