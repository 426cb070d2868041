import type { Services } from '../../../core/services';
import type { Api } from '../../access/api';
import { websiteWriter } from '../../bridge/writing/writer';
import { selectPost, selectThread } from '../storage/queries';
import { ownWriter } from './own';
import type { BoardWriter, Sender } from './writer';

/** Finds who stores the writes to something. Ours answers for what is unknown, and refuses. */
export function boardWriters(api: Api, services: Services) {
  const { db } = services.store;
  const own = ownWriter(services.store);
  const website = websiteWriter(services, api.sendFinders);

  const ofBoard = ({ caller }: Sender, id = ''): BoardWriter =>
    caller.boards.get(id)?.onWebsite ? website : own;
  const ofThread = async (sender: Sender, id = 0) =>
    ofBoard(sender, (await selectThread(db, { id }))?.categoryId);
  const ofPost = async (sender: Sender, id: number) =>
    ofThread(sender, (await selectPost(db, { id }))?.threadId);

  return { ofBoard, ofThread, ofPost };
}
