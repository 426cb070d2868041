import { DAY, toIso } from '../../../core/clock';
import { testCommunity } from '../../../testing/test-community';

export const record = (fields = {}) => ({
  id: 'c1',
  userId: 'id-ann',
  name: 'Ada Vale',
  money: 100,
  level: 1,
  playMinutes: 10,
  ...fields,
});

/** A community with a stopped clock, a player, an admin and a game that reports to it. */
export async function communityWithGame() {
  const community = await testCommunity();
  community.clock.freeze(Math.floor(Date.now() / DAY) * DAY);
  const ago = (age: number) => toIso(community.clock.now() - age);
  const send = async (age: number, characters: unknown[], removed?: unknown[]) =>
    (await community.ingest.put('/characters', { asOf: ago(age), characters, removed })).body;
  return {
    community,
    ann: await community.member('ann'),
    root: await community.admin('root'),
    ago,
    send,
    report: (age: number, fields = {}) => send(age, [record(fields)]),
  };
}

export const moneyIn = ({ body }) => body.items.map(({ money }) => money);
