import { listWritings } from '@rpg/contract/moderation';
import { countOpenCases, listCases } from '@rpg/contract/reports';
import { readModerationRecord } from '@rpg/contract/sanctions';

import { refreshCalls } from '../query/refresh';

// Not the member's page itself: each fetch of that is logged as an opening.
const AFFECTED = [countOpenCases, listCases, listWritings, readModerationRecord];

/** Fetches again whatever a report or a sanction may have changed. */
export const refreshModeration = (): Promise<void> => refreshCalls(...AFFECTED);
