import { moderationChanged } from '@rpg/contract/moderation';

import type { Tx } from '../../core/db/store';
import { permissionRoom, roomOf } from '../../core/hub';

/** `exceptId` is a moderator who must not learn of the change, such as the subject of a report. */
export const tellModerators = (tx: Tx, exceptId?: string): void =>
  tx.afterCommit((hub) =>
    hub.emit(
      permissionRoom('moderate'),
      moderationChanged,
      null,
      exceptId ? [roomOf(exceptId)] : [],
    ),
  );
