import { randomUUID } from 'node:crypto';

import {
  selectMirroredPosts,
  selectMirroredThreads,
} from '../../../server/src/features/bridge/threads/queries';
import {
  change,
  hide,
  tryToReply,
  tryToStart,
} from '../../../server/src/features/forum/__tests__/scene';
import { followWebsite } from '../../../server/src/testing/linked-community';
import { messagesInApp } from './comparing';

/**
 * Each action is given the website's records and picks among them. It may be refused, as a
 * member's would. People have `web`, their visitor, and `app`, their session.
 */
export function randomActions({ community, members, staff, boardIds, pick }) {
  let count = 0;
  const title = () => `Title ${++count}`;
  const text = () => pick([`Words ${++count}`, `[b]Bold[/b] ${count}`]);
  const writers = [...members, staff];
  const authorOf = (post) => writers.find((one) => one.accountId === post.author.accountId);
  const being = (state, items) => pick(items.filter((item) => item.state === state));
  const lastPost = ({ posts, threads }) => {
    const { id } = being('visible', threads);
    return posts.find((post) => post.threadId === id && post.state === 'visible');
  };
  const pair = () => {
    const from = pick(writers);
    return [from, pick(writers.filter((other) => other !== from))];
  };

  // The mirror is left behind the website, unless it lacks the record.
  const mirrored = (select) => async (record) => {
    const find = async () => (await select(community.services.store.db, [record.id]))[0];
    return (await find()) ?? followWebsite(community).then(find);
  };
  const ourThread = mirrored(selectMirroredThreads);
  const ourPost = mirrored(selectMirroredPosts);

  const onWebsite = {
    start: () => pick(writers).web.start(pick(boardIds), title(), text()),
    reply: ({ threads }) => pick(writers).web.reply(being('visible', threads).id, text()),
    edit({ posts }) {
      const post = being('visible', posts);
      return pick([authorOf(post), staff]).web.edit(post.id, title(), text());
    },
    move: ({ threads }) =>
      staff.web.quickly('move', pick(threads).id, {
        to_forum_id: pick(boardIds),
        ...pick([{}, { move_leave_shadow: 1 }]),
      }),
    copy: ({ threads }) =>
      staff.web.quickly('fork', pick(threads).id, { to_forum_id: pick(boardIds) }),
    split({ posts, threads }) {
      const post = pick(posts.filter(({ id }) => threads.every((one) => one.firstPostId !== id)));
      return staff.web.split(post.threadId, post.id, pick(boardIds), title());
    },
    merge({ threads }) {
      const { id, boardId } = pick(threads);
      return staff.web.merge(id, boardId, pick(threads).id);
    },
    lock({ threads }) {
      const { id, locked } = pick(threads);
      return staff.web.quickly(locked ? 'unlock' : 'lock', id);
    },
    pin({ threads }) {
      const { id, pin } = pick(threads);
      return staff.web.quickly(pin === 'none' ? 'make_sticky' : 'make_normal', id);
    },
    'soft-delete a post': ({ posts }) => staff.web.deletePost(being('visible', posts).id, false),
    'delete a post': ({ posts }) => staff.web.deletePost(pick(posts).id, true),
    'delete a topic': ({ threads }) =>
      staff.web.quickly('delete_topic', pick(threads).id, pick([{}, { delete_permanent: 1 }])),
    restore: ({ posts }) => staff.web.inQueue('restore', being('hidden', posts).id),
    approve: ({ posts }) => staff.web.inQueue('approve', being('pending', posts).id),
    disapprove: ({ posts }) =>
      staff.web.inQueue('disapprove', being('pending', posts).id, { reason_id: 1 }),
    'change a permission': () =>
      staff.web.setPermission(
        pick(members).accountId,
        pick(boardIds),
        pick(['f_read', 'f_reply']),
        pick([0, 0, 1]),
      ),
    'send a message'() {
      const [from, to] = pair();
      return from.web.sendMessage(to.accountId, title(), text());
    },
    async 'delete a message'({ messages }) {
      const { id, mailboxes } = pick(messages);
      const { web } = authorOf({ author: pick(mailboxes) });
      await web.openInbox();
      await web.deleteMessage(id);
    },
  };

  const inApp = {
    start: () => tryToStart(pick(writers).app, `website.${pick(boardIds)}`, title(), text()),
    reply: async ({ threads }) =>
      tryToReply(pick(writers).app, await ourThread(being('visible', threads)), text()),
    async edit({ posts }) {
      const post = being('visible', posts);
      const { app } = authorOf(post);
      const path = `/forum/posts/${(await ourPost(post)).id}`;
      const { version } = (await app.get(`${path}/source`)).body;
      await app.patch(path, { body: text(), version });
    },
    async delete(records) {
      const post = lastPost(records);
      await authorOf(post).app.delete(`/forum/posts/${(await ourPost(post)).id}`);
    },
    move: async ({ threads }) =>
      change(staff.app, await ourThread(pick(threads)), {
        categoryId: `website.${pick(boardIds)}`,
      }),
    async 'change a thread'({ threads }) {
      const thread = pick(threads);
      const { locked, pin, state } = thread;
      const changes = [{ locked: !locked }, { pinned: pin === 'none' }, { title: title() }];
      await change(
        staff.app,
        await ourThread(thread),
        pick([...changes, { hidden: state !== 'hidden' }]),
      );
    },
    async 'hide or restore a post'({ posts }) {
      const post = pick(posts);
      await hide(staff.app, (await ourPost(post)).id, post.state !== 'hidden');
    },
    approve: async ({ posts }) =>
      staff.app.post(`/forum/posts/${(await ourPost(being('pending', posts))).id}/approve`, {}),
    'send a message'() {
      const [from, to] = pair();
      const message = { to: to.username, text: `Note ${++count}`, clientKey: randomUUID() };
      return from.app.post('/messages', message);
    },
    async 'delete a message'() {
      const { app } = pick(writers);
      await app.delete(`/messages/${pick(await messagesInApp(app)).id}`);
    },
  };

  const named = (side, actions) =>
    Object.entries(actions).map(([name, act]) => ({ name: `${side}: ${name}`, act }));
  return [...named('website', onWebsite), ...named('app', inApp)];
}
