import { expect, it } from 'vitest';

import { itemsOf, pageOf, reply } from '../server/src/features/forum/__tests__/scene';
import { boardsWithThread, field, isOnScreen, numbered, post } from './support/forum';
import { button, memberPhone, screenshot, shown } from './support/phone';

async function choose(page, menu, action) {
  await button(page, menu).click();
  await page.getByRole('dialog').getByRole('button', { name: action, exact: true }).click();
}

const loseNextAnswer = (page, url) =>
  page.route(url, async (route) => {
    if (route.request().method() === 'GET') return route.fallback();
    await route.fetch();
    await route.abort();
    await page.unroute(url);
  });

it('quotes two posts, formats a word, previews, and leads back from a quote', async () => {
  const { community, path } = await boardsWithThread(numbered(12));
  const page = await memberPhone(community, 'Ann', { path });
  await choose(page, 'Options for post 1', 'Quote and read on');
  await choose(page, 'Options for post 2', 'Quote and read on');
  await button(page, 'Reply with 2 quotes').click();
  await field(page, 'Your post').waitFor();
  await page.keyboard.type('Both are true');
  for (let letter = 0; letter < 4; letter++) await page.keyboard.press('Shift+ArrowLeft');
  await button(page, 'Bold').click();
  await page.keyboard.type('right');
  expect(await field(page, 'Your post').inputValue()).toMatch(/\nBoth are \[b]right\[\/b]$/);
  await page.getByRole('tab', { name: 'Preview' }).click();
  const weight = await shown(page, 'right').evaluate((word) => getComputedStyle(word).fontWeight);
  expect(weight).toBe('700');

  await button(page, 'Post reply').click();
  await expect.poll(() => isOnScreen(page, 13)).toBe(true);
  await post(page, 13).getByRole('link', { name: 'Bob wrote:' }).last().click();
  await expect.poll(() => isOnScreen(page, 2)).toBe(true);
});

it('makes one post of a quick reply whose answer was lost and which was then edited', async () => {
  const { community, ann, thread, path } = await boardsWithThread(['First']);
  const page = await memberPhone(community, 'Ann', { path });
  await loseNextAnswer(page, '**/api/forum/threads/*/posts');
  await field(page, 'Quick reply').fill('At eight');
  await button(page, 'Send').click();
  await button(page, 'Retry').waitFor();
  await field(page, 'Quick reply').fill('At nine');
  await button(page, 'Send').click();
  await expect.poll(() => post(page, 2).innerText()).toContain('At nine');
  expect((await pageOf(ann, thread)).items.map(({ body }) => body)).toEqual(['First', 'At nine']);
  expect(await field(page, 'Quick reply').inputValue()).toBe('');
  expect(await button(page, 'New posts').count()).toBe(0);
});

it("fills a new thread with the board's template, and starts it once after a lost answer", async () => {
  const { community, ann } = await boardsWithThread(['First']);
  const page = await memberPhone(community, 'Ann', { path: '/compose/thread/complaints' });
  expect(await field(page, 'Your post').inputValue()).toBe('Who:\nWhen:');
  await loseNextAnswer(page, '**/api/forum/categories/*/threads');
  await field(page, 'Title').fill('Rammed');
  await button(page, 'Post thread').click();
  await button(page, 'Retry').waitFor();
  await field(page, 'Title').fill('Rammed twice');
  await field(page, 'Your post').fill('Who: Rex');
  await button(page, 'Post thread').click();
  await expect.poll(() => post(page, 1).innerText()).toContain('Who: Rex');
  const threads = await itemsOf(ann, '/forum/categories/complaints/threads');
  expect(threads.map(({ title }) => title)).toEqual(['Rammed twice']);

  await choose(page, 'Thread options', 'Change the title');
  await field(page, 'Title').fill('Settled');
  await button(page, 'Save').click();
  await page.getByRole('heading', { name: 'Settled' }).waitFor();
  await choose(page, 'Options for post 1', 'Delete');
  await page
    .getByRole('dialog', { name: 'Delete this thread?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await shown(page, 'No threads yet').waitFor();
});

it('tells the author when a post was edited elsewhere, and lets them choose', async () => {
  const { community, bob, ids, path } = await boardsWithThread(['First']);
  const editElsewhere = (body) => bob.patch(`/forum/posts/${ids[1]}`, { body });
  const page = await memberPhone(community, 'Bob', { path });
  await choose(page, 'Options for post 1', 'Edit');
  await field(page, 'Your post').fill('From the phone');
  await page.goto(path);
  await editElsewhere('From the laptop');
  await choose(page, 'Options for post 1', 'Edit');
  await button(page, 'Use the newer text').waitFor();
  expect(await button(page, 'Save').isDisabled()).toBe(true);
  await screenshot(page, 'forum-edit-conflict');
  await button(page, 'Use the newer text').click();
  expect(await field(page, 'Your post').inputValue()).toBe('From the laptop');

  await field(page, 'Your post').fill('Mine after all');
  await editElsewhere('From the tablet');
  await button(page, 'Keep my text').click();
  await button(page, 'Save').click();
  await expect.poll(() => post(page, 1).innerText()).toContain('Mine after all');
});

it("gives a moderator the thread's tools, each with Undo, and a member none", async () => {
  const { community, ann, bob, ada, thread, path } = await boardsWithThread(['First']);
  const rude = await reply(bob, thread, 'Rude words');
  await bob.patch(`/forum/posts/${rude.id}`, { body: 'Milder words' });
  const reader = await memberPhone(community, 'Ann', { path });
  const page = await memberPhone(community, 'Ada', { path });
  const stored = async (name) => (await pageOf(ada, thread)).thread[name];

  for (const [tool, name, value, check] of [
    ['Pin', 'pinned', true],
    ['Lock', 'locked', true, () => shown(reader, 'This thread is locked.').waitFor()],
    ['Hide thread', 'hidden', true, () => shown(reader, 'The thread was not found.').waitFor()],
    ['Move', 'categoryId', 'pd'],
  ] as any) {
    const before = await stored(name);
    await choose(page, 'Thread options', tool);
    if (tool === 'Move') await page.getByRole('button', { name: /^Police/ }).click();
    await expect.poll(() => stored(name)).toBe(value);
    await check?.();
    await button(page, 'Undo').click();
    await expect.poll(() => stored(name)).toBe(before);
  }

  await choose(page, 'Options for post 2', 'Hide post');
  await shown(reader, 'Post removed').waitFor();
  await choose(page, 'Options for post 2', 'Read the hidden text');
  await shown(page, 'Rude words').waitFor();
  await screenshot(page, 'forum-versions');
  await button(page, 'Close').click();
  await choose(page, 'Options for post 2', 'Restore post');
  await shown(reader, 'Milder words').waitFor();

  await button(reader, 'Thread options').click();
  expect(await reader.getByRole('dialog').innerText()).not.toMatch(/Pin|Lock|Move|Hide|title/);
  await button(reader, 'Follow').click();
  await expect.poll(async () => (await pageOf(ann, thread)).thread.following).toBe(true);
});

it('copies a link to a post, which opens inside the app', async () => {
  const { community, bob, thread, ids, path } = await boardsWithThread(numbered(21));
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await memberPhone(community, 'Bob', { path, permissions });
  await choose(page, 'Options for post 3', 'Share link');
  await shown(page, 'Link copied.').waitFor();
  const link = await page.evaluate('navigator.clipboard.readText()');
  expect(link).toBe(`${community.url}${path}?post=${ids[3]}`);

  const { id } = await reply(bob, thread, `See [url=${link}]above[/url]`);
  await page.goto(`${path}?post=${id}`);
  await page.getByRole('link', { name: 'above' }).click();
  await expect.poll(() => isOnScreen(page, 3)).toBe(true);
});
