import { type PushMessage, sendPush } from '@rpg/contract/pushes';

import { request } from '../api/client';
import { newClientKey } from '../drafts/client-key';
import { startBackgroundChecks } from './background-task';
import { cursorFor } from './cursor';
import { type ArrivalHandler, arrivalHandlers } from './drain';

type PushTarget = 'global' | { userId: string };

interface PushGateway {
  /** Makes this device receive the notifications of the session that `token` names. */
  register(token: string): Promise<void>;
  /** Returns the way to stop listening. */
  onReceive(handler: ArrivalHandler): () => void;
  /** For admins. Sending again with the same `clientKey` sends nothing new. */
  send(target: PushTarget, title: string, body: string, clientKey?: string): Promise<PushMessage>;
}

/** The version with no vendor: the app reads the server's inbox and shows it locally. */
export const pushGateway: PushGateway = {
  async register(token) {
    await Promise.all([cursorFor(token), startBackgroundChecks()]);
  },

  onReceive(handler) {
    arrivalHandlers.add(handler);
    return () => arrivalHandlers.delete(handler);
  },

  send(target, title, body, clientKey = newClientKey()) {
    const address =
      target === 'global' ? { target } : { target: 'user' as const, targetUserId: target.userId };
    return request(sendPush, { body: { ...address, title, body, clientKey } });
  },
};
