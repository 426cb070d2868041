// Their sentences hold times, which only a loaded sentence shows in the reader's time zone.
import '@rpg/contract/ads';
import '@rpg/contract/bans';

import { AUDIT_TOPICS, type AuditEntry, type AuditTopic } from '@rpg/contract/audit';
import { translate } from '@rpg/contract/phrase';

import { CardRow } from '@/components/ui/CardRow';
import type { GlyphName } from '@/components/ui/Glyph';
import { IconSquare } from '@/components/ui/IconSquare';
import { auditSentence } from '@/lib/admin/audit-labels';
import { useOpenMember } from '@/lib/admin/use-open-member';
import { formatMoment } from '@/lib/format/time';

const ICONS: Record<AuditTopic, GlyphName> = {
  moderation: 'shield-outline',
  bans: 'ban-outline',
  reports: 'flag-outline',
  gameLinks: 'link-outline',
  views: 'eye-outline',
  pushes: 'megaphone-outline',
  exemptions: 'lock-open-outline',
  feedback: 'bulb-outline',
  erasures: 'trash-outline',
};

const topicOf = (action: string) =>
  (Object.keys(AUDIT_TOPICS) as AuditTopic[]).find((topic) =>
    AUDIT_TOPICS[topic].some((known) => known === action),
  );

export function AuditRow({ entry }: { entry: AuditEntry }) {
  const { action, target, subject, detail, detailPhrase, createdAt } = entry;
  const openTarget = useOpenMember(target?.id, 'record');
  const number = subject?.split(':')[1];
  const topic = topicOf(action);
  const tone = topic === 'moderation' ? 'warning' : topic === 'views' ? 'neutral' : 'accent';
  return (
    <CardRow
      leading={<IconSquare icon={topic ? ICONS[topic] : 'receipt-outline'} tone={tone} />}
      title={auditSentence(entry)}
      subtitle={detail && translate(detailPhrase, detail)}
      meta={[formatMoment(createdAt), number && `#${number}`].filter(Boolean).join(' · ')}
      chevron={!!openTarget}
      onPress={openTarget}
    />
  );
}
