import { randomUUID } from 'node:crypto';

import { testCommunity } from '../../../testing/test-community';

export const keyed = (body: object) => ({ ...body, clientKey: randomUUID() });

/** An admin, a troublemaker and a bystander, each with an open socket. */
export async function moderationScene(options = {}) {
  const community = await testCommunity(options);
  const [admin, troll, ann] = [
    await community.admin('Ada'),
    await community.member('Troll'),
    await community.member('Ann'),
  ];
  const sockets = {
    admin: await admin.connect(),
    troll: await troll.connect(),
    ann: await ann.connect(),
  };
  return {
    community,
    admin,
    troll,
    ann,
    sockets,
    say: (text, socket = sockets.troll, channel = 'public') =>
      socket.ask('message.send', keyed({ channel, text })),
    async startThread(title, body) {
      const [category] = (await troll.get('/forum/categories')).body.items;
      const thread = (
        await troll.post(`/forum/categories/${category.id}/threads`, keyed({ title, body }))
      ).body;
      return (await troll.get(`/forum/threads/${thread.id}/posts`)).body.items[0];
    },
    report: (kind, id, reporter = ann, more = {}) =>
      reporter.post('/reports', keyed({ subject: { kind, id }, reason: 'spam', ...more })),
    queue: async (query = '') => (await admin.get(`/admin/reports?${query}`)).body.items,
    chat: async () =>
      (await ann.get('/chat/public/messages')).body.items.map(({ text }) => text).reverse(),
    audit: async (query = '') => (await admin.get(`/admin/audit?${query}`)).body.items,
  };
}
