import { t } from '@lingui/core/macro';
import type { Person, PublicKind } from '@rpg/contract/moderation';
import { useState } from 'react';

import { BulkRemovalSheet } from '@/components/moderation/BulkRemovalSheet';
import { ContentRow } from '@/components/moderation/ContentRow';
import { Chip } from '@/components/ui/Chip';
import { DetailRow } from '@/components/ui/DetailRow';
import { MoreButton } from '@/components/ui/MoreButton';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { Wrap } from '@/components/ui/Wrap';
import { wordsFor } from '@/lib/moderation/labels';
import { useMemberContent } from '@/lib/moderation/queries';
import { itemsOf } from '@/lib/query/options';

export function MemberActivity({ member, canAct }: { member: Person; canAct: boolean }) {
  const [kind, setKind] = useState<PublicKind>('chat');
  const [removing, setRemoving] = useState(false);
  const query = useMemberContent(member.id, kind);
  const contents = itemsOf(query.data);
  const words = wordsFor(kind);

  return (
    <>
      <Wrap label={t`Where`}>
        <Chip label={t`Chatbox`} selected={kind === 'chat'} onPress={() => setKind('chat')} />
        <Chip label={t`Forum`} selected={kind === 'post'} onPress={() => setKind('post')} />
      </Wrap>
      <QueryView
        query={query}
        compact
        isEmpty={() => contents.length === 0}
        empty={{
          icon: 'chatbubble-outline',
          title: words.none,
          hint: t`Only what they write where you can read it is listed here.`,
        }}
      >
        {() => (
          <>
            {canAct && contents.some(({ hidden }) => !hidden) && (
              <Panel rows>
                <DetailRow
                  icon="layers-outline"
                  label={words.hideRecent}
                  onPress={() => setRemoving(true)}
                />
              </Panel>
            )}
            <Panel rows>
              {contents.map((content) => (
                <ContentRow key={content.id} content={content} canAct={canAct} />
              ))}
            </Panel>
            <MoreButton query={query} />
          </>
        )}
      </QueryView>
      {removing && (
        <BulkRemovalSheet member={member} kind={kind} onClose={() => setRemoving(false)} />
      )}
    </>
  );
}
