import { InvalidArgumentError, Option, program } from 'commander';

import { packageVersion } from '../core/package-files';
import { describeFailure } from './failure';
import { DEFAULT_ADDRESS } from './listening';

function parsePort(text: string): number {
  if (/^\d{1,5}$/.test(text) && Number(text) <= 65_535) return Number(text);
  throw new InvalidArgumentError('Use a number from 0 to 65535.');
}

/** A command's code loads only when it runs. */
const lazily =
  <Args extends unknown[]>(load: () => Promise<(...args: Args) => unknown>) =>
  async (...args: Args) =>
    void (await (
      await load()
    )(...args));

const DIR = ['<dir>', "the community's data folder"] as const;

const listening = (name: string) =>
  program
    .command(name)
    .addOption(
      new Option('--port <port>', 'the port to listen on; 0 picks a free one')
        .env('PORT')
        .default(DEFAULT_ADDRESS.port)
        .argParser(parsePort),
    )
    .option(
      '--host <host>',
      'the address to listen on; 0.0.0.0 is every network',
      DEFAULT_ADDRESS.host,
    );

program
  .name('rpg-community')
  .description("The backend and web app of a roleplay game server's community.")
  .version(packageVersion());

listening('demo')
  .description('run a pretend community in a temporary folder, and print its accounts')
  .action(lazily(async () => (await import('./demo')).demo));

program
  .command('init')
  .description("make a real community's data folder, and in a terminal ask how to set it up")
  .argument(...DIR)
  .option('-y, --yes', 'ask nothing: the folder gets the starter settings and no accounts')
  .action(lazily(async () => (await import('./init')).init));

listening('serve')
  .description('serve the API, the socket and the web app')
  .argument(...DIR)
  .addHelpText(
    'after',
    `
Environment:
  DATABASE_URL         use PostgreSQL instead of the SQLite file in the folder
  RPG_INGEST_KEY       replaces the ingest key of secrets.json
  RPG_RATE_LIMITS=off  for load tests`,
  )
  .action(lazily(async () => (await import('./serve')).serve));

program
  .command('build-token')
  .description("print a phone build's integrity token, for EXPO_PUBLIC_INTEGRITY_TOKEN")
  .argument(...DIR)
  .requiredOption('--app-version <version>', 'the version in app.config.ts, such as 2.0.0')
  .action(lazily(async () => (await import('./build-token')).buildToken));

program
  .command('phone-build')
  .description("write a phone build's name, icons, splash screen, id and token")
  .argument(...DIR)
  .argument('<out>', "a checkout's app folder, or any folder to copy there")
  .requiredOption('--url <address>', "the server's https:// address")
  .requiredOption('--app-version <version>', 'the version to publish, such as 2.0.0')
  .action(lazily(async () => (await import('./phone-build')).writePhoneBuild));

program
  .command('phrases')
  .description('print every sentence of the app, in the form of a language file')
  .argument('[language]', 'whose translations to print', 'en')
  .action(lazily(async () => (await import('./phrases')).printPhrases));

program
  .command('check')
  .description('try each link in community.yaml, and say what is wrong and how to mend it')
  .argument(...DIR)
  .action(lazily(async () => (await import('./check')).check));

program
  .command('phpbb-extension')
  .description('write the extension that brings a phpBB board into the app, as a zip')
  .argument('<file>', 'the zip to write')
  .action(lazily(async () => (await import('./extension')).writeExtension));

program
  .command('accept-purge')
  .description('let a halted sync remove the accounts, characters or posts that it found missing')
  .argument(...DIR)
  .action(lazily(async () => (await import('./accept-purge')).acceptHaltedPurge));

program
  .command('backup')
  .description('copy the database and every other file of the folder into one new file')
  .argument(...DIR)
  .argument('<file>', 'the backup to write; it holds the secrets, so keep it private')
  .addHelpText('after', '\nIt works while the server runs.')
  .action(lazily(async () => (await import('./backup')).backup));

program
  .command('restore')
  .description('make a data folder from a backup')
  .argument('<file>', 'a file written by backup')
  .argument('<dir>', 'a new or empty folder')
  .action(lazily(async () => (await import('./backup')).restore));

program
  .command('move-to-postgres')
  .description('copy a stopped community from SQLite into the empty database at DATABASE_URL')
  .argument(...DIR)
  .action(lazily(async () => (await import('./move-to-postgres')).moveToPostgres));

const user = program
  .command('user')
  .description('manage accounts that come from no website; works while the server runs');
const userCommand = (name: string, description: string) =>
  user
    .command(name)
    .description(description)
    .argument(...DIR)
    .argument('<username>');
const PASSWORD_HELP =
  '\nThe password is asked for, or read from standard input when that is a pipe.';
const RANK = ['--rank <rank>', 'the title shown in the admin list'] as const;

userCommand('add', 'add an account')
  .option('--role <role>', 'player or admin', 'player')
  .option(...RANK)
  .option('--groups <ids>', 'groups of community.yaml, with commas between them')
  .addHelpText('after', PASSWORD_HELP)
  .action(lazily(async () => (await import('./user')).addUser));

userCommand('password', 'set a new password, which signs out every device')
  .addHelpText('after', PASSWORD_HELP)
  .action(lazily(async () => (await import('./user')).setPassword));

userCommand('role', 'change the role')
  .argument('<role>', 'player or admin')
  .option(...RANK)
  .action(lazily(async () => (await import('./user')).setRole));

userCommand('groups', "replace the account's groups")
  .argument('[ids...]', 'groups of community.yaml; with none, the account is in no group')
  .action(lazily(async () => (await import('./user')).setUserGroups));

userCommand('ban', 'ban an account')
  .option('--reason <text>', 'shown to the member')
  .option('--until <time>', 'a day (2030-01-31, from midnight UTC) or an ISO 8601 time')
  .action(lazily(async () => (await import('./user')).banUser));

userCommand('unban', 'lift a ban').action(lazily(async () => (await import('./user')).unbanUser));

userCommand('erase', "erase a member's personal data for good, wherever the account comes from")
  .option('--id', "read <username> as the account's id")
  .option('--yes', 'go ahead; without it nothing is erased')
  .action(lazily(async () => (await import('./erase')).eraseUser));

// A reader such as `head` may stop early. The command still finishes, with its own status.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') process.exitCode = 1;
});

await program.parseAsync().catch((error: unknown) => program.error(describeFailure(error)));
