import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { SECOND } from './clock';
import type { Log } from './log';
import { OwnerError } from './refusal';

/** Thrown by a parser to name the line at fault. */
export class LineError extends Error {
  constructor(
    readonly line: number,
    message: string,
  ) {
    super(message);
  }
}

/** Gets the text without a BOM and with `\n` line ends. */
export type OwnerParser<Value> = (text: string, modifiedAt: number) => Value;

const MAX_BYTES = 1024 * 1024;

const READ_PROBLEMS: Record<string, string> = {
  ENOENT: 'the file is missing. `rpg-community init DIR` makes a folder with every file.',
  ERR_ENCODING_INVALID_ENCODED_DATA: 'the file is not UTF-8 text. Save it again as UTF-8.',
};

export function readOwnerFile<Value>(dir: string, name: string, parse: OwnerParser<Value>): Value {
  const path = join(dir, name);
  try {
    const stats = statSync(path);
    if (!stats.isFile()) throw new Error('this is not a file.');
    if (stats.size > MAX_BYTES) throw new Error('the file is larger than 1 MiB.');
    const text = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path));
    return parse(text.replace(/\r\n?/g, '\n'), Math.floor(stats.mtimeMs));
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    const place = error instanceof LineError ? `${name}, line ${error.line}` : name;
    throw new OwnerError(`${place}: ${READ_PROBLEMS[code] ?? message}`);
  }
}

export interface OwnerFile<Value> {
  /** The last good version. */
  readonly current: Value;
  onChange(listener: (value: Value) => void): void;
}

/** The files of the data folder, each read again soon after it is saved. */
export class OwnerFiles {
  private readonly refreshers: (() => void)[] = [];
  private readonly failures = new Map<string, string>();
  private readonly warnings = new Map<string, string>();
  // Polling also sees editors that replace the file, and folders on network mounts.
  private readonly timer = setInterval(() => this.refresh(), SECOND).unref();

  constructor(
    readonly dir: string,
    private readonly log: Log,
  ) {}

  /** Throws an OwnerError when the file is bad from the start. */
  watch<Value>(name: string, parse: OwnerParser<Value>): OwnerFile<Value> {
    const listeners: ((value: Value) => void)[] = [];
    let stamp = this.stampOf(name);
    const file = {
      current: readOwnerFile(this.dir, name, parse),
      onChange: (listener: (value: Value) => void) => void listeners.push(listener),
    };
    this.refreshers.push(() => {
      const latest = this.stampOf(name);
      if (latest === stamp) return;
      stamp = latest;
      try {
        file.current = readOwnerFile(this.dir, name, parse);
      } catch (error) {
        return this.fail(name, error);
      }
      this.failures.delete(name);
      this.log.info({ file: name }, 'file reloaded');
      for (const listener of listeners) listener(file.current);
    });
    return file;
  }

  /** For files that may come and go. A bad one is reported, and never stops the server. */
  async watchEach<Value>(
    list: () => string[],
    read: (name: string) => Value | Promise<Value>,
  ): Promise<OwnerFile<ReadonlyMap<string, Value>>> {
    const listeners: ((values: Map<string, Value>) => void)[] = [];
    const stamps = new Map<string, string>();
    const current = new Map<string, Value>();
    const update = async () => {
      const names = list();
      const gone = [...stamps.keys()].filter((name) => !names.includes(name));
      const saved = names.filter((name) => stamps.get(name) !== this.stampOf(name));
      for (const name of saved) {
        stamps.set(name, this.stampOf(name));
        try {
          current.set(name, await read(name));
          this.failures.delete(name);
        } catch (error) {
          this.fail(name, error);
        }
      }
      for (const name of gone)
        for (const held of [stamps, current, this.failures, this.warnings]) held.delete(name);
      if (gone.length + saved.length > 0) for (const listener of listeners) listener(current);
    };
    let updating = Promise.resolve();
    const refresher = () => {
      updating = updating.then(update).catch((err) => this.log.error({ err }, 'files not read'));
    };
    this.refreshers.push(refresher);
    refresher();
    await updating;
    return { current, onChange: (listener) => void listeners.push(listener) };
  }

  /** Tells the owner what a stricter parser finds in a file that stays in service. */
  warnOf(name: string, parse: OwnerParser<unknown>): void {
    this.clearWarning(name);
    try {
      readOwnerFile(this.dir, name, parse);
    } catch (error) {
      const { message } = error as OwnerError;
      this.warnings.set(name, message);
      this.log.warn(message);
    }
  }

  clearWarning(name: string): void {
    this.warnings.delete(name);
  }

  /** The edits that are not in service and the warnings, each naming its file and line. */
  problems(): string[] {
    return [...new Map([...this.warnings, ...this.failures]).values()];
  }

  refresh(): void {
    for (const refresher of this.refreshers) refresher();
  }

  close(): void {
    clearInterval(this.timer);
  }

  private fail(name: string, error: unknown): void {
    const { message } = error as OwnerError;
    this.failures.set(name, message);
    this.log.error(`${message} The last good version stays in service.`);
  }

  private stampOf(name: string): string {
    try {
      const { ctimeMs, size, ino } = statSync(join(this.dir, name));
      return `${ctimeMs}/${size}/${ino}`;
    } catch {
      return 'unreadable';
    }
  }
}
