import { listWritings } from '@rpg/contract/moderation';
import { countOpenCases, listCases } from '@rpg/contract/reports';
import { readModerationRecord } from '@rpg/contract/sanctions';

import { callKey } from '../query/options';
import { queryClient } from '../query/query-client';

// Not the member's page itself: each fetch of that is logged as an opening.
const AFFECTED = [countOpenCases, listCases, listWritings, readModerationRecord];

/** Fetches again whatever a report or a sanction may have changed. */
export async function refreshModeration(): Promise<void> {
  await Promise.all(
    AFFECTED.map((call) => queryClient.invalidateQueries({ queryKey: callKey(call) })),
  );
}
