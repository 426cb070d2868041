import type { Person, PublicKind } from '@rpg/contract/moderation';
import { useState } from 'react';

import { SweepSheet } from '@/components/moderation/SweepSheet';
import { WritingRow } from '@/components/moderation/WritingRow';
import { Chip } from '@/components/ui/Chip';
import { DetailRow } from '@/components/ui/DetailRow';
import { MoreButton } from '@/components/ui/MoreButton';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { HIDING_WORDS, SUBJECT_NOUNS } from '@/lib/moderation/labels';
import { useWritings } from '@/lib/moderation/queries';
import { itemsOf } from '@/lib/query/options';

import { Wrap } from '@/components/ui/Wrap';

export function MemberActivity({ member }: { member: Person }) {
  const [kind, setKind] = useState<PublicKind>('chat');
  const [sweeping, setSweeping] = useState(false);
  const query = useWritings(member.id, kind);
  const writings = itemsOf(query.data);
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
        isEmpty={() => writings.length === 0}
        empty={{
          icon: 'chatbubble-outline',
          title: `No ${nouns} yet`,
          hint: 'Only what they write in public is listed here.',
        }}
      >
        {() => (
          <>
            {writings.some(({ hidden }) => !hidden) && (
              <Panel rows>
                <DetailRow
                  icon="albums-outline"
                  label={`${HIDING_WORDS[kind].hide} recent ${nouns}`}
                  onPress={() => setSweeping(true)}
                />
              </Panel>
            )}
            <Panel rows>
              {writings.map((writing) => (
                <WritingRow key={writing.id} writing={writing} />
              ))}
            </Panel>
            <MoreButton query={query} />
          </>
        )}
      </QueryView>
      {sweeping && <SweepSheet member={member} kind={kind} onClose={() => setSweeping(false)} />}
    </>
  );
}
