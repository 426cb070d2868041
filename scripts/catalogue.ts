import { join } from 'node:path';

import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';

import { ROOT } from './checkout';

type Entries = Record<string, { message?: string; translation?: string }>;

const sentencesOf = (entries: Entries): Record<string, string> =>
  Object.fromEntries(
    Object.entries(entries).map(([id, entry]) => [id, entry.translation || entry.message || id]),
  );

async function openCatalogue() {
  const [catalogue] = await getCatalogs(getConfig({ cwd: join(ROOT, 'app') }));
  return catalogue!;
}

/** The English sentences that the app and the contract declare, by id. */
export async function sentencesInSource(): Promise<Record<string, string>> {
  const entries = await (await openCatalogue()).collect();
  if (!entries) throw new Error('The sentences could not be extracted.');
  return sentencesOf(entries);
}

export const sentencesInCatalogue = async (): Promise<Record<string, string>> =>
  sentencesOf((await (await openCatalogue()).read('en')) ?? {});
