import { expect, it } from 'vitest';

import { webCommunity } from './support/community';
import { field, isOnScreen, post } from './support/forum';
import { button, memberPhone, openSection, shown } from './support/phone';

/** Ada starts a thread, and Bob writes posts 2 to `postCount`. */
async function forum(postCount = 2) {
  const community = await webCommunity();
  const [ada, bob] = [await community.member('Ada'), await community.member('Bob')];
  const [category] = (await ada.get('/forum/categories')).body.items;
  const { body: thread } = await ada.post(`/forum/categories/${category.id}/threads`, {
    title: 'Harbour market',
    body: 'Stalls open at eight.',
    clientKey: 'first',
  });
  const posts = `/forum/threads/${thread.id}/posts`;
  const ids = { 1: (await ada.get(posts)).body.items[0].id };
  for (let number = 2; number <= postCount; number++) {
    const reply = { body: `Reply ${number}`, clientKey: `reply-${number}` };
    ids[number] = (await bob.post(posts, reply)).body.id;
  }
  return { community, ada, bob, category, posts, ids, path: `/thread/${thread.id}` };
}

it('acceptance check 3: a member taps their own post, edits it, and sees the new text marked as edited', async () => {
  const { community, path } = await forum();
  const page = await memberPhone(community, 'Ada', { path });
  expect(await post(page, 1).innerText()).not.toContain('edited');

  await shown(page, 'Stalls open at eight.').tap();
  await button(page, 'Edit').click();
  expect(await field(page, 'Your post').inputValue()).toBe('Stalls open at eight.');
  await field(page, 'Your post').fill('Stalls open at nine.');
  await button(page, 'Save').click();

  await expect.poll(() => post(page, 1).innerText()).toMatch(/edited[^]*Stalls open at nine\./);
  // The address follows the screen a moment later.
  await page.waitForURL(`**${path}?post=*`);
  await page.reload();
  await expect.poll(() => post(page, 1).innerText()).toMatch(/edited[^]*Stalls open at nine\./);
});

it("acceptance check 4: tapping someone else's post offers no Edit, to a player or an admin", async () => {
  const { community, path } = await forum();
  await community.account('Root', { role: 'admin' });
  for (const name of ['Bob', 'Root']) {
    const page = await memberPhone(community, name, { path });
    await shown(page, 'Stalls open at eight.').tap();
    await button(page, 'Report').waitFor();
    expect(await button(page, 'Edit').count()).toBe(0);
  }
});

it('opens links to posts 20, 21 and 40 on pages 1, 2 and 2, scrolled to the post', async () => {
  const { community, path, ids } = await forum(45);
  const page = await memberPhone(community, 'Ada');
  for (const [number, pageNumber] of [
    [20, 1],
    [21, 2],
    [40, 2],
    [31, 2],
  ]) {
    await page.goto(`${path}?post=${ids[number]}`);
    await button(page, `Page ${pageNumber} of 3`).waitFor();
    await expect.poll(() => isOnScreen(page, number)).toBe(true);
  }
});

it('turns pages of 20 posts, each from its top', async () => {
  const { community, path } = await forum(45);
  const page = await memberPhone(community, 'Ada', { path });
  await post(page, 20).scrollIntoViewIfNeeded();
  expect(await page.getByRole('group', { name: /^Post \d+$/ }).count()).toBe(20);

  await button(page, 'Next page').click();
  await expect.poll(() => isOnScreen(page, 21)).toBe(true);
  await button(page, 'Page 2 of 3').click();
  await button(page, '3').click();
  await expect.poll(() => isOnScreen(page, 41)).toBe(true);
  expect(await button(page, 'Next page').isDisabled()).toBe(true);
});

it('lists 5 posts on Home and 30 under Recent posts, and opens the thread at the one tapped', async () => {
  const { community } = await forum(35);
  const page = await memberPhone(community, 'Ada');
  const rows = page.getByRole('button', { name: /^Harbour market/ });
  await expect.poll(() => rows.count()).toBe(5);

  await openSection(page, 'Recent posts');
  await expect.poll(() => rows.count()).toBe(30);
  await page.getByRole('button', { name: /Reply 15 / }).click();
  await expect.poll(() => isOnScreen(page, 15)).toBe(true);
});

it("keeps Home's other parts when the latest posts fail, and retries them", async () => {
  const { community } = await forum();
  const page = await memberPhone(community, 'Ada', {
    prepare: (fresh) =>
      fresh.route('**/api/forum/recent', (route) => route.fulfill({ status: 502 })),
  });
  await shown(page, 'Could not load this').waitFor();
  expect(await shown(page, 'No posts yet').count()).toBe(0);
  expect(await button(page, 'Retry').count()).toBe(1);

  await page.unrouteAll();
  await button(page, 'Retry').click();
  await shown(page, 'Reply 2').waitFor();
});

it('starts a thread, after pointing out a short title, and shows markup as typed', async () => {
  const { community, category } = await forum();
  const markup = '<img src=x onerror=alert(1)> javascript:alert(1)';
  const page = await memberPhone(community, 'Bob');
  await openSection(page, 'Forum');
  await shown(page, category.title).click();
  await button(page, 'New thread').click();
  await field(page, 'Title').fill('Hi');
  await field(page, 'Your post').fill(`${markup} https://example.org/map`);
  await button(page, 'Post thread').click();
  await shown(page, 'Use at least 3 characters.').waitFor();

  await field(page, 'Title').fill('Taxi drivers wanted');
  await button(page, 'Post thread').click();
  expect(await post(page, 1).innerText()).toContain(markup);
  expect(await post(page, 1).getByRole('link').allInnerTexts()).toEqual([
    'https://example.org/map',
  ]);

  await button(page, 'Back').click();
  const threads = page.getByRole('button', { name: /by (Ada|Bob)/ });
  await expect
    .poll(() => threads.allInnerTexts())
    .toEqual([
      expect.stringContaining('Taxi drivers wanted'),
      expect.stringContaining('Harbour market'),
    ]);
});

it('keeps a reply whose answer was lost across a relaunch, posts it once, and shows it on its new page', async () => {
  const { community, ada, path, posts } = await forum(20);
  const page = await memberPhone(community, 'Ada', { path });
  await button(page, 'Reply').click();
  await field(page, 'Your post').fill('See you there.');
  await page.route(`**/api${posts}`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Post reply').click();
  await button(page, 'Retry').waitFor();
  await page.unrouteAll();

  await page.goto(path);
  await button(page, 'Reply').click();
  expect(await field(page, 'Your post').inputValue()).toBe('See you there.');
  await button(page, 'Post reply').click();
  await expect.poll(() => isOnScreen(page, 21)).toBe(true);
  expect((await ada.get(posts)).body.thread.postCount).toBe(21);

  await button(page, 'Reply').click();
  expect(await field(page, 'Your post').inputValue()).toBe('');
});

it('scrolls to a reply on the page that was already open, and leaves the editor out of the way back', async () => {
  const { community, category } = await forum(12);
  const page = await memberPhone(community, 'Ada', { path: `/category/${category.id}` });
  await shown(page, 'Harbour market').click();
  await button(page, 'Reply').click();
  await field(page, 'Your post').fill('Count me in.');
  await button(page, 'Post reply').click();
  await expect.poll(() => isOnScreen(page, 13)).toBe(true);

  await button(page, 'Back').click();
  await shown(page, /^12 replies · Ada/).waitFor();
});

it('points bug reports to Contact, and keeps the draft meanwhile', async () => {
  const { community, path } = await forum();
  const page = await memberPhone(community, 'Ada', { path });
  await button(page, 'Reply').click();
  await field(page, 'Your post').fill('Half a thought');
  await button(page, 'Open Contact').click();
  await page.waitForURL('**/contact');

  await page.goto(path);
  await button(page, 'Reply').click();
  expect(await field(page, 'Your post').inputValue()).toBe('Half a thought');
});

it('reads a visited thread offline, and says so for a page that was never loaded', async () => {
  const { community, path } = await forum(25);
  const page = await memberPhone(community, 'Ada', { path });
  await post(page, 1).waitFor();
  await page.context().setOffline(true);

  await button(page, 'Next page').click();
  await shown(page, 'You are offline').waitFor();
  await button(page, 'Previous page').click();
  await shown(page, 'Stalls open at eight.').waitFor();
});
