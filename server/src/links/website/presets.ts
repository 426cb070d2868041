import { readFileSync } from 'node:fs';

import type { StoredPassword } from '@rpg/contract/accounts';
import { parse } from 'yaml';

import { packageFile } from '../../core/package-files';
import { presetSchema, type WebsiteSettings } from '../../core/settings/website';
import type { Database, Query } from './mysql';

export interface AccountSource {
  database: Database;
  accounts: Query;
  bans: Query | null;
  signIn: Query;
  passwords: Pick<StoredPassword, 'scheme' | 'encoding'>;
  pepper?: string;
  htmlEscaped: boolean;
}

export interface CharacterSource {
  database: Database;
  characters: Query;
  owners: { database: Database; query: Query } | null;
}

const PRESET_FILES: Record<string, string> = { qbox: 'qbcore' };
const presets = new Map<string, ReturnType<typeof presetSchema.parse>>();

function presetNamed(name: string | undefined) {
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

/** The line breaks keep a closing comment in the owner's query from swallowing the rest. */
export const narrowed = (whole: Query, condition: string): Query => ({
  ...whole,
  sql: `SELECT * FROM (\n${whole.sql}\n) AS whole WHERE ${condition}`,
});

const websiteDatabase = ({ database }: WebsiteSettings): Database | undefined =>
  database && { ...database, setting: 'website.database' };

/** The owner's settings laid over the preset, or null where accounts do not come by SQL. */
export function accountSourceOf(website: WebsiteSettings): AccountSource | null {
  const preset = presetNamed(website.preset);
  const database = websiteDatabase(website);
  const { accounts, bans, signIn } = { ...preset?.queries, ...website.queries };
  const scheme = website.passwordScheme ?? preset?.passwordScheme;
  if (!database || !accounts || !scheme) return null;

  const prefix = website.tablePrefix ?? preset?.tablePrefix;
  const all = query('queries.accounts', accounts, ['id', 'username', 'password_hash'], prefix);
  return {
    database,
    accounts: all,
    bans: bans ? query('queries.bans', bans, ['account_id'], prefix) : null,
    signIn: signIn
      ? query('queries.signIn', signIn, ['id'], prefix)
      : narrowed(all, 'username = :username'),
    passwords: { scheme, encoding: website.passwordEncoding ?? preset?.passwordEncoding },
    pepper: website.pepper,
    htmlEscaped: website.htmlEscaped ?? preset?.htmlEscaped ?? false,
  };
}

export function characterSourceOf(website: WebsiteSettings): CharacterSource | null {
  const { characters: game } = website;
  const site = websiteDatabase(website);
  const database = game?.database
    ? { ...game.database, setting: 'website.characters.database' }
    : site;
  const sql = game?.query ?? presetNamed(game?.preset)?.queries.characters;
  if (!game || !database || !sql) return null;

  const prefix = website.tablePrefix ?? presetNamed(website.preset)?.tablePrefix;
  const columns = ['id', game.owners ? 'licence' : 'account_id', 'name', 'money'];
  return {
    database,
    characters: query('characters.query', sql, columns, prefix),
    owners: game.owners
      ? {
          database: (game.ownersFrom === 'website' && site) || database,
          query: query('characters.owners', game.owners, ['licence', 'account_id'], prefix),
        }
      : null,
  };
}
