import { LONGEST_POST } from '@rpg/contract/forum';
import { TEXT_LIMITS } from '@rpg/contract/text';
import { z } from 'zod';

const { max: USUAL } = TEXT_LIMITS.post;
const RANGE = `Write a number from ${USUAL} to ${LONGEST_POST}.`;

export const forumSettings = z
  .strictObject({
    maxPostLength: z.int().min(USUAL, RANGE).max(LONGEST_POST, RANGE).default(USUAL),
  })
  .prefault({});
