import type { Group } from '@rpg/contract/groups';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { space } from '@/theme/tokens';

/** A group's colour is only a dot, as the owner's choice may be unreadable as text. */
export function GroupBadges({ groups, centred }: { groups: Group[]; centred?: boolean }) {
  if (groups.length === 0) return null;
  return (
    <View style={[styles.badges, centred && styles.centred]}>
      {groups.map(({ id, title, colour }) => (
        <Badge key={id} label={title} tone="neutral" dot={colour} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  centred: { justifyContent: 'center' },
});
