import { msg, t } from '@lingui/core/macro';
import { type AuditAction, type AuditEntry, type AuditTopic, OWNER_ID } from '@rpg/contract/audit';

export const TOPIC_LABELS = {
  moderation: msg`Moderation`,
  bans: msg`Bans`,
  reports: msg`Reports`,
  gameLinks: msg`Game accounts`,
  views: msg`Views`,
  pushes: msg`Pushes`,
  exemptions: msg`Exemptions`,
  feedback: msg`Feedback`,
  erasures: msg`Erasures`,
} satisfies Record<AuditTopic, object>;

const ACTION_LABELS: Record<AuditAction, (who: string, whom: string) => string> = {
  'chat.block': (who, whom) => t`${who} blocked a message by ${whom}`,
  'chat.unblock': (who, whom) => t`${who} unblocked a message by ${whom}`,
  'slowMode.set': (who) => t`${who} set slow mode in a chatbox`,
  'slowMode.end': (who) => t`${who} ended slow mode in a chatbox`,
  'notice.pin': (who) => t`${who} pinned a notice in a chatbox`,
  'notice.unpin': (who) => t`${who} removed the notice of a chatbox`,
  'post.hide': (who, whom) => t`${who} hid a post by ${whom}`,
  'post.restore': (who, whom) => t`${who} restored a post by ${whom}`,
  'post.approve': (who, whom) => t`${who} approved a post by ${whom}`,
  'thread.pin': (who, whom) => t`${who} pinned a thread by ${whom}`,
  'thread.unpin': (who, whom) => t`${who} unpinned a thread by ${whom}`,
  'thread.lock': (who, whom) => t`${who} locked a thread by ${whom}`,
  'thread.unlock': (who, whom) => t`${who} unlocked a thread by ${whom}`,
  'thread.move': (who, whom) => t`${who} moved a thread by ${whom}`,
  'thread.retitle': (who, whom) => t`${who} retitled a thread by ${whom}`,
  'thread.hide': (who, whom) => t`${who} hid a thread by ${whom}`,
  'thread.restore': (who, whom) => t`${who} restored a thread by ${whom}`,
  'bulkRemoval.apply': (who, whom) => t`${who} removed what ${whom} recently wrote`,
  'bulkRemoval.revoke': (who, whom) => t`${who} restored what ${whom} had written`,
  'mute.apply': (who, whom) => t`${who} muted ${whom}`,
  'mute.revoke': (who, whom) => t`${who} lifted the mute on ${whom}`,
  'ban.apply': (who, whom) => t`${who} banned ${whom} from the app`,
  'ban.lift': (who, whom) => t`${who} lifted the ban on ${whom}`,
  'report.settle': (who, whom) => t`${who} acted on a report about ${whom}`,
  'report.dismiss': (who, whom) => t`${who} closed a report about ${whom}`,
  'report.reopen': (who, whom) => t`${who} reopened a report about ${whom}`,
  'gameLink.move': (who, whom) => t`${who} took over a game account from ${whom}`,
  'gameLink.remove': (who, whom) => t`${who} unlinked a game account from ${whom}`,
  'member.view': (who, whom) => t`${who} opened the page of ${whom}`,
  'push.send': (who, whom) => t`${who} sent a push to ${whom}`,
  'exemption.grant': (who, whom) => t`${who} exempted ${whom} from the ad-block lock`,
  'exemption.revoke': (who, whom) => t`${who} ended the exemption of ${whom}`,
  'feedback.handle': (who, whom) => t`${who} handled feedback from ${whom}`,
  'feedback.reopen': (who, whom) => t`${who} reopened feedback from ${whom}`,
  'member.erase': (who) => t`${who} erased an account`,
  'erasure.decline': (who, whom) => t`${who} declined a request for erasure from ${whom}`,
};

/** A newer server may log actions that this build has no words for. */
export function auditSentence({ actor, action, target }: AuditEntry): string {
  const who = actor.id === OWNER_ID ? t`The owner` : actor.name;
  const whom = target?.name ?? t`a member`;
  if (action === 'push.send' && !target) return t`${who} sent a push to everyone`;
  if (Object.hasOwn(ACTION_LABELS, action)) return ACTION_LABELS[action as AuditAction](who, whom);
  return target ? t`${who} did “${action}” to ${whom}` : t`${who} did “${action}”`;
}
