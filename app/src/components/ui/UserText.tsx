import { useMemo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { openLink } from '@/lib/open-link';
import { splitLinks } from '@/lib/split-links';
import { usePalette } from '@/theme/themed-styles';

import { AppText, type AppTextProps } from './AppText';

interface UserTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
}

export function UserText({ text, ...props }: UserTextProps) {
  const palette = usePalette();
  const pieces = useMemo(() => splitLinks(text), [text]);
  const color = props.tone === 'onBrand' ? palette.onBrand : palette.accent;
  return (
    <AppText {...props}>
      {pieces.map((piece, index) =>
        piece.isLink ? (
          <Text
            key={index}
            role="link"
            style={[styles.link, { color }]}
            onPress={() => openLink(piece.text)}
          >
            {piece.text}
          </Text>
        ) : (
          piece.text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
