import { sql } from 'kysely';

import type { Ddl } from './ddl';

type Change = { up(ddl: Ddl): Promise<void> };

/** 1.0.0 listed what it had applied by number, in a table of its own. */
const fromFirstRelease = (version: number, load: () => Promise<Change>) => async () => ({
  async up(ddl: Ddl) {
    await ddl.run('create table if not exists "migrations" ("version" integer primary key)');
    const listing = sql`insert into "migrations" values (${version}) on conflict do nothing`;
    if ((await listing.execute(ddl.db)).numAffectedRows) await (await load()).up(ddl);
  },
});

/** Applied in the order of their numbers. A released migration never changes. */
export const MIGRATIONS: Record<string, () => Promise<Change>> = {
  '001': fromFirstRelease(1, () => import('./migrations/001-first-release')),
  '002': fromFirstRelease(2, () => import('./migrations/002-search-pages')),
  '003': fromFirstRelease(3, () => import('./migrations/003-rename-counter')),
  '004': fromFirstRelease(4, () => import('./migrations/004-crash-groups')),
  '005': () => import('./migrations/005-drop-rename-counter'),
  '006': () => import('./migrations/006-groups'),
  '007': () => import('./migrations/007-website-rules'),
  '008': () => import('./migrations/008-moderation'),
  '010': () => import('./migrations/010-phrases'),
  '012': () => import('./migrations/012-characters-and-ads'),
  '013': () => import('./migrations/013-forum'),
  '014': () => import('./migrations/014-bridge'),
  '015': () => import('./migrations/015-website-sends'),
  '016': () => import('./migrations/016-mailboxes'),
  '017': () => import('./migrations/017-chatboxes'),
  '018': () => import('./migrations/018-outages'),
  '019': () => import('./migrations/019-game-links'),
  '020': () => import('./migrations/020-terms'),
  '021': () => import('./migrations/021-member-lists'),
  '022': () => import('./migrations/022-report-chatbox'),
};
