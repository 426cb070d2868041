import { accountRecordSchema } from '@rpg/contract/accounts';
import type { IngestResult } from '@rpg/contract/ingest';
import { z } from 'zod';

import type { Services } from '../../core/services';
import { accountSourceOf } from '../../links/website/choose-source';
import { applyBatch, parseAsOf } from '../access/ingest';
import { applyAccounts } from '../accounts/actions';
import type { FedAccount } from '../accounts/columns';
import { recordHealth } from './health';
import { feedOf } from './mirror';
import { admitNewcomers } from './reused-ids';

// `applyAccounts` checks the name, so that a bad one does not hold up a ban.
const anyNameSchema = accountRecordSchema.extend({ username: z.string().catch('') });

export async function ingestAccountBatch(
  services: Services,
  batch: { asOf: string; accounts: unknown[] },
): Promise<IngestResult> {
  const feed = { ...feedOf(services, 'ingest'), asOf: parseAsOf(batch.asOf, services.clock()) };
  const newcomers: FedAccount[] = [];
  const result = await applyBatch(
    services.store,
    batch.accounts,
    anyNameSchema,
    async (tx, some) => {
      const applied = await applyAccounts(tx, some, feed);
      newcomers.push(...applied.newcomers);
      return applied.outcomes;
    },
  );
  // A link that failed before the owner turned to ingest no longer matters.
  if (!accountSourceOf(services.settings.current.website)) {
    await recordHealth(services, 'accounts', { live: null, cycle: null });
  }
  await admitNewcomers(services, newcomers, feed);
  return result;
}
