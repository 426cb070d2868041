import { postLink, type Reply } from './backend';

// FiveM's server runtime provides these.
declare function RegisterCommand(
  name: string,
  handler: (source: number, args: string[]) => void,
  restricted: boolean,
): void;
declare function GetConvar(name: string, fallback: string): string;
declare function GetPlayerIdentifierByType(player: string, type: string): string | null;
declare function GetPlayerName(player: string): string | null;
declare function emitNet(event: string, player: number, ...args: unknown[]): void;

const CONSOLE = 0;
const CODE_MAX_LENGTH = 100;
/** ESX and QBCore store characters under the first, and Qbox under the second. */
const LICENCE_TYPES = ['license', 'license2'];
/** Refusals that are the player's to mend. Any other is the owner's. */
const PLAYER_ERRORS = ['not_found', 'rate_limited', 'conflict'];

const command = GetConvar('rpg_link_command', 'link').replace(/^\//, '');
const waiting = new Set<number>();

/** Natives work only on the main thread, to which FiveM's setImmediate returns. */
const tell = (player: number, text: string) =>
  setImmediate(() => emitNet('chat:addMessage', player, { args: ['App', text] }));

function wordsFor({ status, body }: Reply): string {
  if (status === 200 && body.username) return `Your characters are now linked to ${body.username}.`;
  if (PLAYER_ERRORS.includes(body.error ?? '') && body.message) return body.message;
  throw new Error(`The app's server answered ${status}: ${body.message}`);
}

function link(player: number, args: string[]): void {
  if (player === CONSOLE) return console.log(`/${command} is for players.`);
  const code = args.join('').slice(0, CODE_MAX_LENGTH);
  if (!code)
    return void tell(player, `Get a code under Characters in the app, then type /${command} CODE.`);
  const gameAccountIds = LICENCE_TYPES.flatMap(
    (type) => GetPlayerIdentifierByType(String(player), type) || [],
  );
  if (gameAccountIds.length === 0) return void tell(player, 'You have no licence to link.');
  if (waiting.has(player)) return;

  waiting.add(player);
  const backend = { url: GetConvar('rpg_link_url', ''), ingestKey: GetConvar('rpg_link_key', '') };
  void postLink(backend, { code, gameAccountIds, name: GetPlayerName(String(player)) })
    .then(wordsFor)
    .catch((error: Error) => {
      setImmediate(() => console.error(`rpg-link: ${error.message}`));
      return 'Linking is not available right now. Try again later.';
    })
    .then((words) => {
      waiting.delete(player);
      tell(player, words);
    });
}

RegisterCommand(command, link, false);
