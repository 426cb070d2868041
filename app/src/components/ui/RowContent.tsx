import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLargeText } from '@/theme/large-text';
import { space } from '@/theme/tokens';

import { AppText } from './AppText';
import { Glyph } from './Glyph';

export interface RowContentProps {
  title: string;
  subtitle?: string | null;
  meta?: string | null;
  /** Decoration, which large text leaves no room for. */
  leading?: ReactNode;
  /** Ends the title's line: a time or an amount. */
  aside?: ReactNode;
  /** A badge or a button, which large text moves under the words. */
  trailing?: ReactNode;
  /** A dot, which stays beside the words. */
  mark?: ReactNode;
  chevron?: boolean;
  /** 0, the default, is no limit. */
  titleLines?: number;
  subtitleLines?: number;
  children?: ReactNode;
}

/** An icon or a face, the words, and what follows them: the inside of a row, or a card's head. */
export function RowContent(props: RowContentProps) {
  const { title, subtitle, meta, leading, aside, trailing, mark } = props;
  const { titleLines = 0, subtitleLines = 0 } = props;
  const large = useLargeText();
  const growth = large ? 2 : 1;
  const heading = (
    <AppText variant="heading" numberOfLines={titleLines * growth} style={styles.title}>
      {title}
    </AppText>
  );
  return (
    <View style={styles.row}>
      {!large && leading}
      <View style={styles.words}>
        {aside ? (
          <View style={[styles.titleLine, titleLines * growth !== 1 && styles.wrapping]}>
            {heading}
            <View style={styles.aside}>{aside}</View>
          </View>
        ) : (
          heading
        )}
        {!!subtitle && (
          <AppText variant="small" tone="muted" numberOfLines={subtitleLines * growth}>
            {subtitle}
          </AppText>
        )}
        {props.children}
        {!!meta && (
          <AppText variant="meta" tone="muted">
            {meta}
          </AppText>
        )}
        {large && !!trailing && <View style={styles.below}>{trailing}</View>}
      </View>
      {!large && trailing}
      {mark}
      {props.chevron && <Glyph name="chevron-forward" size={18} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xxs },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  wrapping: { flexWrap: 'wrap' },
  title: { flexShrink: 1 },
  aside: { maxWidth: '100%' },
  below: { alignItems: 'flex-start', marginTop: space.xs },
});
