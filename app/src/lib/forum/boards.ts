import type { Board } from '@rpg/contract/forum-shapes';

/** Null gives the top boards, among them any whose parent the member is not shown. */
export const boardsUnder = <B extends Board>(boards: B[], parentId: string | null): B[] =>
  boards.filter((board) =>
    parentId === null
      ? !boards.some(({ id }) => id === board.parentId)
      : board.parentId === parentId,
  );

/** The titles of the boards above, from the top. */
export function pathTo(boards: Board[], { parentId }: Board): string[] {
  const parent = boards.find(({ id }) => id === parentId);
  return parent ? [...pathTo(boards, parent), parent.title] : [];
}
