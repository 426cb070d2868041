import { router } from 'expo-router';

import { HeaderShortcuts } from '@/components/ui/HeaderShortcuts';
import { useUnreadTotal } from '@/lib/messages/use-inbox';

export function HomeShortcuts() {
  const unread = useUnreadTotal();
  return (
    <HeaderShortcuts
      shortcuts={[
        { label: 'Chat', icon: 'chatbubbles-outline', onPress: () => router.navigate('/chat') },
        {
          label: 'Messages',
          icon: 'mail-outline',
          count: unread,
          onPress: () => router.navigate('/messages'),
        },
        { label: 'Forum', icon: 'library-outline', onPress: () => router.navigate('/forum') },
      ]}
    />
  );
}
