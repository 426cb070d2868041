import * as calls from '@rpg/contract/forum';
import { DONE } from '@rpg/contract/shapes';

import type { Feature } from '../../access/api';
import { findThread } from '../reading/find';
import { boardWriters } from './choose';

const idOf = ({ params }: { params: { id: string } }) => Number(params.id);

export const writingRoutes: Feature = (api, services) => {
  const { ofBoard, ofThread, ofPost } = boardWriters(api, services);

  api.http(calls.startThread, (call) =>
    ofBoard(call, call.params.id).startThread(call, call.params.id, call.body),
  );
  api.http(calls.replyToThread, async (call) =>
    (await ofThread(call, idOf(call))).reply(call, idOf(call), call.body),
  );
  api.http(calls.changeThread, async (call) => {
    const { caller, body } = call;
    const { id, authorId, categoryId } = await findThread(
      services.store.db,
      caller.boards,
      idOf(call),
    );
    if (body.title && authorId === caller.id)
      await api.gate.checkWriteLock(caller, { lock: 'locked' }, {});
    return ofBoard(call, categoryId).changeThread(call, id, body);
  });
  api.http(calls.readPostSource, async (call) =>
    (await ofPost(call, idOf(call))).readSource(call, idOf(call)),
  );
  api.http(calls.editPost, async (call) =>
    (await ofPost(call, idOf(call))).editPost(call, idOf(call), call.body),
  );
  api.http(calls.deletePost, async (call) => {
    await (await ofPost(call, idOf(call))).deletePost(call, idOf(call));
    return DONE;
  });
  api.http(calls.hidePost, async (call) =>
    (await ofPost(call, idOf(call))).hidePost(call, idOf(call), call.body.hidden),
  );
  api.http(calls.approvePost, async (call) =>
    (await ofPost(call, idOf(call))).approvePost(call, idOf(call)),
  );
};
