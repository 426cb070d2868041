import { addAbortListener } from 'node:events';

import { recordLinkResult } from '../../core/link-health';
import { queryGame } from '../../links/game/query';
import { recordStatus, type Watcher } from './actions';

/** gamedig cannot be cancelled, and a shutdown should not wait out its retries. */
function unlessStopped<Result>(work: Promise<Result>, stopping: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const listener = addAbortListener(stopping, () => reject(stopping.reason));
    work.then(resolve, reject).finally(() => listener[Symbol.dispose]());
  });
}

export async function pollGame(watcher: Watcher, stopping: AbortSignal): Promise<void> {
  const { settings, store, log } = watcher;
  const { game, status } = settings.current;
  if (!game) return;
  const answer = await unlessStopped(
    queryGame({ ...game, withNames: status.showPlayers }).catch((error: Error) => error),
    stopping,
  );
  if (answer instanceof Error) {
    // Settings that cannot work say nothing about the game, so the status is left to age.
    log.error(`game.type: ${answer.message}`);
    return store.write((tx) => recordLinkResult(tx, 'game', answer.message));
  }
  await store.write(async (tx) => {
    const report = { online: answer !== null, ...answer, source: 'poll' } as const;
    await recordStatus(tx, watcher, report, tx.now);
    await recordLinkResult(tx, 'game', answer ? null : `${game.host} did not answer the query.`);
  });
}
