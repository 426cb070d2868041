import { msg, t } from '@lingui/core/macro';
import { hexColor } from '@rpg/contract/markup/values';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, type TextStyle, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { Touchable } from '@/components/ui/Touchable';
import { blockTag, LIST, RULE, TABLE, tag, tagOf, type Tool } from '@/lib/markup/tools';
import { readableColor } from '@/theme/readable';
import { usePalette } from '@/theme/themed-styles';
import { contentColumn, space, TOUCH_SIZE } from '@/theme/tokens';

type Label = ReturnType<typeof msg>;

const STYLES: [Label, tagName: string, TextStyle][] = [
  [msg`Bold`, 'b', { fontWeight: '800' }],
  [msg`Italic`, 'i', { fontStyle: 'italic' }],
  [msg`Underline`, 'u', { textDecorationLine: 'underline' }],
  [msg`Strike out`, 's', { textDecorationLine: 'line-through' }],
];

const TOOLS: [Label, GlyphName, Tool][] = [
  [msg`Link`, 'link', tag('url')],
  [msg`Picture`, 'image-outline', blockTag('img')],
  [msg`Quote`, 'chatbox-outline', blockTag('quote')],
  [msg`List`, 'list', LIST],
  [msg`Large text`, 'text', tag('size', '150')],
  [msg`Centre`, 'reorder-three', blockTag('center')],
  [msg`Spoiler`, 'eye-off-outline', blockTag('spoiler')],
  [msg`Video`, 'videocam-outline', blockTag('video')],
  [msg`Code`, 'code-slash', blockTag('code')],
  [msg`Table`, 'grid-outline', TABLE],
  [msg`Dividing line`, 'remove', RULE],
];

const COLORS = {
  red: msg`Red`,
  orange: msg`Orange`,
  green: msg`Green`,
  teal: msg`Teal`,
  blue: msg`Blue`,
  purple: msg`Purple`,
  gray: msg`Grey`,
};

interface ToolbarProps {
  /** The tags to offer. By default, all. */
  tags?: string[];
  onUse: (tool: Tool) => void;
}

export function Toolbar({ tags, onUse }: ToolbarProps) {
  const offers = (name: string) => tags?.includes(name) ?? true;
  const palette = usePalette();
  const [colouring, setColouring] = useState(false);

  // The last key in sight is cut in half, which shows that there are more.
  const room = Math.min(useWindowDimensions().width, contentColumn.maxWidth);
  const width = room / (Math.floor(room / TOUCH_SIZE - 0.5) + 0.5);
  const key = (label: string, face: ReactNode, onPress: () => void) => (
    <Touchable key={label} aria-label={label} onPress={onPress} style={[styles.key, { width }]}>
      {face}
    </Touchable>
  );

  const swatches = Object.entries(COLORS).map(([name, label]) =>
    key(
      t(label),
      <Glyph name="ellipse" size={28} color={readableColor(hexColor(name)!, palette)} />,
      () => {
        setColouring(false);
        onUse(tag('color', name));
      },
    ),
  );
  const letters = STYLES.filter(([, name]) => offers(name)).map(([label, name, style]) =>
    key(
      t(label),
      <AppText variant="title" tone="muted" style={[styles.letter, style]}>
        {name.toUpperCase()}
      </AppText>,
      () => onUse(tag(name)),
    ),
  );
  const tools = TOOLS.filter(([, , tool]) => offers(tagOf(tool))).map(([label, icon, tool]) =>
    key(t(label), <Glyph name={icon} size={22} />, () => onUse(tool)),
  );
  const colours = key(
    colouring ? t`Close the colours` : t`Colour`,
    <Glyph name={colouring ? 'close' : 'color-palette-outline'} size={22} />,
    () => setColouring(!colouring),
  );

  return (
    <View role="toolbar" aria-label={t`Formatting`} style={styles.bar}>
      <ScrollView
        key={String(colouring)}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        {colouring ? [colours, ...swatches] : [...letters, colours, ...tools]}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -space.lg, marginTop: -space.sm, marginBottom: -space.xs },
  key: { alignItems: 'center', justifyContent: 'center' },
  letter: { fontWeight: '500' },
});
