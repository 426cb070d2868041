import * as calls from '@rpg/contract/forum';
import { searchForum } from '@rpg/contract/forum-search';
import * as unreadCalls from '@rpg/contract/forum-unread';
import { listMemberPosts } from '@rpg/contract/members';
import { DONE } from '@rpg/contract/shapes';

import { SECOND } from '../../core/clock';
import { wholeList } from '../../core/db/paging';
import type { Tx } from '../../core/db/store';
import type { Feature } from '../access/api';
import { findProfile } from '../members/profiles';
import { deliverForumEvents } from './events';
import { findPostIn, findReadableIds, findThread } from './reading/find';
import { readCategories, readRecentPosts, readThreads } from './reading/lists';
import { readPost, readThreadPage, readVersions } from './reading/posts';
import { readPostsBy, searchPosts } from './search/actions';
import { indexSomePosts } from './search/indexing';
import { markAllRead, markReadThrough, readUnreadThreads, setFollowing } from './unread/actions';
import { writingRoutes } from './writers/routes';

export const INDEX_JOB = 'index posts';

export const forumRoutes: Feature = async (api, services) => {
  const { store, hub, jobs } = services;
  const { db } = store;
  const done = (work: (tx: Tx) => Promise<void>) => store.write(work).then(() => DONE);

  await writingRoutes(api, services);
  deliverForumEvents(hub);
  jobs.every(INDEX_JOB, SECOND, async (stopping) => {
    while (!stopping.aborted && (await indexSomePosts(store)));
  });

  api.http(calls.listCategories, async ({ caller }) =>
    wholeList(await readCategories(db, caller.boards)),
  );
  api.http(calls.listRecentPosts, async ({ caller }) =>
    wholeList(await readRecentPosts(db, caller.boards)),
  );
  api.http(calls.listThreads, ({ caller, params, query }) =>
    readThreads(db, caller.boards, params.id, query.before),
  );
  api.http(calls.findReadableThreads, async ({ caller, query }) => ({
    ids: await findReadableIds(db, caller.boards, query.ids.split(',').map(Number)),
  }));
  api.http(calls.readThreadPage, ({ caller, params, query }) =>
    readThreadPage(db, caller, Number(params.id), query),
  );
  api.http(calls.readPost, ({ caller, params }) => readPost(db, caller.boards, Number(params.id)));
  api.http(calls.listPostVersions, ({ caller, params, query }) =>
    readVersions(db, caller.boards, Number(params.id), query.before),
  );
  api.http(searchForum, ({ caller, query }) => searchPosts(store, caller.boards, query));
  api.http(listMemberPosts, async ({ caller, params, query }) => {
    const { id } = await findProfile(db, caller, params.id);
    return readPostsBy(store, caller.boards, id, query.before);
  });

  api.http(unreadCalls.listUnreadThreads, ({ caller, query }) =>
    readUnreadThreads(db, caller.boards, query.before),
  );
  api.http(unreadCalls.markThreadRead, ({ caller, params, body }) =>
    done(async (tx) => {
      const post = await findPostIn(
        tx.db,
        caller.boards,
        Number(params.id),
        Number(body.throughId),
      );
      await markReadThrough(tx, caller.id, post);
    }),
  );
  api.http(unreadCalls.markAllRead, ({ caller, body }) =>
    done((tx) => markAllRead(tx, caller.boards, body.categoryId)),
  );
  api.http(unreadCalls.followThread, ({ caller, params, body }) =>
    done(async (tx) => {
      const thread = await findThread(tx.db, caller.boards, Number(params.id));
      await setFollowing(tx, caller.id, thread.id, body.following);
    }),
  );
};
