import { expect, it } from 'vitest';

import { eraseMember } from '../server/src/features/erasure/actions';
import { pageOf, reply } from '../server/src/features/forum/__tests__/scene';
import { boardsWithThread, isOnScreen, numbered, post } from './support/forum';
import { button, memberPhone, openSection, shown } from './support/phone';

const THREAD_PAGES = /\/api\/forum\/threads\/\d+\/posts/;
const MESSAGES = /\/api\/conversations\/\d+\/messages/;
const PATIENCE = { timeout: 30_000 };

const answered = async (page, address) => (await page.waitForResponse(address)).finished();

/** Leaves these calls unanswered until the result is called. */
async function holdBack(page, address) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(address, (route) => released.then(() => route.continue()));
  return release;
}

it('opens a listed thread with no answer from the server, at the place that is true by then', async () => {
  const { community, ann, bob, thread, ids } = await boardsWithThread(numbered(39));
  const readThrough = (number) =>
    ann.post(`/forum/threads/${thread.id}/read`, { throughId: ids[number] });
  await readThrough(4);
  const page = await memberPhone(community, 'Ann', { path: '/category/general' });
  await answered(page, /post=unread/);
  expect((await pageOf(ann, thread)).firstUnreadId).toBe(ids[5]);

  // She reads on elsewhere, and a post changes.
  await Promise.all([answered(page, /post=unread/), readThrough(27)]);
  const edit = () => bob.patch(`/forum/posts/${ids[28]}`, { body: 'Corrected' });
  await Promise.all([answered(page, /post=unread/), edit()]);

  await holdBack(page, THREAD_PAGES);
  await page.evaluate(`{
    globalThis.tops = new Set();
    const look = () => {
      const card = document.querySelector('[aria-label="Post 28"]');
      if (card) tops.add(Math.round(card.getBoundingClientRect().top));
      requestAnimationFrame(look);
    };
    look();
  }`);
  await shown(page, 'Harbour market').click();
  await post(page, 21).waitFor();
  expect(await post(page, 28).innerText()).toContain('Corrected');
  expect(await isOnScreen(page, 28)).toBe(true);
  expect(await isOnScreen(page, 27)).toBe(false);
  // It stood still from its first frame, while the other posts were drawn around it.
  expect(await page.evaluate('tops.size')).toBe(1);
});

it('waits for the server rather than open at a place that has been read since', async () => {
  const { community, ann, thread, ids } = await boardsWithThread(numbered(25));
  const page = await memberPhone(community, 'Ann', { path: '/category/general' });
  await answered(page, /post=unread/);
  const release = await holdBack(page, THREAD_PAGES);
  await Promise.all([
    page.waitForRequest(/post=unread/),
    ann.post(`/forum/threads/${thread.id}/read`, { throughId: ids[21] }),
  ]);
  await shown(page, 'Harbour market').click();
  await shown(page, 'Thread').waitFor();
  release();
  await expect.poll(() => isOnScreen(page, 22)).toBe(true);
});

it('opens a listed conversation with no answer from the server, and reads it only then', async () => {
  const { community, ann, bob } = await boardsWithThread(['First']);
  const write = (text) => bob.post('/messages', { to: 'Ann', text, clientKey: text });
  const unread = async () => (await ann.get('/conversations')).body.unread;
  await write('one');
  const page = await memberPhone(community, 'Ann', { path: '/messages' });
  await answered(page, MESSAGES);
  await holdBack(page, MESSAGES);
  await write('two');
  await shown(page, 'two').waitFor();
  expect(await unread()).toBe(2);

  await shown(page, 'two').click();
  await shown(page, 'one').waitFor();
  await shown(page, 'two').waitFor();
  await expect.poll(unread).toBe(0);
});

it('corrects a listed conversation when a message is deleted elsewhere, and drops it when it is erased', async () => {
  const { community, ann, bob } = await boardsWithThread(['First']);
  const write = async (from, text) =>
    (await from.post('/messages', { to: 'Ann', text, clientKey: text })).body;
  const regretted = await write(bob, 'xyzzy');
  await write(bob, 'Stays');
  const cy = await community.member('Cy');
  const erased = await write(cy, 'plugh');
  await write(cy, 'Goes');
  const page = await memberPhone(community, 'Ann', { path: '/messages' });
  const saved = () => page.evaluate(`localStorage['rpg.cache']`);
  // The list shows only the last lines, so these two came ahead.
  await expect.poll(saved, PATIENCE).toMatch(/(?=.*xyzzy)(?=.*plugh)/);

  await holdBack(page, MESSAGES);
  await ann.delete(`/messages/${regretted.id}`);
  await eraseMember(community.services.store, erased.senderId, 'command');
  await expect.poll(saved, PATIENCE).not.toMatch(/xyzzy|plugh/);
  await shown(page, 'Stays').click();
  await page.getByRole('textbox').waitFor();
  await shown(page, 'Stays').waitFor();
  expect(await page.content()).not.toMatch(/xyzzy|plugh/);
});

it('fetches a listed conversation again after it has missed a change', async () => {
  const { community, bob } = await boardsWithThread(['First']);
  const write = (text) => bob.post('/messages', { to: 'Ann', text, clientKey: text });
  await write('one');
  const page = await memberPhone(community, 'Ann', { path: '/messages' });
  await answered(page, MESSAGES);
  await page.context().setOffline(true);
  await write('two');
  await write('three');
  await page.context().setOffline(false);
  await expect.poll(() => page.evaluate(`localStorage['rpg.cache']`), PATIENCE).toContain('"two"');

  await holdBack(page, MESSAGES);
  await shown(page, 'three').click();
  await shown(page, 'two').waitFor();
});

it('fetches nothing ahead in a browser that saves data', async () => {
  const { community, bob, thread } = await boardsWithThread(['First']);
  const asked: string[] = [];
  const prepare = (fresh) => {
    fresh.on('request', (call) => THREAD_PAGES.test(call.url()) && asked.push(call.url()));
    return fresh.addInitScript(
      `Object.defineProperty(navigator.connection, 'saveData', { value: true })`,
    );
  };
  const page = await memberPhone(community, 'Ann', { prepare });
  await shown(page, 'First').waitFor();
  await reply(bob, thread, 'Second');
  await shown(page, 'Second').waitFor();
  await openSection(page, 'Forum');
  await button(page, 'Open menu').waitFor();
  expect(asked).toEqual([]);
});
