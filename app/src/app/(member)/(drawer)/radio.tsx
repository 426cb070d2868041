import { t } from '@lingui/core/macro';

import { RadioPlayer } from '@/components/radio/RadioPlayer';
import { Page } from '@/components/ui/Page';
import { PageBar } from '@/components/ui/page-bar';
import { QueryView } from '@/components/ui/QueryView';
import { isOnAir } from '@/lib/radio/playback';
import { useStation } from '@/lib/radio/use-radio';

const noRadio = () =>
  ({
    icon: 'radio-outline',
    title: t`No radio yet`,
    hint: t`Ask an admin to add the community’s station.`,
  }) as const;

export default function RadioScreen() {
  const query = useStation();
  return (
    // The full player stands in for the bar.
    <PageBar value={null}>
      <Page title={t`Radio`} onRefresh={query.refetch}>
        <QueryView query={query} isEmpty={(station) => !isOnAir(station)} empty={noRadio()}>
          {(station) => isOnAir(station) && <RadioPlayer station={station} />}
        </QueryView>
      </Page>
    </PageBar>
  );
}
