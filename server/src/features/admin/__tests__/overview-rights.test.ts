import { expect, test } from 'vitest';

import { testCommunity } from '../../../testing/test-community';

test('the overview holds only the figures that the reader’s permissions cover', async () => {
  const community = await testCommunity();
  const [sue, pat] = [
    await community.staff('sue', ['support']),
    await community.staff('pat', ['push']),
  ];
  community.writeFile('vehicles.yaml', ': not yaml [');
  const nothing = { openReports: null, muted: null, adLocked: null, links: [], badEdits: [] };
  expect((await sue.get('/admin/overview')).body).toMatchObject({ ...nothing, newFeedback: 0 });
  expect((await pat.get('/admin/overview')).body).toMatchObject({
    ...nothing,
    newFeedback: null,
    recentCrashes: null,
  });
  const root = await community.admin('root');
  expect((await root.get('/admin/overview')).body.badEdits).toHaveLength(1);
});
