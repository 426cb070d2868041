import type { PublicContent } from '@rpg/contract/moderation';
import type { Report, SubjectKind } from '@rpg/contract/reports';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CardRow } from '@/components/ui/CardRow';
import { Initial } from '@/components/ui/Initial';
import { Panel } from '@/components/ui/Panel';
import { PillButton } from '@/components/ui/PillButton';
import { Wrap } from '@/components/ui/Wrap';
import { memberLink } from '@/lib/admin/places';
import { formatCount } from '@/lib/format/number';
import { formatMoment } from '@/lib/format/time';
import { HIDING_WORDS, SUBJECT_NOUNS } from '@/lib/moderation/labels';
import { dismissReport, toggleHidden } from '@/lib/moderation/use-moderation-action';
import { space } from '@/theme/tokens';

import { ReportEvidence } from './ReportEvidence';
import { ModerationButton } from './ModerationButton';
import { SanctionRow } from './SanctionRow';

const PLACES: Record<SubjectKind, string> = {
  chat: 'In the chatbox',
  post: 'In the forum',
  pm: 'In a private message',
  member: 'Reported as a member',
};

function toggleLabel({ kind, hidden }: PublicContent): string {
  return `${HIDING_WORDS[kind][hidden ? 'restore' : 'hide']} ${SUBJECT_NOUNS[kind]}`;
}

interface ReportCardProps {
  report: Report;
  onAct: () => void;
}

export function ReportCard({ report, onAct }: ReportCardProps) {
  const { subject, author, content, reporterCount, closed } = report;
  return (
    <Panel rows label={`Report about ${author.name}`}>
      <View>
        <CardRow
          plain
          leading={<Initial name={author.name} size={40} />}
          title={author.name}
          meta={content?.thread ? `In “${content.thread.title}”` : PLACES[subject.kind]}
          chevron
          onPress={() => router.push(memberLink(author.id, 'activity'))}
        />
        <View style={styles.body}>
          <Wrap>
            <Badge
              icon="flag-outline"
              tone={closed ? 'neutral' : 'danger'}
              label={formatCount(reporterCount, 'report')}
            />
            {content?.hidden && (
              <Badge
                tone="neutral"
                icon="eye-off-outline"
                label={HIDING_WORDS[content.kind].hidden}
              />
            )}
            {author.mutedUntil && <Badge tone="warning" icon="volume-mute-outline" label="Muted" />}
          </Wrap>
          <ReportEvidence report={report} />
          {!closed && (
            <View style={styles.buttons}>
              <ModerationButton
                variant="secondary"
                label={content?.hidden ? 'Close' : 'Dismiss'}
                action={dismissReport(report)}
                style={styles.button}
              />
              <PillButton label="Take action" onPress={onAct} style={styles.button} />
            </View>
          )}
        </View>
      </View>
      {closed?.bulkRemoval && <SanctionRow sanction={closed.bulkRemoval} />}
      {closed?.mute && <SanctionRow sanction={closed.mute} />}
      {closed && (
        <View style={styles.foot}>
          <AppText variant="meta" tone="muted" style={styles.closer}>
            {`Closed by ${closed.by.name}, ${formatMoment(closed.at)}`}
          </AppText>
          {content && (
            <ModerationButton label={toggleLabel(content)} action={toggleHidden(content)} />
          )}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.lg,
  },
  closer: { flexGrow: 1, maxWidth: '100%', paddingVertical: space.md },
});
