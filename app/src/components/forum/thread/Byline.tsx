import { t } from '@lingui/core/macro';
import type { ForumPost, ThreadPage } from '@rpg/contract/forum-shapes';
import { isErased } from '@rpg/contract/user';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Initial } from '@/components/ui/Initial';
import { Touchable } from '@/components/ui/Touchable';
import { formatMoment } from '@/lib/format/time';
import { profileLink } from '@/lib/forum/places';
import { useLargeText } from '@/theme/large-text';
import { readableColor } from '@/theme/readable';
import { usePalette } from '@/theme/themed-styles';
import { space, TOUCH_SIZE } from '@/theme/tokens';

export interface BylineProps {
  post: ForumPost;
  author: ThreadPage['authors'][number] | undefined;
}

export function Byline({ post, author }: BylineProps) {
  const palette = usePalette();
  const large = useLargeText();
  const { authorId, authorName } = post;
  const group = author?.group;
  const badge = group?.title ?? author?.rank;
  const facts = [`#${post.position}`, formatMoment(post.createdAt), post.editedAt && t`edited`];
  const content = (
    <>
      {!large && <Initial name={authorName} size={36} />}
      <View style={styles.words}>
        <View style={styles.name}>
          <AppText
            variant="small"
            bold
            numberOfLines={1}
            style={[
              styles.words,
              !!group?.colour && { color: readableColor(group.colour, palette) },
            ]}
          >
            {authorName}
          </AppText>
          {!!badge && <Badge label={badge} tone="neutral" dot={group?.colour} />}
          {/* A guest can type any name, a member's too. */}
          {authorId === null && !isErased(authorName) && <Badge label={t`Guest`} tone="neutral" />}
        </View>
        <AppText variant="meta" tone="muted">
          {facts.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </>
  );

  return authorId === null || isErased(authorName) ? (
    <View style={styles.byline}>{content}</View>
  ) : (
    <Touchable onPress={() => router.push(profileLink(authorId))} style={styles.byline}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  byline: {
    flexShrink: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + space.xxs,
  },
  words: { flexShrink: 1 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
