import { REPORT_REASONS, type ReportSubject } from '@rpg/contract/reports';
import { TEXT_LIMITS } from '@rpg/contract/text';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { Sheet } from '@/components/ui/Sheet';
import { Wrap } from '@/components/ui/Wrap';
import { REASON_LABELS, SUBJECT_NOUNS } from '@/lib/moderation/labels';
import { useReportForm } from '@/lib/moderation/use-report-form';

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
        {'Choose a reason. '}
        {subject.kind === 'pm' &&
          'Admins will read this one message, and nothing else in the conversation. '}
        Only admins see who sent a report.
      </AppText>
      <Wrap label="Reason">
        {REPORT_REASONS.map((option) => (
          <Chip
            key={option}
            label={REASON_LABELS[option]}
            selected={option === reason}
            onPress={() => draft.edit({ reason: option })}
          />
        ))}
      </Wrap>
      <Field
        label={reason === 'other' ? 'What is wrong?' : 'Details (optional)'}
        value={note}
        onChangeText={(text) => draft.edit({ note: text })}
        limit={TEXT_LIMITS.reason}
        error={noteError}
        multiline
      />
      {problem && <Notice tone="danger" message={problem} />}
      <PillButton label="Send report" disabled={!reason} busy={sending} onPress={send} />
    </>
  );
}

export function ReportSheet({ subject, onClose }: ReportSheetProps) {
  if (!subject) return null;
  return (
    <Sheet visible onClose={onClose} title={`Report this ${SUBJECT_NOUNS[subject.kind]}`}>
      <ReportForm subject={subject} onClose={onClose} />
    </Sheet>
  );
}
