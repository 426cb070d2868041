import { expect, it } from 'vitest';

import { HOUR, toIso } from '../server/src/core/clock';
import { seedCharacters } from '../server/src/demo/characters';
import { webCommunity } from './support/community';
import { button, memberPhone, openSection, screenshot, shown } from './support/phone';

const settings = { currency: '${amount}' };
const tab = (page, name) => page.getByRole('tab', { name, exact: true }).filter({ visible: true });

it('an ingest call changes the figure and the chart of an open character', async () => {
  const community = await webCommunity({ settings });
  await community.account('ann');
  const report = (age, money) =>
    community.ingest.put('/characters', {
      asOf: toIso(Date.now() - age),
      characters: [{ id: 'char1:a/b c', userId: 'id-ann', name: 'Ada Vale', money }],
    });
  const page = await memberPhone(community, 'ann');
  await openSection(page, 'Characters');
  await shown(page, 'No characters yet.').waitFor();

  await report(100 * HOUR, -500);
  await button(page, /Ada Vale/).click();
  const chart = page.getByRole('img', { name: /^Money over/ });
  const line = () => chart.locator('path[fill="none"]').getAttribute('d');
  await expect.poll(() => chart.getAttribute('aria-label')).toContain('Steady at −$500.');
  const flat = await line();

  await report(HOUR, 3_000_000_000);
  await expect
    .poll(() => chart.getAttribute('aria-label'))
    .toBe('Money over 7 days. Rose from −$500 to $3,000,000,000.');
  expect(await line()).not.toBe(flat);
  await shown(page, '+$3,000,000,500').first().waitFor();

  const readout = () => page.getByTestId('chart-readout').innerText();
  expect(await readout()).toContain('$3,000,000,000');
  await chart.tap({ position: { x: 100, y: 80 } });
  await expect.poll(readout).toContain('−$500');
});

it.each(['light', 'dark'])(
  'the gains lead an admin to the jump in money, in %s',
  async (colorScheme) => {
    const community = await webCommunity({ settings });
    await community.account('root', { role: 'admin', rank: 'Head admin' });
    await community.account('bob');
    await seedCharacters({
      userIds: ['id-root', 'id-bob'],
      report: (batch) => community.ingest.put('/characters', batch),
    });
    const page = await memberPhone(community, 'root', { colorScheme, path: '/account' });
    const shoot = (name) => screenshot(page, `${name}-${colorScheme}`);
    await shown(page, 'Not banned').waitFor();
    await shoot('user-data');

    await button(page, 'My characters').click();
    await shown(page, 'Total of 3 characters').waitFor();
    await shoot('characters');
    await button(page, /Penny Playact/).click();
    await tab(page, '30 days').click();
    await shoot('character');
    await tab(page, 'Play time').click();
    await shown(page, 'Renamed from Penny Pretend to Penny Playact').scrollIntoViewIfNeeded();
    await shoot('character-timeline');

    await page.goto('/panel/movers');
    await shown(page, '7 min played').first().waitFor();
    await shoot('movers');
    await button(page, /Lucky Loophole/).click();
    await shown(page, 'Owned by bob').waitFor();
    await shoot('admin-character');
    expect(await page.getByRole('group', { name: 'Largest jumps' }).innerText()).toMatch(
      /^\+\$48,000,000\s+7 min played/,
    );
    await tab(page, 'Money changes').click();
    await page
      .getByRole('group', { name: 'Money changes' })
      .getByText('+$48,000,000')
      .scrollIntoViewIfNeeded();
    await shoot('admin-character-money');
  },
);
