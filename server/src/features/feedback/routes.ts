import { declineErasure, listFeedback, markFeedback, sendFeedback } from '@rpg/contract/feedback';

import type { Feature } from '../access/api';
import {
  declineErasureRequest,
  feedbackInbox,
  receiveFeedback,
  setFeedbackHandled,
} from './actions';

export const feedbackRoutes: Feature = (api, { store }) => {
  api.http(sendFeedback, ({ caller, body }) =>
    store.write((tx) => receiveFeedback(tx, caller.id, body)),
  );
  api.http(listFeedback, ({ query }) => feedbackInbox(store.db, query.status, query.before));
  api.http(markFeedback, ({ caller, params, body }) =>
    store.write((tx) => setFeedbackHandled(tx, caller.id, Number(params.id), body.handled)),
  );
  api.http(declineErasure, ({ caller, params, body }) =>
    store.write((tx) => declineErasureRequest(tx, caller, Number(params.id), body.reason)),
  );
};
