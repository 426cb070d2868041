import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UNKNOWN } from '@/lib/format/number';
import { useLargeText } from '@/theme/large-text';
import { space } from '@/theme/tokens';

import { AppText } from './AppText';
import { CountPill } from './CountPill';
import { Glyph, type GlyphName } from './Glyph';
import { IconSquare } from './IconSquare';
import { Touchable } from './Touchable';

interface DetailRowProps {
  label: string;
  value?: ReactNode;
  icon?: GlyphName;
  hint?: string;
  onPress?: () => void;
  danger?: boolean;
  count?: number;
}

export function DetailRow({ label, value, icon, hint, onPress, danger, count }: DetailRowProps) {
  const large = useLargeText();
  const shown = value === null ? UNKNOWN : value;
  const isText = typeof shown === 'string' || typeof shown === 'number';
  const isFact = value !== undefined && !onPress;
  const content = (
    <>
      {icon && !large && <IconSquare icon={icon} size={32} tone={danger ? 'danger' : 'accent'} />}
      <View style={styles.words}>
        <View style={styles.pair}>
          <AppText tone={danger ? 'danger' : isFact ? 'muted' : 'text'} style={styles.part}>
            {label}
          </AppText>
          {isText ? (
            <AppText bold style={styles.part}>
              {shown}
            </AppText>
          ) : (
            shown
          )}
        </View>
        {!!hint && (
          <AppText variant="meta" tone="muted">
            {hint}
          </AppText>
        )}
      </View>
      <CountPill count={count} />
    </>
  );

  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      <Glyph name="chevron-forward" size={18} />
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
  // A value that does not fit beside its label goes under it.
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
  part: { maxWidth: '100%' },
});
