import axe from 'axe-core';
import { expect, onTestFinished, test } from 'vitest';

import { darkPalette, lightPalette } from '../app/src/theme/palette';
import { sentencesInSource } from '../scripts/catalogue';
import { startDemo } from '../server/src/cli/start-demo';
import { webCommunity } from './support/community';
import { button, memberPhone, openPhone, shown } from './support/phone';
import {
  collectServerText,
  inEitherSpelling,
  loadPseudoLanguage,
  plainPieces,
} from './support/pseudo-language';
import { appRoutes } from './support/routes';
import { addNewcomer, TOURS, walkTo } from './support/tour';

/** Contact shows the device's own name for its system. */
const SYSTEM_NAMES = ['Linux', 'Mac OS', 'Windows'];

const squeezed = (text: string) => text.replace(/\s+/g, ' ');

async function redrawIn(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  const ground = (colorScheme === 'dark' ? darkPalette : lightPalette).page;
  const rgb = [1, 3, 5].map((at) => parseInt(ground.slice(at, at + 2), 16)).join(', ');
  const isRedrawn = `[...document.querySelectorAll('#root div')].some(
    (box) => getComputedStyle(box).backgroundColor === 'rgb(${rgb})')`;
  await expect
    .poll(() => page.evaluate(isRedrawn), { message: `${page.url()} in ${colorScheme}` })
    .toBe(true);
}

async function graveFaults(page, options) {
  const { violations }: axe.AxeResults = await page.evaluate(
    `axe.run(${JSON.stringify({ resultTypes: ['violations'], ...options })})`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id} in ${nodes[0]!.html}: ${nodes[0]!.failureSummary}`);
}

async function signIn(page, username, password) {
  await page.getByLabel(inEitherSpelling('Username')).fill(username);
  await page.getByLabel(inEitherSpelling('Password')).fill(password);
  await button(page, 'Šîĝñ îñ').click();
  await button(page, inEitherSpelling(/^(Open menu|Sign out)$/))
    .first()
    .waitFor();
}

// One walk serves both checks, as loading the screens takes most of the time.
test(
  'every screen, light and dark, is free of serious faults of access and of untranslated words',
  { timeout: 900_000 },
  async () => {
    const sentences = await sentencesInSource();
    const demo = await startDemo({ host: '127.0.0.1', port: 0 });
    onTestFinished(demo.close);
    await addNewcomer(demo);
    const routes = appRoutes();
    const unvisited = new Set(routes.map(({ file }) => file));
    const faults: string[] = [];
    const serverText = new Set(SYSTEM_NAMES);
    const firstSeenOn = new Map<string, string>();

    async function walk({ username, stops, blocksAds }: (typeof TOURS)[number]) {
      const page = await openPhone(demo, {
        async prepare(fresh) {
          collectServerText(fresh, serverText);
          await loadPseudoLanguage(fresh, sentences);
          await fresh.addInitScript(axe.source);
          if (blocksAds)
            await fresh.route('**/ads/banners/**', (ad) => ad.abort('blockedbyclient'));
        },
      });
      await button(page, 'Šîĝñ îñ').waitFor();
      if (username) await signIn(page, username, demo.password);
      for (const stop of stops) {
        await walkTo(page, stop);
        const { pathname } = new URL(page.url());
        unvisited.delete(routes.find(({ pattern }) => pattern.test(pathname))!.file);
        for (const piece of await plainPieces(page))
          if (!firstSeenOn.has(piece)) firstSeenOn.set(piece, stop[0]);

        // Only colours differ between the schemes.
        for (const [colorScheme, options] of [
          ['dark', { runOnly: ['color-contrast', 'link-in-text-block'] }],
          ['light', {}],
        ] as const) {
          await redrawIn(page, colorScheme);
          const found = await graveFaults(page, options);
          faults.push(...found.map((fault) => `${stop[0]}, ${colorScheme}: ${fault}`));
        }
      }
      await page.close();
    }

    const walks = await Promise.allSettled(TOURS.map(walk));
    const written = squeezed([...serverText].join(' | '));
    const bare = [...firstSeenOn].filter(([piece]) => !written.includes(squeezed(piece)));
    expect.soft(faults).toEqual([]);
    expect.soft(bare.map(([piece, stop]) => `${stop}: ${piece}`)).toEqual([]);
    expect(walks.filter(({ status }) => status === 'rejected')).toEqual([]);
    expect([...unvisited]).toEqual([]);
  },
);

test('a long name without spaces pushes nothing off a narrow screen', async () => {
  const viewport = { width: 360, height: 740 };
  const name = 'W'.repeat(40);
  const community = await webCommunity();
  await community.account('root', { role: 'admin' });
  await community.account(name);
  const page = await memberPhone(community, 'root', { viewport, path: `/panel/member/id-${name}` });
  const rightEdge = (part) => part.evaluate((box) => box.getBoundingClientRect().right);

  await shown(page, 'Not banned').waitFor();
  expect(await rightEdge(shown(page, name).last())).toBeLessThan(viewport.width);
  await button(page, 'Mute').click();
  expect(await rightEdge(button(page, 'Close'))).toBeLessThan(viewport.width);
});
