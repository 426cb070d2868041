import { afterEach, expect, inject, test } from 'vitest';
import { parse } from 'yaml';

import { callBridge } from '../../server/src/links/bridge/client';
import { button, openPhone, screenshot } from '../support/phone';
import {
  addForum,
  addFounder,
  addMember,
  bridge,
  configure,
  GROUPS,
  php,
  sql,
  start,
} from './support/board';
import { switchExtension } from './support/run-php';
import { visitAs } from './support/visitor';

const { dir, url, secret } = inject('phpbb');

afterEach(async () => {
  // It fails where the extension is enabled already.
  await switchExtension(dir, 'enable').catch(() => {});
  await configure({ rpg_bridge_secret: secret, pm_max_msgs: 0 });
});

async function openExtensionPage({ username, password }) {
  const page = await openPhone(
    { url },
    { path: '/ucp.php?mode=login', viewport: { width: 1100, height: 760 }, hasTouch: false },
  );
  // phpBB refuses a form in the second that it was drawn.
  const press = async (name) => {
    await page.waitForTimeout(1050);
    await button(page, name).click();
  };
  async function signIn() {
    await page.locator('input[name=username]').fill(username);
    await page.locator('input[type=password]').fill(password);
    await press('Login');
  }
  await signIn();
  await page.getByRole('link', { name: 'Administration Control Panel' }).click();
  await signIn();
  await page.getByRole('link', { name: 'Extensions', exact: true }).click();
  return { page, press };
}

test('its page gives the lines for community.yaml, replaces the secret and lifts the limit', async () => {
  await configure({ pm_max_msgs: 50 });
  await sql(`update phpbb_groups set group_message_limit = 9 where group_id = 2`);
  expect((await bridge('site')).messages).toBe('limited');
  const { page, press } = await openExtensionPage(await addFounder());
  const shownAddress = async () =>
    parse(await page.getByLabel('Paste these lines').inputValue()).website.bridge;
  expect(await shownAddress()).toEqual({ url, secret });
  await page.getByText('Last contact from the app’s server').waitFor();
  await screenshot(page, 'phpbb-extension');

  await press('Lift the limit');
  await page.getByText('Private messages are bridged.').waitFor();
  expect((await bridge('site')).messages).toBe('on');

  await press('Replace the secret');
  await page.getByText('Replacing the secret cuts the app off').waitFor();
  expect((await bridge('site')).messages).toBe('on');
  await press('Yes');
  await expect(bridge('site')).rejects.toThrow('does not accept the secret');
  expect((await callBridge(await shownAddress(), 'site', {})).messages).toBe('on');
});

test('an administrator who is no founder is not shown the secret', async () => {
  const admin = await addMember('admin', { groups: [GROUPS.administrators] });
  await php(`(new auth_admin())->acl_set('user', 0, $input, ['a_board' => 1]);`, +admin.accountId);
  const { page } = await openExtensionPage(admin);
  await page.getByText('Only a founder can open this page.').waitFor();
  expect(await page.content()).not.toContain(secret);
});

/** Every table and its rows, but for what any visit or any extension changes. */
const snapshot = () =>
  php(`$tables = [];
    foreach ($phpbb_container->get('dbal.tools')->sql_list_tables() as $table) {
      $where = $table === CONFIG_TABLE ? "WHERE is_dynamic = 0 AND config_name <> 'assets_version' OR config_name LIKE 'rpg%'" : '';
      $rows = array_map('json_encode', $db->sql_fetchrowset($db->sql_query("SELECT * FROM $table $where")));
      sort($rows);
      $tables[$table] = $table === LOG_TABLE ? '' : md5(implode($rows));
    }
    return $tables;`);

test('enabling, reading everything and removing it leave every table as it was', async () => {
  await switchExtension(dir, 'disable');
  await switchExtension(dir, 'purge');
  const before = await snapshot();

  await switchExtension(dir, 'enable');
  await configure({ rpg_bridge_secret: secret });
  for (const action of ['site', 'boards', 'accounts', 'groups', 'rights', 'banned', 'changes'])
    await bridge(action);
  for (const action of ['threads', 'posts', 'messages']) await bridge(action, { from: 1, to: 1e6 });
  expect(await snapshot()).not.toEqual(before);

  await switchExtension(dir, 'disable');
  await switchExtension(dir, 'purge');
  expect(await snapshot()).toEqual(before);
});

test('without it the board works on, with what the app wrote, and answers no call', async () => {
  await configure({ flood_interval: 0 });
  const ann = await addMember('ann');
  const { id } = await start(ann, await addForum(), 'From the <app> 😀');
  const visitor = await visitAs(ann);
  for (const step of ['disable', 'purge']) {
    await switchExtension(dir, step);
    await expect(bridge('site')).rejects.toThrow('Something other than the extension answered');
    await visitor.reply(id, `After the ${step}`);
    const page = await visitor.get(`viewtopic.php?t=${id}`);
    expect(page).toContain('From the &lt;app&gt; &#128512;');
    expect(page).toContain(`After the ${step}`);
  }
});
