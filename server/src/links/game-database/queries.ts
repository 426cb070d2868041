import type { StoredPassword } from '@rpg/contract/accounts';

import { SAMP_VEHICLES, type SectionSettings } from '../../core/settings/character-page';
import type { Settings } from '../../core/settings/settings';
import type { Database, Query } from '../website/mysql';
import { gameDatabaseOf, presetNamed } from '../website/presets';

export interface Source {
  database: Database;
  query: Query;
}

export interface PasswordSource extends Source, Pick<StoredPassword, 'scheme' | 'encoding'> {
  pepper?: string;
}

export interface Section extends Omit<SectionSettings, 'query'> {
  id: string;
  query: Query | null;
  /** A preset's section is left out where the game lacks its table. */
  fromPreset: boolean;
}

/** Names by value, or the query that returns them. */
export type NameList = { names: Record<string, string> } | { query: Query };

export interface CharacterPage {
  database: Database | undefined;
  sections: Section[];
  lists: Map<string, NameList>;
}

const query = (setting: string, sql: string, columns: string[]): Query => ({
  setting,
  sql: sql.trim().replace(/;$/, ''),
  columns,
});

export function passwordSourceOf({ website, gameAccounts }: Settings): PasswordSource | null {
  const [database, { password }] = [gameDatabaseOf(website), gameAccounts];
  if (!database || !password) return null;
  const columns = ['id', 'username', 'password_hash'];
  return {
    ...password,
    database,
    query: query('gameAccounts.password.query', password.query, columns),
  };
}

export function banSourceOf({ website, gameAccounts }: Settings): Source | null {
  const database = gameDatabaseOf(website);
  const sql = gameAccounts.bans;
  if (!database || !sql) return null;
  return { database, query: query('gameAccounts.bans', sql, ['game_account_id']) };
}

/** The preset's sections and lists, then the owner's, which replace those of the same id. */
export function characterPageOf({ website, characterPage: own }: Settings): CharacterPage {
  const preset = presetNamed(website.characters?.preset);
  const sections = Object.entries({ ...preset?.sections, ...own.sections }).flatMap(
    ([id, section]): Section[] => {
      const fromPreset = !Object.hasOwn(own.sections, id);
      if (fromPreset && own.dropPresetSections.includes(id)) return [];
      const setting = fromPreset
        ? `website.characters.preset (its ${id} section)`
        : `characterPage.sections.${id}.query`;
      const rows = section.query ? query(setting, section.query, []) : null;
      return [{ ...section, id, fromPreset, query: rows }];
    },
  );
  const lists = Object.entries({
    ...presetNamed(SAMP_VEHICLES)?.lists,
    ...preset?.lists,
    ...own.lists,
  }).map(([id, list]): [string, NameList] => {
    if (typeof list !== 'string') return [id, { names: list }];
    const names = query(`characterPage.lists.${id}`, list, ['id', 'name']);
    return [id, { query: { ...names, optional: !Object.hasOwn(own.lists, id) } }];
  });
  return { database: gameDatabaseOf(website), sections, lists: new Map(lists) };
}
