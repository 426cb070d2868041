import { plural, t } from '@lingui/core/macro';
import type { Conversation } from '@rpg/contract/messages';
import { excerpt } from '@rpg/contract/text';
import { View } from 'react-native';

import { CardRow } from '@/components/ui/CardRow';
import { CountPill } from '@/components/ui/CountPill';
import { Initial } from '@/components/ui/Initial';
import { formatRelative } from '@/lib/format/time';

interface ConversationRowProps {
  conversation: Conversation;
  now: number;
  onOpen: () => void;
}

export function ConversationRow({ conversation, now, onOpen }: ConversationRowProps) {
  const { counterpartId, counterpartName, lastSenderId, lastText, lastAt, unread } = conversation;
  const text = excerpt(lastText);
  const line = lastSenderId === counterpartId ? text : t`You: ${text}`;
  return (
    <CardRow
      leading={<Initial name={counterpartName} />}
      title={counterpartName}
      titleLines={1}
      subtitle={line}
      subtitleLines={1}
      meta={formatRelative(lastAt, now)}
      trailing={
        unread > 0 && (
          <View role="img" aria-label={plural(unread, { other: '# unread' })}>
            <CountPill count={unread} />
          </View>
        )
      }
      onPress={onOpen}
    />
  );
}
