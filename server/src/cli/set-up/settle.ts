import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import select from '@inquirer/select';
import { stringify } from 'yaml';

import { parseSettings, type Settings, SETTINGS_FILE } from '../../core/settings/settings';

/** One top-level key of the settings, and how to ask for it. */
export interface Question<Value> {
  key: keyof Settings;
  /** Gets the last attempt, to offer it again. Undefined leaves the key as it is. */
  ask(last?: Value): Promise<Value | undefined>;
  /** What `check` does with it. */
  probe?(settings: Settings): Promise<string[] | null>;
}

const report = (result: string, lines: string[]) =>
  console.log(`  ${result.padEnd(7)}${lines.join(`\n${' '.repeat(9)}`)}`);

/** Writes over the key's line of the starter file, so that its comments and examples stay beside it. */
function withSetting(text: string, key: string, value: unknown): string {
  const block = stringify({ [key]: value }, { lineWidth: 0, singleQuote: true });
  const line = new RegExp(`^(# )?${key}:.*\\n`, 'm');
  return line.test(text) ? text.replace(line, () => block) : text + block;
}

/** Asks until the answer works, or the owner keeps or skips it. Answers whether it was saved. */
export async function settle<Value>(dir: string, question: Question<Value>): Promise<boolean> {
  const path = join(dir, SETTINGS_FILE);
  for (let value = await question.ask(); value !== undefined; value = await question.ask(value)) {
    const text = withSetting(readFileSync(path, 'utf8'), question.key, value);
    let settings: Settings | undefined;
    try {
      settings = parseSettings(text, Date.now());
      const lines = await question.probe?.(settings);
      if (lines) report('ok', lines);
    } catch (error) {
      report('FAILED', [(error as Error).message.trim()]);
      const next = await select({
        message: 'What now?',
        choices: [
          { value: 'again', name: 'Correct it' },
          // Settings that cannot be read would stop the server from starting.
          ...(settings ? [{ value: 'keep', name: 'Keep it: it will work later' }] : []),
          { value: 'skip', name: 'Skip it for now' },
        ],
      });
      if (next === 'again') continue;
      if (next === 'skip') return false;
    }
    writeFileSync(path, text);
    return true;
  }
  return false;
}
