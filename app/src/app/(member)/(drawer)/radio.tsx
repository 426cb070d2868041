import { RadioPlayer } from '@/components/radio/RadioPlayer';
import { Page } from '@/components/ui/Page';
import { QueryView } from '@/components/ui/QueryView';
import { isOnAir } from '@/lib/radio/playback';
import { useStation } from '@/lib/radio/use-radio';

const NO_RADIO = {
  icon: 'radio-outline',
  title: 'No radio yet',
  hint: 'Ask an admin to add the community’s station.',
} as const;

export default function RadioScreen() {
  const query = useStation();
  return (
    <Page title="Radio" onRefresh={query.refetch}>
      <QueryView query={query} isEmpty={(station) => !isOnAir(station)} empty={NO_RADIO}>
        {(station) => isOnAir(station) && <RadioPlayer station={station} />}
      </QueryView>
    </Page>
  );
}
