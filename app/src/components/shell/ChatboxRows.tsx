import type { Channel } from '@rpg/contract/chat';
import { router } from 'expo-router';

import { useUnreadCounts } from '@/lib/chat/use-chatbox-state';
import { useMe } from '@/lib/session/use-me';

import { DrawerRow, type DrawerRowProps } from './DrawerRow';

/** Draws itself again for each message, so that the drawer need not. */
export function ChatboxRow({ channel, ...row }: DrawerRowProps & { channel: Channel }) {
  const { unread, mentions } = useUnreadCounts(channel);
  return <DrawerRow {...row} count={unread} mentions={mentions} />;
}

interface GroupChatboxRowsProps {
  selectedId: string | undefined;
  onOpened: () => void;
}

export function GroupChatboxRows({ selectedId, onOpened }: GroupChatboxRowsProps) {
  return useMe().chatboxes.map(({ id, title }) => (
    <ChatboxRow
      key={id}
      channel={id}
      label={title}
      icon="chatbubble"
      selected={id === selectedId}
      onPress={() => {
        router.navigate({ pathname: '/chatbox/[id]', params: { id } });
        onOpened();
      }}
    />
  ));
}
