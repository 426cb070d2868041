import { expect } from 'vitest';

import { examplePath } from './client';
import type { TestCommunity, TestMember } from './community';

/** Stands in every text that a test keeps from someone. */
export const MARKER = 'xyzzy';

/** Tries every GET route with each id and query, and answers the paths whose answer holds the marker. */
export async function findLeaks(
  community: TestCommunity,
  member: TestMember,
  ids: string[],
  queries: string[],
): Promise<string[]> {
  const paths = community.api.calls
    .filter((call) => 'method' in call && call.method === 'GET' && call.access !== 'ingest')
    .flatMap((call) =>
      ids.flatMap((id) =>
        ('query' in call ? queries : ['']).map((query) => `${examplePath(call, id)}?${query}`),
      ),
    );
  const leaks = [];
  for (const path of new Set(paths)) {
    const answer = await community.api.fastify.inject({
      url: `/api${path}`,
      headers: member.headers,
    });
    expect(answer.statusCode, path).not.toBe(500);
    if (answer.body.includes(MARKER)) leaks.push(path);
  }
  return leaks;
}
