import { readFileSync } from 'node:fs';

import type { StoredPassword } from '@rpg/contract/accounts';
import { parse } from 'yaml';

import { packageFile } from '../../core/package-files';
import { presetSchema, type QueryList, type WebsiteSettings } from '../../core/settings/website';
import type { Database, Query } from './mysql';

export interface AccountQueries extends Record<QueryList, Query[]> {
  database: Database;
  accounts: Query;
  signIn: Query;
  passwords: Pick<StoredPassword, 'scheme' | 'encoding'>;
  pepper?: string;
  htmlEscaped: boolean;
}

export interface CharacterQueries {
  database: Database;
  characters: Query;
  /** The columns that add up to a character's money. Without any, it is the column `money`. */
  wealth: string[];
  owners: { database: Database; query: Query } | null;
  /** Pairs of licences that the game knows to be one player's. */
  sameLicences: Query[];
}

const PRESET_FILES: Record<string, string> = { qbox: 'qbcore' };
const LIST_COLUMNS: Record<QueryList, string[]> = {
  bans: ['account_id'],
  addressBans: [],
  restrictions: ['account_id'],
  secondFactors: ['account_id'],
  groups: ['account_id', 'group_id'],
  groupNames: ['id', 'title'],
};

const presets = new Map<string, ReturnType<typeof presetSchema.parse>>();

export function presetNamed(name: string | undefined) {
  if (!name) return undefined;
  if (!presets.has(name)) {
    const file = packageFile(`server/presets/${PRESET_FILES[name] ?? name}.yaml`);
    presets.set(name, presetSchema.parse(parse(readFileSync(file, 'utf8'))));
  }
  return presets.get(name);
}

const query = (setting: string, sql: string, columns: string[], prefix = ''): Query => ({
  setting: `website.${setting}`,
  sql: sql.replaceAll('{prefix}', prefix).trim().replace(/;$/, ''),
  columns,
});

const withFragments = (sql: string, fragments: Record<string, string> = {}) =>
  sql.replace(/\{(\w+)\}/g, (placeholder, name: string) => fragments[name] ?? placeholder);

/** The line breaks keep a closing comment in the owner's query from swallowing the rest. */
export const narrowed = (whole: Query, condition: string): Query => ({
  ...whole,
  sql: `SELECT * FROM (\n${whole.sql}\n) AS whole WHERE ${condition}`,
});

const websiteDatabase = ({ database }: WebsiteSettings): Database | undefined =>
  database && { ...database, setting: 'website.database' };

/** The owner's settings with the preset's, or null where accounts do not come by SQL. */
export function accountQueriesOf(website: WebsiteSettings): AccountQueries | null {
  const preset = presetNamed(website.preset);
  const database = websiteDatabase(website);
  const { accounts, signIn } = { ...preset?.queries, ...website.queries };
  const scheme = website.passwordScheme ?? preset?.passwordScheme;
  if (website.bridge || !database || !accounts || !scheme) return null;

  const prefix = website.tablePrefix ?? preset?.tablePrefix;
  const all = query('queries.accounts', accounts, ['id', 'username', 'password_hash'], prefix);
  function list(name: QueryList): Query[] {
    const kept = website.dropPresetQueries.includes(name) ? [] : (preset?.queries[name] ?? []);
    const from = (setting: string) => (entry: { sql: string; optional: boolean }) => ({
      ...query(setting, entry.sql, LIST_COLUMNS[name], prefix),
      optional: entry.optional,
    });
    return [
      ...kept
        .map((entry) => ({ ...entry, sql: withFragments(entry.sql, preset?.fragments) }))
        .map(from(`preset (its ${name} query)`)),
      ...(website.queries?.[name] ?? []).map(from(`queries.${name}`)),
    ];
  }
  return {
    database,
    accounts: all,
    bans: list('bans'),
    addressBans: list('addressBans'),
    restrictions: list('restrictions'),
    secondFactors: list('secondFactors'),
    groups: list('groups'),
    groupNames: list('groupNames'),
    signIn: signIn
      ? query('queries.signIn', signIn, ['id'], prefix)
      : narrowed(all, 'username = :username'),
    passwords: { scheme, encoding: website.passwordEncoding ?? preset?.passwordEncoding },
    pepper: website.pepper,
    htmlEscaped: website.htmlEscaped ?? preset?.htmlEscaped ?? false,
  };
}

export function gameDatabaseOf(website: WebsiteSettings): Database | undefined {
  const own = website.characters?.database;
  return own ? { ...own, setting: 'website.characters.database' } : websiteDatabase(website);
}

export function characterQueriesOf(website: WebsiteSettings): CharacterQueries | null {
  const { characters: game } = website;
  const site = websiteDatabase(website);
  const database = gameDatabaseOf(website);
  const preset = presetNamed(game?.preset)?.queries;
  const sql = game?.query ?? preset?.characters;
  if (!game || !database || !sql) return null;

  const prefix = website.tablePrefix ?? presetNamed(website.preset)?.tablePrefix;
  const wealth = game.wealth ?? (game.query ? [] : (presetNamed(game.preset)?.wealth ?? []));
  const money = wealth.length > 0 ? wealth : ['money'];
  const columns = ['id', ...(game.owners ? ['licence'] : []), 'name', ...money];
  return {
    database,
    characters: query('characters.query', sql, columns, prefix),
    wealth,
    owners: game.owners
      ? {
          database: (game.ownersFrom === 'website' && site) || database,
          query: query('characters.owners', game.owners, ['licence', 'account_id'], prefix),
        }
      : null,
    sameLicences: (preset?.sameLicences ?? []).map(({ sql, optional }) => ({
      ...query('characters.preset', sql, ['licence', 'other_licence']),
      optional,
    })),
  };
}
