import type { ForumCategory } from '@rpg/contract/forum-shapes';

import { CardRow } from '@/components/ui/CardRow';
import { IconSquare } from '@/components/ui/IconSquare';
import { threadCountLabel } from '@/lib/forum/labels';

interface CategoryRowProps {
  category: ForumCategory;
  onOpen: () => void;
}

export function CategoryRow({ category, onOpen }: CategoryRowProps) {
  return (
    <CardRow
      leading={<IconSquare icon="albums-outline" />}
      title={category.title}
      subtitle={category.description}
      meta={threadCountLabel(category.threadCount)}
      chevron
      onPress={onOpen}
    />
  );
}
