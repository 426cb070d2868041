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
  trailing?: ReactNode;
  chevron?: boolean;
  /** 0, the default, is no limit. */
  titleLines?: number;
  subtitleLines?: number;
  children?: ReactNode;
}

/** An icon or a face, the words, and what follows them: the inside of a row, or a card's head. */
export function RowContent(props: RowContentProps) {
  const { title, subtitle, meta, leading, trailing, titleLines = 0, subtitleLines = 0 } = props;
  const large = useLargeText();
  const growth = large ? 2 : 1;
  return (
    <View style={styles.row}>
      {!large && leading}
      <View style={styles.words}>
        <AppText variant="heading" numberOfLines={titleLines * growth}>
          {title}
        </AppText>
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
      {props.chevron && <Glyph name="chevron-forward" size={18} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xxs },
  below: { alignItems: 'flex-start', marginTop: space.xs },
});
