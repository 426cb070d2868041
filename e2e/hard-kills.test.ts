import { test } from 'vitest';

import { fullCommunity } from '../server/src/testing/test-community';
import { startInstance } from './support/instance';
import { workloadOn } from './support/workload';

const KILLS = 20;

test(
  '20 hard kills under writes of every kind lose none that was acknowledged, and double none',
  { timeout: 600_000 },
  async () => {
    const full = await fullCommunity();
    const { community } = full;
    const { writers, written, expectEachStoredOnce } = workloadOn(full);
    await community.pause();

    for (let round = 0; round < KILLS; round++) {
      const instance = await startInstance(community, community.port);
      const killAt = written.length + 10 + round;
      async function keepWriting(write) {
        // Off the beat of the commits, so that kills land in every phase of one.
        while (await write()) if (written.length >= killAt) setTimeout(instance.kill, round);
      }
      await Promise.all(writers.map(keepWriting));
      await instance.kill();
    }

    await community.restart();
    await expectEachStoredOnce();
  },
);
