import { hasRightToLeft, leftToRight } from '@rpg/contract/bidi';
import { useMemo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { openLink } from '@/lib/open-link';
import { splitLinks } from '@/lib/split-links';
import { usePalette } from '@/theme/themed-styles';

/** Text with its addresses as links, for use inside a `Text`. */
export function LinkedText({ text, linkColor }: { text: string; linkColor?: string }) {
  const { accent } = usePalette();
  const pieces = useMemo(() => splitLinks(text), [text]);
  const mixed = hasRightToLeft(text);
  return pieces.map(({ text: shown, url }, index) =>
    url ? (
      <Text
        key={index}
        role="link"
        style={[styles.link, { color: linkColor ?? accent }]}
        onPress={() => openLink(url)}
      >
        {mixed ? leftToRight(shown) : shown}
      </Text>
    ) : (
      shown
    ),
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
