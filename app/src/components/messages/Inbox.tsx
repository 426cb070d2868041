import { plural, t } from '@lingui/core/macro';
import type { Conversation, FoundMessage } from '@rpg/contract/messages';
import { router } from 'expo-router';
import { useState } from 'react';

import { AdSlot } from '@/components/ads/AdSlot';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListPage } from '@/components/ui/ListPage';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { fetchConversationAhead } from '@/lib/messages/queries';
import { type Folder, useFolder, useMessageSearch, useUnreadTotal } from '@/lib/messages/use-inbox';
import { itemsOf } from '@/lib/query/options';
import { useNow } from '@/lib/use-now';

import { ConversationMenu } from './ConversationMenu';
import { ConversationRow } from './ConversationRow';
import { FoundMessageRow } from './FoundMessageRow';
import { PrivacySheet } from './PrivacySheet';

const compose = () => router.push('/conversation/new');

const EMPTY: Record<Folder | 'search', () => EmptyStateProps> = {
  inbox: () => ({
    icon: 'mail-outline',
    title: t`No conversations yet`,
    hint: t`Write to any member by their username.`,
    action: { label: t`Write a message`, onPress: compose },
  }),
  archive: () => ({
    icon: 'archive-outline',
    title: t`Nothing is archived`,
    hint: t`An archived conversation waits here until its next message.`,
  }),
  search: () => ({
    icon: 'search-outline',
    title: t`No message matches`,
    hint: t`Try fewer words, or only the start of one.`,
  }),
};

export function Inbox() {
  const [folder, setFolder] = useState<Folder>('inbox');
  const [text, setText] = useState('');
  const [chosen, setChosen] = useState<Conversation | null>(null);
  const [privacyOpen, setPrivacyOpen] = useState(false);
  const listed = useFolder(folder);
  const search = useMessageSearch(text);
  const searching = text.trim() !== '';
  const unread = useUnreadTotal();
  const now = useNow();
  return (
    <>
      <ListPage<Conversation | FoundMessage>
        title={t`Private messages`}
        subtitle={unread ? plural(unread, { other: '# unread' }) : undefined}
        aside={
          <IconButton
            icon="options-outline"
            label={t`Message privacy`}
            variant="onBrand"
            onPress={() => setPrivacyOpen(true)}
          />
        }
        action={{ icon: 'create-outline', label: t`New message`, onPress: compose }}
        search={{ label: t`Search my messages`, value: text, onChangeText: setText }}
        header={
          !searching && (
            <SegmentedTabs
              label={t`Folder`}
              options={[
                { value: 'inbox', label: t`Inbox`, icon: 'mail-outline' },
                { value: 'archive', label: t`Archive`, icon: 'archive-outline' },
              ]}
              value={folder}
              onChange={setFolder}
            />
          )
        }
        query={searching ? search.query : listed}
        items={searching ? search.results : itemsOf(listed.data)}
        keyOf={(item) => ('markedText' in item ? `found-${item.id}` : item.id)}
        renderItem={(item) =>
          'markedText' in item ? (
            <FoundMessageRow found={item} />
          ) : (
            <ConversationRow conversation={item} now={now} onMenu={setChosen} />
          )
        }
        fetchAhead={async (item) => {
          if (!('markedText' in item)) await fetchConversationAhead(item.id);
        }}
        empty={EMPTY[searching ? 'search' : folder]()}
        trailer={<AdSlot />}
      />
      <ConversationMenu conversation={chosen} onClose={() => setChosen(null)} />
      {privacyOpen && <PrivacySheet onClose={() => setPrivacyOpen(false)} />}
    </>
  );
}
