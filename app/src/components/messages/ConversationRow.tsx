import { plural, t } from '@lingui/core/macro';
import type { Conversation } from '@rpg/contract/messages';
import { excerpt } from '@rpg/contract/text';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { CountPill } from '@/components/ui/CountPill';
import { Glyph } from '@/components/ui/Glyph';
import { Panel } from '@/components/ui/Panel';
import { RowContent } from '@/components/ui/RowContent';
import { formatRelative } from '@/lib/format/time';
import { useIsTyping } from '@/lib/messages/typing';
import { useMe } from '@/lib/session/use-me';
import { useLargeText } from '@/theme/large-text';
import { space } from '@/theme/tokens';

import { ConversationFace } from './ConversationFace';

interface ConversationRowProps {
  conversation: Conversation;
  now: number;
  onMenu: (conversation: Conversation) => void;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  now,
  onMenu,
}: ConversationRowProps) {
  const { id, counterpartName, lastSenderId, lastText, lastAt, unread, muted } = conversation;
  const shared = conversation.standalone?.shared;
  const text = excerpt(lastText);
  const line = lastSenderId === useMe().id ? t`You: ${text}` : text;
  return (
    <Panel
      onPress={() => router.push(`/conversation/${id}`)}
      onLongPress={() => onMenu(conversation)}
    >
      <RowContent
        leading={<ConversationFace name={counterpartName} shared={shared} />}
        title={counterpartName}
        titleLines={1}
        aside={
          <AppText variant="meta" tone={unread > 0 && !muted ? 'accent' : 'muted'}>
            {formatRelative(lastAt, now)}
          </AppText>
        }
      >
        <View style={styles.marks}>
          <AppText
            variant="small"
            tone={unread > 0 ? 'text' : 'muted'}
            numberOfLines={useLargeText() ? 2 : 1}
            style={styles.line}
          >
            {useIsTyping(id) ? t`Typing…` : line}
          </AppText>
          {muted && (
            <View role="img" aria-label={t`Muted`}>
              <Glyph name="notifications-off-outline" size={16} />
            </View>
          )}
          {unread > 0 && (
            <View role="img" aria-label={plural(unread, { other: '# unread' })}>
              <CountPill count={unread} />
            </View>
          )}
        </View>
        {shared && (
          <View style={styles.marks}>
            <Badge label={t`To several members`} tone="warning" />
          </View>
        )}
      </RowContent>
    </Panel>
  );
});

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  line: { flex: 1 },
});
