import type { Person, PublicKind } from '@rpg/contract/moderation';
import { useState } from 'react';

import { BulkRemovalSheet } from '@/components/moderation/BulkRemovalSheet';
import { ContentRow } from '@/components/moderation/ContentRow';
import { Chip } from '@/components/ui/Chip';
import { DetailRow } from '@/components/ui/DetailRow';
import { MoreButton } from '@/components/ui/MoreButton';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { HIDING_WORDS, SUBJECT_NOUNS } from '@/lib/moderation/labels';
import { useMemberContent } from '@/lib/moderation/queries';
import { itemsOf } from '@/lib/query/options';

import { Wrap } from '@/components/ui/Wrap';

export function MemberActivity({ member }: { member: Person }) {
  const [kind, setKind] = useState<PublicKind>('chat');
  const [removing, setRemoving] = useState(false);
  const query = useMemberContent(member.id, kind);
  const contents = itemsOf(query.data);
  const nouns = `${SUBJECT_NOUNS[kind]}s`;

  return (
    <>
      <Wrap label="Where">
        <Chip label="Chatbox" selected={kind === 'chat'} onPress={() => setKind('chat')} />
        <Chip label="Forum" selected={kind === 'post'} onPress={() => setKind('post')} />
      </Wrap>
      <QueryView
        query={query}
        compact
        isEmpty={() => contents.length === 0}
        empty={{
          icon: 'chatbubble-outline',
          title: `No ${nouns} yet`,
          hint: 'Only what they write in public is listed here.',
        }}
      >
        {() => (
          <>
            {contents.some(({ hidden }) => !hidden) && (
              <Panel rows>
                <DetailRow
                  icon="albums-outline"
                  label={`${HIDING_WORDS[kind].hide} recent ${nouns}`}
                  onPress={() => setRemoving(true)}
                />
              </Panel>
            )}
            <Panel rows>
              {contents.map((content) => (
                <ContentRow key={content.id} content={content} />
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
