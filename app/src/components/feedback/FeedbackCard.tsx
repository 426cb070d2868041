import type { Feedback } from '@rpg/contract/feedback';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { PillButton } from '@/components/ui/PillButton';
import { UserText } from '@/components/ui/UserText';
import { Wrap } from '@/components/ui/Wrap';
import { memberLink } from '@/lib/admin/places';
import { useMarkFeedback } from '@/lib/feedback/inbox';
import { formatMoment } from '@/lib/format/time';
import { space } from '@/theme/tokens';

const BADGES = {
  bug: { label: 'Bug', icon: 'bug-outline', tone: 'warning' },
  idea: { label: 'Idea', icon: 'bulb-outline', tone: 'accent' },
  erasure: { label: 'Erasure', icon: 'trash-outline', tone: 'danger' },
} as const;

export function FeedbackCard({ feedback }: { feedback: Feedback }) {
  const { userId, handled, deviceInfo } = feedback;
  const marking = useMarkFeedback(feedback.id);
  return (
    <Panel style={styles.card}>
      <Wrap>
        <Badge {...BADGES[feedback.type]} />
        <AppText variant="meta" tone="muted">
          {formatMoment(feedback.createdAt)}
        </AppText>
      </Wrap>
      <AppText variant="heading">{feedback.subject}</AppText>
      <UserText variant="small" text={feedback.text} />
      {deviceInfo !== null && (
        <AppText variant="meta" tone="muted" selectable>
          {deviceInfo}
        </AppText>
      )}
      {feedback.type === 'erasure' && !handled && (
        <Notice
          message={`Ask the server's owner to erase the account with the id ${userId}. The request then disappears. Marking it as handled erases nothing.`}
        />
      )}
      <Wrap>
        <Chip
          icon="person-outline"
          label={feedback.username}
          onPress={() => router.push(memberLink(userId))}
        />
      </Wrap>
      {handled && (
        <AppText variant="meta" tone="success">
          Handled by {handled.byName} · {formatMoment(handled.at)}
        </AppText>
      )}
      <PillButton
        label={handled ? 'Reopen' : 'Mark as handled'}
        variant="secondary"
        busy={marking.isPending}
        onPress={() => marking.mutate(!handled)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
