import { type AdFigure, BANNER } from '@rpg/contract/ads';
import { Image } from 'expo-image';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Panel } from '@/components/ui/Panel';
import { Wrap } from '@/components/ui/Wrap';
import { AD_STATUSES, clickRate } from '@/lib/ads/labels';
import { absoluteUrl } from '@/lib/ads/slot-link';
import { formatNumber } from '@/lib/format/number';
import { themedStyles } from '@/theme/themed-styles';
import { radius, space } from '@/theme/tokens';

const termsOf = ({ weight, from, until }: NonNullable<AdFigure['listing']>) =>
  [`Weight ${weight}`, from && `from ${from}`, until && `until ${until}`]
    .filter(Boolean)
    .join(' · ');

export function AdFigureCard({ figure }: { figure: AdFigure }) {
  const styles = useStyles();
  const { id, status, listing, views, clicks } = figure;
  const counts = {
    Views: formatNumber(views),
    Clicks: formatNumber(clicks),
    'Click rate': clickRate(figure),
  };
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
          <Badge {...AD_STATUSES[status]} />
        </Wrap>
        {listing && (
          <AppText variant="meta" tone="muted">
            {termsOf(listing)}
          </AppText>
        )}
      </View>
      <View style={styles.counts}>
        {Object.entries(counts).map(([label, value]) => (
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
