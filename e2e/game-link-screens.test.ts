import { expect, it } from 'vitest';

import { webCommunity } from './support/community';
import { GAME_PASSWORD, SC_RP } from './support/game-tables';
import { withMariaDb } from './support/linked-community';
import { guideSettings } from './support/linking-guide';
import { button, memberPhone, screenshot, shown } from './support/phone';

const { database } = withMariaDb();

const sections = {
  vehicles: {
    title: 'Vehicles',
    query: 'SELECT carModel, carLocked, carID * 9500 AS worth FROM cars WHERE carOwner = :id',
    columns: {
      carModel: { label: 'Model', list: 'samp-vehicles' },
      worth: { label: 'Worth', format: 'money' },
      carLocked: { label: 'Locked', format: 'yesno' },
    },
  },
  inventory: {
    title: 'Inventory',
    query: 'SELECT invItem FROM inventory WHERE ID = :id',
    columns: { invItem: 'Item' },
  },
  licences: {
    title: 'Licences',
    query: 'SELECT kind FROM gone WHERE id = :id',
    columns: { kind: 'Kind' },
  },
  record: {
    title: 'Record',
    staffOnly: true,
    query: 'SELECT JailTime, 1700000000 AS since FROM characters WHERE ID = :id',
    columns: {
      JailTime: { label: 'Jail', format: 'duration' },
      since: { label: 'Since', format: 'date' },
    },
  },
};

it('a member links by password and by code, and staff remove a link', async () => {
  const game = await database(`${SC_RP}; INSERT INTO blacklist VALUES ('', 'José', 'Aimbot')`);
  const guide = guideSettings('password', game.settings);
  const gameAccounts = { ...guide.gameAccounts, code: true };
  const community = await webCommunity({
    settings: { ...guide, gameAccounts, characterPage: { sections } },
  });
  await community.services.jobs.run('website characters');
  await community.account('ann');
  await community.account('root', { role: 'admin' });
  const page = await memberPhone(community, 'ann', { path: '/characters' });
  await shown(page, 'No characters yet.').waitFor();
  await shown(page, 'Link your game account').waitFor();
  await screenshot(page, 'link-offer');

  await button(page, 'Use my game password').click();
  await page.getByLabel('Game name').fill('rita');
  await page.getByLabel('Game password', { exact: true }).fill('wrong');
  await button(page, 'Link account').click();
  await shown(page, 'The game name or password is wrong.').waitFor();
  await screenshot(page, 'link-password');
  await page.getByLabel('Game password', { exact: true }).fill(GAME_PASSWORD);
  await button(page, 'Link account').click();
  await shown(page, 'Total of 2 characters').waitFor();
  expect(await page.evaluate(() => JSON.stringify({ ...localStorage }))).not.toContain(
    GAME_PASSWORD,
  );

  await button(page, /Rita_Vale/).click();
  await shown(page, '$7,000').waitFor();
  await shown(page, 'This section is unavailable.').scrollIntoViewIfNeeded();
  expect(await page.getByRole('group', { name: 'Vehicles' }).innerText()).toMatch(
    /^Infernus\s+Worth\s+\$9,500\s+Locked\s+Yes/,
  );
  expect(await shown(page, 'Record').count()).toBe(0);
  await screenshot(page, 'link-sections');

  await page.goto('/account');
  await button(page, 'Get a code for the game').click();
  const [command, code] = (await page.getByTestId('link-code').innerText()).split(' ');
  expect(command).toBe('/link');
  await screenshot(page, 'link-code');
  await community.ingest.post('/game-links', { code, gameAccountIds: ['2'] });
  await shown(page, 'Game account linked.').waitFor();
  await shown(page, 'Banned from the game with no end date').scrollIntoViewIfNeeded();
  await screenshot(page, 'link-user-data');
  await button(page, /^Unlink Account 2/).click();
  await button(page, 'Unlink').click();
  await shown(page, 'Aimbot').waitFor({ state: 'hidden' });

  const panel = await memberPhone(community, 'root', {
    colorScheme: 'dark',
    path: '/panel/character/1',
  });
  await shown(panel, '1 h 30 min').scrollIntoViewIfNeeded();
  await screenshot(panel, 'link-staff-sections');
  await panel.goto('/panel/member/id-ann?tab=characters');
  await button(panel, /^Unlink Rita/).click();
  await screenshot(panel, 'link-staff-unlink');
  await button(panel, 'Unlink').click();
  await shown(panel, 'No characters yet.').waitFor();
  await shown(page, 'Link your game account').waitFor();
});
