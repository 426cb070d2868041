import { accountRecordSchema, ingestAccounts } from '@rpg/contract/accounts';
import { startSession } from '@rpg/contract/session';

import { recordLinkResult } from '../../core/link-health';
import type { Feature } from '../access/api';
import { applyBatch, parseAsOf } from '../access/ingest';
import { applyAccounts, type Feed } from './actions';
import { createSignIn } from './sign-in';

export const accountRoutes: Feature = (api, services) => {
  const { clock, secrets, store } = services;
  const signIn = createSignIn(services);

  api.http(startSession, async ({ body, address }) =>
    api.gate.grant(await api.gate.loadCaller(await signIn(body, address))),
  );

  api.http(ingestAccounts, async ({ body }) => {
    const feed: Feed = {
      source: 'ingest',
      asOf: parseAsOf(body.asOf, clock()),
      fingerprintKey: secrets.fingerprintKey,
    };
    const result = await applyBatch(store, body.accounts, accountRecordSchema, (tx, records) =>
      applyAccounts(tx, records, feed),
    );
    await store.write((tx) => recordLinkResult(tx, 'accounts', null));
    return result;
  });
};
