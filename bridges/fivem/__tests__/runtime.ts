import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { runInNewContext } from 'node:vm';

interface Player {
  name: string;
  identifiers: string[];
}

/**
 * Runs a built resource as FiveM's docs describe its server: Node 16's modules without fetch,
 * natives as globals, and natives that fail outside a command or FiveM's setImmediate.
 */
export function startResource(
  folder: string,
  convars: Record<string, string>,
  players: Record<number, Player>,
) {
  const commands = new Map<string, (source: number, args: string[], raw: string) => void>();
  const chat: [player: number, text: string][] = [];
  const logged: string[] = [];
  let onMainThread = false;

  function inResource(work: () => void) {
    onMainThread = true;
    try {
      work();
    } finally {
      onMainThread = false;
    }
  }

  const natives = {
    RegisterCommand: (name, handler, restricted) => restricted || commands.set(name, handler),
    GetConvar: (name, fallback) => convars[name] ?? fallback,
    GetPlayerName: (id) => players[id]?.name ?? null,
    GetPlayerIdentifierByType: (id, type) =>
      players[id]?.identifiers.find((known) => known.startsWith(`${type}:`)) ?? null,
    emitNet: (event, id, { args }) => event === 'chat:addMessage' && chat.push([id, args[1]]),
  };
  const guarded = Object.entries(natives).map(([name, native]) => [
    name,
    (...args) => {
      if (!onMainThread) throw new Error('No current resource manager.');
      return Reflect.apply(native, undefined, args);
    },
  ]);

  const manifest = readFileSync(join(folder, 'fxmanifest.lua'), 'utf8');
  const script = readFileSync(join(folder, /server_script '(.+)'/.exec(manifest)[1]), 'utf8');
  const log = (line) => void logged.push(line);
  inResource(() =>
    runInNewContext(script, {
      ...Object.fromEntries(guarded),
      require: createRequire(join(folder, 'server.js')),
      setImmediate: (work) => setImmediate(() => inResource(work)),
      console: { log, error: log },
      URL,
    }),
  );

  return {
    chat,
    logged,
    /** A line of chat that begins with a slash. Player 0 is the console. */
    type(player: number, line: string) {
      const [name, ...args] = line.slice(1).split(' ');
      inResource(() => commands.get(name)(player, args, line.slice(1)));
    },
  };
}
