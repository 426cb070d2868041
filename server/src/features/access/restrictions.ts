import { type Restriction, RESTRICTION_NOTES } from '@rpg/contract/restrictions';

import type { UserRow } from '../../core/db/tables/accounts';
import { Refusal } from '../../core/refusal';

/** What the member's website keeps them from doing. */
export const restrictionsOf = ({ restrictions }: Pick<UserRow, 'restrictions'>): Restriction[] =>
  restrictions ? (restrictions.split(',') as Restriction[]) : [];

export const restrictedRefusal = (restriction: Restriction): Refusal =>
  new Refusal('forbidden', RESTRICTION_NOTES[restriction]());
