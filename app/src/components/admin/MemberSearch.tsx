import { t } from '@lingui/core/macro';
import { MEMBER_FILTERS } from '@rpg/contract/search';
import { router } from 'expo-router';
import { useState } from 'react';

import { ListPage } from '@/components/ui/ListPage';
import { FILTER_LABELS, searchLabel } from '@/lib/admin/member-labels';
import { memberLink } from '@/lib/admin/places';
import { useMemberSearch } from '@/lib/admin/use-member-search';
import { useCan } from '@/lib/session/use-me';
import { useRouteParams } from '@/lib/use-route-params';

import { FilterChips } from './FilterChips';
import { MemberRow } from './MemberRow';

export function MemberSearch() {
  const label = searchLabel(useCan('characters'));
  const [text, setText] = useState('');
  const params = useRouteParams<{ filter?: string }>();
  const linkedFilter = MEMBER_FILTERS.find((known) => known === params.filter);
  const [filter, setFilter] = useState(linkedFilter);
  const { query, members } = useMemberSearch(text, filter);
  return (
    <ListPage
      title={t`Members`}
      back="/admin"
      overlap={false}
      search={{
        label,
        value: text,
        onChangeText: setText,
        autoFocus: !linkedFilter,
      }}
      header={
        <FilterChips label={t`Filter`} labels={FILTER_LABELS} value={filter} onChange={setFilter} />
      }
      query={query}
      items={members}
      keyOf={({ id }) => id}
      renderItem={(member) => {
        const tab = member.match?.kind === 'character' ? 'characters' : undefined;
        return (
          <MemberRow member={member} onPress={() => router.push(memberLink(member.id, tab))} />
        );
      }}
      empty={{
        icon: 'search-outline',
        title: t`Nobody matches`,
        hint: t`Any part of a present or former name is enough.`,
        action: filter && { label: t`Search all members`, onPress: () => setFilter(undefined) },
      }}
    />
  );
}
