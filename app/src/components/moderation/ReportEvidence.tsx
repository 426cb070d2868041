import { plural, t } from '@lingui/core/macro';
import { isolate } from '@rpg/contract/bidi';
import { shownName } from '@rpg/contract/i18n';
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
    (text) => text !== '' && (subject.kind !== 'member' || text !== author.name),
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
  const unlisted = reporterCount - new Set(reports.map(({ id, by }) => by?.id ?? id)).size;

  return (
    <View style={styles.evidence}>
      {texts.map((text) => (
        <Quote key={text} text={text} caption={captioned ? t`As reported` : undefined} />
      ))}
      {editedTo !== null && <Quote text={editedTo} caption={t`As it reads now`} />}
      {reports.map(({ id, by, reason, note, createdAt }) => (
        <View key={id}>
          <AppText variant="small" tone="muted">
            <AppText variant="small" bold>
              {t(REASON_LABELS[reason])}
            </AppText>
            {[
              '',
              by ? isolate(shownName(by.name)) : t`Reporter hidden`,
              formatRelative(createdAt, now),
            ].join(' · ')}
          </AppText>
          {!!note && <AppText variant="small">{t`“${note}”`}</AppText>}
        </View>
      ))}
      {unlisted > 0 && (
        <AppText variant="small" tone="muted">
          {plural(unlisted, { one: 'and # more', other: 'and # more' })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ evidence: { gap: space.sm } });
