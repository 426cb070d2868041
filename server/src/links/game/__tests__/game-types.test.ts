import { games } from 'gamedig';
import { describe, expect, it } from 'vitest';

import { resolveGameType } from '../game-types';

describe('a game type', () => {
  it.each([
    ['samp', 'gtasam'],
    [' MTA ', 'gtasamta'],
    ['FiveM', 'gta5f'],
    ['minecraft', 'minecraft'],
  ])('typed as "%s" means %s', (typed, id) => {
    expect(resolveGameType(typed, games)).toBe(id);
  });

  it.each(['gta5r', 'ragemp', 'gta5am', 'altv', 'beammp'])(
    "is refused for %s, which would ask a third party's list",
    (typed) => expect(() => resolveGameType(typed, games)).toThrow('PUT /ingest/status'),
  );

  it.each(['sampp', 'constructor', 'protocol-ragemp'])('is refused for the unknown %s', (typed) => {
    expect(() => resolveGameType(typed, games)).toThrow('is not a game type');
  });
});
