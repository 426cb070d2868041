import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { IconButton } from '@/components/ui/IconButton';
import { formatPause } from '@/lib/chat/format-pause';
import type { Outbox } from '@/lib/messaging/outbox';
import { setReplyTo, useReplyToId } from '@/lib/messaging/use-outbox';
import { usePalette } from '@/theme/themed-styles';
import { space } from '@/theme/tokens';

interface ReplyNoteProps {
  outbox: Outbox;
  renderQuote: (id: string) => ReactNode;
}

export function ReplyNote({ outbox, renderQuote }: ReplyNoteProps) {
  const replyToId = useReplyToId(outbox);
  const { accent } = usePalette();
  if (!replyToId) return null;
  return (
    <View style={styles.row}>
      <Glyph name="return-up-back-outline" color={accent} />
      <View style={styles.wide}>{renderQuote(replyToId)}</View>
      <IconButton
        icon="close"
        label={t`Cancel the reply`}
        onPress={() => setReplyTo(outbox, undefined)}
      />
    </View>
  );
}

export function SlowModeNote({ seconds, wait }: { seconds: number; wait: number }) {
  const { muted } = usePalette();
  if (seconds === 0) return null;
  const [pause, left] = [formatPause(seconds), formatPause(wait)];
  return (
    <View style={styles.row}>
      <Glyph name="timer-outline" size={16} color={muted} />
      <AppText variant="meta" tone="muted" style={styles.wide}>
        {wait > 0
          ? t`Slow mode: you can send again in ${left}.`
          : t`Slow mode: ${pause} between messages.`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wide: { flex: 1 },
});
