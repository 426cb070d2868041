import {
  channelIsLive,
  type EventOutcome,
  isKindAvailable,
  type OutsideEvent,
  tapToWatch,
} from '@rpg/contract/notifications';
import { excerpt } from '@rpg/contract/text';

import type { Tx } from '../../core/db/store';
import { recordLinkResult } from '../../core/link-health';
import type { Services } from '../../core/services';
import { type Broadcast, readBroadcast } from '../../links/owncast';
import { parseAsOf } from '../access/ingest';
import {
  type Audience,
  type Notice,
  notify,
  withdrawNotifications,
} from '../notifications/actions';
import { claimEvent } from './queries';

const OWNCAST_SUBJECT = 'owncast';

async function notifyOnce(tx: Tx, eventId: string, notice: Notice): Promise<EventOutcome> {
  if (!isKindAvailable(notice.kind)) return 'switched_off';
  if (!(await claimEvent(tx.db, eventId, tx.now))) return 'repeated';
  return (await notify(tx, notice)) === null ? 'too_old' : 'notified';
}

function addressOf({ kind, userId, url }: OutsideEvent): {
  audience: Audience;
  link: string | null;
} {
  switch (kind) {
    case 'live':
      return { audience: 'everyone', link: url ?? null };
    case 'sms':
      return { audience: { userId: userId! }, link: null };
    case 'payment':
      return { audience: 'admins', link: null };
    case 'restart':
      return { audience: 'everyone', link: '/server' };
  }
}

export async function acceptEvent(tx: Tx, event: OutsideEvent): Promise<EventOutcome> {
  const { kind, title, body } = event;
  const subject = `event:${event.id}`;
  const createdAt = parseAsOf(event.createdAt, tx.now, 'createdAt');
  return notifyOnce(tx, subject, { kind, title, body, subject, createdAt, ...addressOf(event) });
}

/** A broadcast is known by its start, so no failed poll or restart announces it again. */
async function noteBroadcast(
  tx: Tx,
  broadcast: Broadcast | null,
  channel: { name: string; address: string },
): Promise<void> {
  if (!broadcast) return withdrawNotifications(tx, [OWNCAST_SUBJECT]);
  await notifyOnce(tx, `${OWNCAST_SUBJECT}:${broadcast.startedAt}`, {
    kind: 'live',
    audience: 'everyone',
    title: channelIsLive({ name: channel.name }),
    body: excerpt(broadcast.title.replace(/\p{Cc}/gu, ' ').trim()) || tapToWatch(),
    link: channel.address,
    subject: OWNCAST_SUBJECT,
    createdAt: Math.min(broadcast.startedAt, tx.now),
  });
}

export async function pollOwncast(
  { settings, store }: Services,
  stopping: AbortSignal,
): Promise<void> {
  const { live, name } = settings.current;
  if (!live) return;
  const result = await readBroadcast(live.owncast, stopping).catch((error: Error) => error);
  if (stopping.aborted) return;
  await store.write(async (tx) => {
    if (result instanceof Error) return recordLinkResult(tx, 'live', result.message);
    await noteBroadcast(tx, result, { name, address: live.owncast });
    await recordLinkResult(tx, 'live', null);
  });
}
