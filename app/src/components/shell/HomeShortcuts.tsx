import { router } from 'expo-router';

import { MastheadShortcuts } from '@/components/ui/MastheadShortcuts';
import { useUnreadTotal } from '@/lib/messages/use-inbox';

export function HomeShortcuts() {
  const unread = useUnreadTotal();
  return (
    <MastheadShortcuts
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
