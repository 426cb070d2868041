import { MESSAGES, receiveReads } from '../../messages/website/collection';
import { refreshAccounts, refreshBans, refreshGroups } from '../accounts/sync';
import { refreshBoards, refreshRights } from '../boards/sync';
import { type Bridge, refreshSite, type Site } from '../bridge';
import { receiveMarks } from '../marks/incoming';
import { POSTS, THREADS } from '../threads/collections';
import type { AnyCollection } from './collection';

/** Posts come first, as they bring their threads. */
const COLLECTIONS: AnyCollection[] = [POSTS, THREADS, MESSAGES];

/** Reads again what the entries name. It is run again if the server stops before they are acknowledged. */
export type ChangeHandler = (bridge: Bridge, ids: number[]) => Promise<unknown>;

/** The kinds of change entry that belong to no collection. They run in this order, before those. */
export const CHANGE_HANDLERS: Record<string, ChangeHandler> = {
  site: refreshSite,
  account: (bridge, ids) => refreshAccounts(bridge, ids.map(String)),
  banned: refreshBans,
  groups: refreshGroups,
  boards: refreshBoards,
  rights: refreshRights,
  readMarks: (bridge, ids) => receiveMarks(bridge, ids.map(String)),
  mailbox: receiveReads,
};

export const mirroredCollections = (site: Site): AnyCollection[] =>
  COLLECTIONS.filter((collection) => collection.isMirrored?.(site) ?? true);
