import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Markup } from '@/components/markup/Markup';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { approve } from '@/lib/forum/actions';
import { withTick } from '@/lib/haptics';
import { themedStyles } from '@/theme/themed-styles';
import { space } from '@/theme/tokens';

import { Byline, type BylineProps } from './Byline';

interface PostCardProps extends BylineProps {
  /** A title too long for the header, repeated in full. */
  heading?: string;
  /** The post that a link led to. */
  marked: boolean;
  canModerate: boolean;
  onOpenMenu: (postId: string) => void;
}

export const PostCard = memo(function PostCard(props: PostCardProps) {
  const { post, author, heading, marked, canModerate } = props;
  const openMenu = () => props.onOpenMenu(post.id);
  const styles = useStyles();
  const { position } = post;
  const hasMenu = !post.hidden || canModerate;
  return (
    // The card holds controls of its own, so screen readers get the options button in its place.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={hasMenu ? openMenu : undefined}
      onLongPress={hasMenu ? withTick(openMenu) : undefined}
    >
      {({ pressed }) => (
        <Panel
          label={t`Post ${position}`}
          style={[styles.card, marked && styles.marked, pressed && hasMenu && styles.pressed]}
        >
          <View style={styles.top}>
            <Byline post={post} author={author} />
            {hasMenu && (
              <IconButton
                icon="ellipsis-horizontal"
                label={t`Options for post ${position}`}
                onPress={openMenu}
              />
            )}
          </View>
          {post.pending && (
            <Notice
              tone="warning"
              icon="hourglass-outline"
              message={t`This post awaits approval. Only its author and the moderators see it.`}
              action={
                canModerate ? { label: t`Approve`, onPress: () => void approve(post) } : undefined
              }
            />
          )}
          {!!heading && <AppText variant="heading">{heading}</AppText>}
          {post.hidden ? (
            <AppText tone="muted" style={styles.removed}>
              {t`Post removed`}
            </AppText>
          ) : (
            <Markup body={post.body} format={post.format} tree={post.tree} />
          )}
        </Panel>
      )}
    </Pressable>
  );
});

const useStyles = themedStyles((palette) => ({
  card: { gap: space.sm, paddingTop: space.md },
  marked: { boxShadow: `inset 0 0 0 2px ${palette.accent}, ${palette.cardShadow}` },
  // Not the usual fading, which would flash at the start of each scroll through a long post.
  pressed: { backgroundColor: palette.sunken },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -space.sm,
  },
  removed: { fontStyle: 'italic' },
}));
