import { expect, test } from 'vitest';

import { threadTitled } from '../../server/src/features/bridge/__tests__/linked-scene';
import { change, tryToReply, tryToStart } from '../../server/src/features/forum/__tests__/scene';
import {
  addForum,
  addFounder,
  addMember,
  bridge,
  configure,
  grant,
  GROUPS,
  php,
  post,
  sql,
  start,
  unique,
} from './support/board';
import { linkedCommunity } from './support/linked';
import { visitAs } from './support/visitor';

const addGroup = (): Promise<number> =>
  php(`$id = 0; group_create($id, GROUP_CLOSED, $input, '', []); return $id;`, unique('group'));

const grantGroup = (group: number, forumId: string, options: object) =>
  php(`(new auth_admin())->acl_set('group', (int) $input[1], $input[0], $input[2]);`, [
    group,
    forumId,
    options,
  ]);

const WRITER = { f_list: 1, f_read: 1, f_post: 1, f_reply: 1, f_edit: 1, f_noapprove: 1 };

async function furnish() {
  await configure({ flood_interval: 0 });
  const [police, outlaws] = [await addGroup(), await addGroup()];
  const members = {
    plain: await addMember('plain'),
    newcomer: await addMember('newcomer', { isNew: true }),
    officer: await addMember('officer', { groups: [police] }),
    outlaw: await addMember('outlaw', { groups: [police, outlaws] }),
    applicant: await addMember('applicant', { groups: [police] }),
    silenced: await addMember('silenced'),
    warden: await addMember('warden'),
    moderator: await addMember('moderator', { groups: [GROUPS.moderators] }),
    founder: await addFounder(),
  };
  const heading = await addForum({ forum_type: 0 });
  const boards = {
    open: await addForum(),
    locked: await addForum(),
    police: await addForum(),
    below: await addForum({ parent_id: heading }),
    password: await addForum(),
  };

  const { founder, newcomer, applicant, silenced, warden } = members;
  const topics = {};
  for (const [name, boardId] of Object.entries(boards)) {
    const open = await start(founder, boardId, 'Open');
    const locked = await start(founder, boardId, 'Locked');
    await post(newcomer, { threadId: open.id }, 'Awaiting');
    const { postId } = await post(silenced, { threadId: open.id }, 'Withdrawn');
    await bridge('moderate', { ...founder, operation: 'hide', postId });
    await bridge('moderate', { ...founder, operation: 'lock', threadId: locked.id });
    topics[name] = { open: open.id, locked: locked.id };
  }

  await sql(`update phpbb_forums set forum_status = 1 where forum_id = ${boards.locked}`);
  await sql(`update phpbb_forums set forum_password = 'x' where forum_id = ${boards.password}`);
  await sql(`delete from phpbb_acl_groups where forum_id = ${boards.police}`);
  await sql(
    `update phpbb_user_group set user_pending = 1 where group_id = ${police} and user_id = ${applicant.accountId}`,
  );
  await grantGroup(police, boards.police, WRITER);
  await grantGroup(outlaws, boards.police, { f_read: 0 });
  await grantGroup(outlaws, boards.open, { f_post: 0, f_edit: 0 });
  await grantGroup(outlaws, heading, { f_list: 0 });
  await grant(silenced, boards.open, { f_reply: 0 });
  await grant(silenced, boards.police, { f_list: 1, f_list_topics: 1 });
  await grant(warden, boards.open, { m_approve: 1 });
  await grant(warden, boards.locked, { m_lock: 1 });
  await grant(members.moderator, boards.below, { m_approve: 0, m_lock: 0 });
  return { members, boards, topics };
}

const NOTHING = {
  read: false,
  seesPending: false,
  seesDeleted: false,
  post: false,
  reply: false,
  replyWhenLocked: false,
  edit: false,
  lock: false,
};

test('each member reads and writes in the app what the website’s pages let them', async () => {
  const { members, boards, topics } = await furnish();
  const visitors = await Promise.all(Object.values(members).map(visitAs));
  const { signIn } = await linkedCommunity();
  const officer = await signIn(members.officer);
  const outcomes = new Set();

  for (const [who, member] of Object.entries(members)) {
    const [app, visitor] = [await signIn(member), visitors.shift()!];
    for (const [where, boardId] of Object.entries(boards)) {
      const { open, locked } = topics[where];
      // The forum with a password is not mirrored, so it has no threads to ask for.
      const threadOf = async (title) =>
        where === 'password' ? { id: '999999' } : threadTitled(officer, boardId, title);
      const thread = await threadOf('Open');
      const { items = [] } = (await app.get(`/forum/threads/${thread.id}/posts`)).body;
      const reply = await tryToReply(app, thread);
      const isOk = async (answer) => (await answer).status === 200;
      const inApp = {
        read: items.length > 0,
        seesPending: items.some(({ body }) => body === 'Awaiting'),
        seesDeleted: items.some(({ hidden }) => hidden),
        post: await isOk(tryToStart(app, `website.${boardId}`)),
        reply: await isOk(reply),
        replyWhenLocked: await isOk(tryToReply(app, await threadOf('Locked'))),
        edit: await isOk(app.patch(`/forum/posts/${reply.body.id}`, { body: 'Edited' })),
        lock: await isOk(change(app, thread, { locked: false })),
      };

      const page = await visitor.get(`viewtopic.php?t=${open}`);
      const onWebsite = {
        read: page.includes('Some text'),
        seesPending: page.includes('Awaiting'),
        seesDeleted: page.includes('Withdrawn'),
        post: await visitor.offersForm(`mode=post&f=${boardId}`),
        reply: await visitor.offersForm(`mode=reply&t=${open}`),
        replyWhenLocked: await visitor.offersForm(`mode=reply&t=${locked}`),
        edit: inApp.reply && (await visitor.offersForm(`mode=edit&p=${reply.body.websiteId}`)),
        lock: page.includes('action=lock'),
      };

      // The website lets a link into a forum below a hidden one. The app keeps it closed.
      const isBelowHidden = who === 'outlaw' && where === 'below';
      expect.soft(inApp, `${who} on ${where}`).toEqual(isBelowHidden ? NOTHING : onWebsite);
      for (const outcome of Object.entries(inApp)) outcomes.add(outcome.join());
    }
  }
  expect(outcomes.size).toBe(2 * Object.keys(NOTHING).length);
});
