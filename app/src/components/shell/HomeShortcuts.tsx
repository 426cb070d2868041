import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { HeaderShortcuts } from '@/components/ui/HeaderShortcuts';
import { useUnreadTotal } from '@/lib/messages/use-inbox';

export function HomeShortcuts() {
  const unread = useUnreadTotal();
  return (
    <HeaderShortcuts
      shortcuts={[
        { label: t`Chat`, icon: 'chatbubbles-outline', onPress: () => router.navigate('/chat') },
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
