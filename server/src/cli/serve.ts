import { openServer } from '../server';
import { type Address, localOrigin } from './listening';
import { closeOnSignal } from './signals';

export async function serve(dir: string, { port, host }: Address): Promise<void> {
  const server = await openServer({ dir });
  const { log } = server.services;
  closeOnSignal(async () => {
    log.info('stopping');
    await server.close();
  });
  const url = localOrigin({ host, port: await server.listen({ port, host }) });
  log.info({ url }, 'serving');
}
