import { t } from '@lingui/core/macro';
import type { Person } from '@rpg/contract/moderation';
import { useState } from 'react';

import { BoardPicker } from '@/components/forum/BoardPicker';
import { AuthorPicker } from '@/components/forum/lists/AuthorPicker';
import { SearchResultRow } from '@/components/forum/lists/SearchResultRow';
import { Chip } from '@/components/ui/Chip';
import { ListPage } from '@/components/ui/ListPage';
import { Wrap } from '@/components/ui/Wrap';
import { useBoardTitles, useForumSearch } from '@/lib/forum/use-forum';
import { itemsOf } from '@/lib/query/options';
import { useNow } from '@/lib/use-now';
import { useRouteParams } from '@/lib/use-route-params';

export default function SearchScreen() {
  const params = useRouteParams<{ q?: string; board?: string }>();
  const [text, setText] = useState(params.q ?? '');
  const [categoryId, setCategoryId] = useState(params.board);
  const [author, setAuthor] = useState<Person>();
  const [picking, setPicking] = useState<'board' | 'author' | null>(null);
  const { query, asked } = useForumSearch(text, { categoryId, authorId: author?.id });
  const titles = useBoardTitles();
  const now = useNow();

  const filters = (
    <Wrap label={t`Filters`}>
      <Chip
        label={categoryId ? (titles.get(categoryId) ?? t`One board`) : t`Any board`}
        icon={categoryId ? 'close' : 'albums-outline'}
        selected={!!categoryId}
        onPress={() => (categoryId ? setCategoryId(undefined) : setPicking('board'))}
      />
      <Chip
        label={author?.name ?? t`Any author`}
        icon={author ? 'close' : 'person-outline'}
        selected={!!author}
        onPress={() => (author ? setAuthor(undefined) : setPicking('author'))}
      />
    </Wrap>
  );

  return (
    <>
      <ListPage
        title={t`Search`}
        back="/forum"
        overlap={false}
        search={{ label: t`Search the forum`, value: text, onChangeText: setText, autoFocus: true }}
        header={filters}
        query={query}
        items={itemsOf(query.data)}
        keyOf={({ id }) => id}
        renderItem={(result) => (
          <SearchResultRow result={result} boardTitle={titles.get(result.categoryId)} now={now} />
        )}
        empty={{
          icon: 'search-outline',
          title: asked ? t`Nothing matches` : t`Find a post`,
          hint: asked
            ? t`Try fewer words, or take a filter off. Words match whole.`
            : t`Type words from a title or a post, or choose an author.`,
        }}
      />
      {picking === 'board' && (
        <BoardPicker
          title={t`Choose a board`}
          onPick={({ id }) => setCategoryId(id)}
          onClose={() => setPicking(null)}
        />
      )}
      {picking === 'author' && <AuthorPicker onPick={setAuthor} onClose={() => setPicking(null)} />}
    </>
  );
}
