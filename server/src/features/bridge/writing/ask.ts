import { editConflict, notLastPost } from '@rpg/contract/forum-rules';
import type { Phrase } from '@rpg/contract/phrase';
import type { RefusalCode } from '@rpg/contract/refusal';
import * as says from '@rpg/contract/website-refusals';

import { SECOND } from '../../../core/clock';
import type { PostRow } from '../../../core/db/tables/forum';
import { Refusal } from '../../../core/refusal';
import type { Services } from '../../../core/services';
import { WebsiteRefusal } from '../../../links/bridge/client';
import { type BridgeCall, connect } from '../../../links/bridge/connection';
import type { Action, Actor, RefusalAnswer, Requests } from '../../../links/bridge/protocol';
import { LinkFailure } from '../../../links/website/failure';
import { keyReused } from '../../access/actions';
import type { Sender } from '../../forum/writers/writer';
import { type Bridge, bridgeOf } from '../bridge';

/** Less than the app waits, so that it hears why. */
const PATIENCE = 12 * SECOND;

const REFUSALS = new Map<string, [RefusalCode, () => Phrase]>([
  ['busy', ['unavailable', says.websiteAway]],
  ['closed', ['unavailable', says.websiteClosed]],
  ['inactive', ['forbidden', says.accountUnusable]],
  // Not our `banned`, which would close the whole app to a member whose address alone is banned.
  ['banned', ['forbidden', says.bannedOnWebsite]],
  ['not_found', ['not_found', says.goneFromWebsite]],
  ['locked', ['forbidden', says.lockedOnWebsite]],
  ['post_locked', ['forbidden', says.postLocked]],
  ['unapproved', ['forbidden', says.awaitsApproval]],
  ['too_late', ['forbidden', says.tooLateToChange]],
  ['replied', ['forbidden', notLastPost]],
  ['recipient', ['forbidden', says.recipientRefuses]],
  ['subject_empty', ['invalid', says.titleEmpty]],
  ['subject_emoji', ['invalid', says.titleHasEmoji]],
  ['subject_long', ['invalid', says.titleTooLong]],
  ['changed', ['conflict', editConflict]],
  ['conflict', ['conflict', keyReused]],
  ['cancelled', ['conflict', keyReused]],
]);

function toRefusal({ refused, message = '', retryAfterSec = 1 }: RefusalAnswer): Refusal {
  if (refused === 'flood')
    return new Refusal('rate_limited', says.tooSoon({ seconds: retryAfterSec }), { retryAfterSec });
  if (refused === 'text')
    return new Refusal('invalid', says.textRefused({ reason: message.slice(0, 500) }));
  const [code, reason] = REFUSALS.get(refused) ?? ['forbidden', says.notAllowedOnWebsite];
  return new Refusal(code, reason());
}

/**
 * Does work with the website that a member waits for, and words its failures for them. After
 * `unavailable`, a write may or may not have been stored.
 */
export async function withWebsite<Outcome>(
  services: Services,
  work: (bridge: Bridge) => Promise<Outcome>,
): Promise<Outcome> {
  const bridge = bridgeOf(services);
  if (!bridge) throw new Refusal('unavailable', says.websiteAway());
  const call: BridgeCall = (...asked) =>
    connect(bridge.link, AbortSignal.timeout(PATIENCE))(...asked);
  try {
    return await work({ ...bridge, call });
  } catch (error) {
    if (error instanceof WebsiteRefusal) throw toRefusal(error.answer);
    if (!(error instanceof LinkFailure)) throw error;
    services.log.warn(error.message);
    throw new Refusal('unavailable', says.websiteAway());
  }
}

export const askWebsite = <A extends Action>(services: Services, action: A, request: Requests[A]) =>
  withWebsite(services, ({ call }) => call(action, request));

export const actorOf = ({ caller, address }: Sender): Actor => ({ accountId: caller.id, address });

export const aboutPost = (sender: Sender, { externalId }: PostRow) => ({
  ...actorOf(sender),
  postId: Number(externalId),
});
