import type { AdFigures } from '@rpg/contract/ads';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { LineChart } from '@/components/charts/LineChart';
import { Chip } from '@/components/ui/Chip';
import { DetailRow } from '@/components/ui/DetailRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Wrap } from '@/components/ui/Wrap';
import { LOCK_STATES } from '@/lib/ads/labels';
import { formatNumber } from '@/lib/format/number';
import { formatDate } from '@/lib/format/time';
import { space } from '@/theme/tokens';

import { AdFigureCard } from './AdFigureCard';

const MEASURES = { views: 'Views', clicks: 'Clicks' } as const;

export function AdFiguresView({ figures }: { figures: AdFigures }) {
  const { lockState, separateHost, members, days, ads } = figures;
  const [measure, setMeasure] = useState<keyof typeof MEASURES>('views');
  // Local midnight, so that each point carries its own date in every time zone.
  const points = useMemo(
    () => days.map((entry) => ({ at: Date.parse(`${entry.day}T00:00:00`), value: entry[measure] })),
    [days, measure],
  );
  return (
    <>
      <Panel style={styles.chart}>
        <Wrap label="Measure">
          {(['views', 'clicks'] as const).map((key) => (
            <Chip
              key={key}
              label={MEASURES[key]}
              selected={key === measure}
              onPress={() => setMeasure(key)}
            />
          ))}
        </Wrap>
        <LineChart
          label={`${MEASURES[measure]} a day`}
          points={points}
          from={points[0]?.at ?? 0}
          to={points.at(-1)?.at ?? 0}
          fromZero
          formatAt={formatDate}
        />
      </Panel>
      <SectionTitle title="Ads" />
      {ads.map((figure) => (
        <AdFigureCard key={figure.id} figure={figure} />
      ))}
      {ads.length === 0 && (
        <EmptyState
          compact
          icon="megaphone-outline"
          title="No ads yet"
          hint="The owner lists them in ads/ads.yaml in the data folder."
        />
      )}
      <SectionTitle title="Ad-block lock" />
      <Notice {...LOCK_STATES[lockState]} />
      <Panel rows>
        <DetailRow label="Flagged members" value={formatNumber(members.flagged)} />
        <DetailRow label="Exempt members" value={formatNumber(members.exempt)} />
        <DetailRow
          label="Ad host"
          value={separateHost ?? 'Same as the app'}
          hint={separateHost ? undefined : 'DNS blockers go unnoticed'}
        />
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({ chart: { gap: space.sm } });
