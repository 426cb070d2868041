import type { PublicContent } from '@rpg/contract/moderation';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Touchable } from '@/components/ui/Touchable';
import { Wrap } from '@/components/ui/Wrap';
import { formatMoment } from '@/lib/format/time';
import { postLink } from '@/lib/forum/places';
import { wordsFor } from '@/lib/moderation/labels';
import { toggleHidden } from '@/lib/moderation/use-moderation-action';
import { space, TOUCH_SIZE } from '@/theme/tokens';

import { ModerationButton } from './ModerationButton';
import { Quote } from './Quote';

export function ContentRow({ content, canAct }: { content: PublicContent; canAct: boolean }) {
  const { kind, id, text, hidden, thread, createdAt } = content;
  const words = wordsFor(kind);
  return (
    <View style={styles.row}>
      {thread && (
        <Touchable
          role="link"
          onPress={() => router.push(postLink({ id, threadId: thread.id }))}
          style={styles.thread}
        >
          <AppText variant="small" tone="accent" bold numberOfLines={2}>
            {thread.title}
          </AppText>
        </Touchable>
      )}
      <Quote text={text} />
      <View style={styles.foot}>
        <Wrap>
          <AppText variant="meta" tone="muted">
            {formatMoment(createdAt)}
          </AppText>
          {hidden && <Badge tone="neutral" icon="eye-off-outline" label={words.hidden} />}
        </Wrap>
        {canAct && (
          <ModerationButton
            label={hidden ? words.restore : words.hide}
            action={toggleHidden(content)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingTop: space.md },
  thread: { justifyContent: 'center', marginTop: -space.sm },
  foot: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingTop: space.xs,
  },
});
