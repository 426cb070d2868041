import { PERMISSIONS } from '@rpg/contract/groups';
import { expect, test } from 'vitest';

import { findLeaks, MARKER } from '../../../testing/leaks';
import { chatCommunity, inGroup, join, POLICE } from './scene';

const QUERIES = ['', 'after=1', `q=${MARKER}`, 'kind=chat&hours=24', 'status=closed'];

test(
  "a group's lines appear in no outsider's answers and events",
  { timeout: 120_000 },
  async () => {
    const community = await chatCommunity({ all: { permissions: PERMISSIONS } });
    const ada = await join(community, 'Ada', { role: 'admin' });
    const cop = await join(community, 'Cop', inGroup('police'));
    const leaver = await join(community, 'Leaver', inGroup('police', 'medics'));
    const staff = await join(community, 'Staff', inGroup('all'));
    const text = `@Leaver @Staff ${MARKER}`;

    const earlier = [await cop.say(text, POLICE), await cop.say(text, POLICE)];
    expect(await findLeaks(community, leaver, ['police'], [''])).toEqual(
      expect.arrayContaining(['/notifications?', '/chat/police/messages?']),
    );
    await expect.poll(leaver.heardTexts).toHaveLength(2);

    const events = [];
    for (const { socket } of [leaver, staff])
      socket.onAny((...event) => events.push(JSON.stringify(event)));
    await community.account('Leaver', inGroup('medics'));
    const later = await cop.say(text, { ...POLICE, replyToId: earlier[0].id });
    const lines = [...earlier, later];
    await ada.patch('/chat/police', { notice: text, slowModeSeconds: 5 });
    for (const { id } of lines) {
      const subject = { kind: 'chat', id };
      await ada.post('/reports', { subject, reason: 'spam', note: text, clientKey: id });
      await ada.socket.ask('message.block', { id });
      await ada.socket.ask('message.unblock', { id });
    }
    const reports = await ada.items('/admin/reports');
    await ada.post(`/admin/reports/${reports.at(-1).id}/close`, { clientKey: 'close' });

    for (const outsider of [leaver, staff]) {
      const { id } = later;
      const report = { subject: { kind: 'chat', id }, reason: 'spam', clientKey: 'k' };
      const refusals = [
        await outsider.say('Hello', POLICE),
        await outsider.say('Quoting', { replyToId: id }),
        (await outsider.post('/reports', report)).body,
        (await outsider.post('/chat/police/read', { throughId: id })).body,
        (await outsider.get('/chat/police/online')).body,
        (await outsider.get('/chat/police/members')).body,
      ];
      expect(refusals.map(({ error }) => error)).toEqual(refusals.map(() => 'not_found'));
    }
    expect((await staff.socket.ask('message.block', { id: later.id })).error).toBe('not_found');
    expect((await staff.patch('/chat/police', { notice: 'Mine' })).status).toBe(404);
    // Not even a member can carry a line out as a quote.
    expect((await ada.say('Look', { replyToId: later.id })).error).toBe('not_found');

    await expect.poll(() => cop.socket.heard('message.restored')).toHaveLength(3);
    await ada.say('The end');
    for (const outsider of [leaver, staff])
      await expect.poll(outsider.heardTexts).toContain('The end');
    expect(
      events.filter((event) => /xyzzy|"police"/.test(event) && !/chatbox.online/.test(event)),
    ).toEqual([]);

    const ids = [...[...lines, ...reports, cop, leaver].map(({ id }) => id), 'police', 'public'];
    expect(await findLeaks(community, leaver, ids, QUERIES)).toEqual([]);
    expect(await findLeaks(community, staff, ids, QUERIES)).toEqual([]);
    const audited = await staff.items('/admin/audit');
    expect(audited.filter(({ actor }) => actor.id !== staff.id)).toEqual([]);
    expect(await findLeaks(community, ada, ids, QUERIES)).toEqual(
      expect.arrayContaining([
        '/chat?',
        '/chat/police/messages?after=1',
        '/admin/reports?',
        `/admin/users/${cop.id}/content?kind=chat&hours=24`,
      ]),
    );
  },
);
