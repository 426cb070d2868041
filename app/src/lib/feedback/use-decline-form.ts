import { t } from '@lingui/core/macro';
import { declineErasure, listFeedback } from '@rpg/contract/feedback';

import { request } from '../api/client';
import { useReasonForm } from '../drafts/use-reason-form';
import { refreshCalls } from '../query/refresh';
import { showToast } from '../toast';

export const useDeclineForm = (id: string, onDone: () => void) =>
  useReasonForm(
    `decline:${id}`,
    { reason: '' },
    {
      async send({ reason }) {
        await request(declineErasure, { params: { id }, body: { reason } });
        showToast(t`Declined. The member is told why.`, { tone: 'success' });
        void refreshCalls(listFeedback);
      },
      onSent: onDone,
      inline: ['forbidden', 'not_found'],
    },
  );
