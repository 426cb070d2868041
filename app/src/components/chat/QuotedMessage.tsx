import { t } from '@lingui/core/macro';
import { isolate } from '@rpg/contract/bidi';
import type { ChatQuote } from '@rpg/contract/chat';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/theme/themed-styles';
import { radius, space } from '@/theme/tokens';

interface QuotedMessageProps {
  id: string;
  /** Missing where the app does not hold the message. */
  quote: ChatQuote | undefined;
  ignored?: boolean;
  onJump: (id: string) => void;
}

function wordsOf(quote: ChatQuote | undefined, ignored: boolean | undefined) {
  if (!quote) return { name: t`An earlier message`, text: t`Tap to see it.` };
  if (ignored) return { name: quote.authorName, text: t`You ignore this member.` };
  return { name: quote.authorName, text: quote.text || t`Message removed` };
}

/** The message that another replies to. A tap leads there. */
export function QuotedMessage({ id, quote, ignored, onJump }: QuotedMessageProps) {
  const styles = useStyles();
  const { name, text } = wordsOf(quote, ignored);
  return (
    <Touchable
      aria-label={t`In reply to ${name}: ${text}`}
      disabled={ignored}
      onPress={() => onJump(id)}
      style={styles.quote}
    >
      <View style={styles.rule} />
      <View style={styles.words}>
        <AppText variant="meta" tone="accent" bold numberOfLines={1}>
          {isolate(name)}
        </AppText>
        <AppText variant="small" tone="muted" numberOfLines={1}>
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  quote: {
    maxWidth: '100%',
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  rule: {
    width: 3,
    alignSelf: 'stretch',
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
  },
  words: { flexShrink: 1, justifyContent: 'center' },
}));
