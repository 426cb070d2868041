import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';

import { CardRow } from '@/components/ui/CardRow';
import { Initial } from '@/components/ui/Initial';
import { ListPage } from '@/components/ui/ListPage';
import { useCharacterSearch } from '@/lib/admin/use-member-search';

/** For staff who may see characters but not members. */
export function CharacterSearch() {
  const [text, setText] = useState('');
  const { query, characters } = useCharacterSearch(text);
  return (
    <ListPage
      title={t`Characters`}
      back="/admin"
      overlap={false}
      search={{ label: t`Character name`, value: text, onChangeText: setText, autoFocus: true }}
      query={query}
      items={characters}
      keyOf={({ id, name }) => `${id}/${name}`}
      renderItem={({ id, name, former }) => (
        <CardRow
          leading={<Initial name={name} size={48} />}
          title={name}
          subtitle={former ? t`A former name` : null}
          chevron
          onPress={() => router.push({ pathname: '/panel/character/[id]', params: { id } })}
        />
      )}
      empty={{
        icon: 'search-outline',
        title: text.trim() ? t`No character matches` : t`Find a character`,
        hint: t`Any part of a present or former name is enough.`,
      }}
    />
  );
}
