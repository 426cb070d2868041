import { t } from '@lingui/core/macro';
import type { ServerStatus } from '@rpg/contract/status';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Panel } from '@/components/ui/Panel';
import { PillButton } from '@/components/ui/PillButton';
import { copyText } from '@/lib/clipboard';
import { launchGame } from '@/lib/status/launch-game';
import { space } from '@/theme/tokens';

export function ConnectPanel({ status: { address, playLink } }: { status: ServerStatus }) {
  if (!address && !playLink) return null;
  return (
    <Panel style={styles.panel}>
      {!!address && (
        <View style={styles.row}>
          <View style={styles.words}>
            <AppText variant="meta" tone="muted">{t`Server address`}</AppText>
            <AppText bold selectable>
              {address}
            </AppText>
          </View>
          <IconButton
            variant="tinted"
            icon="copy-outline"
            label={t`Copy the address`}
            onPress={() => copyText(address)}
          />
        </View>
      )}
      {!!playLink && (
        <PillButton icon="play" label={t`Play`} onPress={() => launchGame(playLink)} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xxs },
});
