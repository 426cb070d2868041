import type { ServerStatus } from '@rpg/contract/status';

import { isLocalHost } from '../../core/local-host';
import type { Settings } from '../../core/settings/settings';
import { gameIdOf } from '../../links/game/game-types';

const LAUNCHERS = new Map([
  ['gtasam', { prefix: 'samp://', port: 7777 }],
  ['gtasao', { prefix: 'samp://', port: 7777 }],
  ['gtasamta', { prefix: 'mtasa://', port: 22_003 }],
  ['gta5f', { prefix: 'fivem://connect/', port: 30_120 }],
]);

/** How players reach the game. A host that only our own network knows is of no use to them. */
export function connectAddress({
  game,
  status,
}: Settings): Pick<ServerStatus, 'address' | 'playLink'> {
  const launcher = game && LAUNCHERS.get(gameIdOf(game.type));
  const port = game?.port ?? launcher?.port;
  const polled = game && !isLocalHost(game.host) ? game.host + (port ? `:${port}` : '') : null;
  const address = status.address ?? polled;
  return {
    address,
    playLink: status.playLink ?? (launcher && address ? launcher.prefix + address : null),
  };
}
