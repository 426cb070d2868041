import { moderationChanged } from '@rpg/contract/moderation';

import type { Tx } from '../../core/db/store';
import { ADMINS } from '../../core/hub';

export const tellAdmins = (tx: Tx): void =>
  tx.afterCommit((hub) => hub.emit(ADMINS, moderationChanged, null));
