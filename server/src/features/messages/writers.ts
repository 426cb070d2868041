import type { Services } from '../../core/services';
import type { Api } from '../access/api';
import { bridgeOf } from '../bridge/bridge';
import { withWebsite } from '../bridge/writing/ask';
import type { Sender } from '../forum/writers/writer';
import { deleteOwnCopy } from './actions';
import { type Reader, selectHeld } from './reading/queries';
import { type MessageDraft, sendOwnMessage, showSent } from './sending';
import { deleteOnWebsite, findOnWebsite, sendOnWebsite } from './website/writing';

/** Passes each write to whoever stores the message: the website, or our database. */
export function messageWriters({ sendFinders: finders }: Api, services: Services) {
  const { clock, store } = services;
  finders.set('message', (action, key) =>
    withWebsite(services, (bridge) => findOnWebsite(bridge, action, key)),
  );

  async function send(sender: Sender, draft: MessageDraft) {
    const onWebsite =
      bridgeOf(services) &&
      (await withWebsite(services, (bridge) =>
        sendOnWebsite(bridge, { store, finders }, sender, draft),
      ));
    const message =
      onWebsite ?? (await store.write((tx) => sendOwnMessage(tx, sender.caller, draft)));
    return showSent(store.db, message, clock());
  }

  async function remove(sender: Sender, reader: Reader, id: number): Promise<void> {
    const externalId = (await selectHeld(store.db, reader, id))?.externalId;
    if (externalId)
      await withWebsite(services, (bridge) => deleteOnWebsite(bridge, sender, externalId));
    else await store.write((tx) => deleteOwnCopy(tx, reader, id));
  }

  return { send, remove };
}
