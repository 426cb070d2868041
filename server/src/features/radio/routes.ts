import { radioOffAir, readRadio } from '@rpg/contract/radio';
import { nothingHere } from '@rpg/contract/refusal';

import { found, Refusal } from '../../core/refusal';
import type { Feature } from '../access/api';
import { networkOf, rateLimit } from '../access/rate-limit';
import { relayListeners } from './listeners';
import { Receiver } from './receiver';
import { relayTickets } from './tickets';

const RELAY_PATH = '/api/radio/stream';
const NO_STATION = { streamUrl: null, relayPath: null, full: false, title: null, lastTitles: [] };

export const radioRoutes: Feature = async (api, services) => {
  const { settings } = services;
  const tickets = relayTickets(services, api.gate);
  const listeners = await relayListeners(services, api.gate);
  const starts = rateLimit(services, 60, 60);
  const badTickets = rateLimit(services, 600, 60);
  let receiver: Receiver | undefined;

  function switchOff(): void {
    receiver?.close();
    listeners.dropAll();
  }

  /** Any other edit of the settings leaves the music on. */
  function followSettings(): void {
    const { radio } = settings.current;
    const held = receiver?.station;
    if (radio?.streamUrl === held?.streamUrl && radio?.encoding === held?.encoding) return;
    switchOff();
    receiver = radio && new Receiver(services, radio);
  }

  followSettings();
  settings.onChange(followSettings);
  api.fastify.addHook('preClose', async () => switchOff());

  api.http(readRadio, async ({ caller }, { protocol, host }) => {
    const name = settings.current.radio?.name ?? `${settings.current.name} Radio`;
    const station = receiver;
    if (!station) return { name, ...NO_STATION };
    const title = await station.currentTitle();
    const { directUrl } = station;
    const relayPath = directUrl ? null : `${RELAY_PATH}?ticket=${tickets.issue(caller)}`;
    return {
      name,
      streamUrl: directUrl ?? `${protocol}://${host}${relayPath}`,
      relayPath,
      full: !directUrl && listeners.isFullFor(caller.id),
      title,
      lastTitles: await station.log.before(title),
    };
  });

  api.fastify.get<{ Querystring: { ticket?: unknown } }>(
    RELAY_PATH,
    { exposeHeadRoute: false },
    async ({ query, ip }, reply) => {
      const caller = await tickets.redeem(query.ticket).catch(async (error: unknown) => {
        await badTickets.spend(networkOf(ip));
        throw error;
      });
      await starts.spend(caller.id);
      const station = found(receiver, nothingHere);
      // A player that has already hung up would never give its place back.
      if (!reply.raw.destroyed) {
        listeners.admit(caller, reply.raw);
        if (!(await station.relayTo(reply.raw))) throw new Refusal('unavailable', radioOffAir());
      }
      reply.hijack();
    },
  );
};
