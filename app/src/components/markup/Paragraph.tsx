import { withoutDirectionControls } from '@rpg/contract/bidi';
import type { Alignment } from '@rpg/contract/markup/nodes';
import { type Href, router } from 'expo-router';
import { useState } from 'react';
import { Image, StyleSheet, Text, type TextStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LinkedText } from '@/components/ui/LinkedText';
import type { Format, Run } from '@/lib/markup/blocks';
import { openLink } from '@/lib/open-link';
import type { Palette } from '@/theme/palette';
import { readableColor } from '@/theme/readable';
import { usePalette } from '@/theme/themed-styles';
import { typeScale } from '@/theme/tokens';

import { IN_FLOW } from './in-flow';

const { body, tiny } = typeScale;

const fontSizeOf = ({ percent = 100 }: Format) =>
  Math.max(tiny.fontSize, Math.round((body.fontSize * percent) / 100));

function decorationOf({ underline, strike, url }: Format): TextStyle['textDecorationLine'] {
  if (underline || url) return strike ? 'underline line-through' : 'underline';
  return strike && 'line-through';
}

const styleOf = (format: Format, palette: Palette): TextStyle => ({
  fontSize: fontSizeOf(format),
  fontWeight: format.bold && '700',
  fontStyle: format.italic && 'italic',
  textDecorationLine: decorationOf(format),
  color: format.color ? readableColor(format.color, palette) : format.url && palette.accent,
});

/** It comes from the community's own website, so it needs no tap. */
function Smiley({ url, text }: { url: string; text: string }) {
  const [failed, setFailed] = useState(false);
  if (failed) return text;
  return (
    <Image
      source={{ uri: url }}
      alt={text}
      aria-label={text}
      resizeMode="contain"
      onError={() => setFailed(true)}
      style={styles.smiley}
    />
  );
}

function RunText({ text, picture, format }: Run) {
  const style = [styles.inFlow, styleOf(format, usePalette())];
  const { url, path } = format;
  if (picture) return <Smiley url={picture} text={text} />;
  return url ? (
    <Text
      role="link"
      style={style}
      onPress={() => (path ? router.push(path as Href) : openLink(url))}
    >
      {withoutDirectionControls(text)}
    </Text>
  ) : (
    <Text style={style}>
      <LinkedText text={text} />
    </Text>
  );
}

export function Paragraph({ runs, align }: { runs: Run[]; align?: Alignment }) {
  const largest = Math.max(...runs.map(({ format }) => fontSizeOf(format)));
  // With mixed sizes, each line takes the height of its own letters.
  const mixed = runs.some(({ format }) => fontSizeOf(format) !== largest);
  const lineHeight = Math.round((largest * body.lineHeight) / body.fontSize);
  return (
    <AppText
      style={[styles.inFlow, { textAlign: align, lineHeight: mixed ? undefined : lineHeight }]}
    >
      {runs.map((run, index) => (
        <RunText key={index} {...run} />
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({ inFlow: { ...IN_FLOW }, smiley: { width: 20, height: 18 } });
