import { plural } from '@lingui/core/macro';
import { memo } from 'react';

import { AppText } from '@/components/ui/AppText';
import { CountPill, countedLabel, MentionPill } from '@/components/ui/CountPill';
import { Glyph } from '@/components/ui/Glyph';
import { Touchable } from '@/components/ui/Touchable';
import { useStableCallback } from '@/lib/use-stable-callback';
import { useLargeText } from '@/theme/large-text';
import { themedStyles, usePalette } from '@/theme/themed-styles';
import { radius, space } from '@/theme/tokens';

import type { Section } from './sections';

export interface DrawerRowProps extends Pick<Section, 'icon'> {
  label: string;
  selected?: boolean;
  count?: number | null;
  mentions?: number;
  onPress: () => void;
}

/** The menu is drawn again as it opens and closes, and then only a row that has changed is. */
export function DrawerRow({ onPress, ...row }: DrawerRowProps) {
  return <Row {...row} onPress={useStableCallback(onPress)} />;
}

const Row = memo(function Row({ label, icon, selected, count, mentions, onPress }: DrawerRowProps) {
  const styles = useStyles();
  const { accent, muted } = usePalette();
  const large = useLargeText();
  const mentioned = mentions && plural(mentions, { one: '# mention', other: '# mentions' });
  return (
    <Touchable
      aria-label={countedLabel(mentioned ? `${label}, ${mentioned}` : label, count)}
      aria-current={selected ? 'page' : undefined}
      accessibilityState={{ selected }}
      onPress={onPress}
      style={[styles.row, selected && styles.selected]}
    >
      {!large && (
        <Glyph
          name={selected ? icon : `${icon}-outline`}
          size={22}
          color={selected ? accent : muted}
        />
      )}
      <AppText tone={selected ? 'accent' : 'text'} bold={selected} style={styles.label}>
        {label}
      </AppText>
      {!!mentioned && <MentionPill />}
      <CountPill count={count} />
    </Touchable>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  selected: { backgroundColor: palette.accentTint },
  label: { flex: 1 },
}));
