/** Both databases store a boolean as 0 or 1, since SQLite binds no booleans. */
export type Flag = 0 | 1;

export const toFlag = (value: boolean): Flag => (value ? 1 : 0);
