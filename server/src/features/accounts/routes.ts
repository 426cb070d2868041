import { accountRecordSchema, ingestAccounts } from '@rpg/contract/accounts';
import { z } from 'zod';

import { recordLinkResult } from '../../core/link-health';
import type { Feature } from '../access/api';
import { applyBatch, parseAsOf } from '../access/ingest';
import { applyAccounts, type Feed } from './actions';

// `applyAccounts` judges the name, so that a bad one does not hold up a ban.
const anyNameSchema = accountRecordSchema.extend({ username: z.string().catch('') });

export const accountRoutes: Feature = (api, { clock, secrets, store }) => {
  api.http(ingestAccounts, async ({ body }) => {
    const feed: Feed = {
      source: 'ingest',
      asOf: parseAsOf(body.asOf, clock()),
      fingerprintKey: secrets.fingerprintKey,
    };
    const result = await applyBatch(store, body.accounts, anyNameSchema, (tx, records) =>
      applyAccounts(tx, records, feed),
    );
    await store.write((tx) => recordLinkResult(tx, 'accounts', null));
    return result;
  });
};
