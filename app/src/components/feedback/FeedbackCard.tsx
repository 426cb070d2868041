import { msg, t } from '@lingui/core/macro';
import type { Feedback } from '@rpg/contract/feedback';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { PillButton } from '@/components/ui/PillButton';
import { UserText } from '@/components/ui/UserText';
import { Wrap } from '@/components/ui/Wrap';
import { useOpenMember } from '@/lib/admin/use-open-member';
import { useMarkFeedback } from '@/lib/feedback/inbox';
import { formatMoment } from '@/lib/format/time';
import { space } from '@/theme/tokens';

import { DeclineSheet } from './DeclineSheet';

const BADGES = {
  bug: { label: msg`Bug`, icon: 'bug-outline', tone: 'warning' },
  idea: { label: msg`Idea`, icon: 'bulb-outline', tone: 'accent' },
  ad: { label: msg`Reported ad`, icon: 'flag-outline', tone: 'warning' },
  erasure: { label: msg`Erasure`, icon: 'trash-outline', tone: 'danger' },
} as const;

function handledLine(
  { byName: name, at }: NonNullable<Feedback['handled']>,
  reason: string | null,
) {
  const moment = formatMoment(at);
  return reason ? t`Declined by ${name} · ${moment}: ${reason}` : t`Handled by ${name} · ${moment}`;
}

export function FeedbackCard({ feedback }: { feedback: Feedback }) {
  const { id, type, userId, username, handled, deviceInfo } = feedback;
  const marking = useMarkFeedback(id);
  const openSender = useOpenMember(userId);
  const [declining, setDeclining] = useState(false);
  const isErasure = type === 'erasure';
  return (
    <Panel style={styles.card}>
      <Wrap>
        <Badge {...BADGES[type]} label={t(BADGES[type].label)} />
        <AppText variant="meta" tone="muted">
          {formatMoment(feedback.createdAt)}
        </AppText>
      </Wrap>
      <AppText variant="heading">{isErasure ? t`Request for erasure` : feedback.subject}</AppText>
      {!isErasure && <UserText variant="small" text={feedback.text} />}
      {deviceInfo !== null && (
        <AppText variant="meta" tone="muted" selectable>
          {deviceInfo}
        </AppText>
      )}
      {isErasure && !handled && (
        <Notice
          message={t`Ask the server's owner to erase the account with the id ${userId}. The request stays open until that is done, or until you decline it.`}
        />
      )}
      <Wrap>
        {openSender ? (
          <Chip icon="person-outline" label={username} onPress={openSender} />
        ) : (
          <Badge icon="person-outline" tone="neutral" label={username} />
        )}
      </Wrap>
      {handled && (
        <AppText variant="meta" tone={isErasure ? 'muted' : 'success'}>
          {handledLine(handled, feedback.declineReason)}
        </AppText>
      )}
      {isErasure && !handled ? (
        <PillButton label={t`Decline`} variant="secondary" onPress={() => setDeclining(true)} />
      ) : (
        <PillButton
          label={handled ? t`Reopen` : t`Mark as handled`}
          variant="secondary"
          busy={marking.isPending}
          onPress={() => marking.mutate(!handled)}
        />
      )}
      {declining && <DeclineSheet id={id} onClose={() => setDeclining(false)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
