import { t } from '@lingui/core/macro';
import { removeGameLink } from '@rpg/contract/game-links';

import { useMemberGameLinks } from '@/lib/game-links/use-game-links';

import { QueryView } from '../ui/QueryView';
import { GameLinkList } from './GameLinkList';

export function MemberGameLinks({ memberId, canAct }: { memberId: string; canAct: boolean }) {
  return (
    <QueryView query={useMemberGameLinks(memberId)} compact>
      {({ items }) => (
        <GameLinkList
          links={items}
          unlinkCall={canAct ? removeGameLink : undefined}
          warning={t`The member is told, and loses its characters and their groups.`}
        />
      )}
    </QueryView>
  );
}
