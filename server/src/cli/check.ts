import { readOwnerFile } from '../core/owner-file';
import { parseSettings, type Settings, SETTINGS_FILE } from '../core/settings/settings';
import { ADS_FILE, catalogParser, fileNameOf, runningAds } from '../features/ads/catalog';
import { adHostProblem } from '../features/ads/host';
import { queryGame } from '../links/game/query';
import { readStation } from '../links/radio/station';
import { LinkFailure } from '../links/website/failure';
import { accountSourceOf, characterSourceOf } from '../links/website/presets';
import { checkHook, checkSqlAccounts, checkSqlCharacters } from './check-website';

const blame = (setting: string, fix: string) => (error: Error) => {
  throw new LinkFailure(setting, error.message.replace(/\.?$/, '.'), fix);
};

async function checkGame(game: NonNullable<Settings['game']>): Promise<string[]> {
  const answer = await queryGame(game).catch(blame('game.type', ''));
  if (answer) return [`online: ${JSON.stringify(answer)}`];
  const fix = 'Check host, port and type, and that the game is up and answers queries.';
  throw new LinkFailure('game.host', `${game.host} does not answer.`, fix);
}

async function checkRadio({ streamUrl, encoding }: NonNullable<Settings['radio']>) {
  const { title } = await readStation(streamUrl, { encoding }).catch(
    blame('radio.streamUrl', 'Use an address that plays in a media player.'),
  );
  return [title ? `playing ${JSON.stringify(title)}` : 'playing, with no title'];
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
  const { website, game, radio, ads } = readOwnerFile(dir, SETTINGS_FILE, parseSettings);
  const [accounts, characters] = [accountSourceOf(website), characterSourceOf(website)];
  const probes = {
    accounts: () =>
      accounts ? checkSqlAccounts(accounts) : website.hook && checkHook(website.hook),
    characters: () => characters && checkSqlCharacters(characters),
    game: () => game && checkGame(game),
    radio: () => radio && checkRadio(radio),
    ads: () => checkAds(dir, ads),
  };

  for (const [link, probe] of Object.entries(probes)) {
    const say = (verdict: string, lines: string[]) =>
      console.log(`${verdict.padEnd(8)}${link}: ${lines.join(`\n${' '.repeat(10)}`)}`);
    try {
      const lines = await probe();
      say(lines ? 'ok' : '-', lines ?? [`not set up in ${SETTINGS_FILE}`]);
    } catch (error) {
      say('FAILED', [(error as Error).message.trim()]);
      process.exitCode = 1;
    }
  }
}
