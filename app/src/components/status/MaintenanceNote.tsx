import { t } from '@lingui/core/macro';
import { excerpt } from '@rpg/contract/text';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { space } from '@/theme/tokens';

const BRIEF_LENGTH = 120;

export function MaintenanceNote({ note, brief }: { note: string; brief?: boolean }) {
  return (
    <View style={styles.room}>
      <Notice
        tone="warning"
        icon="construct-outline"
        title={t`Maintenance`}
        message={brief ? excerpt(note, BRIEF_LENGTH) : note}
      />
    </View>
  );
}

const styles = StyleSheet.create({ room: { marginTop: space.md } });
