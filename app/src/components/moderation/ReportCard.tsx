import { msg, plural, t } from '@lingui/core/macro';
import type { PublicContent } from '@rpg/contract/moderation';
import type { Report, SubjectKind } from '@rpg/contract/reports';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CardRow } from '@/components/ui/CardRow';
import { Initial } from '@/components/ui/Initial';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { PillButton } from '@/components/ui/PillButton';
import { Wrap } from '@/components/ui/Wrap';
import { useOpenMember } from '@/lib/admin/use-open-member';
import { formatMoment } from '@/lib/format/time';
import { wordsFor } from '@/lib/moderation/labels';
import { dismissReport, toggleHidden, undoClosing } from '@/lib/moderation/use-moderation-action';
import { useMe } from '@/lib/session/use-me';
import { space } from '@/theme/tokens';

import { ReportEvidence } from './ReportEvidence';
import { ModerationButton } from './ModerationButton';
import { SanctionRow } from './SanctionRow';

const PLACES = {
  chat: msg`In the chatbox`,
  post: msg`In the forum`,
  pm: msg`In a private message`,
  member: msg`Reported as a member`,
} satisfies Record<SubjectKind, object>;

const toggleLabel = ({ kind, hidden }: PublicContent) =>
  wordsFor(kind)[hidden ? 'restoreOne' : 'hideOne'];

function closingLine({ by: { name }, at }: NonNullable<Report['closed']>): string {
  const moment = formatMoment(at);
  return t`Closed by ${name}, ${moment}`;
}

interface ReportCardProps {
  report: Report;
  onAct: () => void;
}

export function ReportCard({ report, onAct }: ReportCardProps) {
  const { subject, author, content, reporterCount, closed, canAct } = report;
  const { name } = author;
  const title = content?.thread?.title;
  const openAuthor = useOpenMember(author.id, 'activity');
  const isOwn = useMe().id === author.id;
  return (
    <Panel rows label={t`Report about ${name}`}>
      <View>
        <CardRow
          plain
          leading={<Initial name={author.name} size={40} />}
          title={author.name}
          meta={title ? t`In “${title}”` : t(PLACES[subject.kind])}
          chevron={!!openAuthor}
          onPress={openAuthor}
        />
        <View style={styles.body}>
          <Wrap>
            <Badge
              icon="flag-outline"
              tone={closed ? 'neutral' : 'danger'}
              label={plural(reporterCount, { one: '# report', other: '# reports' })}
            />
            {content?.hidden && (
              <Badge tone="neutral" icon="eye-off-outline" label={wordsFor(content.kind).hidden} />
            )}
            {author.mutedUntil && (
              <Badge tone="warning" icon="volume-mute-outline" label={t`Muted`} />
            )}
          </Wrap>
          <ReportEvidence report={report} />
          {isOwn && !closed && (
            <Notice
              message={t`This is about you, and nobody else can close it. Reporters stay hidden, and what you do is logged.`}
            />
          )}
          {!canAct && !closed && (
            <Notice
              tone="neutral"
              message={t`This member holds a permission that you lack, so someone else must close this.`}
            />
          )}
          {canAct && !closed && (
            <View style={styles.buttons}>
              <ModerationButton
                variant="secondary"
                label={content?.hidden ? t`Close` : t`Dismiss`}
                action={dismissReport(report)}
                style={styles.button}
              />
              <PillButton label={t`Take action`} onPress={onAct} style={styles.button} />
            </View>
          )}
        </View>
      </View>
      {closed?.bulkRemoval && <SanctionRow sanction={closed.bulkRemoval} canAct={canAct} />}
      {closed?.mute && <SanctionRow sanction={closed.mute} canAct={canAct} />}
      {closed && (
        <View style={styles.foot}>
          <AppText variant="meta" tone="muted" style={styles.closer}>
            {closingLine(closed)}
          </AppText>
          {canAct && (
            <View style={styles.undoing}>
              <ModerationButton label={t`Reopen`} action={undoClosing(report)} />
              {content && (
                <ModerationButton label={toggleLabel(content)} action={toggleHidden(content)} />
              )}
            </View>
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
    columnGap: space.lg,
    paddingHorizontal: space.lg,
  },
  undoing: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl },
  closer: { flexGrow: 1, maxWidth: '100%', paddingVertical: space.md },
});
