import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { IconSquare } from '@/components/ui/IconSquare';
import { PageBar } from '@/components/ui/page-bar';
import { Touchable } from '@/components/ui/Touchable';
import { stopRadio } from '@/lib/radio/player';
import { stationLine, usePlaybackPhase, useTunedStation } from '@/lib/radio/use-radio';
import { contentColumn, space, TOUCH_SIZE } from '@/theme/tokens';

import { PlayButton } from './PlayButton';

/** From a detail screen, `navigate` would open a second drawer on top of it. */
const openRadio = () =>
  router.canDismiss() ? router.dismissTo('/radio') : router.navigate('/radio');

function RadioBar() {
  const station = useTunedStation();
  const phase = usePlaybackPhase();
  if (!station) return null;
  const unavailable = phase === 'unavailable';
  return (
    <View testID="radio-bar" style={styles.bar}>
      <Touchable style={styles.station} onPress={openRadio}>
        <IconSquare
          icon="radio-outline"
          size={32}
          tone={phase === 'playing' ? 'success' : 'accent'}
        />
        <View style={styles.words}>
          <AppText variant="small" bold chrome numberOfLines={1}>
            {station.name}
          </AppText>
          <AppText variant="meta" tone={unavailable ? 'danger' : 'muted'} chrome numberOfLines={1}>
            {stationLine(station, phase)}
          </AppText>
        </View>
      </Touchable>
      {unavailable && <IconButton icon="close" label={t`Close the player`} onPress={stopRadio} />}
      <PlayButton station={station} size={TOUCH_SIZE} variant="tinted" />
    </View>
  );
}

const BAR = <RadioBar />;

/** Puts the radio on every page from Play until Stop. */
export function WithRadioBar({ children }: { children: ReactNode }) {
  return <PageBar value={usePlaybackPhase() === 'stopped' ? null : BAR}>{children}</PageBar>;
}

const styles = StyleSheet.create({
  bar: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  station: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
