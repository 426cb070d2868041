import type { Generated } from 'kysely';

import type { Flag } from '../flag';

export interface CrashesTables {
  crashReports: {
    id: Generated<number>;
    /** Sentry's id for the event, the same in every retry. */
    eventId: string;
    /** A digest of the stack and the version. */
    groupKey: string;
    userId: string | null;
    appVersion: string;
    device: string;
    stack: string;
    fatal: Flag;
    createdAt: number;
  };
}
