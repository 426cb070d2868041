import type { Emission } from '../core/hub';
import { createLog } from '../core/log';
import { leaveEvents } from '../core/relay';
import { openServices, type Services } from '../core/services';

/** Opens a data folder for one command, beside any server that is running on it. */
export async function withServices<Result>(
  dir: string,
  work: (services: Services) => Promise<Result>,
): Promise<Result> {
  const services = await openServices({ dir, log: createLog('error', process.stderr) });
  const events: Emission[] = [];
  services.hub.send = (event) => void events.push(event);
  try {
    return await work(services);
  } finally {
    await leaveEvents(services, events).finally(services.close);
  }
}
