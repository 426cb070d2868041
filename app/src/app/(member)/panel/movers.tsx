import { t } from '@lingui/core/macro';
import { type MoverWindow, moverWindowSchema } from '@rpg/contract/characters';
import { router } from 'expo-router';
import { useState } from 'react';

import { MoverRow } from '@/components/characters/MoverRow';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { lateStartText, windowLabel } from '@/lib/characters/labels';
import { useMovers } from '@/lib/characters/use-characters';
import { formatMoment } from '@/lib/format/time';

type Side = 'gains' | 'losses';

const windows = () =>
  moverWindowSchema.options.map((value) => ({ value, label: windowLabel(value) }));
const sides = () => [
  { value: 'gains' as const, label: t`Gains`, icon: 'trending-up-outline' as const },
  { value: 'losses' as const, label: t`Losses`, icon: 'trending-down-outline' as const },
];

const open = (id: string) => router.push({ pathname: '/panel/character/[id]', params: { id } });

export default function MoversRoute() {
  const [window, setWindow] = useState<MoverWindow>('day');
  const [side, setSide] = useState<Side>('gains');
  const query = useMovers(window);
  const [moment, period] = [formatMoment(query.data?.now), windowLabel(window)];
  return (
    <Page
      title={t`Gains and losses`}
      subtitle={query.data && t`The largest, as of ${moment}`}
      back="/admin"
      onRefresh={query.refetch}
    >
      <SegmentedTabs label={t`Window`} options={windows()} value={window} onChange={setWindow} />
      <SegmentedTabs label={t`Direction`} options={sides()} value={side} onChange={setSide} />
      <QueryView
        query={query}
        isEmpty={(movers) => movers[side].length === 0}
        empty={{
          icon: 'cash-outline',
          title:
            side === 'gains'
              ? t`No gains in the last ${period}`
              : t`No losses in the last ${period}`,
          hint: t`A character counts from its second report. Try the other window.`,
        }}
      >
        {(movers) =>
          movers[side].map((mover, index) => (
            <MoverRow
              key={mover.characterId}
              mover={mover}
              lateStart={lateStartText(mover.from, window, movers.now)}
              place={index + 1}
              onPress={() => open(mover.characterId)}
            />
          ))
        }
      </QueryView>
      <Notice
        tone="accent"
        title={t`Leads, not proof`}
        message={t`A sale, a gift or a bank withdrawal also looks like a jump. Open a character to see when it happened.`}
      />
    </Page>
  );
}
