import { msg, t } from '@lingui/core/macro';
import { hexColor } from '@rpg/contract/markup/values';
import { useState } from 'react';
import { ScrollView, StyleSheet, type TextStyle, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { blockTag, LIST, RULE, TABLE, tag, type Tool } from '@/lib/markup/tools';
import { readableColor } from '@/theme/readable';
import { usePalette } from '@/theme/themed-styles';
import { space, TOUCH_SIZE } from '@/theme/tokens';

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

export function Toolbar({ onUse }: { onUse: (tool: Tool) => void }) {
  const palette = usePalette();
  const [colouring, setColouring] = useState(false);

  const swatches = Object.entries(COLORS).map(([name, label]) => (
    <Touchable
      key={name}
      aria-label={t(label)}
      onPress={() => {
        setColouring(false);
        onUse(tag('color', name));
      }}
      style={styles.key}
    >
      <Glyph name="ellipse" size={28} color={readableColor(hexColor(name)!, palette)} />
    </Touchable>
  ));
  const letters = STYLES.map(([label, name, style]) => (
    <Touchable key={name} aria-label={t(label)} onPress={() => onUse(tag(name))} style={styles.key}>
      <AppText variant="title" tone="muted" style={[styles.letter, style]}>
        {name.toUpperCase()}
      </AppText>
    </Touchable>
  ));

  return (
    <View role="toolbar" aria-label={t`Formatting`} style={styles.bar}>
      <ScrollView
        key={String(colouring)}
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.keys}
      >
        {!colouring && letters}
        <IconButton
          icon={colouring ? 'close' : 'color-palette-outline'}
          label={colouring ? t`Close the colours` : t`Colour`}
          onPress={() => setColouring(!colouring)}
        />
        {colouring
          ? swatches
          : TOOLS.map(([label, icon, tool]) => (
              <IconButton key={icon} icon={icon} label={t(label)} onPress={() => onUse(tool)} />
            ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -space.lg, marginTop: -space.sm, marginBottom: -space.xs },
  keys: { paddingHorizontal: space.xl + space.xs },
  key: { width: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  letter: { fontWeight: '500' },
});
