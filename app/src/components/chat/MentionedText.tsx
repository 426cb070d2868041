import type { ChatMessage } from '@rpg/contract/chat';
import { findMentions } from '@rpg/contract/mentions';
import { nameKey } from '@rpg/contract/text';
import { Fragment } from 'react';
import { Text } from 'react-native';

import { LinkedText } from '@/components/ui/LinkedText';
import { themedStyles, usePalette } from '@/theme/themed-styles';

interface MentionedTextProps {
  text: string;
  mentions: NonNullable<ChatMessage['mentions']>;
  onBrand: boolean;
}

/** Text with its mentions and links marked, for use inside a `Text`. */
export function MentionedText({ text, mentions, onBrand }: MentionedTextProps) {
  const styles = useStyles();
  const palette = usePalette();
  const found = findMentions(text, new Map(mentions.map((one) => [nameKey(one.name), one])));
  const ends = [0, ...found.map(({ start, name }) => start + 1 + name.length)];
  return ends.map((from, index) => (
    <Fragment key={from}>
      <LinkedText
        text={text.slice(from, found[index]?.start)}
        linkColor={onBrand ? palette.onBrand : undefined}
      />
      {found[index] && (
        <Text style={[styles.mention, !onBrand && styles.tinted]}>
          {text.slice(found[index].start, ends[index + 1])}
        </Text>
      )}
    </Fragment>
  ));
}

const useStyles = themedStyles((palette) => ({
  mention: { fontWeight: '700' },
  tinted: { color: palette.accent, backgroundColor: palette.accentTint },
}));
