import { t } from '@lingui/core/macro';
import { BANNER } from '@rpg/contract/ads';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { openAd } from '@/lib/ads/slot';
import { useSlot } from '@/lib/ads/use-slot';
import { themedStyles } from '@/theme/themed-styles';
import { radius, space, TOUCH_SIZE } from '@/theme/tokens';

import { AdLockSheet } from './AdLockSheet';
import { ReportAd } from './ReportAd';

/** Keeps one size whether the ad is loading, shown, blocked or out of reach. */
export function AdSlot() {
  const styles = useStyles();
  const { result, hasRoom, frame } = useSlot();
  const [explaining, setExplaining] = useState(false);
  if (!hasRoom) return null;
  const description = result?.status === 'loaded' ? result.ad.alt : '';

  return (
    <View>
      <View style={styles.caption}>
        <AppText variant="tiny" tone="muted" chrome style={styles.label}>
          {t`Ad · supports the community`}
        </AppText>
        {result?.status === 'loaded' && <ReportAd ad={result.ad} />}
      </View>
      <View ref={frame} collapsable={false} testID="banner-frame" style={styles.frame}>
        {result?.status === 'loaded' && (
          <Touchable
            role="link"
            aria-label={t`Ad: ${description}`}
            onPress={() => openAd(result)}
            style={styles.fill}
          >
            <Image
              source={{ uri: result.uri }}
              accessibilityLabel=""
              contentFit="contain"
              cachePolicy="memory"
              loading="eager"
              style={StyleSheet.absoluteFill}
            />
          </Touchable>
        )}
        {result?.status === 'blocked' && (
          <Touchable onPress={() => setExplaining(true)} style={styles.fill}>
            <AppText variant="small" tone="accent" chrome numberOfLines={1}>
              {t`The ad was blocked. See why`}
            </AppText>
          </Touchable>
        )}
        {(result?.status === 'inconclusive' || result?.status === 'noAd') && (
          <View style={styles.fill}>
            <AppText variant="small" tone="muted" chrome numberOfLines={1}>
              {t`No ad right now`}
            </AppText>
          </View>
        )}
      </View>
      <AdLockSheet visible={explaining} onClose={() => setExplaining(false)} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  caption: { flexDirection: 'row', alignItems: 'flex-end', minHeight: TOUCH_SIZE },
  label: { flex: 1, paddingBottom: space.xs },
  frame: {
    width: '100%',
    aspectRatio: BANNER.width / BANNER.height,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: palette.card,
  },
  fill: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
}));
