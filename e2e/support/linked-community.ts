import { afterAll, beforeAll } from 'vitest';

import { readLinkHealth } from '../../server/src/core/link-health';
import { testCommunity } from '../../server/src/testing/test-community';
import { type MariaDb, startMariaDb } from './mariadb';
import { SITE_PASSWORD } from './site-tables';

/** Starts a MariaDB for the calling test file, and returns the ways to use it. */
export function withMariaDb() {
  let mariadb: MariaDb;
  beforeAll(async () => void (mariadb = await startMariaDb()));
  afterAll(() => mariadb?.stop());

  async function linkedCommunity(tables: string, settings: object, others: object = {}) {
    const site = await mariadb.database(tables);
    const website = { database: site.settings, ...settings };
    const community = await testCommunity({ settings: { website, ...others } });
    const recheck = () => community.services.jobs.run('website recheck');
    async function sync() {
      await community.services.jobs.run('website accounts');
      await community.services.jobs.run('website characters');
    }
    await recheck();
    await sync();
    return {
      community,
      site,
      sync,
      recheck,
      relink: (change: object) =>
        community.setSettings({ website: { ...website, ...change }, ...others }),
      signIn: (name: string) => community.signIn(name, SITE_PASSWORD),
      attempt: async (username: string, password = SITE_PASSWORD, code?: string) =>
        (await community.guest.post('/session', { username, password, code })).body,
      health: (link: 'accounts' | 'characters') =>
        readLinkHealth(community.services.store.db, link),
      mirrored: () =>
        community.services.store.db.selectFrom('users').selectAll().orderBy('id').execute(),
    };
  }

  return { linkedCommunity, database: (tables: string) => mariadb.database(tables) };
}
