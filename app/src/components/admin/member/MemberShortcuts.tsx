import type { Person } from '@rpg/contract/moderation';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { MuteSheet } from '@/components/moderation/MuteSheet';
import { AppText } from '@/components/ui/AppText';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import type { LabelledAction } from '@/components/ui/PillButton';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles, usePalette } from '@/theme/themed-styles';
import { radius, space } from '@/theme/tokens';

function Shortcut({ label, icon, onPress }: LabelledAction & { icon: GlyphName }) {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.shortcut}>
      <Glyph name={icon} size={18} color={usePalette().onBrand} />
      <AppText variant="small" tone="onBrand" bold chrome>
        {label}
      </AppText>
    </Touchable>
  );
}

interface MemberShortcutsProps {
  member: Person;
  canMessage: boolean;
  canMute: boolean;
}

export function MemberShortcuts({ member, canMessage, canMute }: MemberShortcutsProps) {
  const styles = useStyles();
  const [muting, setMuting] = useState(false);
  const { id, name } = member;
  return (
    <View style={styles.row}>
      {canMessage && (
        <Shortcut
          label="Message"
          icon="mail-outline"
          onPress={() => router.push({ pathname: '/conversation/new', params: { to: name } })}
        />
      )}
      <Shortcut
        label="Push"
        icon="megaphone-outline"
        onPress={() => router.push({ pathname: '/panel/push', params: { to: id, name } })}
      />
      {canMute && (
        <Shortcut label="Mute" icon="volume-mute-outline" onPress={() => setMuting(true)} />
      )}
      {muting && <MuteSheet member={member} onClose={() => setMuting(false)} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  shortcut: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + space.xxs,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    backgroundColor: palette.onBrandWell,
  },
}));
