import type { AuditAction, AuditEntry, AuditTopic } from '@rpg/contract/audit';

export const TOPIC_LABELS: Record<AuditTopic, string> = {
  moderation: 'Moderation',
  bans: 'Bans',
  reports: 'Reports',
  views: 'Views',
  pushes: 'Pushes',
  exemptions: 'Exemptions',
  feedback: 'Feedback',
  erasures: 'Erasures',
};

const ACTION_LABELS: Record<AuditAction, (whom: string) => string> = {
  'chat.block': (whom) => `blocked a message by ${whom}`,
  'chat.unblock': (whom) => `unblocked a message by ${whom}`,
  'post.hide': (whom) => `hid a post by ${whom}`,
  'post.restore': (whom) => `restored a post by ${whom}`,
  'thread.pin': (whom) => `pinned a thread by ${whom}`,
  'thread.unpin': (whom) => `unpinned a thread by ${whom}`,
  'thread.lock': (whom) => `locked a thread by ${whom}`,
  'thread.unlock': (whom) => `unlocked a thread by ${whom}`,
  'thread.move': (whom) => `moved a thread by ${whom}`,
  'thread.retitle': (whom) => `retitled a thread by ${whom}`,
  'thread.hide': (whom) => `hid a thread by ${whom}`,
  'thread.restore': (whom) => `restored a thread by ${whom}`,
  'sweep.apply': (whom) => `removed what ${whom} recently wrote`,
  'sweep.revoke': (whom) => `restored what ${whom} had written`,
  'mute.apply': (whom) => `muted ${whom}`,
  'mute.revoke': (whom) => `lifted the mute on ${whom}`,
  'ban.apply': (whom) => `banned ${whom} from the app`,
  'ban.lift': (whom) => `lifted the ban on ${whom}`,
  'report.settle': (whom) => `acted on a report about ${whom}`,
  'report.dismiss': (whom) => `closed a report about ${whom}`,
  'member.view': (whom) => `opened the page of ${whom}`,
  'push.send': (whom) => `sent a push to ${whom}`,
  'exemption.grant': (whom) => `exempted ${whom} from the ad-block lock`,
  'exemption.revoke': (whom) => `ended the exemption of ${whom}`,
  'feedback.handle': (whom) => `handled feedback from ${whom}`,
  'feedback.reopen': (whom) => `reopened feedback from ${whom}`,
  'member.erase': () => 'erased an account',
};

/** A newer server may log actions that this build has no words for. */
export function auditSentence({ actor, action, target }: AuditEntry): string {
  const whom = target?.name ?? (action === 'push.send' ? 'everyone' : 'a member');
  const label = Object.hasOwn(ACTION_LABELS, action)
    ? ACTION_LABELS[action as AuditAction](whom)
    : `did ${action}${target ? ` to ${whom}` : ''}`;
  return `${actor.name} ${label}`;
}
