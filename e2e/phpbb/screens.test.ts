import { expect, onTestFinished, test } from 'vitest';

import { threadTitled } from '../../server/src/features/bridge/__tests__/linked-scene';
import { webCommunity } from '../support/community';
import { field, post } from '../support/forum';
import { button, memberPhone, screenshot, shown } from '../support/phone';
import { addForum, addMember, bridge, configure, grant, post as write, sql } from './support/board';
import { linkedCommunity } from './support/linked';

const OPENING = '[color=#0000FF]Fresh fish[/color] :) [email]sales@example.com[/email]';

async function choose(page, menu: string, item: string) {
  await button(page, menu).click();
  await button(page, item).click();
}

async function market() {
  await configure({ flood_interval: 0 });
  const boardId = await addForum();
  const people = {
    ann: await addMember('Ann'),
    dee: await addMember('Dee', { isNew: true }),
    warden: await addMember('Warden'),
  };
  await grant(people.warden, boardId, { m_approve: 1, m_lock: 1 });
  const { postId } = await write(people.ann, { boardId, title: 'Harbour market' }, OPENING);
  const { community, interceptions, signIn } = await linkedCommunity(webCommunity);
  const thread = await threadTitled(await signIn(people.ann), boardId, 'Harbour market');
  return {
    ...people,
    postId,
    interceptions,
    phoneOf: ({ username, password }) =>
      memberPhone(community, username, { password, path: `/thread/${thread.id}` }),
    texts: async () =>
      (
        await sql(`select post_text from phpbb_posts where forum_id = ${boardId} order by post_id`)
      ).map((row) => row.post_text),
  };
}

test('a member edits from the source, is told of a flood, and mends a reply whose answer was lost', async () => {
  const { ann, postId, interceptions, phoneOf, texts } = await market();
  const page = await phoneOf(ann);
  await choose(page, 'Options for post 1', 'Edit');
  expect(await field(page, 'Your post').inputValue()).toBe(OPENING);
  // phpBB would show a spoiler's tags and text as typed.
  expect([await button(page, 'Quote').count(), await button(page, 'Spoiler').count()]).toEqual([
    1, 0,
  ]);
  await screenshot(page, 'website-edit');
  await field(page, 'Your post').fill(`${OPENING} today`);
  await button(page, 'Save').click();
  await post(page, 1).getByText('today').waitFor();
  expect((await bridge('postSource', { ...ann, postId })).body).toBe(`${OPENING} today`);

  await configure({ flood_interval: 600 });
  onTestFinished(() => configure({ flood_interval: 0 }));
  await field(page, 'Quick reply').fill('[b]Sold[/b]');
  await button(page, 'Send').click();
  await shown(page, /The website asks you to wait \d+ seconds/).waitFor();
  expect(await field(page, 'Quick reply').inputValue()).toBe('[b]Sold[/b]');
  await screenshot(page, 'website-flood');

  await configure({ flood_interval: 0 });
  interceptions.set('createPost', async (pass) => void (await pass()));
  await button(page, 'Send').click();
  await shown(page, /The website is not answering/).waitFor();
  await screenshot(page, 'website-away');
  await field(page, 'Quick reply').fill('[b]Sold[/b] out');
  await button(page, 'Send').click();
  await post(page, 2).getByText('out').waitFor();
  expect((await texts()).slice(1)).toEqual(['<r><B><s>[b]</s>Sold<e>[/b]</e></B> out</r>']);
});

test('a new member’s quote awaits approval, and a moderator has only the tools that the website gives', async () => {
  const { dee, warden, postId, phoneOf, texts } = await market();
  const page = await phoneOf(dee);
  await choose(page, 'Options for post 1', 'Quote and reply');
  await field(page, 'Your post').fill(`${await field(page, 'Your post').inputValue()}How much?`);
  await button(page, /^Post/).click();
  await post(page, 2).getByText('This post awaits approval').waitFor();
  await screenshot(page, 'website-pending');
  expect((await texts())[1]).toContain(`post_id="${postId}"`);

  const staff = await phoneOf(warden);
  await button(staff, 'Approve').click();
  await post(page, 2).getByText('This post awaits approval').waitFor({ state: 'hidden' });
  await button(staff, 'Thread options').click();
  await button(staff, 'Lock').waitFor();
  for (const tool of ['Pin', 'Move', 'Hide thread', 'Change the title'])
    expect(await button(staff, tool).count()).toBe(0);
  await screenshot(staff, 'website-tools');
  await button(staff, 'Lock').click();
  await shown(page, 'This thread is locked.').waitFor();
});
