import type { ForumPost, ThreadPage } from '@rpg/contract/forum-shapes';
import type { Person } from '@rpg/contract/moderation';
import { useRef, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { MemberSheet } from '@/components/members/MemberSheet';
import { useMe } from '@/lib/session/use-me';

import { PostCard } from './PostCard';
import { PostMenu } from './PostMenu';

// The header has two lines for the title.
const LONGEST_HEADER_TITLE = 40;

interface PostListProps {
  page: ThreadPage;
  markedId?: string;
  /** Called once, with the marked post's distance from the top. Give each mark its own `key`. */
  onMarkPlaced: (y: number) => void;
}

export function PostList({ page, markedId, onMarkPlaced }: PostListProps) {
  const me = useMe();
  const [chosen, setChosen] = useState<ForumPost | null>(null);
  const [author, setAuthor] = useState<Person | null>(null);
  const placed = useRef(false);
  const { title } = page.thread;

  function placeMark({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // On the web a screen behind another is laid out with no size.
    if (placed.current || layout.height === 0) return;
    placed.current = true;
    onMarkPlaced(layout.y);
  }

  return (
    <>
      {page.items.map((post) => (
        <View key={post.id} onLayout={post.id === markedId ? placeMark : undefined}>
          <PostCard
            post={post}
            heading={post.position === 1 && title.length > LONGEST_HEADER_TITLE ? title : undefined}
            marked={post.id === markedId}
            onOpenMenu={() => setChosen(post)}
            onOpenAuthor={
              post.authorId === me.id || post.authorId === null
                ? undefined
                : () => setAuthor({ id: post.authorId!, name: post.authorName })
            }
          />
        </View>
      ))}
      <PostMenu post={chosen} onClose={() => setChosen(null)} />
      <MemberSheet member={author} onClose={() => setAuthor(null)} />
    </>
  );
}
