import { describe, expect, it } from 'vitest';

import { DAY, MINUTE } from '../../../core/clock';
import { testCommunity } from '../../../testing/test-community';

async function crowd(size) {
  const community = await testCommunity();
  community.clock.freeze();
  const seller = await community.staff('sal', ['ads']);
  const members = [];
  for (let n = 0; n < size; n++) members.push(await community.member(`member${n}`));
  let seq = 0;
  return {
    community,
    members,
    seller,
    lockState: async () => (await seller.get('/admin/slot-figures')).body.lockState,
    /** Answers the last member's result. */
    async report(from, to, adblockFlag) {
      let result;
      for (const member of members.slice(from, to)) {
        community.clock.advance(1);
        result = (await member.post('/me/slot-result', { adblockFlag, seq: ++seq })).body;
      }
      return result;
    },
  };
}

describe('many members who turn "blocked" at once', () => {
  it('suspend the lock, lose their flags, and the staff with `ads` are told once', async () => {
    const { community, members, seller, report, lockState } = await crowd(21);
    const moe = await community.staff('moe', ['moderate']);
    expect(await report(0, 19, true)).toMatchObject({ adLocked: true, believed: true });
    const socket = await members[0].connect();

    const spared = { adblockFlag: false, adLocked: false, believed: false };
    expect(await report(19, 20, true)).toMatchObject(spared);
    expect(await report(20, 21, true)).toMatchObject(spared);
    expect(await lockState()).toBe('mass_block');
    await expect
      .poll(() => socket.heard('me.changed').at(-1), { timeout: 10_000 })
      .toMatchObject({ adblockFlag: false, adLocked: false });
    expect((await seller.get('/notifications')).body.items).toMatchObject([
      { body: expect.stringContaining('20 of 20 members') },
    ]);
    expect((await moe.get('/notifications')).body.items).toEqual([]);
  });

  it('keep it suspended over a quiet night and a restart, until ads load again', async () => {
    const { community, members, report, lockState } = await crowd(20);
    await report(0, 20, true);
    community.clock.advance(DAY / 2);
    await community.restart();
    await expect.poll(lockState).toBe('mass_block');
    await report(0, 9, false);
    expect(await lockState()).toBe('mass_block');
    await report(9, 10, false);
    expect(await lockState()).toBe('enforced');
    expect((await members[15].get('/me')).body.adLocked).toBe(false);
    expect(await report(15, 16, true)).toMatchObject({ adLocked: true });
  });

  it('change nothing while they are only half of those checked', async () => {
    const { report, lockState } = await crowd(41);
    await report(21, 41, false);
    await report(0, 20, true);
    expect(await lockState()).toBe('enforced');
    await report(20, 21, true);
    expect(await lockState()).toBe('mass_block');
  });

  it('do not include those who were flagged earlier, or one member many times', async () => {
    const { community, report, lockState } = await crowd(20);
    await report(0, 15, true);
    community.clock.advance(11 * MINUTE);
    await report(0, 20, true);
    for (let flips = 0; flips < 40; flips++) await report(19, 20, flips % 2 === 1);
    expect(await lockState()).toBe('enforced');
  });
});
