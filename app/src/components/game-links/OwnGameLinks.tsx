import { t } from '@lingui/core/macro';
import { unlinkOwn } from '@rpg/contract/game-links';

import { useOwnGameLinks } from '@/lib/game-links/use-game-links';

import { QueryState } from '../ui/QueryView';
import { GameLinkList } from './GameLinkList';
import { LinkOfferCard } from './LinkOfferCard';

export function OwnGameLinks() {
  return (
    <>
      <QueryState query={useOwnGameLinks()} compact>
        {({ items }) => (
          <GameLinkList
            links={items}
            unlinkCall={unlinkOwn}
            warning={t`Its characters and their groups leave your account. If you link it again, their history starts afresh.`}
          />
        )}
      </QueryState>
      <LinkOfferCard />
    </>
  );
}
