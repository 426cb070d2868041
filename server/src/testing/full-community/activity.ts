import { randomUUID } from 'node:crypto';

import { CRASH_ENVELOPE_PATH } from '@rpg/contract/crashes';
import { quoteOf } from '@rpg/contract/markup/bbcode';

import { DAY, toIso } from '../../core/clock';
import { mirrorBans } from '../../features/game-links/bans';
import { accepted } from '../client';
import type { TestMember } from '../community';
import { syncWebsite } from '../linked-community';
import { now } from '../website/state';
import type { Scene } from './members';

const create = (member: TestMember, path: string, body: object) =>
  accepted(member.post(path, { ...body, clientKey: randomUUID() }));

async function say(member: TestMember, text: string, fields = {}) {
  const socket = await member.connect();
  const line = { channel: 'public', text, clientKey: randomUUID(), ...fields };
  return socket.ask('message.send', line).finally(() => socket.close());
}

export const linkCodeOf = async (member: TestMember): Promise<string> =>
  (await accepted(member.post('/me/game-link-code'))).code;

export async function writeEverywhere({ community, website, site, ann, bob, cat, root }: Scene) {
  const line = await say(ann, 'Good morning, @Bob');
  const answer = await say(bob, 'Żółć 😀', { replyToId: line.id });
  await say(bob, 'On patrol, @SecretAnn?', { channel: 'police' });
  await accepted(ann.post('/chat/public/read', { throughId: answer.id }));

  const opening = { title: 'Harbour night', body: '[b]Boats[/b] at nine' };
  const thread = await create(ann, '/forum/categories/general/threads', opening);
  const posts = `/forum/threads/${thread.id}/posts`;
  const post = await create(ann, posts, { body: 'A secret draft' });
  await accepted(ann.patch(`/forum/posts/${post.id}`, { body: 'A public reply' }));
  const quoting = await create(bob, posts, { body: `${quoteOf(post, 'A public reply')}Agreed` });
  await accepted(bob.patch(`/forum/posts/${quoting.id}`, { body: `${quoting.body}!` }));
  await accepted(ann.delete(`/forum/posts/${(await create(ann, posts, { body: 'Oops' })).id}`));
  await accepted(ann.post('/forum/read', { categoryId: 'help' }));
  const sale = await create(bob, '/forum/categories/market/threads', {
    title: 'A van',
    body: 'Red',
  });
  const lastPost = await create(ann, `/forum/threads/${sale.id}/posts`, { body: 'How much?' });

  const mirrored = await accepted(ann.get(`/forum/categories/website.${site.board}/threads`));
  const websiteThread = mirrored.items[0];
  const websitePost = await create(ann, `/forum/threads/${websiteThread.id}/posts`, {
    body: 'I will',
  });

  const message = await create(root, '/messages', { to: 'SecretAnn', text: 'Your secret' });
  await create(ann, '/messages', { to: 'Root', text: 'My secret' });
  const websiteMessage = await create(bob, '/messages', { to: 'SecretAnn', text: 'Our secret' });
  website.addMessage(site.ann, [site.bob, site.cat], 'A secret for two');
  website.addMessage(site.bob, [site.ann, site.cat], 'To both of you');
  await syncWebsite(community);
  await accepted(ann.put('/me/message-privacy', { typing: false, seen: true }));
  await accepted(ann.put(`/me/ignored/${cat.id}`));
  await accepted(cat.put(`/me/ignored/${ann.id}`));
  return {
    answer,
    thread,
    post,
    quoting,
    lastPost,
    websiteThread,
    websitePost,
    message,
    websiteMessage,
  };
}

export type Written = Awaited<ReturnType<typeof writeEverywhere>>;

export async function fillRecords({ community, ann, root }: Scene) {
  const { ingest, clock, services, url } = community;
  const link = { code: await linkCodeOf(ann), gameAccountIds: ['g1', 'g3'], name: 'secret login' };
  await accepted(ingest.post('/game-links', link));
  await linkCodeOf(ann);
  for (const [name, money, age] of [
    ['Secret Walker', 5, DAY / 2],
    ['Secret Walker', 6, DAY / 2],
    ['Secret Walker', 7, DAY / 2],
    ['Secret Rider', 2 ** 40, 0],
  ] as const) {
    const characters = [{ id: 'c1', gameAccountId: 'g1', name, money, groups: ['medics'] }];
    await accepted(ingest.put('/characters', { asOf: toIso(clock.now() - age), characters }));
  }
  for (const online of [false, true]) await accepted(ingest.put('/status', { online, players: 3 }));

  const live = { id: 'e1', kind: 'live', title: 'On air', body: 'The harbour race' };
  await accepted(ingest.post('/events', { ...live, createdAt: toIso(clock.now()) }));
  const push = { target: 'user', targetUserId: ann.id, title: 'secret', body: 'secret' };
  await accepted(ann.put('/me/notification-prefs', { live: false }));
  await create(root, '/admin/pushes', push);
  await accepted(ann.put('/me/notification-prefs', { live: true, report: false }));
  const { id } = (await accepted(ann.get('/notifications'))).items[0];
  await accepted(ann.post('/notifications/receipt', { throughId: id }));
  await accepted(ann.post('/notifications/read', { ids: [id] }));

  await accepted(ann.post('/slot/figures', { id: 'house', kind: 'view' }));
  await accepted(ann.post('/me/slot-result', { adblockFlag: false, seq: 1 }));
  await create(ann, '/feedback', { type: 'idea', subject: 'secret', text: 'A secret idea' });
  await accepted(ann.put('/me/erasure-request'));
  const crash = [{ event_id: 'a'.repeat(32) }, { type: 'event' }, { exception: { values: [{}] } }];
  await fetch(`${url}${CRASH_ENVELOPE_PATH}?sentry_key=${services.secrets.crashKey}`, {
    method: 'POST',
    body: crash.map((part) => JSON.stringify(part)).join('\n'),
  });
}

async function sanction(staff: TestMember, { id }: TestMember, reason: string) {
  const path = `/admin/users/${id}`;
  const { order } = await accepted(staff.get(`${path}/bulk-removal?kind=chat&hours=1`));
  await create(staff, `${path}/bulk-removals`, order);
  await create(staff, `${path}/exemption`, { days: 1, reason });
  const mute = await create(staff, `${path}/mutes`, { minutes: 60, reason });
  await accepted(staff.post(`/admin/mutes/${mute.id}/revoke`));
  await create(staff, `${path}/bans`, { minutes: 60, reason });
  const [ban] = (await accepted(staff.get('/admin/bans'))).items;
  await accepted(staff.post(`/admin/bans/${ban.id}/lift`));
}

export async function moderate(scene: Scene, { message, post, quoting, answer }: Written) {
  const { community, website, site, ann, bob, root } = scene;
  const report = (member: TestMember, kind: string, id: string) =>
    create(member, '/reports', { subject: { kind, id }, reason: 'spam', note: 'A secret note' });
  await report(ann, 'pm', message.id);
  await report(bob, 'post', post.id);
  await report(bob, 'member', ann.id);
  await sanction(root, ann, 'Flooding');

  await scene.changeAnn({ admin: true });
  await create(root, '/reports', { subject: { kind: 'chat', id: answer.id }, reason: 'spam' });
  const [open] = (await accepted(ann.get(`/admin/reports?authorId=${bob.id}`))).items;
  await create(ann, `/admin/reports/${open.id}/close`, { hide: false });
  await sanction(ann, bob, 'Shouting');
  await accepted(ann.patch('/chat/police', { slowModeSeconds: 5, notice: 'Briefing at six' }));
  await create(ann, '/admin/pushes', { target: 'global', title: 'Restart', body: 'At noon' });
  await create(root, '/reports', { subject: { kind: 'post', id: quoting.id }, reason: 'spam' });

  const leaver = website.addMember('Leaver');
  website.addMessage(leaver, [site.bob], 'Goodbye');
  await syncWebsite(community);
  await community.signIn(leaver.username);
  await accepted(community.ingest.delete(`/accounts/${leaver.accountId}`));
}

/** Rows that a job would soon take away, and the game's bans, which come from its database. */
export async function leaveWorkWaiting(scene: Scene, { websiteThread, thread }: Written) {
  const { community, website, site, ann, bob } = scene;
  const { services } = community;
  // The website marks whole seconds as read, and Ann has posted in this one.
  website.addPost(site.bob, 1, 'See you there', { createdAt: now() + 1 });
  website.state.accounts.get(ann.id)!.marks.threads['999'] = 1_700_000_000;
  await syncWebsite(community);
  await community.signIn(ann.username);
  await services.jobs.stop();

  const { items } = await accepted(ann.get(`/forum/threads/${websiteThread.id}/posts`));
  await accepted(
    ann.post(`/forum/threads/${websiteThread.id}/read`, { throughId: items.at(-1).id }),
  );
  await create(bob, `/forum/threads/${thread.id}/posts`, { body: 'Not yet indexed' });
  await mirrorBans(services, new Map([['g2', { reason: 'Cheating', until: null }]]));
}
