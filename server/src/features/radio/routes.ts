import { readRadio } from '@rpg/contract/radio';

import type { Feature } from '../access/api';
import { cachedStation } from './station-cache';

export const radioRoutes: Feature = (api, services) => {
  const { settings } = services;
  const closing = new AbortController();

  function fromSettings() {
    const { radio } = settings.current;
    return radio && cachedStation(services, radio, closing.signal);
  }

  let station = fromSettings();
  settings.onChange(() => (station = fromSettings()));
  api.fastify.addHook('preClose', async () => closing.abort());

  api.http(readRadio, async () => {
    const { name, radio } = settings.current;
    return {
      name: radio?.name ?? `${name} Radio`,
      streamUrl: null,
      title: null,
      ...(await station?.()),
    };
  });
};
