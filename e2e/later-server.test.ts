import { randomUUID } from 'node:crypto';

import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';

import { say } from './support/chat';
import { webCommunity } from './support/community';
import { button, memberPhone, openSection, shown } from './support/phone';

const KIND_FIELDS = ['kind', 'status', 'type'];

/** Adds a field to every object, a role, a permission, and to each list an item of a new kind. */
function fromLaterServer(value: any): any {
  if (Array.isArray(value)) {
    const items = value.map(fromLaterServer);
    const field = KIND_FIELDS.find((name) => typeof value[0]?.[name] === 'string');
    const words = { title: 'From the future', text: 'From the future' };
    return field ? [{ ...items[0], ...words, [field]: 'hologram' }, ...items] : items;
  }
  if (typeof value !== 'object' || value === null) return value;
  const fields = Object.entries(value).map(([name, part]) => [name, fromLaterServer(part)]);
  return {
    ...Object.fromEntries(fields),
    ...(value.role && { role: 'visitor' }),
    ...(!value.error && { addedLater: 'yes' }),
  };
}

async function upgradeServer(page: Page) {
  await page.route('**/api/**', async (route) => {
    const response = await route.fetch();
    if (!response.headers()['content-type']?.includes('json')) return route.fulfill({ response });
    await route.fulfill({
      status: response.status(),
      json: fromLaterServer(await response.json()),
    });
  });
  await page.routeWebSocket(/socket\.io/, (app) =>
    app.connectToServer().onMessage((frame) => {
      const [, prefix, json] = /^(4[23]\d*)(\[.*)/s.exec(String(frame)) ?? [];
      if (!json) return app.send(frame);
      app.send('42["hologram.arrived",{"id":"1"}]');
      app.send(prefix + JSON.stringify(JSON.parse(json).map(fromLaterServer)));
    }),
  );
}

test('the app works against a server that sends fields, kinds, events and refusals it does not know', async () => {
  const community = await webCommunity();
  await community.account('ann');
  const root = await community.admin('root');
  const socket = await root.connect();
  await say(socket, 'Said before');
  const push = { target: 'global', title: 'Restart', body: 'At nine.', clientKey: randomUUID() };
  await root.post('/admin/pushes', push);
  const page = await memberPhone(community, 'ann', { prepare: upgradeServer });

  await openSection(page, 'Latest notifications');
  await shown(page, 'At nine.').waitFor();
  await openSection(page, 'Chatbox');
  await shown(page, 'Said before').waitFor();
  await shown(page, 'Live').waitFor();
  await say(socket, 'Said since');
  await shown(page, 'Said since').waitFor();
  expect(await page.getByText('From the future').count()).toBe(0);

  const refusal = { error: 'quota_spent', code: 'later.quota', message: 'Come back tomorrow.' };
  await page.route('**/api/me/notification-prefs', (route) =>
    route.request().method() === 'PUT'
      ? route.fulfill({ status: 401, json: refusal })
      : route.fallback(),
  );
  await openSection(page, 'Notification settings');
  await page.getByRole('switch', { name: /^Forum replies/ }).click();
  await shown(page, 'Come back tomorrow.').waitFor();
  expect(await button(page, 'Sign in').count()).toBe(0);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
