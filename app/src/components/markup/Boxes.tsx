import { t } from '@lingui/core/macro';
import type { ListMarker } from '@rpg/contract/markup/nodes';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles, usePalette } from '@/theme/themed-styles';
import { MONOSPACE, radius, space } from '@/theme/tokens';

import { IN_FLOW } from './in-flow';

interface BoxProps {
  /** So deep inside others that a phone has no width left to indent it. */
  flush: boolean;
  children: ReactNode;
}

interface QuoteProps extends BoxProps {
  author: string | null;
  onOpenSource?: () => void;
}

export function QuoteBox({ author, onOpenSource, flush, children }: QuoteProps) {
  const styles = useStyles();
  const { accent } = usePalette();
  const name = (
    <AppText variant="small" bold tone={onOpenSource ? 'accent' : 'muted'} style={styles.fill}>
      {author ? t`${author} wrote:` : t`Quote`}
    </AppText>
  );
  return (
    <View style={[styles.quote, !flush && styles.indentedQuote]}>
      {onOpenSource ? (
        <Touchable role="link" onPress={onOpenSource} style={[styles.head, styles.source]}>
          {name}
          <Glyph name="arrow-up" size={16} color={accent} />
        </Touchable>
      ) : (
        !!author && <View style={styles.head}>{name}</View>
      )}
      {children}
    </View>
  );
}

export function SpoilerBox({ title, flush, children }: BoxProps & { title: string | null }) {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const inset = !flush && styles.inset;
  return (
    <View style={styles.spoiler}>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={[styles.head, inset]}>
        <Glyph name={open ? 'eye-outline' : 'eye-off-outline'} size={18} />
        <AppText variant="small" bold style={styles.fill}>
          {title ?? t`Spoiler`}
        </AppText>
        <Glyph name={open ? 'chevron-down' : 'chevron-forward'} size={18} />
      </Touchable>
      {open && <View style={[styles.revealed, inset]}>{children}</View>}
    </View>
  );
}

const lettersOf = (index: number): string =>
  (index >= 26 ? lettersOf(Math.floor(index / 26) - 1) : '') + (10 + (index % 26)).toString(36);

function markerOf(marker: ListMarker, index: number): string {
  if (marker === 'bullet') return '•';
  return `${marker === 'number' ? index + 1 : lettersOf(index)}.`;
}

export function ListBox(props: { marker: ListMarker; flush: boolean; items: ReactNode[] }) {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {props.items.map((item, index) => (
        <View key={index} role="listitem" style={!props.flush && styles.item}>
          <AppText tone="muted" style={styles.marker}>
            {markerOf(props.marker, index)}
          </AppText>
          <View style={!props.flush && styles.fill}>{item}</View>
        </View>
      ))}
    </View>
  );
}

export function CodeBox({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.code}>
      <AppText variant="small" selectable style={styles.monospace}>
        {text}
      </AppText>
    </View>
  );
}

export const Rule = () => <View role="separator" style={useStyles().rule} />;

const useStyles = themedStyles((palette) => ({
  fill: { ...IN_FLOW, flex: 1 },
  head: { ...IN_FLOW, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  quote: { ...IN_FLOW, gap: space.xs, paddingVertical: space.sm, backgroundColor: palette.sunken },
  indentedQuote: {
    paddingLeft: space.sm + space.xxs,
    paddingRight: space.sm,
    borderLeftWidth: 3,
    borderLeftColor: palette.accent,
    borderRadius: radius.sm,
  },
  source: { marginVertical: -space.sm },
  spoiler: { borderWidth: 1, borderColor: palette.border, borderRadius: radius.md },
  inset: { paddingHorizontal: space.md },
  revealed: { paddingBottom: space.md },
  list: { ...IN_FLOW, gap: space.xs },
  item: { ...IN_FLOW, flexDirection: 'row', gap: space.xs },
  marker: { ...IN_FLOW, minWidth: 20, flexShrink: 0 },
  code: {
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.sunken,
  },
  monospace: { fontFamily: MONOSPACE },
  rule: { height: 1, marginVertical: space.xs, backgroundColor: palette.border },
}));
