import type { Generated } from 'kysely';

/** What a name is to its member, in the order in which search ranks it. */
export const STANDING = { username: 0, character: 1, formerUsername: 2, formerCharacter: 3 };

export interface SearchTables {
  /** Every name that a member has gone by. Triggers keep it, so no writer can forget to. */
  searchNames: {
    id: Generated<number>;
    userId: string;
    /** Empty for a username. */
    characterId: string;
    standing: number;
    name: string;
    key: string;
  };
}

/** The lengths of the runs of characters under which each name is indexed. */
export const PIECE_SIZES = [1, 2, 3];
