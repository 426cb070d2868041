import type { Socket } from 'socket.io';

/** In characters. Far more than piles up for a phone that reads, however slowly. */
export const BACKLOG_LIMIT = 2_000_000;
/** What holding a packet costs beside its text. */
const PACKET_OVERHEAD = 200;

/** Socket.IO queues without limit for a listener that stops reading. The app reconnects and catches up. */
export function dropWhenFarBehind(connection: Socket['conn']): void {
  let backlog = 0;
  connection.on('flush', () => (backlog = 0));
  connection.on('packetCreate', ({ data }: { data?: string }) => {
    backlog += PACKET_OVERHEAD + (data?.length ?? 0);
    // A polite close would wait behind the backlog.
    if (backlog > BACKLOG_LIMIT) connection.request.socket.destroy();
  });
}
