import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Glyph } from '@/components/ui/Glyph';
import { Gradient } from '@/components/ui/Gradient';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { isOn, type OnAir, type PlaybackPhase } from '@/lib/radio/playback';
import { usePermissionPrompt } from '@/lib/radio/use-permission-prompt';
import { stationLine, usePlaybackPhase } from '@/lib/radio/use-radio';
import { usePalette } from '@/theme/themed-styles';
import { radius, space } from '@/theme/tokens';

import { LastTitles } from './LastTitles';
import { PlayButton } from './PlayButton';

const COVER_SIZE = 176;

function hintFor({ full }: OnAir, phase: PlaybackPhase): string {
  if (full && phase !== 'playing') return t`The radio is full right now. Try again later.`;
  return phase === 'unavailable'
    ? t`Check your connection, then press play to try again.`
    : t`It keeps playing when you leave the app.`;
}

export function RadioPlayer({ station }: { station: OnAir }) {
  const phase = usePlaybackPhase();
  const askPermission = usePermissionPrompt(station.name);
  const { onBrand } = usePalette();
  const playing = phase === 'playing';
  const unavailable = phase === 'unavailable';
  return (
    <>
      <Panel style={styles.player}>
        <Gradient style={styles.cover}>
          <Glyph name={playing ? 'radio' : 'radio-outline'} size={88} color={onBrand} />
        </Gradient>
        <Badge
          icon="ellipse"
          label={playing ? t`Playing` : isOn(phase) ? t`Tuning in` : t`Stopped`}
          tone={playing ? 'success' : 'neutral'}
        />
        <View style={styles.words}>
          <AppText variant="title" center>
            {station.name}
          </AppText>
          <AppText accessibilityLiveRegion="polite" tone={unavailable ? 'danger' : 'muted'} center>
            {stationLine(station, phase)}
          </AppText>
        </View>
        <PlayButton station={station} size={72} />
        <AppText variant="meta" tone="muted" center>
          {hintFor(station, phase)}
        </AppText>
      </Panel>
      {askPermission && (
        <Notice
          icon="notifications-outline"
          message={t`Allow notifications to stop the radio without opening the app.`}
          action={{ label: t`Allow notifications`, onPress: askPermission }}
        />
      )}
      <LastTitles titles={station.lastTitles} />
    </>
  );
}

const styles = StyleSheet.create({
  player: { alignItems: 'center', gap: space.lg, paddingVertical: space.xl },
  cover: {
    width: COVER_SIZE,
    height: COVER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.xl,
  },
  words: { alignSelf: 'stretch', gap: space.xs },
});
