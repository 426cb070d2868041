import { t } from '@lingui/core/macro';
import { type AdFigure, BANNER } from '@rpg/contract/ads';
import { Image } from 'expo-image';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Panel } from '@/components/ui/Panel';
import { Wrap } from '@/components/ui/Wrap';
import { adBadge, adCounters } from '@/lib/ads/labels';
import { absoluteUrl } from '@/lib/ads/check-network';
import { formatNumber } from '@/lib/format/number';
import { formatDate } from '@/lib/format/time';
import { themedStyles } from '@/theme/themed-styles';
import { radius, space } from '@/theme/tokens';

function termsOf(listing: NonNullable<AdFigure['listing']>): string {
  const weight = formatNumber(listing.weight);
  const dateOf = (day: string | null) => day && formatDate(`${day}T00:00:00`);
  const [from, until] = [dateOf(listing.from), dateOf(listing.until)];
  return [t`Weight ${weight}`, from && t`From ${from}`, until && t`Until ${until}`]
    .filter(Boolean)
    .join(' · ');
}

export function AdFigureCard({ figure }: { figure: AdFigure }) {
  const styles = useStyles();
  const { id, status, listing } = figure;
  return (
    <Panel style={styles.card}>
      {listing && (
        <Image
          source={{ uri: absoluteUrl(listing.imageUrl) }}
          accessibilityLabel={listing.alt}
          contentFit="contain"
          style={styles.banner}
        />
      )}
      <View>
        <Wrap>
          <AppText variant="heading">{id}</AppText>
          <Badge {...adBadge(status)} />
        </Wrap>
        {listing && (
          <AppText variant="meta" tone="muted">
            {termsOf(listing)}
          </AppText>
        )}
      </View>
      <View style={styles.counts}>
        {adCounters(figure).map(({ label, value }) => (
          <View key={label} accessible style={styles.count}>
            <AppText variant="heading">{value}</AppText>
            <AppText variant="meta" tone="muted">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </Panel>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: space.md },
  banner: {
    width: '100%',
    aspectRatio: BANNER.width / BANNER.height,
    borderRadius: radius.sm,
    backgroundColor: palette.sunken,
  },
  counts: { flexDirection: 'row', gap: space.sm },
  count: { flex: 1 },
}));
