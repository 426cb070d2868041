import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { Chatbox } from '@/components/chat/Chatbox';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { useMe } from '@/lib/session/use-me';
import { useRouteParams } from '@/lib/use-route-params';

export default function GroupChatboxScreen() {
  const { id } = useRouteParams<{ id: string }>();
  const group = useMe().chatboxes.find((chatbox) => chatbox.id === id);
  if (!group) {
    return (
      <Page title={t`No access`}>
        <EmptyState
          icon="lock-closed-outline"
          title={t`This chatbox is for a group that you are not in`}
          action={{ label: t`Go to the chatbox`, onPress: () => router.navigate('/chat') }}
        />
      </Page>
    );
  }
  return (
    <Chatbox
      key={id}
      channel={id}
      title={group.title}
      placeholder={t`Write to the group`}
      hint={t`Only this group and the full admins can read what you write here.`}
    />
  );
}
