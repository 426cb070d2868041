import { SECOND } from '../../../core/clock';
import type { Services } from '../../../core/services';
import { LinkFailure } from '../../../links/website/failure';
import { refreshRights } from '../boards/sync';
import { bridgeOf } from '../bridge';
import { receiveMarks } from '../marks/incoming';
import { selectSessionOwner } from './queries';

const LONGEST_WAIT = 5 * SECOND;

/** Brings what a member's first screen needs. Should that fail, the jobs bring it later. */
export async function welcomeMember(services: Services, sessionId: string): Promise<void> {
  const bridge = bridgeOf(services, AbortSignal.timeout(LONGEST_WAIT));
  const member = bridge && (await selectSessionOwner(services.store.db, sessionId));
  if (!bridge || member?.source !== 'bridge') return;
  try {
    if (member.rightsClass === null) await refreshRights(bridge);
    await receiveMarks(bridge, [member.id]);
  } catch (error) {
    if (!(error instanceof LinkFailure)) throw error;
  }
}
