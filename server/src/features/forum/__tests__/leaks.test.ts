import { PERMISSIONS } from '@rpg/contract/groups';
import { expect, test } from 'vitest';

import { findLeaks, MARKER } from '../../../testing/leaks';
import {
  BOARDS,
  change,
  drained,
  forumCommunity,
  GROUPS,
  hide,
  itemsOf,
  reply,
  start,
} from './scene';

const QUERIES = ['', `q=${MARKER}`, 'q=shared', 'kind=post&hours=24', 'status=closed'];

const leaksTo = (community, member, ids) => findLeaks(community, member, ids, QUERIES);

test(
  'what a member may not read appears in no answer and no event',
  { timeout: 180_000 },
  async () => {
    const community = await forumCommunity({
      groups: { ...GROUPS, all: { permissions: PERMISSIONS } },
    });
    community.writeFile('categories.yaml', BOARDS.replace('Cases', MARKER));
    const [ada, cop] = [
      await community.admin('Ada'),
      await community.member('Cop', { groups: ['police'] }),
    ];
    const leaver = await community.member('Leaver', { groups: ['police'] });
    const staff = await community.member('Staff', { groups: ['all'] });
    const text = `shared ${MARKER}`;

    // Each outsider starts a thread, and is notified of a reply, before they lose the thread.
    const left = await start(leaver, 'pd-cases', text, text);
    const moved = await start(staff, 'general', text, text);
    const hidden = await start(leaver, 'general', text, text);
    const complaint = await start(cop, 'complaints', text, text);
    const threads = [left, moved, hidden, complaint];
    const posts = await Promise.all(threads.map((thread) => reply(cop, thread, text)));
    for (const { id } of posts) {
      const subject = { kind: 'post', id };
      await ada.post('/reports', { subject, reason: 'spam', note: text, clientKey: id });
    }
    const reports = await itemsOf(ada, '/admin/reports');
    await ada.post(`/admin/reports/${reports.at(-1).id}/close`, { clientKey: 'close' });
    for (const outsider of [leaver, staff])
      expect(await leaksTo(community, outsider, ['1'])).toContain('/notifications?');

    const sockets = [await leaver.connect(), await staff.connect()];
    await community.account('Leaver', { groups: [] });
    await change(ada, moved, { categoryId: 'pd' });
    await change(ada, hidden, { hidden: true, categoryId: 'pd' });
    await expect.poll(() => sockets[0].heard('me.changed')).toHaveLength(1);
    await Promise.all(sockets.map(drained));

    const events = [];
    for (const socket of sockets) socket.onAny((...event) => events.push(JSON.stringify(event)));
    for (const [index, thread] of threads.entries()) {
      const { id } = posts[index];
      await cop.patch(`/forum/posts/${id}`, { body: `${text} again` });
      await hide(ada, id);
      await hide(ada, id, false);
      await change(ada, thread, { pinned: true, title: `${text} again` });
      if (thread !== hidden) await reply(ada, thread, text);
    }
    await Promise.all(sockets.map(drained));
    expect(events.filter((event) => /xyzzy|"thread\.|"post\./.test(event))).toEqual([]);

    const ids = [...threads, ...posts, ...reports, cop, leaver].map(({ id }) => id);
    ids.push('general', 'pd', 'pd-cases', 'complaints');
    expect(await leaksTo(community, leaver, ids)).toEqual([]);
    expect(await leaksTo(community, staff, ids)).toEqual([]);
    const audited = await itemsOf(staff, '/admin/audit');
    expect(audited.filter(({ subject }) => /^(post|thread):/.test(subject))).toEqual([]);
    expect(await leaksTo(community, ada, ids)).toEqual(
      expect.arrayContaining([
        '/forum/recent?',
        '/forum/search?q=shared',
        '/admin/reports?',
        '/admin/reports?status=closed',
        `/members/${cop.id}/posts?`,
        `/admin/users/${cop.id}/content?kind=post&hours=24`,
      ]),
    );
  },
);
