import { randomUUID } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { HOUR } from '../../../core/clock';
import { parseSettings } from '../../../core/settings/settings';
import { followWebsite, syncWebsite } from '../../../testing/linked-community';
import { testCommunity } from '../../../testing/test-community';
import { testWebsite } from '../../../testing/website/test-website';
import { itemsOf, pageOf, start, tryToStart } from '../../forum/__tests__/scene';
import { bridgeReport, linkedScene, postsIn, threadTitled, websiteBoards } from './linked-scene';

const titlesOf = async (member) => (await websiteBoards(member)).map(({ title }) => title);

test("only the website's rights count, and a board in doubt is closed", async () => {
  const { website, community, app, board, bob } = await linkedScene(({ website, ann }) => {
    const heading = website.addBoard({ title: 'City', kind: 'heading' });
    const listed = website.addBoard({ title: 'Titles only', parentId: heading, rights: ['list'] });
    website.addBoard({ title: 'Below', parentId: listed });
    const staff = website.addBoard({ title: 'Staff', rights: [] });
    website.addBoard({ title: 'Below staff', parentId: staff });
    website.addBoard({ title: 'Link', kind: 'link' });
    website.addThread(ann, listed, 'Unreadable');
  });
  const boards = await websiteBoards(app.ann);
  expect(boards.map(({ title, heading }) => [title, heading])).toEqual([
    ['Town', false],
    ['City', true],
    ['Titles only', true],
    ['Below', false],
  ]);
  expect(await itemsOf(app.ann, `/forum/categories/${boards[2].id}/threads`)).toEqual([]);
  expect(await itemsOf(app.ann, '/forum/recent')).toEqual([]);
  expect(await titlesOf(app.mod)).toContain('Below staff');
  expect(await websiteBoards(await community.admin('AppAdmin'))).toEqual([]);

  website.setRights(bob, board, ['list', 'read', 'lock']);
  await followWebsite(community);
  expect((await websiteBoards(app.bob))[0]).toMatchObject({
    allows: ['lock'],
    canModerate: false,
    canReply: false,
  });
});

test('an account by ingest gets nothing from the website account with its id', async () => {
  const { website, community, board, app } = await linkedScene();
  const namesake = await community.member('Other', { id: '5' });
  website.addThread(website.addMember('Eve', { admin: true }), board, 'By Eve');
  await syncWebsite(community);
  expect(await websiteBoards(namesake)).toEqual([]);
  expect(await threadTitled(app.ann, board, 'By Eve')).toMatchObject({
    authorId: null,
    authorName: 'Eve',
  });
});

test('a lost right, a ban and a new password reach open apps', async () => {
  const { website, community, app, board, ann, bob, mod } = await linkedScene();
  const [anns, bobs] = [await app.ann.connect(), await app.bob.connect()];
  website.setRights(ann, board, []);
  website.changeMember(ann, { messages: ['read'] });
  website.state.accounts.get(bob.accountId)!.ban = { reason: 'Spam', until: null };
  website.changeMember(mod, { password: 'another' });
  await followWebsite(community);

  await vi.waitFor(() => {
    expect(anns.heard('me.changed').at(-1)?.restrictions).toEqual(['post', 'sendMessages']);
    expect(bobs.connected).toBe(false);
  });
  expect(await websiteBoards(app.ann)).toEqual([]);
  expect((await app.bob.get('/forum/recent')).body.error).toBe('banned');
  expect((await app.mod.get('/forum/recent')).status).toBe(401);
});

test('pending and soft-deleted posts, and attachments, show only to those who may see them', async () => {
  const { website, community, app, board, bob } = await linkedScene(
    ({ website, board, ann, bob }) => {
      const { id } = website.addThread(ann, board, 'Topic', 'Removed', { state: 'hidden' });
      website.addPost(bob, id, 'Public', { attachments: [{ id: '1', name: 'plans.pdf' }] });
      website.addPost(ann, id, 'Waiting', { state: 'pending' });
    },
  );
  const seenBy = async (member) =>
    (await postsIn(member, board, 'Topic')).map(({ body, hidden }) => (hidden ? 'hidden' : body));
  expect(await seenBy(app.bob)).toEqual(['Public']);
  expect(await seenBy(app.ann)).toEqual(['Public', 'Waiting']);
  expect(await seenBy(app.mod)).toEqual(['hidden', 'Public', 'Waiting']);
  const [removed] = await postsIn(app.mod, board, 'Topic');
  expect((await app.ann.get(`/forum/posts/${removed.id}`)).status).toBe(404);

  website.setRights(bob, board, ['list', 'read']);
  await syncWebsite(community);
  const everything = async (member) =>
    JSON.stringify([
      await postsIn(member, board, 'Topic'),
      await itemsOf(member, '/forum/recent'),
      await itemsOf(member, '/forum/search?q=plans'),
    ]);
  expect(await everything(app.ann)).toContain('plans.pdf');
  expect(await everything(app.bob)).not.toContain('plans');
});

test('while the website is away reading goes on, and after an hour only what everyone may read', async () => {
  const { website, community, app, board } = await linkedScene(({ website, board, ann }) => {
    website.addBoard({ title: 'Staff', rights: [] });
    website.addThread(ann, board, 'Topic');
  });
  const admin = await community.admin('AppAdmin');
  website.goDown();
  await followWebsite(community);
  await community.restart();
  expect(await titlesOf(app.mod)).toEqual(['Town', 'Staff']);
  expect((await pageOf(app.ann, await threadTitled(app.ann, board, 'Topic'))).board.asOf).toMatch(
    /Z$/,
  );
  expect(await bridgeReport(admin)).toMatchObject({
    state: 'failing',
    lastError: expect.stringContaining('502'),
  });

  community.clock.advance(HOUR + 1000);
  expect(await websiteBoards(app.mod)).toMatchObject([{ title: 'Town', canModerate: false }]);

  website.comeBack();
  await syncWebsite(community);
  expect(await websiteBoards(app.mod)).toMatchObject([
    { canModerate: true, asOf: null },
    { title: 'Staff' },
  ]);
  expect((await bridgeReport(admin)).state).toBe('working');
});

test('members who came by SQL keep their sessions and threads', async () => {
  const website = await testWebsite();
  const board = website.addBoard();
  const { accountId: id } = website.addMember('Ann', { moderator: true });
  const community = await testCommunity({
    files: { 'categories.yaml': '- { id: own, title: Own }' },
  });
  const ann = await community.member('Ann', { id });
  const thread = await start(ann, 'own');
  const { services } = community;
  await services.store.write(({ db }) =>
    db.updateTable('users').set({ source: 'sql', password: null }).execute(),
  );

  community.setSettings({ ...website.settings, groups: { moderators: {} } });
  await syncWebsite(community);
  expect((await pageOf(ann, thread)).thread.authorId).toBe(id);
  expect((await ann.get('/me')).body).toMatchObject({
    groups: [{ id: 'moderators' }],
    boards: { [`website.${board}`]: 'moderate' },
  });
});

test('sign-in says why the website refuses', async () => {
  const { website, community } = await linkedScene();
  website.addMember('Idle', { active: false });
  website.addMember('Careful', { secondFactor: true });
  const codeOf = async (username, password = 'correct horse') =>
    (await community.guest.post('/session', { username, password })).body.error;
  expect([await codeOf('Ann', 'wrong'), await codeOf('Idle'), await codeOf('Careful')]).toEqual([
    'bad_credentials',
    'not_activated',
    'forbidden',
  ]);
  website.addMember('New');
  expect(await titlesOf(await community.signIn('New'))).toEqual(['Town']);
});

test('the settings refuse plain http to a public address, and a second source of accounts', () => {
  const parse = (more) => () => parseSettings(`name: A\nwebsite: ${JSON.stringify(more)}`);
  const bridge = { url: 'http://93.184.216.34/', secret: 'x'.repeat(32) };
  expect(parse({ bridge })).toThrow('not encrypted');
  expect(parse({ bridge: { ...bridge, tunnel: true } })).not.toThrow();
  const safe = { ...bridge, url: 'https://forum.example.com/' };
  expect(parse({ bridge: safe, hook: safe })).toThrow('the bridge brings the accounts');
});

test("a member whose posts need approval writes only on the website's boards", async () => {
  const { website, community, board, app, ann } = await linkedScene();
  community.writeFile('categories.yaml', '- { id: own, title: Own }');
  const socket = await app.ann.connect();
  const outcomes = async () => [
    (await tryToStart(app.ann, `website.${board}`)).status,
    (await tryToStart(app.ann, 'own')).status,
    (await socket.ask('message.send', { channel: 'public', text: 'Hi', clientKey: randomUUID() }))
      .error,
  ];
  expect(await outcomes()).toEqual([200, 200, undefined]);
  website.changeMember(ann, { isNew: true });
  await followWebsite(community);
  expect(await outcomes()).toEqual([200, 403, 'forbidden']);
});
