import fc from 'fast-check';
import { expect, test } from 'vitest';

import { followWebsite } from '../../server/src/testing/linked-community';
import { addForum, addFounder, addMember, bridge, grant } from './support/board';
import { inApp, onWebsite } from './support/comparing';
import { linkedCommunity } from './support/linked';
import { randomActions } from './support/random-actions';
import { visitAdminPanel, visitAs } from './support/visitor';

const SEED = Number(process.env.RPG_TEST_SEED ?? 1);
const ROUNDS = 6;
const TIMES_IN_A_ROUND = { start: 3, reply: 6, 'send a message': 2 };

class NothingToPick extends Error {}

test(`after random actions on both sides, the mirror equals the website (seed ${SEED})`, async () => {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed: SEED, numRuns: 10_000 });
  function pick(items) {
    if (items.length === 0) throw new NothingToPick();
    return items[numbers.pop()! % items.length];
  }

  const boardIds = [await addForum(), await addForum(), await addForum()];
  const members = [await addMember('ann'), await addMember('bob'), await addMember('queued')];
  for (const boardId of boardIds) await grant(members[2], boardId, { f_noapprove: 0 });
  const staff = await addFounder();
  const people = [...members, staff];
  await Promise.all(
    people.map(async (person) => {
      person.web = await (person === staff ? visitAdminPanel : visitAs)(person);
    }),
  );
  const { community, interceptions, signIn } = await linkedCommunity();
  // From here on, only the change entries can keep the mirror right.
  interceptions.set('checksums', async () => {});
  for (const person of people) person.app = await signIn(person);

  const { lastIds } = await bridge('site');
  async function readRecords() {
    const since = (kind) => bridge(kind, { from: lastIds[kind] + 1, to: 2 ** 31 });
    const [{ posts, threads }, { messages }, { classes }] = await Promise.all([
      since('posts'),
      since('messages'),
      bridge('rights'),
    ]);
    return { posts, threads, messages, classes };
  }

  const actions = randomActions({ community, members, staff, boardIds, pick });
  const effective = new Set();
  const done = [];
  let records = await readRecords();
  for (let round = 0; round < ROUNDS; round++) {
    const due = actions.flatMap((action) =>
      Array(TIMES_IN_A_ROUND[action.name.split(': ')[1]] ?? 1).fill(action),
    );
    while (due.length > 0) {
      const [{ name, act }] = due.splice(numbers.pop()! % due.length, 1);
      try {
        await act(records);
      } catch (error) {
        if (!(error instanceof NothingToPick)) throw error;
      }
      const before = JSON.stringify(records);
      records = await readRecords();
      if (JSON.stringify(records) === before) continue;
      effective.add(name);
      done.push(name);
    }

    await followWebsite(community);
    for (const person of people)
      expect(
        await inApp(person.app, boardIds),
        `${person.username} after ${done.slice(-45)}`,
      ).toEqual(await onWebsite(person, boardIds));
  }
  console.info(`${done.length} actions changed the website.`);
  expect(actions.map(({ name }) => name).filter((name) => !effective.has(name))).toEqual([]);
});
