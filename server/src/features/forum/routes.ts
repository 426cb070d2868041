import * as calls from '@rpg/contract/forum';

import { wholeList } from '../../core/db/paging';
import { found } from '../../core/refusal';
import type { Feature } from '../access/api';
import { openThread, reply, revisePost } from './actions';
import { CATEGORIES_FILE, parseCategories } from './categories';
import { readCategories, readPosts, readRecentPosts, readThreads } from './reading';

export const forumRoutes: Feature = (api, { files, store }) => {
  const categories = files.watch(CATEGORIES_FILE, parseCategories);
  const listed = (id: string) =>
    found(
      categories.current.find((category) => category.id === id),
      'The category',
    ).id;

  api.http(calls.listCategories, async () =>
    wholeList(await readCategories(store.db, categories.current)),
  );
  api.http(calls.listRecentPosts, async ({ caller }) => wholeList(await readRecentPosts(store.db)));
  api.http(calls.listThreads, ({ params, query }) =>
    readThreads(store.db, listed(params.id), query.before),
  );
  api.http(calls.readThreadPage, ({ params, query }) =>
    readPosts(store.db, Number(params.id), query),
  );
  api.http(calls.startThread, ({ caller, params, body }) =>
    store.write((tx) => openThread(tx, caller, listed(params.id), body)),
  );
  api.http(calls.replyToThread, ({ caller, params, body }) =>
    store.write((tx) => reply(tx, caller, Number(params.id), body)),
  );
  api.http(calls.editPost, ({ caller, params, body }) =>
    store.write((tx) => revisePost(tx, caller, Number(params.id), body.body)),
  );
};
