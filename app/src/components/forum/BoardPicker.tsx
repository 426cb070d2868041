import { t } from '@lingui/core/macro';
import type { Board } from '@rpg/contract/forum-shapes';

import { CardRow } from '@/components/ui/CardRow';
import { IconSquare } from '@/components/ui/IconSquare';
import { Panel } from '@/components/ui/Panel';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet } from '@/components/ui/Sheet';
import { pathTo } from '@/lib/forum/boards';
import { useCategories } from '@/lib/forum/use-forum';

interface BoardPickerProps {
  title: string;
  offers?: (board: Board) => boolean;
  onPick: (board: Board) => void;
  onClose: () => void;
}

export function BoardPicker({ title, offers = () => true, onPick, onClose }: BoardPickerProps) {
  const boards = useCategories();
  const pick = (board: Board) => {
    onClose();
    onPick(board);
  };
  return (
    <Sheet visible title={title} onClose={onClose}>
      <QueryView
        query={boards}
        compact
        isEmpty={({ items }) => !items.some(offers)}
        empty={{ icon: 'albums-outline', title: t`There is no board to choose` }}
      >
        {({ items }) => (
          <Panel rows>
            {items.filter(offers).map((board) => (
              <CardRow
                key={board.id}
                plain
                leading={<IconSquare icon="albums-outline" size={32} />}
                title={board.title}
                meta={pathTo(items, board).join(' › ')}
                onPress={() => pick(board)}
              />
            ))}
          </Panel>
        )}
      </QueryView>
    </Sheet>
  );
}
