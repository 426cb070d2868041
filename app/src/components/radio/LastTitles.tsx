import { t } from '@lingui/core/macro';
import type { RadioStation } from '@rpg/contract/radio';

import { CardRow } from '@/components/ui/CardRow';
import { Panel } from '@/components/ui/Panel';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { formatMoment } from '@/lib/format/time';

export function LastTitles({ titles }: { titles: RadioStation['lastTitles'] }) {
  if (titles.length === 0) return null;
  return (
    <>
      <SectionTitle title={t`Played earlier`} />
      <Panel rows>
        {titles.map(({ title, at }) => (
          <CardRow plain key={at + title} title={title} titleLines={2} meta={formatMoment(at)} />
        ))}
      </Panel>
    </>
  );
}
