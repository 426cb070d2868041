import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { AdSlot } from '@/components/ads/AdSlot';
import { CharacterList } from '@/components/characters/CharacterList';
import { LinkOfferCard } from '@/components/game-links/LinkOfferCard';
import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { rosterTotals } from '@/lib/characters/roster';
import { useOwnCharacters } from '@/lib/characters/use-characters';
import { formatRelative } from '@/lib/format/time';
import { useNow } from '@/lib/use-now';

export default function CharactersRoute() {
  const query = useOwnCharacters();
  const now = useNow();
  const { asOf } = rosterTotals(query.data?.items ?? []);
  const when = formatRelative(asOf, now);
  return (
    <Page
      title={t`Characters`}
      subtitle={asOf ? t`The game last reported ${when}` : undefined}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {({ items }) => (
          <CharacterList
            characters={items}
            onOpen={({ id }) => router.push({ pathname: '/character/[id]', params: { id } })}
          />
        )}
      </QueryView>
      {query.data && <LinkOfferCard />}
      <AdSlot />
    </Page>
  );
}
