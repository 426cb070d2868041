import { threadsOn } from '../../../server/src/features/bridge/__tests__/linked-scene';
import { allPages, itemsOf, pageOf } from '../../../server/src/features/forum/__tests__/scene';
import { php } from './board';

const STATES = ['pending', 'visible', 'hidden', 'pending'];
const stateOf = ({ hidden, pending }) => (hidden ? 'hidden' : pending ? 'pending' : 'visible');
const wordsIn = (xml: string) => xml.replace(/<([se])>.*?<\/\1>|<[^>]*>/g, '');
const byFirstPost = (a, b) => a.posts[0]?.id - b.posts[0]?.id;

/** What the board's own tables and permissions hold for a member. */
export async function onWebsite({ accountId }, boardIds: string[]) {
  const { topics, posts, messages, rights } = await php(
    `$id = (int) $input['accountId'];
    $on = $board->among('forum_id', $input['boardIds']);
    $data = $board->row('SELECT * FROM ' . USERS_TABLE . " WHERE user_id = $id");
    $acl = new \\phpbb\\auth\\auth();
    $acl->acl($data);
    return [
      'topics' => $board->rows('SELECT * FROM ' . TOPICS_TABLE . " WHERE topic_moved_id = 0 AND $on"),
      'posts' => $board->rows('SELECT * FROM ' . POSTS_TABLE . " WHERE $on ORDER BY post_time, post_id"),
      'messages' => $board->rows('SELECT * FROM ' . PRIVMSGS_TABLE . ' JOIN ' . PRIVMSGS_TO_TABLE . " USING (msg_id) WHERE user_id = $id AND pm_deleted = 0"),
      'rights' => ['read' => $acl->acl_getf('f_read', true), 'reply' => $acl->acl_getf('f_reply', true), 'approve' => $acl->acl_getf('m_approve', true)],
    ];`,
    { accountId, boardIds },
  );
  const sees = (boardId, visibility, authorId) =>
    rights.approve[boardId] ||
    STATES[visibility] === 'visible' ||
    (STATES[visibility] === 'pending' && authorId === accountId);

  const threadOf = (topic) => ({
    title: topic.topic_title,
    state: STATES[topic.topic_visibility],
    locked: topic.topic_status === '1',
    pinned: topic.topic_type !== '0',
    posts: posts
      .filter((post) => post.topic_id === topic.topic_id)
      .filter((post) => sees(post.forum_id, post.post_visibility, post.poster_id))
      .map(({ post_id: id, poster_id: authorId, post_visibility, post_text }) => {
        const state = STATES[post_visibility];
        return { id, authorId, state, body: state === 'hidden' ? '' : wordsIn(post_text) };
      }),
  });

  return {
    boards: boardIds
      .filter((id) => rights.read[id])
      .map((id) => ({
        id,
        canReply: Boolean(rights.reply[id]),
        threads: topics
          .filter((topic) => topic.forum_id === id)
          .filter((topic) => sees(id, topic.topic_visibility, topic.topic_poster))
          .map(threadOf)
          .sort(byFirstPost),
      })),
    messages: messages.map((message) => wordsIn(message.message_text)).sort(),
  };
}

export async function messagesInApp(member) {
  const conversations = await allPages(member, '/conversations');
  const lists = conversations.map(({ id }) => allPages(member, `/conversations/${id}/messages`));
  return (await Promise.all(lists)).flat();
}

/** The same, from the app's answers to that member. */
export async function inApp(member, boardIds: string[]) {
  async function threadOf(thread) {
    const pages = [await pageOf(member, thread)];
    while (pages.length < pages[0].pageCount)
      pages.push(await pageOf(member, thread, `?page=${pages.length + 1}`));
    const { title, locked, pinned } = thread;
    const posts = pages
      .flatMap(({ items }) => items)
      .map((post) => ({
        id: post.websiteId,
        authorId: post.authorId,
        state: stateOf(post),
        body: post.body,
      }));
    return { title, state: stateOf(thread), locked, pinned, posts };
  }

  const listed = await itemsOf(member, '/forum/categories');
  const boards = [];
  for (const id of boardIds) {
    const board = listed.find((one) => one.id === `website.${id}`);
    if (!board) continue;
    const threads = await Promise.all((await threadsOn(member, id)).map(threadOf));
    boards.push({ id, canReply: board.canReply, threads: threads.sort(byFirstPost) });
  }
  return { boards, messages: (await messagesInApp(member)).map(({ text }) => text).sort() };
}
