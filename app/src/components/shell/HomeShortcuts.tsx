import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { HeaderShortcuts } from '@/components/ui/HeaderShortcuts';
import { useUnreadCounts } from '@/lib/chat/use-chatbox-state';
import { useUnreadTotal } from '@/lib/messages/use-inbox';

export function HomeShortcuts() {
  const unread = useUnreadTotal();
  const chat = useUnreadCounts('public');
  return (
    <HeaderShortcuts
      shortcuts={[
        {
          label: t`Chat`,
          icon: 'chatbubbles-outline',
          count: chat.unread,
          onPress: () => router.navigate('/chat'),
        },
        {
          label: t`Messages`,
          icon: 'mail-outline',
          count: unread,
          onPress: () => router.navigate('/messages'),
        },
        { label: t`Forum`, icon: 'library-outline', onPress: () => router.navigate('/forum') },
      ]}
    />
  );
}
