import { type Board, BOARD_TOOLS } from '@rpg/contract/forum-shapes';

import type { BridgeBoard } from '../../../links/bridge/records';
import type { ReadableBoards } from '../../access/boards/board-access';
import { categoryIdOf, headingIdOf } from './ids';
import type { ClassRights } from './stored';

type Granted = ClassRights['boards'];

/** The website's boards that these rights open, with the headings above them. */
export function boardsFor(
  all: BridgeBoard[],
  granted: Granted,
  { maxPostLength, tags, asOf }: Pick<Board, 'maxPostLength' | 'tags' | 'asOf'>,
): ReadableBoards {
  const below = new Map<string | null, BridgeBoard[]>();
  for (const board of all) below.set(board.parentId, [...(below.get(board.parentId) ?? []), board]);

  function opened(board: BridgeBoard, parentId: string | null): Board[] {
    const listed = Object.hasOwn(granted, board.id) ? granted[board.id]! : [];
    if (!listed.includes('list')) return [];
    const heading = board.kind !== 'board' || !listed.includes('read');
    const id = heading ? headingIdOf(board.id) : categoryIdOf(board.id);
    const children = (below.get(board.id) ?? []).flatMap((child) => opened(child, id));
    if (heading && children.length === 0) return [];
    const rights = heading ? [] : listed;
    const own: Board = {
      id,
      parentId,
      title: board.title,
      description: board.description || null,
      template: null,
      maxPostLength,
      ownThreads: false,
      canPost: rights.includes('post'),
      canReply: rights.includes('reply'),
      canModerate: rights.includes('approve'),
      allows: BOARD_TOOLS.filter((tool) => rights.includes(tool)),
      onWebsite: true,
      heading,
      tags,
      showsAttachments: rights.includes('attachments'),
      asOf,
    };
    return [own, ...children];
  }

  const boards = (below.get(null) ?? []).flatMap((board) => opened(board, null));
  return new Map(boards.map((board) => [board.id, board]));
}

/** What is left of a member's rights once they may be out of date: to see what everyone sees. */
export const withoutPrivileges = (granted: Granted, everyone: Granted[]): Granted =>
  Object.fromEntries(
    Object.entries(granted).map(([id, rights]) => [
      id,
      rights.filter((right) => everyone.every((other) => other[id]?.includes(right))),
    ]),
  );
