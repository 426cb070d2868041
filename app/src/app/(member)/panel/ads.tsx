import { FIGURE_PERIODS, type FigurePeriod } from '@rpg/contract/ads';
import { useState } from 'react';

import { AdFiguresView } from '@/components/ads/AdFiguresView';
import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { totalCounters } from '@/lib/ads/labels';
import { useAdFigures } from '@/lib/ads/use-lock-admin';

const PERIODS = FIGURE_PERIODS.map((value) => ({ value, label: `${value} days` }));

export default function AdFiguresRoute() {
  const [period, setPeriod] = useState<FigurePeriod>('30');
  const query = useAdFigures(period);
  return (
    <Page
      title="Ad figures"
      back="/admin"
      counters={totalCounters(query.data)}
      onRefresh={query.refetch}
    >
      <SegmentedTabs label="Period" options={PERIODS} value={period} onChange={setPeriod} />
      <QueryView query={query}>{(figures) => <AdFiguresView figures={figures} />}</QueryView>
    </Page>
  );
}
