import { text } from 'node:stream/consumers';

import { OwnerError } from '../core/refusal';

const MIN_LENGTH = 8;
const MAX_LENGTH = 1024;

async function prompted(): Promise<string> {
  const { default: ask } = await import('@inquirer/password');
  const password = await ask({ message: 'Password:' });
  if (password === (await ask({ message: 'Once more:' }))) return password;
  throw new OwnerError('The two passwords differ.');
}

/** Never from the command line, which other users and the shell's history can read. */
export async function readPassword(): Promise<string> {
  const password = process.stdin.isTTY
    ? await prompted()
    : (await text(process.stdin)).replace(/\r?\n$/, '');
  if (password.length < MIN_LENGTH || password.length > MAX_LENGTH || /[\r\n]/.test(password)) {
    throw new OwnerError(
      `Give a password of ${MIN_LENGTH} to ${MAX_LENGTH} characters on one line.`,
    );
  }
  return password;
}
