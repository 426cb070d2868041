import { shownName } from '@rpg/contract/i18n';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { edgeOf, toneColors } from '@/theme/palette';
import { usePalette } from '@/theme/themed-styles';
import { radius } from '@/theme/tokens';

const TONES = ['accent', 'success', 'warning', 'danger'] as const;

/** A name always gets the same colour, which helps to tell people apart in a thread. */
function toneOf(name: string) {
  const sum = Array.from(name).reduce((total, letter) => total + (letter.codePointAt(0) ?? 0), 0);
  return TONES[sum % TONES.length] ?? 'accent';
}

export const Initial = memo(function Initial({ name, size = 48 }: { name: string; size?: number }) {
  const { ink, tint } = toneColors(usePalette(), toneOf(name));
  const letter = /[\p{L}\p{N}]/u.exec(shownName(name))?.[0] ?? Array.from(name)[0] ?? '?';
  return (
    <View
      aria-hidden
      style={[styles.disc, edgeOf(ink), { width: size, height: size, backgroundColor: tint }]}
    >
      <Text allowFontScaling={false} style={[styles.letter, { color: ink, fontSize: size * 0.42 }]}>
        {letter.toUpperCase()}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  letter: { fontWeight: '700' },
});
