import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconSquare } from '@/components/ui/IconSquare';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { RowContent } from '@/components/ui/RowContent';
import { Touchable } from '@/components/ui/Touchable';
import { isOnAir } from '@/lib/radio/playback';
import { stationLine, usePlaybackPhase, useStation } from '@/lib/radio/use-radio';
import { space } from '@/theme/tokens';

import { PlayButton } from './PlayButton';

/** Draws nothing for a community without a radio. */
export function MiniPlayer() {
  const query = useStation();
  const phase = usePlaybackPhase();
  const station = query.data;
  if (!station) {
    return (
      <QueryView compact query={query}>
        {() => null}
      </QueryView>
    );
  }
  if (!isOnAir(station)) return null;
  return (
    <Panel style={styles.row} label={t`Radio`}>
      <Touchable style={styles.grow} onPress={() => router.navigate('/radio')}>
        <RowContent
          leading={
            <IconSquare icon="radio-outline" tone={phase === 'playing' ? 'success' : 'accent'} />
          }
          title={station.name}
          titleLines={1}
        >
          <AppText
            variant="small"
            tone={phase === 'unavailable' ? 'danger' : 'muted'}
            numberOfLines={1}
          >
            {stationLine(station, phase)}
          </AppText>
        </RowContent>
      </Touchable>
      <PlayButton station={station} size={48} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  grow: { flex: 1 },
});
