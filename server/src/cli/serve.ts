import { openServer } from '../server';
import { type Address, closeOnSignal, localOrigin } from './listening';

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
