import { readRadio } from '@rpg/contract/radio';

import type { Feature } from '../access/api';
import { createTuner } from './tuner';

export const radioRoutes: Feature = (api, services) => {
  const { settings } = services;
  const closing = new AbortController();

  function tuneIn() {
    const { radio } = settings.current;
    return radio && createTuner(services, radio, closing.signal);
  }

  let tuner = tuneIn();
  settings.onChange(() => (tuner = tuneIn()));
  api.fastify.addHook('preClose', async () => closing.abort());

  api.http(readRadio, async () => {
    const { name, radio } = settings.current;
    return {
      name: radio?.name ?? `${name} Radio`,
      streamUrl: null,
      title: null,
      ...(await tuner?.()),
    };
  });
};
