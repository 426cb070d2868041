import { router } from 'expo-router';

import { CharacterView } from '@/components/characters/CharacterView';
import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { ownerText } from '@/lib/characters/labels';
import { useCharacterAdminView } from '@/lib/characters/use-characters';
import { useRouteParams } from '@/lib/use-route-params';

export default function CharacterAdminViewRoute() {
  const query = useCharacterAdminView(useRouteParams<{ id: string }>().id);
  return (
    <Page
      title={query.data?.character.name ?? 'Character'}
      subtitle={query.data && `Owned by ${ownerText(query.data.owner)}`}
      back="/admin"
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(adminView) => (
          <CharacterView
            story={adminView}
            onOpenOwner={({ id }) =>
              router.push({ pathname: '/panel/member/[id]', params: { id } })
            }
          />
        )}
      </QueryView>
    </Page>
  );
}
