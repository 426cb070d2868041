import { CharacterView } from '@/components/characters/CharacterView';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { useCharacterStory } from '@/lib/characters/use-characters';
import { useRouteParams } from '@/lib/use-route-params';

export default function CharacterRoute() {
  const { query, gone } = useCharacterStory(useRouteParams<{ id: string }>().id);
  const name = gone ? undefined : query.data?.character.name;
  return (
    <Page title={name ?? 'Character'} back="/characters" onRefresh={query.refetch}>
      {gone ? (
        <EmptyState
          icon="person-remove-outline"
          title="This character is not on your account"
          hint="It may have been removed or moved to another account. Go back to see yours."
        />
      ) : (
        <QueryView query={query}>{(story) => <CharacterView story={story} />}</QueryView>
      )}
    </Page>
  );
}
