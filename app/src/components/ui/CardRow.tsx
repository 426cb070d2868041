import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/tokens';

import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Panel } from './Panel';
import { Touchable } from './Touchable';

interface CardRowProps {
  title: string;
  subtitle?: string | null;
  meta?: string | null;
  leading?: ReactNode;
  /** A row that can be pressed ends in a chevron unless this is given. */
  trailing?: ReactNode;
  onPress?: () => void;
  label?: string;
  plain?: boolean;
  titleLines?: number;
  subtitleLines?: number;
}

export function CardRow(props: CardRowProps) {
  const { title, subtitle, meta, leading, trailing, onPress, label, plain } = props;
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <AppText variant="heading" numberOfLines={props.titleLines ?? 2}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="small" tone="muted" numberOfLines={props.subtitleLines ?? 2}>
            {subtitle}
          </AppText>
        )}
        {!!meta && (
          <AppText variant="meta" tone="muted">
            {meta}
          </AppText>
        )}
      </View>
      {trailing === undefined && onPress ? <Glyph name="chevron-forward" size={18} /> : trailing}
    </>
  );

  if (!plain) {
    return (
      <Panel style={styles.row} onPress={onPress} label={label}>
        {content}
      </Panel>
    );
  }
  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.row, styles.plain]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, styles.plain]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  plain: { paddingHorizontal: space.lg, paddingVertical: space.md },
  words: { flex: 1, gap: space.xxs },
});
