import { languageName } from '../../features/community/languages/catalogues';
import { shippedLanguages } from '../../features/community/languages/po-file';
import { checkGame, checkRadio } from '../check';
import { checkAccounts } from '../check-accounts';
import { checkBridge } from '../check-bridge';
import { checkBrand } from '../check-community';
import { askAddress, askOneOf, askOptional, askSecret, askText } from './prompts';
import type { Question } from './settle';

type Address = { host: string; port?: number };
type Database = Address & { user: string; password?: string; name: string; tls?: boolean };
type Website = {
  bridge?: { url: string; secret?: string };
  preset?: string;
  database?: Database;
};

const WEBSITES = {
  none: 'Nowhere yet: I will add accounts by hand',
  bridge: 'phpBB with our extension: accounts, the forum and private messages',
  phpbb: "phpBB's database: accounts only",
  mybb: "MyBB's database",
  smf: "SMF's database",
  samp: "A SA-MP gamemode's database",
};
const GAMES = {
  none: 'None for now',
  samp: 'SA-MP',
  openmp: 'open.mp',
  mta: 'MTA',
  fivem: 'FiveM',
  minecraft: 'Minecraft',
  other: 'Another, by its gamedig id',
};

export const name: Question<string> = {
  key: 'name',
  ask: (last) => askText("The community's name", last),
};

export const brand = (dir: string): Question<{ color: string }> => ({
  key: 'brand',
  async ask(last) {
    const color = await askOptional('Its colour, such as #c2185b (empty for blue)', last?.color);
    return color ? { color } : undefined;
  },
  probe: (settings) => checkBrand(dir, settings.brand),
});

export const language: Question<string> = {
  key: 'language',
  ask: () =>
    askOneOf(
      'Its language, for phones whose own the app lacks',
      Object.fromEntries(shippedLanguages().map((code) => [code, languageName(code)])),
      'en',
    ),
};

async function askDatabase(last?: Database): Promise<Database> {
  const address = await askAddress(
    "The database's host or host:port",
    last ?? { host: '127.0.0.1' },
  );
  const connections = { plain: 'No: it is on this machine or a private network', tls: 'Yes' };
  return {
    ...address,
    name: await askText("The database's name", last?.name),
    user: await askText('A user that may only SELECT', last?.user),
    password: await askSecret('Its password', last?.password),
    tls: (await askOneOf('Connect over TLS?', connections, last?.tls ? 'tls' : 'plain')) === 'tls',
  };
}

async function askBridge(last?: Website['bridge']): Promise<Website['bridge']> {
  console.log(
    '  `rpg-community phpbb-extension bridge.zip` writes the extension. Once it is enabled, its\n' +
      "  page in phpBB's admin panel shows these two.",
  );
  return {
    url: await askText("The board's address", last?.url),
    secret: await askSecret('The secret', last?.secret),
  };
}

export const website: Question<Website> = {
  key: 'website',
  async ask(last) {
    const offered = last?.bridge ? 'bridge' : last?.preset;
    const kind = await askOneOf("Where are your members' accounts?", WEBSITES, offered);
    if (kind === 'none') return undefined;
    if (kind === 'bridge') return { bridge: await askBridge(last?.bridge) };
    return { preset: kind, database: await askDatabase(last?.database) };
  },
  async probe(settings) {
    const { bridge } = settings.website;
    const board = bridge ? await checkBridge(bridge) : [];
    const accounts = (await checkAccounts(settings.website, new Set())) ?? [];
    return [...board, ...accounts.slice(0, 1).map((count) => `accounts: ${count}`)];
  },
};

export const game: Question<Address & { type: string }> = {
  key: 'game',
  async ask(last) {
    const kind = await askOneOf('Which game server?', GAMES, last?.type);
    if (kind === 'none') return undefined;
    const type = kind === 'other' ? await askText('Its gamedig id', last?.type) : kind;
    return { type, ...(await askAddress('Its host or host:port', last)) };
  },
  probe: (settings) => checkGame(settings.game!),
};

export const radio: Question<{ streamUrl: string }> = {
  key: 'radio',
  async ask(last) {
    const streamUrl = await askOptional("The radio's stream (empty for none)", last?.streamUrl);
    return streamUrl ? { streamUrl } : undefined;
  },
  probe: (settings) => checkRadio(settings.radio!),
};
