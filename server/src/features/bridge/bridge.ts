import { isDeepStrictEqual } from 'node:util';

import { sharedValue } from '../../core/db/shared-value';
import type { Db } from '../../core/db/store';
import type { Services } from '../../core/services';
import { signal } from '../../core/hub';
import type { BridgeSettings } from '../../core/settings/website';
import { type BridgeCall, connect } from '../../links/bridge/connection';
import type { BridgeSite } from '../../links/bridge/records';

export interface Bridge extends Services {
  link: BridgeSettings;
  call: BridgeCall;
}

/** Null where no bridge is set up. A job passes its `stopping`, which ends the calls under way. */
export function bridgeOf(services: Services, stopping?: AbortSignal): Bridge | null {
  const link = services.settings.current.website.bridge;
  return link ? { ...services, link, call: connect(link, stopping) } : null;
}

export interface Site extends Omit<BridgeSite, 'now'> {
  /** The highest ids when the website was first linked. Nobody is notified of anything up to them. */
  history: BridgeSite['lastIds'];
}

const storedSite = sharedValue<Site>('bridge.site');

/** The boards, the rights on them or the website's limits have changed. */
export const boardsChanged = signal('bridge.boards');

/** As the website last described itself. Undefined until it has been reached. */
export const readSite = (db: Db): Promise<Site | undefined> => storedSite.read(db);

export async function refreshSite({ call, store }: Bridge): Promise<Site> {
  const { now: _now, ...described } = await call('site', {});
  return store.write(async (tx) => {
    const held = await readSite(tx.db);
    const history = { ...(held?.history ?? described.lastIds) };
    // What was sent while messages were not bridged is history too.
    if (held?.messages !== 'on' && described.messages === 'on')
      history.messages = described.lastIds.messages;
    const site = { ...described, history };
    if (!isDeepStrictEqual(site, held)) await storedSite.write(tx, site);
    const shown = ['maxPostLength', 'customTags', 'messages'] as const;
    if (shown.some((field) => !isDeepStrictEqual(site[field], held?.[field])))
      tx.afterCommit((hub) => hub.raise(boardsChanged, null));
    return site;
  });
}

export const siteOf = async (bridge: Bridge): Promise<Site> =>
  (await readSite(bridge.store.db)) ?? refreshSite(bridge);
