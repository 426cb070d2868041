import type { Flag } from '../flag';

/** The account's own source (website, ingest or command), or the game. */
export type GroupSource = 'account' | 'game';

export interface GroupsTables {
  /** All that a source reports, whether or not community.yaml lists the group. */
  memberGroups: { userId: string; groupId: string; source: GroupSource };
  /** How a source shows its own groups. */
  groupDetails: {
    id: string;
    source: GroupSource;
    title: string;
    colour: string | null;
    hidden: Flag;
  };
}
