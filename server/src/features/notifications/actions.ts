import {
  inboxChanged,
  isFresh,
  isKindAvailable,
  type NotificationKind,
} from '@rpg/contract/notifications';
import { textOf, type Wording } from '@rpg/contract/phrase';

import { chunks } from '../../core/chunks';
import { MINUTE } from '../../core/clock';
import type { Tx } from '../../core/db/store';
import { toStoredPhrase } from '../../core/db/stored-phrase';
import { ADMINS, EVERYONE, type Hub, roomOf } from '../../core/hub';
import * as queries from './queries';

/** After a notification to everyone, about 200 apps a second ask each instance for it. */
const SPREAD_MS_PER_SOCKET = 5;
const SUBJECTS_PER_STATEMENT = 500;

/** `admins` are the full admins. */
export type Audience = { userId: string } | 'everyone' | 'admins';

export interface Notice {
  kind: NotificationKind;
  audience: Audience;
  title: Wording;
  body: Wording;
  /** What a tap opens, such as `/thread/3?post=91`. */
  link: string | null;
  /** The cause, such as `post:91`, by which it can be withdrawn. */
  subject: string;
  createdAt?: number;
}

const titleColumns = (title: Wording) => ({
  title: textOf(title),
  titlePhrase: toStoredPhrase(title),
});
const bodyColumns = (body: Wording) => ({ body: textOf(body), bodyPhrase: toStoredPhrase(body) });

function announceChange(hub: Hub, recipient: string): void {
  if (recipient === 'everyone') {
    const spreadMs = Math.min(hub.io.sockets.sockets.size * SPREAD_MS_PER_SOCKET, MINUTE);
    return hub.emit(EVERYONE, inboxChanged, { spreadMs });
  }
  const room = recipient === 'admins' ? ADMINS : roomOf(recipient.replace('user:', ''));
  hub.emit(room, inboxChanged, { spreadMs: 0 });
}

/** Answers the notification's id, or null when it is too old or its kind is switched off. */
export async function notify(tx: Tx, notice: Notice): Promise<number | null> {
  const { audience, createdAt = tx.now, title, body, ...content } = notice;
  if (!isKindAvailable(notice.kind) || !isFresh(createdAt, tx.now)) return null;
  const recipient = typeof audience === 'string' ? audience : queries.recipientOf(audience.userId);
  const row = {
    ...content,
    ...titleColumns(title),
    ...bodyColumns(body),
    recipient,
    createdAt,
    storedAt: tx.now,
  };
  const { id } = (await queries.insertNotification(tx.db, row))!;
  tx.afterCommit((hub) => announceChange(hub, recipient));
  return id;
}

/** Rewords the notifications of a subject that was edited, in the inbox and where they show. */
export async function reviseNotifications(
  tx: Tx,
  subject: string,
  { title, body }: Partial<Pick<Notice, 'title' | 'body'>>,
): Promise<void> {
  const changes = {
    ...(title === undefined ? {} : titleColumns(title)),
    ...(body === undefined ? {} : bodyColumns(body)),
  };
  const rows = await queries.updateBySubject(tx.db, subject, changes);
  tx.afterCommit((hub) => rows.forEach(({ recipient }) => announceChange(hub, recipient)));
}

/** Takes notifications out of the inbox, and so off the screens that already show them. */
export async function withdrawNotifications(tx: Tx, subjects: string[]): Promise<void> {
  const recipients = new Set<string>();
  for (const some of chunks(subjects, SUBJECTS_PER_STATEMENT)) {
    for (const row of await queries.deleteBySubjects(tx.db, some)) recipients.add(row.recipient);
  }
  tx.afterCommit((hub) => recipients.forEach((recipient) => announceChange(hub, recipient)));
}

/** Removes a member's inbox, their toggles and the pushes sent to them alone. */
export const eraseNotificationsOf = ({ db }: Tx, userId: string): Promise<void> =>
  queries.deleteAllOf(db, userId);
