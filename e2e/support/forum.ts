import type { Page } from 'playwright-core';

import { BOARDS, GROUPS, reply, start } from '../../server/src/features/forum/__tests__/scene';
import { webCommunity } from './community';

export const post = (page: Page, number: number) =>
  page.getByRole('group', { name: `Post ${number}`, exact: true });

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export const topOf = async (page: Page, number: number) =>
  Math.round((await post(page, number).boundingBox())!.y);

/** Whether a tap on the middle of the post would reach it, with no scrolling. */
export const isOnScreen = (page: Page, number: number) =>
  post(page, number).evaluate((card) => {
    const { x, y, width, height } = card.getBoundingClientRect();
    return card.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });

/** Bob starts a thread on an open board and writes all its posts. Ann has read none of them. */
export async function boardsWithThread(bodies: string[], settings = {}) {
  const community = await webCommunity({
    settings: { groups: GROUPS, ...settings },
    files: { 'categories.yaml': BOARDS },
  });
  const ann = await community.member('Ann');
  const bob = await community.member('Bob', { groups: ['police'] });
  const ada = await community.admin('Ada');
  const thread = await start(bob, 'general', 'Harbour market', bodies[0]);
  const ids = [null, thread.firstPostId];
  for (const body of bodies.slice(1)) ids.push((await reply(bob, thread, body)).id);
  return { community, ann, bob, ada, thread, ids, path: `/thread/${thread.id}` };
}

export const numbered = (count: number) =>
  Array.from({ length: count }, (_, index) => `Line ${index + 1}`);
