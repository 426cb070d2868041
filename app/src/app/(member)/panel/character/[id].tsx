import { t } from '@lingui/core/macro';
import { NO_OWNER } from '@rpg/contract/characters';
import { router } from 'expo-router';

import { CharacterView } from '@/components/characters/CharacterView';
import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { ownerText } from '@/lib/characters/labels';
import { refreshSections, useCharacterAdminView } from '@/lib/characters/use-characters';
import { useCan } from '@/lib/session/use-me';
import { useRouteParams } from '@/lib/use-route-params';

const openOwner = ({ id }: { id: string }) =>
  router.push({ pathname: '/panel/member/[id]', params: { id } });

export default function CharacterAdminViewRoute() {
  const query = useCharacterAdminView(useRouteParams<{ id: string }>().id);
  const canOpenOwner = useCan('members');
  const owner = query.data && ownerText(query.data.owner);
  return (
    <Page
      title={query.data?.character.name ?? t`Character`}
      subtitle={query.data?.owner.id === NO_OWNER ? owner : owner && t`Owned by ${owner}`}
      back="/admin"
      onRefresh={() => Promise.all([query.refetch(), refreshSections()])}
    >
      <QueryView query={query}>
        {(adminView) => (
          <CharacterView summary={adminView} onOpenOwner={canOpenOwner ? openOwner : undefined} />
        )}
      </QueryView>
    </Page>
  );
}
