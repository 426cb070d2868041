import { t } from '@lingui/core/macro';
import type { AdFigures } from '@rpg/contract/ads';
import { router } from 'expo-router';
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
import { lockNotice } from '@/lib/ads/labels';
import { formatNumber } from '@/lib/format/number';
import { formatDate } from '@/lib/format/time';
import { space } from '@/theme/tokens';

import { AdFigureCard } from './AdFigureCard';

const openMembers = () => router.push('/panel/ad-locks');

export function AdFiguresView({ figures }: { figures: AdFigures }) {
  const { lockState, separateHost, members, days, ads } = figures;
  const [measure, setMeasure] = useState<'views' | 'clicks'>('views');
  // Local midnight, so that each point carries its own date in every time zone.
  const points = useMemo(
    () => days.map((entry) => ({ at: Date.parse(`${entry.day}T00:00:00`), value: entry[measure] })),
    [days, measure],
  );
  return (
    <>
      <Panel style={styles.chart}>
        <Wrap label={t`Measure`}>
          {(['views', 'clicks'] as const).map((key) => (
            <Chip
              key={key}
              label={key === 'views' ? t`Views` : t`Clicks`}
              selected={key === measure}
              onPress={() => setMeasure(key)}
            />
          ))}
        </Wrap>
        <LineChart
          label={measure === 'views' ? t`Views a day` : t`Clicks a day`}
          points={points}
          from={points[0]?.at ?? 0}
          to={points.at(-1)?.at ?? 0}
          fromZero
          formatAt={formatDate}
        />
      </Panel>
      <SectionTitle title={t`Ads`} />
      {ads.map((figure) => (
        <AdFigureCard key={figure.id} figure={figure} />
      ))}
      {ads.length === 0 && (
        <EmptyState
          compact
          icon="megaphone-outline"
          title={t`No ads yet`}
          hint={t`The owner lists them in ads/ads.yaml in the data folder.`}
        />
      )}
      <SectionTitle title={t`Ad-block lock`} />
      <Notice {...lockNotice(lockState)} />
      <Panel rows>
        <DetailRow
          label={t`Flagged members`}
          value={formatNumber(members.flagged)}
          onPress={openMembers}
        />
        <DetailRow
          label={t`Exempt members`}
          value={formatNumber(members.exempt)}
          onPress={openMembers}
        />
        <DetailRow
          label={t`Ad host`}
          value={separateHost ?? t`Same as the app`}
          hint={separateHost ? undefined : t`DNS blockers go unnoticed`}
        />
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({ chart: { gap: space.sm } });
