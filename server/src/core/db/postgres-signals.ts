import type { Hub } from '../hub';

/** Leaves room in a NOTIFY for what the adapter wraps around it. */
const PACKET_BYTES = 7500;

type Raised = [name: string, payload: unknown];

/** Sends the signals of one commit in as few notifications as hold them, in order. */
export function shareSignals(hub: Hub, report: (error: Error) => void) {
  const waiting: Raised[] = [];
  let bytes = 0;

  function flush(): void {
    if (waiting.length > 0) hub.io.serverSideEmit('signals', waiting.splice(0));
    bytes = 0;
  }

  hub.forward = (...raised) => {
    const size = Buffer.byteLength(JSON.stringify(raised)) + 1;
    if (bytes + size > PACKET_BYTES) flush();
    if (waiting.push(raised) === 1) queueMicrotask(flush);
    bytes += size;
  };

  hub.io.on('signals', (signals: Raised[]) => {
    for (const [name, payload] of signals) {
      try {
        hub.raiseHere(name, payload);
      } catch (error) {
        report(error as Error);
      }
    }
  });

  return { flush };
}
