import { isDeepStrictEqual } from 'node:util';

import {
  acceptTerms,
  type Community,
  communityChanged,
  readCatalogue,
  readCommunity,
} from '@rpg/contract/community';
import { nothingHere } from '@rpg/contract/refusal';

import { EVERYONE } from '../../core/hub';
import { found } from '../../core/refusal';
import type { Services } from '../../core/services';
import type { Api } from '../access/api';
import { type Brand, ICON_NAMES } from './brand';
import { watchCatalogues } from './languages/catalogues';
import { markTermsAccepted } from './queries';

type IconRequest = { Params: { name: string }; Querystring: { v?: string } };

export async function communityRoutes(api: Api, services: Services, brand: Brand): Promise<void> {
  const { files, hub, settings, store } = services;
  const { gate } = api;
  const catalogues = await watchCatalogues(files);

  function describe(): Community {
    const { name, currency, language, termsUrl = null, privacyUrl = null } = settings.current;
    const { color = null, logo } = brand.look();
    return {
      name,
      currency,
      termsUrl,
      privacyUrl,
      color,
      logoPath: logo ? brand.pathOf('logo.png') : null,
      links: settings.current.brand.links,
      language,
      languages: catalogues.list(),
    };
  }

  let current = describe();
  for (const source of [settings, brand, catalogues]) {
    source.onChange(() => {
      const previous = current;
      current = describe();
      if (previous.termsUrl !== current.termsUrl) api.reviewSockets();
      if (!isDeepStrictEqual(previous, current)) hub.emitHere(EVERYONE, communityChanged, current);
    });
  }

  api.http(readCommunity, () => current);
  api.http(readCatalogue, ({ params }) => found(catalogues.read(params.code), nothingHere));
  api.http(acceptTerms, async ({ caller }) => {
    await store.write(({ db, now }) => markTermsAccepted(db, caller.id, now));
    return gate.describe(await gate.loadCaller(caller.sessionId));
  });

  api.fastify.get<IconRequest>('/brand/:name', async ({ params, query }, reply) => {
    const name = found(
      ICON_NAMES.find((known) => known === params.name),
      nothingHere,
    );
    const isCurrent = query.v === brand.version();
    const icon = await brand.icon(name);
    reply.type('image/png').headers({
      'cache-control': isCurrent ? 'public, max-age=31536000, immutable' : 'no-cache',
      'x-content-type-options': 'nosniff',
    });
    return icon;
  });
}
