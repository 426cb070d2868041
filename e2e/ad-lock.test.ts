import { adBlockerActive } from '@rpg/contract/session';
import { describe, expect, it } from 'vitest';

import { adCommunity, exampleHosts, listenOnLoopback } from './support/ad-hosts';
import { blockerWith } from './support/filter-lists';
import { button, shown } from './support/phone';

const composer = (page) => page.getByRole('textbox').filter({ visible: true }).last();

/** Walks the three composers while locked, then turns the blocker off and checks again. */
async function playLockAndUnlock({ community, ann, isFlagged }, page, turnBlockerOff) {
  await expect.poll(isFlagged, { timeout: 30_000 }).toBe(true);
  const bob = await community.member('bob');
  const send = { text: 'Can you read this?', clientKey: 'chat' };
  await (await bob.connect()).ask('message.send', { channel: 'public', ...send });
  const message = (await bob.post('/messages', { ...send, to: 'ann', clientKey: 'pm' })).body;
  const [category] = (await ann.get('/forum/categories')).body.items;

  for (const path of ['/chat', `/conversation/${message.conversationId}`]) {
    await page.goto(path);
    await shown(page, send.text).waitFor();
    await shown(page, adBlockerActive().message).waitFor();
    expect(await composer(page).isEditable()).toBe(false);
  }
  await page.goto(`/compose/thread/${category.id}`);
  await shown(page, adBlockerActive().message).waitFor();
  expect(await composer(page).isEditable()).toBe(false);

  await button(page, 'How to unlock').click();
  await button(page, 'Check again').click();
  await shown(page, 'The ad is still blocked on this device.').waitFor();
  await turnBlockerOff();
  await button(page, 'Check again').click();
  await shown(page, adBlockerActive().message).waitFor({ state: 'hidden' });
  expect(await isFlagged()).toBe(false);

  await page.getByLabel('Title').fill('Back again');
  await page.getByLabel('Your post').fill('The blocker is off.');
  await button(page, 'Post thread').click();
  await page.waitForURL(/^(?!.*compose).*\/thread\/\d+/);
}

describe('acceptance check 6: a blocker disables the composers and leaves reading', () => {
  it('under the real EasyList and EasyPrivacy, which stop nothing but the ad', async () => {
    const world = await adCommunity();
    const blocker = blockerWith('easylist', 'easyprivacy');
    const stopped = new Set();
    blocker.on('request-blocked', ({ url }) => stopped.add(new URL(url).pathname));
    const page = await world.phone({ prepare: (page) => blocker.enableBlockingInPage(page) });
    await playLockAndUnlock(world, page, () => blocker.disableBlockingInPage(page));
    expect([...stopped]).toEqual(['/ads/banners/640x100/house.png']);
  });

  it('when DNS does not resolve the separate ad host', async () => {
    const world = await adCommunity({ separateHost: true });
    const page = await world.phone();
    // Resolver rules are fixed at launch, so a route stands in for DNS that works again.
    await playLockAndUnlock(world, page, () =>
      page.route('http://ads.example.com/**', async (route) => {
        const url = world.community.url + new URL(route.request().url()).pathname;
        await route.fulfill({ response: await route.fetch({ url }) });
      }),
    );
  });

  it('when DNS sends the separate ad host to a closed port', async () => {
    const world = await adCommunity({ separateHost: true });
    const { port, close } = await listenOnLoopback(() => {});
    close();
    const page = await world.phone({ args: exampleHosts(`127.0.0.1:${port}`) });
    await playLockAndUnlock(world, page, () =>
      listenOnLoopback(
        (request, response) => world.community.api.fastify.routing(request, response),
        port,
      ),
    );
  });
});
