// The ids of categories.yaml hold no dot.
const BOARD_PREFIX = 'website.';

/** Our id for one of the website's boards. */
export const categoryIdOf = (boardId: string): string => BOARD_PREFIX + boardId;

/** Its id for a member who only sees it as a heading. No thread is on that, so none can show. */
export const headingIdOf = (boardId: string): string => `heading.${boardId}`;

/** The website's id for one of our boards, or null if it is not the website's. */
export const websiteBoardId = (categoryId: string): string | null =>
  categoryId.startsWith(BOARD_PREFIX) ? categoryId.slice(BOARD_PREFIX.length) : null;
