import type { MemberFilter } from '@rpg/contract/search';
import { router } from 'expo-router';
import { useState } from 'react';

import { FilterChips } from '@/components/admin/FilterChips';
import { MemberRow } from '@/components/admin/MemberRow';
import { ListPage } from '@/components/ui/ListPage';
import { FILTER_LABELS } from '@/lib/admin/member-labels';
import { memberLink } from '@/lib/admin/places';
import { useMemberSearch } from '@/lib/admin/use-member-search';

export default function MemberSearchScreen() {
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<MemberFilter>();
  const { query, members } = useMemberSearch(text, filter);
  return (
    <ListPage
      title="Members"
      back="/admin"
      overlap={false}
      search={{
        label: 'Username, ID or character',
        value: text,
        onChangeText: setText,
        autoFocus: true,
      }}
      header={
        <FilterChips label="Filter" labels={FILTER_LABELS} value={filter} onChange={setFilter} />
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
        title: 'Nobody matches',
        hint: 'Any part of a present or former name is enough.',
        action: filter && { label: 'Search all members', onPress: () => setFilter(undefined) },
      }}
    />
  );
}
