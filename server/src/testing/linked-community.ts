import { BOARDS_JOB } from '../features/bridge/boards/source';
import { CHANGES_JOB, CHECK_JOB, MARKS_JOB } from '../features/bridge/sync/jobs';
import { INDEX_JOB } from '../features/forum/routes';
import { fullReadJob } from '../features/website/jobs';
import type { TestCommunity } from './community';

/** Brings what the website has entries for, without waiting for the timers. */
export async function followWebsite({ services: { jobs } }: TestCommunity): Promise<void> {
  for (const job of [CHANGES_JOB, BOARDS_JOB]) await jobs.run(job);
}

/** Also finishes the import, checks the newest 20,000 ids, exchanges read marks and indexes. */
export async function syncWebsite(community: TestCommunity): Promise<void> {
  const { jobs } = community.services;
  await jobs.run(fullReadJob('accounts'));
  await followWebsite(community);
  for (const job of [CHECK_JOB, MARKS_JOB, INDEX_JOB]) await jobs.run(job);
}
