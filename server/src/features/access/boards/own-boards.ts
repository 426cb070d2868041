import { type Board, BOARD_TOOLS, type BoardTool } from '@rpg/contract/forum-shapes';
import { can, isStaff } from '@rpg/contract/groups';
import { LRUCache } from 'lru-cache';

import type { Services } from '../../../core/services';
import { everyonesAccessChanged } from '../actions';
import { restrictionsOf } from '../restrictions';
import type { Rights } from '../rights';
import type { BoardSource, ReadableBoards } from './board-access';
import {
  CATEGORIES_FILE,
  type Category,
  parseCategories,
  namesUnknownGroup,
  strictCategoriesParser,
} from './categories-file';

/** What the top of the forum passes down. A board is never more open than its parent. */
const TOP = { id: null, post: true, reply: true, isModerator: false, ownThreads: false };
type Inherited = Omit<typeof TOP, 'id'> & { id: string | null };

/** Someone who may not write on a board may not rewrite what they have on it either. */
const toolsOf = (writes: boolean, moderates: boolean): BoardTool[] =>
  BOARD_TOOLS.filter((tool) =>
    tool === 'edit' || tool === 'delete' ? writes : tool === 'report' || moderates,
  );

function boardsFor(
  rights: Rights,
  writes: boolean,
  categories: Category[],
  maxPostLength: number,
): ReadableBoards {
  const boards = new Map<string, Board>();
  const isIn = (audience: string[]) =>
    rights.fullAdmin ||
    audience.some(
      (id) =>
        id === 'everyone' || (id === 'staff' && isStaff(rights)) || rights.groups.includes(id),
    );

  function add(category: Category, parent: Inherited): void {
    const { id, title, description = null, template = null } = category;
    if (!isIn(category.read) && !isIn(category.moderators)) return;
    const own: Inherited = {
      id,
      post: parent.post && isIn(category.post),
      reply: parent.reply && isIn(category.reply),
      isModerator: parent.isModerator || isIn(category.moderators),
      ownThreads: parent.ownThreads || category.ownThreads,
    };
    // The permission opens nothing, so it does not count where threads are private.
    const canModerate = own.isModerator || (can(rights, 'moderate') && !own.ownThreads);
    boards.set(id, {
      id,
      parentId: parent.id,
      title,
      description,
      template,
      maxPostLength,
      ownThreads: own.ownThreads,
      canPost: own.post,
      canReply: own.reply,
      canModerate,
      allows: toolsOf(own.post || own.reply, canModerate),
      onWebsite: false,
    });
    for (const child of categories) if (child.parent === id) add(child, own);
  }

  for (const category of categories)
    if (!category.parent) add(category, { ...TOP, post: writes, reply: writes });
  return boards;
}

/** The boards of categories.yaml. Members with the same rights share one answer. */
export function ownBoards({ files, settings, hub }: Services): BoardSource {
  const categories = files.watch(CATEGORIES_FILE, parseCategories);
  const answers = new LRUCache<string, ReadableBoards>({ max: 1000 });

  function reload(): void {
    answers.clear();
    const { groups } = settings.current;
    // The file is parsed again only to find the line.
    if (namesUnknownGroup(categories.current, groups))
      files.warnOf(CATEGORIES_FILE, strictCategoriesParser(groups));
    else files.clearWarning(CATEGORIES_FILE);
  }
  reload();
  settings.onChange(reload);
  categories.onChange(() => {
    reload();
    hub.raise(everyonesAccessChanged, null);
  });

  return (member) => {
    const { rights } = member;
    const writes = !restrictionsOf(member).includes('postInApp');
    const key = JSON.stringify([rights, writes]);
    const boards =
      answers.get(key) ??
      boardsFor(rights, writes, categories.current, settings.current.forum.maxPostLength);
    answers.set(key, boards);
    return boards;
  };
}
