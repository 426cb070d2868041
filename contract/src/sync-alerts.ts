import { phrase } from './phrase';

export const accountsHalted = phrase('sync.accountsHalted', 'The sync of accounts has halted');
export const charactersHalted = phrase(
  'sync.charactersHalted',
  'The sync of characters has halted',
);
export const manyDisappeared = phrase<{ missing: number; total: number }>(
  'sync.manyDisappeared',
  '{missing, number} of {total, number} disappeared at once. Nothing was removed.',
);
export const manyReusedIds = phrase<{ count: number }>(
  'sync.manyReusedIds',
  '{count, plural, one {# account seems} other {# accounts seem}} to belong to someone else now, and cannot sign in. Nothing was removed.',
);
export const bridgeHalted = phrase(
  'sync.bridgeHalted',
  "The sync of the website's forum has halted",
);
