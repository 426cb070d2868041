import { once } from 'node:events';

import { SECOND } from '../../../core/clock';
import type { Services } from '../../../core/services';
import { refreshRights } from '../boards/sync';
import { type Bridge, bridgeOf } from '../bridge';
import { receiveMarks } from '../marks/incoming';
import { selectSessionOwner } from './queries';

const LONGEST_WAIT = 3 * SECOND;

async function prepare(bridge: Bridge, sessionId: string): Promise<void> {
  const member = await selectSessionOwner(bridge.store.db, sessionId);
  if (member?.source !== 'bridge') return;
  if (member.rightsClass === null) await refreshRights(bridge);
  await receiveMarks(bridge, [member.id]);
}

/** Brings the rights and read marks that a member's first screen needs. Should that fail, the jobs bring them. */
export async function welcomeMember(services: Services, sessionId: string): Promise<void> {
  const bridge = bridgeOf(services);
  if (!bridge) return;
  await Promise.race([
    prepare(bridge, sessionId).catch((error: unknown) =>
      services.log.warn({ err: error }, "a member's rights or read marks were not read"),
    ),
    once(AbortSignal.timeout(LONGEST_WAIT), 'abort'),
  ]);
}
