import { join } from 'node:path';

import { createLog } from '../../core/log';
import { OwnerError, Refusal } from '../../core/refusal';
import { SETTINGS_FILE } from '../../core/settings/settings';
import { openServer } from '../../server';
import { describeFailure } from '../failure';
import { DEFAULT_ADDRESS, localOrigin } from '../listening';
import { closeOnSignal } from '../signals';
import { addUser } from '../user';
import { askOneOf, askOptional } from './prompts';
import * as questions from './questions';
import { settle } from './settle';

async function addFirstAdmin(dir: string): Promise<void> {
  const username = await askOptional('A username for you, as its admin (empty to skip)');
  if (!username) return;
  try {
    await addUser(dir, username, { role: 'admin' });
  } catch (error) {
    if (!(error instanceof OwnerError || error instanceof Refusal)) throw error;
    console.log(`  ${error.message}`);
    return addFirstAdmin(dir);
  }
}

/** Serves with a log of plain sentences, in which the first sync shows its progress. */
async function serveHere(dir: string): Promise<string> {
  const log = createLog('info', { write: (line) => console.log(`  ${JSON.parse(line).msg}`) });
  const server = await openServer({ dir, log });
  try {
    const port = await server.listen({
      ...DEFAULT_ADDRESS,
      port: Number(process.env.PORT ?? DEFAULT_ADDRESS.port),
    });
    closeOnSignal(server.close);
    return localOrigin({ ...DEFAULT_ADDRESS, port });
  } catch (error) {
    await server.close();
    throw new OwnerError(
      `It did not start. Run \`rpg-community serve ${dir}\` once this is mended.\n${describeFailure(error)}`,
    );
  }
}

export async function guideOwner(dir: string): Promise<void> {
  console.log(`Each answer is saved in ${join(dir, SETTINGS_FILE)}, where you can change it.\n`);
  await settle(dir, questions.name);
  await settle(dir, questions.brand(dir));
  await settle(dir, questions.language);
  if (!(await settle(dir, questions.website))) await addFirstAdmin(dir);
  await settle(dir, questions.game);
  await settle(dir, questions.radio);

  const when = await askOneOf('Start it?', { now: 'Now, until I press Ctrl+C', later: 'Later' });
  console.log(`\nFor your logo and links, see \`brand\` in ${SETTINGS_FILE}.`);
  console.log(`To start it${when === 'now' ? ' again' : ''}: rpg-community serve ${dir}`);
  console.log(
    when === 'now' ? `Open ${await serveHere(dir)}` : `Then open ${localOrigin(DEFAULT_ADDRESS)}`,
  );
}
