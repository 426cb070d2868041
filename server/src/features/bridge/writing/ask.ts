import { editConflict, notLastPost } from '@rpg/contract/forum-rules';
import type { Phrase } from '@rpg/contract/phrase';
import type { RefusalCode } from '@rpg/contract/refusal';
import * as says from '@rpg/contract/website-refusals';

import { SECOND } from '../../../core/clock';
import type { Log } from '../../../core/log';
import { Refusal } from '../../../core/refusal';
import { type BridgeAddress, callBridge, WebsiteRefusal } from '../../../links/bridge/client';
import type { Action, RefusalAnswer, Requests, Result } from '../../../links/bridge/protocol';
import { LinkFailure } from '../../../links/website/failure';
import { keyReused } from '../../access/actions';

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

/** A call that a member waits for. After `unavailable`, a write may or may not have been stored. */
export async function askWebsite<A extends Action>(
  { address, log }: { address: BridgeAddress; log: Log },
  action: A,
  request: Requests[A],
): Promise<Result<A>> {
  try {
    return await callBridge(address, action, request, AbortSignal.timeout(PATIENCE));
  } catch (error) {
    if (error instanceof WebsiteRefusal) throw toRefusal(error.answer);
    if (!(error instanceof LinkFailure)) throw error;
    log.warn({ action }, error.message);
    throw new Refusal('unavailable', says.websiteAway());
  }
}
