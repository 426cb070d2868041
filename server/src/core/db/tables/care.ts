import type { Generated } from 'kysely';

import type { Ddl, Flag } from '../ddl';

export interface CareTables {
  feedback: {
    id: Generated<number>;
    userId: string;
    type: 'bug' | 'idea' | 'erasure';
    subject: string;
    text: string;
    deviceInfo: string | null;
    createdAt: number;
    handledAt: number | null;
    handledBy: string | null;
  };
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

export async function createCareTables({ table, index, serial }: Ddl): Promise<void> {
  await table('feedback', {
    id: serial,
    userId: 'text not null',
    type: 'text not null',
    subject: 'text not null',
    text: 'text not null',
    deviceInfo: 'text',
    createdAt: 'bigint not null',
    handledAt: 'bigint',
    handledBy: 'text',
  });
  await index('feedback', ['id'], { where: '"handledAt" is null' });
  await index('feedback', ['userId']);
  // Erasure alone looks this way.
  await index('ignores', ['ignoredId']);

  await table('crashReports', {
    id: serial,
    eventId: 'text not null unique',
    groupKey: 'text not null',
    userId: 'text',
    appVersion: 'text not null',
    device: 'text not null',
    stack: 'text not null',
    fatal: 'integer not null',
    createdAt: 'bigint not null',
  });
  await index('crashReports', ['createdAt']);
}

/** Grouping then reads no stack trace. */
export const indexCrashGroups = ({ index }: Ddl): Promise<void> =>
  index('crashReports', ['groupKey', 'device', 'createdAt', 'fatal']);
