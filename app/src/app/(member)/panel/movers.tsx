import { type MoverWindow, moverWindowSchema } from '@rpg/contract/characters';
import { router } from 'expo-router';
import { useState } from 'react';

import { MoverRow } from '@/components/characters/MoverRow';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { WINDOW_LABELS } from '@/lib/characters/labels';
import { useMovers } from '@/lib/characters/use-characters';
import { formatAsOf } from '@/lib/format/time';

type Side = 'gains' | 'losses';

const WINDOWS = moverWindowSchema.options.map((value) => ({ value, label: WINDOW_LABELS[value] }));
const SIDES = [
  { value: 'gains' as const, label: 'Gains', icon: 'trending-up-outline' as const },
  { value: 'losses' as const, label: 'Losses', icon: 'trending-down-outline' as const },
];

const open = (id: string) => router.push({ pathname: '/panel/character/[id]', params: { id } });

export default function MoversRoute() {
  const [window, setWindow] = useState<MoverWindow>('day');
  const [side, setSide] = useState<Side>('gains');
  const query = useMovers(window);
  return (
    <Page
      title="Gains and losses"
      subtitle={query.data && `The largest, ${formatAsOf(query.data.now)}`}
      back="/admin"
      onRefresh={query.refetch}
    >
      <SegmentedTabs label="Window" options={WINDOWS} value={window} onChange={setWindow} />
      <SegmentedTabs label="Direction" options={SIDES} value={side} onChange={setSide} />
      <QueryView
        query={query}
        isEmpty={(movers) => movers[side].length === 0}
        empty={{
          icon: 'cash-outline',
          title: `No ${side} in the last ${WINDOW_LABELS[window]}`,
          hint: 'A character counts from its second report. Try the other window.',
        }}
      >
        {(movers) =>
          movers[side].map((mover, index) => (
            <MoverRow
              key={mover.characterId}
              mover={mover}
              place={index + 1}
              onPress={() => open(mover.characterId)}
            />
          ))
        }
      </QueryView>
      <Notice
        tone="accent"
        title="Leads, not proof"
        message="A sale, a gift or a bank withdrawal also looks like a jump. Open a character to see when it happened."
      />
    </Page>
  );
}
