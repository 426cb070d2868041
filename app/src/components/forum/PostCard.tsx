import { t } from '@lingui/core/macro';
import type { ForumPost } from '@rpg/contract/forum-shapes';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Initial } from '@/components/ui/Initial';
import { Panel } from '@/components/ui/Panel';
import { Touchable } from '@/components/ui/Touchable';
import { UserText } from '@/components/ui/UserText';
import { formatMoment } from '@/lib/format/time';
import { withTick } from '@/lib/haptics';
import { useLargeText } from '@/theme/large-text';
import { themedStyles } from '@/theme/themed-styles';
import { space } from '@/theme/tokens';

interface PostCardProps {
  post: ForumPost;
  /** A title too long for the header, repeated in full. */
  heading?: string;
  /** The post that a link led to. */
  marked: boolean;
  onOpenMenu: () => void;
  onOpenAuthor?: () => void;
}

export function PostCard({ post, heading, marked, onOpenMenu, onOpenAuthor }: PostCardProps) {
  const styles = useStyles();
  const large = useLargeText();
  const Author = onOpenAuthor ? Touchable : View;
  const { position } = post;
  const facts = [`#${position}`, formatMoment(post.createdAt), post.editedAt && t`edited`];
  const content = (
    <Panel label={t`Post ${position}`} style={[styles.card, marked && styles.marked]}>
      <View style={styles.top}>
        <Author onPress={onOpenAuthor} style={styles.author}>
          {!large && <Initial name={post.authorName} size={36} />}
          <View style={styles.byline}>
            <AppText variant="small" bold numberOfLines={1}>
              {post.authorName}
            </AppText>
            <AppText variant="meta" tone="muted">
              {facts.filter(Boolean).join(' · ')}
            </AppText>
          </View>
        </Author>
        {!post.hidden && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t`Options for post ${position}`}
            onPress={onOpenMenu}
          />
        )}
      </View>
      {!!heading && <AppText variant="heading">{heading}</AppText>}
      {post.hidden ? (
        <AppText tone="muted" style={styles.removed}>
          {t`Post removed`}
        </AppText>
      ) : (
        <UserText text={post.body} />
      )}
    </Panel>
  );

  // The card holds controls of its own, so screen readers get the options button in its place.
  return post.hidden ? (
    content
  ) : (
    <Touchable
      role={undefined}
      accessible={false}
      tabIndex={-1}
      onPress={onOpenMenu}
      onLongPress={withTick(onOpenMenu)}
    >
      {content}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: space.sm, paddingTop: space.md },
  marked: { boxShadow: `inset 0 0 0 2px ${palette.accent}, ${palette.cardShadow}` },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -space.sm,
  },
  author: {
    flexShrink: 1,
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  byline: { flexShrink: 1 },
  removed: { fontStyle: 'italic' },
}));
