import { expect, onTestFinished, test } from 'vitest';

import { sentencesInSource } from '../scripts/catalogue';
import { startDemo } from '../server/src/cli/start-demo';
import { button, openPhone } from './support/phone';
import {
  collectServerText,
  inEitherSpelling,
  loadPseudoLanguage,
  plainPieces,
} from './support/pseudo-language';
import { TOURS, walkTo } from './support/tour';

/** Contact shows the device's own name for its system. */
const SYSTEM_NAMES = ['Linux', 'Mac OS', 'Windows'];

const squeezed = (text: string) => text.replace(/\s+/g, ' ');

test(
  'every word on every screen comes from the catalogue, or from what people wrote',
  { timeout: 900_000 },
  async () => {
    const sentences = await sentencesInSource();
    const demo = await startDemo({ host: '127.0.0.1', port: 0 });
    onTestFinished(demo.close);
    const serverText = new Set(SYSTEM_NAMES);
    const firstSeenOn = new Map<string, string>();

    async function walk({ username, stops, blocksAds }: (typeof TOURS)[number]) {
      const page = await openPhone(demo, {
        async prepare(fresh) {
          collectServerText(fresh, serverText);
          await loadPseudoLanguage(fresh, sentences);
          if (blocksAds)
            await fresh.route('**/ads/banners/**', (ad) => ad.abort('blockedbyclient'));
        },
      });
      await button(page, 'Šîĝñ îñ').waitFor();
      if (username) {
        await page.getByLabel(inEitherSpelling('Username')).fill(username);
        await page.getByLabel(inEitherSpelling('Password')).fill(demo.password);
        await button(page, 'Šîĝñ îñ').click();
        await button(page, inEitherSpelling(/^(Open menu|Sign out)$/))
          .first()
          .waitFor();
      }
      for (const [name, steps, shows] of stops) {
        const taps = steps.map((step) =>
          typeof step === 'string' ? step : inEitherSpelling(step),
        );
        await walkTo(page, [name, taps, inEitherSpelling(shows)]);
        await page
          .getByRole('progressbar', { name: inEitherSpelling('Loading') })
          .first()
          .waitFor({ state: 'hidden' });
        for (const piece of await plainPieces(page))
          if (!firstSeenOn.has(piece)) firstSeenOn.set(piece, name);
      }
      await page.close();
    }

    const walks = await Promise.allSettled(TOURS.map(walk));
    const written = squeezed([...serverText].join(' | '));
    const bare = [...firstSeenOn].filter(([piece]) => !written.includes(squeezed(piece)));
    expect.soft(bare.map(([piece, stop]) => `${stop}: ${piece}`)).toEqual([]);
    expect(walks.filter(({ status }) => status === 'rejected')).toEqual([]);
  },
);
