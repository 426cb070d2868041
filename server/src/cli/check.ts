import { PAGE_KEYS } from '@rpg/contract/pages';

import { type OwnerParser, readOwnerFile } from '../core/owner-file';
import { readSecrets } from '../core/secrets';
import { parseSettings, type Settings, SETTINGS_FILE } from '../core/settings/settings';
import { ADS_FILE, catalogParser, fileNameOf, runningAds } from '../features/ads/catalog';
import { adHostProblem } from '../features/ads/host';
import { CATEGORIES_FILE, strictCategoriesParser } from '../features/access/boards/categories-file';
import { pageFileName, pageParser } from '../features/pages/page-file';
import { parseVehicles, VEHICLES_FILE } from '../features/pages/vehicle-file';
import { queryGame } from '../links/game/query';
import { readBroadcast } from '../links/owncast';
import { readStation } from '../links/radio/station';
import { LinkFailure } from '../links/website/failure';
import { characterQueriesOf } from '../links/website/presets';
import { checkAccounts } from './check-accounts';
import { checkBridge } from './check-bridge';
import { checkSqlCharacters, type SeenCharacters } from './check-characters';
import { checkBrand, checkLanguages } from './check-community';
import { checkGameAccounts } from './check-game-accounts';
import { checkSections } from './check-sections';

const blame = (setting: string, fix: string) => (error: Error) => {
  throw new LinkFailure(setting, error.message.replace(/\.?$/, '.'), fix);
};

export async function checkGame(game: NonNullable<Settings['game']>): Promise<string[]> {
  const answer = await queryGame(game).catch(blame('game.type', ''));
  if (answer) return [`online: ${JSON.stringify(answer)}`];
  const fix = 'Check host, port and type, and that the game is up and answers queries.';
  throw new LinkFailure('game.host', `${game.host} does not answer.`, fix);
}

export async function checkRadio({ streamUrl, encoding }: NonNullable<Settings['radio']>) {
  const { title, directUrl } = await readStation(streamUrl, { encoding }).catch(
    blame('radio.streamUrl', 'Use an address that plays in a media player.'),
  );
  return [
    title ? `playing ${JSON.stringify(title)}` : 'playing, with no title',
    ...(directUrl ? [] : ['it is on http://, so this server relays it']),
  ];
}

async function checkLive({ owncast }: NonNullable<Settings['live']>): Promise<string[]> {
  const broadcast = await readBroadcast(owncast, new AbortController().signal).catch(
    blame('live.owncast', "Use the address of Owncast's front page."),
  );
  return [broadcast ? `on the air with ${JSON.stringify(broadcast.title)}` : 'off the air'];
}

/** A bad one of these stops the server from starting. */
function checkFiles(dir: string): string[] {
  const parsers: Record<string, OwnerParser<unknown>> = {
    [CATEGORIES_FILE]: strictCategoriesParser(
      readOwnerFile(dir, SETTINGS_FILE, parseSettings).groups,
    ),
    [VEHICLES_FILE]: parseVehicles,
    ...Object.fromEntries(PAGE_KEYS.map((key) => [pageFileName(key), pageParser(key)])),
  };
  readSecrets(dir, process.env);
  for (const [name, parse] of Object.entries(parsers)) readOwnerFile(dir, name, parse);
  return ['the secrets, forum categories, vehicles and pages are readable'];
}

async function checkAds(dir: string, ads: Settings['ads']): Promise<string[]> {
  const running = runningAds(readOwnerFile(dir, ADS_FILE, catalogParser(dir)), Date.now());
  if (!running[0]) return ['none is running, so the lock is suspended'];
  const problem = await adHostProblem(ads, running[0]);
  if (problem) {
    const fix = 'Start the server, and have your reverse proxy pass that host name to it.';
    throw new LinkFailure(ads.probeUrl ? 'ads.probeUrl' : 'ads.host', problem, fix);
  }
  return [
    ...running.map((ad) => `${fileNameOf(ad)} loads (${ad.image.bytes.length} bytes)`),
    ...(ads.host ? [`${ads.host} answers`] : []),
  ];
}

/** Tries each link without changing anything, and fails if any of them does. */
export async function check(dir: string): Promise<void> {
  const settings = readOwnerFile(dir, SETTINGS_FILE, parseSettings);
  const { website, game, radio, live, ads, brand, language } = settings;
  const characters = characterQueriesOf(website);
  const accountIds = new Set<string>();
  const seen: SeenCharacters = { gameAccountIds: new Set() };
  const probes = {
    files: () => checkFiles(dir),
    brand: () => checkBrand(dir, brand),
    language: () => checkLanguages(dir, language),
    bridge: () => website.bridge && checkBridge(website.bridge),
    accounts: () => checkAccounts(website, accountIds),
    characters: () => characters && checkSqlCharacters(characters, accountIds, seen),
    linking: () => checkGameAccounts(settings, seen),
    sections: () => checkSections(settings, seen),
    game: () => game && checkGame(game),
    radio: () => radio && checkRadio(radio),
    live: () => live && checkLive(live),
    ads: () => checkAds(dir, ads),
  };

  for (const [link, probe] of Object.entries(probes)) {
    const say = (result: string, lines: string[]) =>
      console.log(`${result.padEnd(8)}${link}: ${lines.join(`\n${' '.repeat(10)}`)}`);
    try {
      const lines = await probe();
      say(lines ? 'ok' : '-', lines ?? [`not set up in ${SETTINGS_FILE}`]);
    } catch (error) {
      say('FAILED', (error as Error).message.trim().split('\n'));
      process.exitCode = 1;
    }
  }
}
