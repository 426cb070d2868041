import { DAY, HOUR } from '../../core/clock';
import type { Feature } from '../access/api';
import { deleteUnusedSince } from './queries';

const KEPT = { knownDevices: 365 * DAY, usedCodes: HOUR };

export const accountRoutes: Feature = (_api, { jobs }) => {
  for (const table of ['knownDevices', 'usedCodes'] as const) {
    jobs.prune(table, ({ db, now }) => deleteUnusedSince(db, table, now - KEPT[table]));
  }
};
