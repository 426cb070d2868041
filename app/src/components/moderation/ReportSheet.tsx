import { msg, t } from '@lingui/core/macro';
import { REPORT_REASONS, type ReportSubject } from '@rpg/contract/reports';
import { TEXT_LIMITS } from '@rpg/contract/text';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { Sheet } from '@/components/ui/Sheet';
import { Wrap } from '@/components/ui/Wrap';
import { REASON_LABELS } from '@/lib/moderation/labels';
import { useReportForm } from '@/lib/moderation/use-report-form';

const TITLES = {
  chat: msg`Report this message`,
  post: msg`Report this post`,
  pm: msg`Report this private message`,
  member: msg`Report this member`,
};

interface ReportSheetProps {
  subject: ReportSubject | null;
  onClose: () => void;
}

function ReportForm({ subject, onClose }: ReportSheetProps & { subject: ReportSubject }) {
  const { draft, send, sending, problem, noteError } = useReportForm(subject, onClose);
  const { reason, note } = draft.values;
  return (
    <>
      <AppText variant="small" tone="muted">
        {subject.kind === 'pm'
          ? t`Choose a reason. Moderators will read this one message, and nothing else in the conversation. Only they see who sent a report.`
          : t`Choose a reason. Only moderators see who sent a report, and never one whom it is about.`}
      </AppText>
      <Wrap label={t`Reason`}>
        {REPORT_REASONS.map((option) => (
          <Chip
            key={option}
            label={t(REASON_LABELS[option])}
            selected={option === reason}
            onPress={() => draft.edit({ reason: option })}
          />
        ))}
      </Wrap>
      <Field
        label={reason === 'other' ? t`What is wrong?` : t`Details (optional)`}
        value={note}
        onChangeText={(text) => draft.edit({ note: text })}
        limit={TEXT_LIMITS.reason}
        error={noteError}
        multiline
      />
      {problem && <Notice tone="danger" message={problem} />}
      <PillButton label={t`Send report`} disabled={!reason} busy={sending} onPress={send} />
    </>
  );
}

export function ReportSheet({ subject, onClose }: ReportSheetProps) {
  if (!subject) return null;
  return (
    <Sheet visible onClose={onClose} title={t(TITLES[subject.kind])}>
      <ReportForm subject={subject} onClose={onClose} />
    </Sheet>
  );
}
