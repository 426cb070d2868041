import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { HeaderShortcuts } from '@/components/ui/HeaderShortcuts';

export function ForumShortcuts() {
  return (
    <HeaderShortcuts
      shortcuts={[
        { label: t`Unread`, icon: 'bookmark-outline', onPress: () => router.push('/unread') },
        { label: t`Search`, icon: 'search-outline', onPress: () => router.push('/search') },
      ]}
    />
  );
}
