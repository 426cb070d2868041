import { PASSWORD_SCHEMES } from '@rpg/contract/accounts';
import { z } from 'zod';

import { listsSchema, sectionSchema } from './character-page';
import { databaseSchema, endpointSchema, secret } from './connections';
import { codePage, flag, looseText, word } from './fields';

export const sql = z.string().trim().min(1);
const scheme = word(PASSWORD_SCHEMES);
export const schemes = z.union([scheme, z.array(scheme).min(1)], {
  error: `Use one of ${PASSWORD_SCHEMES.join(', ')}, or a list of them.`,
});
const cycleSeconds = z.int().min(1).max(86_400).default(300);

const hookSchema = endpointSchema.safeExtend({
  timeoutSec: z.number().positive().max(10).default(5),
});

/** Our own tags, then `text` for the content alone and `website` for none of it. */
const TAG_TARGETS = [
  'b',
  'i',
  'u',
  's',
  'color',
  'size',
  'left',
  'center',
  'right',
  'url',
  'img',
  'video',
  'youtube',
  'quote',
  'code',
  'spoiler',
  'hr',
  'table',
  'tr',
  'th',
  'td',
  'text',
  'website',
] as const;
export type TagTarget = (typeof TAG_TARGETS)[number];

const bridgeSchema = endpointSchema.safeExtend({
  tags: z
    .record(
      z.string().regex(/^[\w-]+$/, "Write the tag's name alone, without brackets."),
      word(TAG_TARGETS),
    )
    .default({}),
});

/** What a preset supplies, and the owner may set or override under the same names. */
const presetFields = {
  tablePrefix: z.string().regex(/^\w*$/, 'Use letters, digits and _.').optional(),
  htmlEscaped: flag.optional(),
  passwordScheme: schemes.optional(),
  passwordEncoding: codePage.optional(),
};

const signIn = sql.regex(/(?<!['"]):username\b/, 'Compare the name with :username, unquoted.');

/** The owner's queries of these names add to the preset's. */
const QUERY_LISTS = [
  'bans',
  'addressBans',
  'restrictions',
  'secondFactors',
  'groups',
  'groupNames',
] as const;
export type QueryList = (typeof QUERY_LISTS)[number];

const listedQuery = z.union([
  sql.transform((text) => ({ sql: text, optional: false })),
  z.strictObject({ sql, optional: flag.default(false) }),
]);
const queryList = z.union([listedQuery.transform((one) => [one]), z.array(listedQuery)], {
  error: 'Write a query, or a list of them.',
});

const accountQueries = z
  .strictObject({
    accounts: sql,
    signIn,
    bans: queryList,
    addressBans: queryList,
    restrictions: queryList,
    secondFactors: queryList,
    groups: queryList,
    groupNames: queryList,
  })
  .partial();

const queryListName = z
  .string()
  .transform((typed) => QUERY_LISTS.find((name) => name.toLowerCase() === typed.toLowerCase()))
  .pipe(z.enum(QUERY_LISTS, `Use only ${QUERY_LISTS.join(', ')}.`));

const wealth = z.array(looseText, 'Write a list of columns, such as [Cash, Bank].').optional();

export const presetSchema = z.strictObject({
  ...presetFields,
  wealth,
  sections: z.record(z.string(), sectionSchema).default({}),
  lists: listsSchema.default({}),
  /** SQL that several of its queries share, each written there as {name}. */
  fragments: z.record(z.string(), sql).default({}),
  queries: accountQueries.extend({
    characters: sql.optional(),
    sameLicences: queryList.optional(),
  }),
});

const charactersSchema = z.strictObject({
  database: databaseSchema.optional(),
  preset: word(['esx', 'qbcore', 'qbox', 'samp']).optional(),
  query: sql.optional(),
  wealth,
  owners: sql.optional(),
  ownersFrom: word(['website', 'game']).default('website'),
  syncEverySec: cycleSeconds,
});

const websiteSchema = z.strictObject({
  database: databaseSchema.optional(),
  preset: word(['phpbb', 'mybb', 'smf', 'samp']).optional(),
  ...presetFields,
  pepper: secret.optional(),
  queries: accountQueries.optional(),
  dropPresetQueries: z.array(queryListName, 'Write a list, such as [bans].').default([]),
  syncEverySec: cycleSeconds,
  hook: hookSchema.optional(),
  bridge: bridgeSchema.optional(),
  characters: charactersSchema.optional(),
});

export type WebsiteSettings = z.output<typeof websiteSchema>;
export type DatabaseSettings = z.output<typeof databaseSchema>;
export type BridgeSettings = z.output<typeof bridgeSchema>;
export type HookSettings = z.output<typeof hookSchema>;

/** The first key that the others call for, or rule out, with what to do about it. */
function mismatch(website: WebsiteSettings): [path: string, message: string] | null {
  const { database, preset, queries, hook, bridge, characters: game } = website;
  if (bridge && (hook ?? queries)) {
    return [hook ? 'hook' : 'queries', 'Remove this: the bridge brings the accounts.'];
  }
  const readsAccounts = preset ?? queries?.accounts;
  if (readsAccounts && hook) return ['hook', 'Use either the hook or accounts by SQL, not both.'];
  if (readsAccounts && !database) return ['database', "Name the website's database."];
  if (readsAccounts && !preset && !website.passwordScheme) {
    return ['passwordScheme', 'Say how the passwords are hashed.'];
  }
  if (!readsAccounts && (queries || (database && !game))) {
    return ['preset', 'Choose a preset, or write queries.accounts.'];
  }
  if (!game) return null;
  if (!game.database && !database) return ['characters.database', "Name the game's database."];
  if (!game.preset && !game.query) return ['characters.preset', 'Choose one, or write a query.'];
  return null;
}

export const websiteSettings = websiteSchema
  .superRefine((website, context) => {
    const [path, message] = mismatch(website) ?? [];
    if (path) context.addIssue({ code: 'custom', path: path.split('.'), message });
  })
  .prefault({});
