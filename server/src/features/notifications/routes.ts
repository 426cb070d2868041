import {
  changeNotificationPrefs,
  confirmDelivery,
  markNotificationsRead,
  readInbox,
  readLatestNotifications,
  readNotificationPrefs,
  registerDevice,
} from '@rpg/contract/notifications';
import { DONE } from '@rpg/contract/shapes';

import type { Feature } from '../access/api';
import { confirmShown, inboxPage, latestItems } from './inbox';
import { deleteSpentMarks } from './mark-queries';
import { deleteSpentGaps } from './pref-queries';
import { changePrefs, prefsOf } from './prefs';
import { markRead, withReadMarks } from './read-marks';
import { readableChatIds, readablePostIds } from './readable';
import { deleteExpired, selectConfirmedId } from './queries';

export const notificationRoutes: Feature = (api, { clock, jobs, store }) => {
  const subjects = api.readableSubjects
    .set('post', readablePostIds(store.db))
    .set('chat', readableChatIds(store.db));

  api.http(readInbox, ({ caller, query }) =>
    inboxPage(store.db, subjects, caller, Number(query.after ?? 0), clock()),
  );
  api.http(readLatestNotifications, async ({ caller }) =>
    withReadMarks(store.db, caller, await latestItems(store.db, subjects, caller, clock())),
  );
  api.http(markNotificationsRead, async ({ caller, body }) => {
    await store.write((tx) => markRead(tx, caller, body.ids));
    return DONE;
  });

  api.http(registerDevice, async ({ caller }) => ({
    confirmedId: String(await selectConfirmedId(store.db, caller.id)),
  }));
  api.http(confirmDelivery, async ({ caller, body }) => {
    await store.write((tx) => confirmShown(tx, caller, Number(body.throughId)));
    return DONE;
  });

  api.http(readNotificationPrefs, ({ caller }) => prefsOf(store.db, caller.id));
  api.http(changeNotificationPrefs, ({ caller, body }) =>
    store.write((tx) => changePrefs(tx, caller, body)),
  );

  jobs.prune('notifications', ({ db, now }) => deleteExpired(db, now));
  jobs.prune('notification marks', ({ db }) => deleteSpentMarks(db));
  jobs.prune('notification gaps', ({ db }) => deleteSpentGaps(db));
};
