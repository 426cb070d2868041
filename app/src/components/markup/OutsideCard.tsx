import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { IconSquare } from '@/components/ui/IconSquare';
import { Touchable } from '@/components/ui/Touchable';
import { hostOf } from '@/lib/markup/blocks';
import { openLink } from '@/lib/open-link';
import { themedStyles } from '@/theme/themed-styles';
import { radius, space } from '@/theme/tokens';

interface OutsideCardProps {
  icon: GlyphName;
  title: string;
  url: string;
  /** In place of opening the address. */
  onPress?: () => void;
}

/** Stands for something on another host, and names that host. */
export function OutsideCard({ icon, title, url, onPress }: OutsideCardProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={onPress ? 'button' : 'link'}
      onPress={onPress ?? (() => openLink(url))}
      style={styles.card}
    >
      <IconSquare icon={icon} />
      <View style={styles.words}>
        <AppText variant="small" bold numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="meta" tone="muted">
          {hostOf(url)}
        </AppText>
      </View>
      {!onPress && <Glyph name="open-outline" size={18} />}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingRight: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.sunken,
  },
  words: { flex: 1 },
}));
