import { plural, t } from '@lingui/core/macro';
import type { Outage, StatusHistory } from '@rpg/contract/status';

import { AppText } from '@/components/ui/AppText';
import { DetailRow } from '@/components/ui/DetailRow';
import { Panel } from '@/components/ui/Panel';
import { formatDuration, formatMoment } from '@/lib/format/time';

function lengthOf({ from, until, end }: Outage): string {
  const seconds = (Date.parse(until) - Date.parse(from)) / 1000;
  const length = formatDuration(seconds);
  if (end === 'ongoing') return t`Still down`;
  if (end === 'recovered') return length;
  return seconds < 60 ? t`Length unknown` : t`At least ${length}`;
}

export function Outages({ history, hasGaps }: { history: StatusHistory; hasGaps: boolean }) {
  const { outages, outageCount, downSec } = history;
  const total = formatDuration(downSec);
  return (
    <>
      <Panel rows>
        <DetailRow
          icon={outageCount > 0 ? 'warning-outline' : 'checkmark-circle-outline'}
          label={plural(outageCount, { 0: 'No outages seen', one: '# outage', other: '# outages' })}
          value={outageCount > 1 ? t`${total} in all` : undefined}
        />
        {outages.map((outage) => (
          <DetailRow key={outage.from} label={formatMoment(outage.from)} value={lengthOf(outage)} />
        ))}
      </Panel>
      {hasGaps && (
        <AppText variant="meta" tone="muted" center>
          {t`A gap in the line is a time with no reports. It does not count as an outage.`}
        </AppText>
      )}
    </>
  );
}
