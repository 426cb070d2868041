import { t } from '@lingui/core/macro';

import { CharacterView } from '@/components/characters/CharacterView';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { refreshSections, useCharacterSummary } from '@/lib/characters/use-characters';
import { useRouteParams } from '@/lib/use-route-params';

export default function CharacterRoute() {
  const { query, gone } = useCharacterSummary(useRouteParams<{ id: string }>().id);
  const name = gone ? undefined : query.data?.character.name;
  return (
    <Page
      title={name ?? t`Character`}
      back="/characters"
      onRefresh={() => Promise.all([query.refetch(), refreshSections()])}
    >
      {gone ? (
        <EmptyState
          icon="person-remove-outline"
          title={t`This character is not on your account`}
          hint={t`It may have been removed or moved to another account. Go back to see yours.`}
        />
      ) : (
        <QueryView query={query}>{(summary) => <CharacterView summary={summary} />}</QueryView>
      )}
    </Page>
  );
}
