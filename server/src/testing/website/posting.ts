import type { Requests } from '../../links/bridge/protocol';
import type { BridgePost, BridgeThread } from '../../links/bridge/records';
import { actAs, checkText, type Member, storeOnce } from './member';
import { postPage } from './reading';
import { now, refuseUnless, type WebsiteState } from './state';
import { format, sourceOf, withRevision } from './text';

type NewPost = Partial<BridgePost> & Pick<BridgePost, 'threadId' | 'author' | 'text'>;

export function insertThread(state: WebsiteState, boardId: string, title: string): number {
  const id = ++state.lastIds.threads;
  // Its first post gives it the other fields.
  const thread = { id, boardId, title, locked: false, pin: 'none', poll: null };
  state.threads.set(id, thread as BridgeThread);
  return id;
}

export function insertPost(state: WebsiteState, fields: NewPost): BridgePost {
  const post: BridgePost = {
    id: ++state.lastIds.posts,
    createdAt: now(),
    editedAt: null,
    state: 'visible',
    attachments: [],
    ...withRevision(fields.text),
    ...fields,
  };
  state.posts.set(post.id, post);
  state.resync(post.threadId);
  state.note('post', post.id);
  return post;
}

function subjectOf(title: string) {
  refuseUnless(title.trim(), 'subject_empty');
  return title.trim();
}

export function postingActions(state: WebsiteState) {
  const written = (postId: number) => ({ postId, ...postPage(state, { ids: [postId] }) });

  function setState(posts: BridgePost[], next: BridgePost['state']) {
    for (const post of posts) post.state = next;
    state.note('post', ...posts.map(({ id }) => id));
    if (posts[0]) state.resync(posts[0].threadId);
  }

  function store(request: Requests['createPost']) {
    const member = actAs(state, request);
    const thread = 'threadId' in request ? member.thread(request.threadId) : undefined;
    const boardId = 'boardId' in request ? member.board(request.boardId) : thread!.boardId;
    member.must(thread ? 'reply' : 'post', boardId);
    refuseUnless(!thread?.locked || member.has('lock', boardId), 'locked');
    refuseUnless(!thread || thread.state === 'visible', 'unapproved');
    member.refuseFlood();
    checkText(state, request.body);
    const threadId =
      'title' in request ? insertThread(state, boardId, subjectOf(request.title)) : thread!.id;
    member.account.lastWriteAt = now();
    return insertPost(state, {
      threadId,
      author: member.author,
      text: format(request.body),
      state: member.account.isNew ? 'pending' : 'visible',
    }).id;
  }

  function editable(request: Requests['postSource'], textToo: boolean) {
    const member = actAs(state, request);
    const { post, thread } = member.post(request.postId);
    member.must('edit', thread.boardId);
    const moderates = member.has('retitle', thread.boardId);
    const isAuthor = post.author.accountId === request.accountId;
    refuseUnless(isAuthor || (moderates && !textToo), 'forbidden');
    refuseUnless(moderates || !thread.locked, 'locked');
    const { editSeconds } = state.limits;
    refuseUnless(moderates || !editSeconds || post.createdAt > now() - editSeconds, 'too_late');
    return { post, thread };
  }

  function moderateThread(member: Member, request: Requests['moderate'] & { threadId: number }) {
    const { operation } = request;
    const thread = member.thread(request.threadId);
    const rights = { unlock: 'lock', unpin: 'pin', restore: 'approve' } as const;
    member.must(rights[operation as 'unlock'] ?? operation, thread.boardId);
    if (operation === 'lock' || operation === 'unlock') thread.locked = operation === 'lock';
    if (operation === 'pin' && thread.pin === 'none') thread.pin = 'sticky';
    if (operation === 'unpin') thread.pin = 'none';
    if (request.operation === 'move') {
      member.must('post', member.board(request.boardId));
      thread.boardId = request.boardId;
    }
    if (operation === 'hide' || operation === 'restore') {
      const alike = state.postsOf(thread.id).filter((post) => post.state === thread.state);
      setState(alike, operation === 'hide' ? 'hidden' : 'visible');
    }
    state.note('thread', thread.id);
    return { posts: [], threads: [thread] };
  }

  return {
    createPost: (request: Requests['createPost']) =>
      written(storeOnce(state, 'post', { ...request }, () => store(request))),

    postSource(request: Requests['postSource']) {
      const { post } = editable(request, true);
      return { body: sourceOf(post.text), revision: post.revision };
    },

    editPost(request: Requests['editPost']) {
      const { post, thread } = editable(request, request.body !== undefined);
      const { title, body = sourceOf(post.text), revision = post.revision } = request;
      refuseUnless(title === undefined || post.id === thread.firstPostId, 'forbidden');
      const subject = subjectOf(title ?? thread.title);
      if (body.trim() !== sourceOf(post.text)) {
        refuseUnless(revision === post.revision, 'changed');
        checkText(state, body);
        Object.assign(post, withRevision(format(body)));
      }
      thread.title = subject;
      state.note('post', post.id);
      return written(post.id);
    },

    deletePost(request: Requests['deletePost']) {
      const member = actAs(state, request);
      const { post, thread } = member.post(request.postId);
      member.must('delete', thread.boardId);
      refuseUnless(post.state !== 'hidden', 'not_found');
      refuseUnless(post.author.accountId === request.accountId, 'forbidden');
      refuseUnless(!thread.locked || member.has('retitle', thread.boardId), 'locked');
      const last = state.postsOf(thread.id).findLast((other) => other.state === thread.state);
      refuseUnless(post === last || member.has('hide', thread.boardId), 'replied');
      setState([post], 'hidden');
      return written(post.id);
    },

    moderate(request: Requests['moderate']) {
      const member = actAs(state, request);
      if ('threadId' in request) return moderateThread(member, request);
      const { post, thread } = member.post(request.postId);
      member.must(request.operation === 'hide' ? 'hide' : 'approve', thread.boardId);
      setState([post], request.operation === 'hide' ? 'hidden' : 'visible');
      return written(post.id);
    },

    report(request: Requests['report']) {
      const { accountId, postId, reason, note } = request;
      const member = actAs(state, request);
      member.must('report', member.post(postId).thread.boardId);
      if (!state.reports.some((open) => open.postId === postId))
        state.reports.push({ accountId, postId, reason, note });
      return {};
    },

    markRead(request: Requests['markRead']) {
      const { threadId, boardId, through } = request;
      const member = actAs(state, request);
      const { marks } = member.account;
      if (threadId !== undefined) marks.threads[member.thread(threadId).id] = through;
      else if (boardId !== undefined) marks.boards[member.board(boardId)] = through;
      else marks.everything = through;
      state.note('readMarks', request.accountId);
      return {};
    },
  };
}
