import { plural, t } from '@lingui/core/macro';
import { FIGURE_PERIODS, type FigurePeriod } from '@rpg/contract/ads';
import { useState } from 'react';

import { AdFiguresView } from '@/components/ads/AdFiguresView';
import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { totalCounters } from '@/lib/ads/labels';
import { useAdFigures } from '@/lib/ads/use-lock-admin';

function periodOption(value: FigurePeriod) {
  const days = Number(value);
  return { value, label: plural(days, { one: '# day', other: '# days' }) };
}

export default function AdFiguresRoute() {
  const [period, setPeriod] = useState<FigurePeriod>('30');
  const query = useAdFigures(period);
  return (
    <Page
      title={t`Ad figures`}
      back="/admin"
      counters={totalCounters(query.data)}
      onRefresh={query.refetch}
    >
      <SegmentedTabs
        label={t`Period`}
        options={FIGURE_PERIODS.map(periodOption)}
        value={period}
        onChange={setPeriod}
      />
      <QueryView query={query}>{(figures) => <AdFiguresView figures={figures} />}</QueryView>
    </Page>
  );
}
