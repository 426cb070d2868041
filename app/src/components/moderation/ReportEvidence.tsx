import type { Report } from '@rpg/contract/reports';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { formatRelative } from '@/lib/format/time';
import { REASON_LABELS } from '@/lib/moderation/labels';
import { useNow } from '@/lib/use-now';
import { space } from '@/theme/tokens';

import { Quote } from './Quote';

export function ReportEvidence({ report }: { report: Report }) {
  const { subject, author, content, reports, reporterCount } = report;
  const now = useNow();
  const texts = [...new Set(reports.map(({ text }) => text))].filter(
    (text) => subject.kind !== 'member' || text !== author.name,
  );
  // An opening post is reported together with its thread's title.
  const editedTo =
    content &&
    ![content.text, `${content.thread?.title}\n\n${content.text}`].some((text) =>
      texts.includes(text),
    )
      ? content.text
      : null;
  const captioned = editedTo !== null || texts.length > 1 || subject.kind === 'member';
  const unlisted = reporterCount - new Set(reports.map(({ by }) => by.id)).size;

  return (
    <View style={styles.evidence}>
      {texts.map((text) => (
        <Quote key={text} text={text} caption={captioned ? 'As reported' : undefined} />
      ))}
      {editedTo !== null && <Quote text={editedTo} caption="As it reads now" />}
      {reports.map(({ id, by, reason, note, createdAt }) => (
        <View key={id}>
          <AppText variant="small" tone="muted">
            <AppText variant="small" bold>
              {REASON_LABELS[reason]}
            </AppText>
            {` · ${by.name} · ${formatRelative(createdAt, now)}`}
          </AppText>
          {!!note && <AppText variant="small">{`“${note}”`}</AppText>}
        </View>
      ))}
      {unlisted > 0 && <AppText variant="small" tone="muted">{`and ${unlisted} more`}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({ evidence: { gap: space.sm } });
