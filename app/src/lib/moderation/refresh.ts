import { listMemberContent } from '@rpg/contract/moderation';
import { countOpenReports, listReports } from '@rpg/contract/reports';
import { readModerationRecord } from '@rpg/contract/sanctions';

import { refreshCalls } from '../query/refresh';

// Not the member's page itself: each fetch of that is logged as an opening.
const AFFECTED = [countOpenReports, listReports, listMemberContent, readModerationRecord];

/** Fetches again whatever a report or a sanction may have changed. */
export const refreshModeration = (): Promise<void> => refreshCalls(...AFFECTED);
