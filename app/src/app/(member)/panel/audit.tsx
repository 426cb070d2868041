import { t } from '@lingui/core/macro';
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
import { aboutLabel, personIn } from '@/lib/admin/places';
import { useAuditLog } from '@/lib/admin/queries';
import { itemsOf } from '@/lib/query/options';
import { useRouteParams } from '@/lib/use-route-params';

const byLabel = ({ name }: Person) => t`By ${name}`;

export default function AuditLogScreen() {
  const params = useRouteParams<{ about?: string; name?: string }>();
  const [topic, setTopic] = useState<AuditTopic>();
  const [actor, setActor] = useState<Person | null>(null);
  const [target, setTarget] = useState(personIn(params));
  const query = useAuditLog({ topic, actorId: actor?.id, targetId: target?.id });
  return (
    <ListPage
      title={t`Audit log`}
      subtitle={t`Entries cannot be changed or removed`}
      back="/admin"
      overlap={false}
      header={
        <View>
          <FilterChips label={t`Topic`} labels={TOPIC_LABELS} value={topic} onChange={setTopic} />
          <Wrap label={t`People`}>
            <PersonChip
              label={actor ? byLabel(actor) : t`By anyone`}
              person={actor}
              onChange={setActor}
            />
            <PersonChip
              label={target ? aboutLabel(target) : t`About anyone`}
              person={target}
              onChange={setTarget}
            />
          </Wrap>
        </View>
      }
      query={query}
      items={itemsOf(query.data)}
      keyOf={({ id }) => id}
      renderItem={(entry) => <AuditRow entry={entry} />}
      empty={{
        icon: 'receipt-outline',
        title: t`No entries`,
        hint:
          topic || actor || target ? t`Try fewer filters.` : t`What the staff do is recorded here.`,
      }}
    />
  );
}
