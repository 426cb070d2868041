import { View } from 'react-native';

import { themedStyles, usePalette } from '@/theme/themed-styles';
import { radius, space, TOUCH_SIZE } from '@/theme/tokens';

import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Touchable } from './Touchable';

interface SegmentedTabsProps<Value> {
  options: readonly { value: Value; label: string; icon?: GlyphName }[];
  value: Value;
  onChange: (value: Value) => void;
  label?: string;
  /** Inside a card. */
  inset?: boolean;
}

export function SegmentedTabs<Value extends string | number>(props: SegmentedTabsProps<Value>) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View
      role="tablist"
      aria-label={props.label}
      style={[styles.track, props.inset ? styles.inset : styles.raised]}
    >
      {props.options.map(({ value, label, icon }) => {
        const selected = value === props.value;
        const tone = selected ? 'accent' : 'muted';
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={selected}
            onPress={() => props.onChange(value)}
            style={[styles.tab, selected && styles.selected]}
          >
            {icon && <Glyph name={icon} size={18} color={palette[tone]} />}
            <AppText variant="small" tone={tone} bold center chrome style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xs,
    borderRadius: radius.lg,
  },
  raised: { backgroundColor: palette.card, boxShadow: palette.cardShadow },
  inset: { backgroundColor: palette.sunken },
  tab: {
    minWidth: TOUCH_SIZE,
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.lg - space.xs,
  },
  selected: { backgroundColor: palette.accentTint },
  label: { flexShrink: 1 },
}));
