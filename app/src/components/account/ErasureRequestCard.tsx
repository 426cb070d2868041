import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { QueryView } from '@/components/ui/QueryView';
import { useErasureRequest } from '@/lib/erasure/use-erasure-request';
import { formatDate } from '@/lib/format/time';

export function ErasureRequestCard() {
  const { query, ask, busy } = useErasureRequest();
  const [confirming, setConfirming] = useState(false);

  function confirm() {
    setConfirming(false);
    ask();
  }

  return (
    <>
      <QueryView query={query} compact>
        {({ requestedAt }) =>
          requestedAt ? (
            <Notice
              tone="success"
              title="The admins have your request"
              message={`Sent on ${formatDate(requestedAt)}. Your account works until they erase it. If you change your mind, tell them through Contact.`}
            />
          ) : (
            <PillButton
              label="Request erasure"
              variant="danger"
              busy={busy}
              onPress={() => setConfirming(true)}
            />
          )
        }
      </QueryView>
      <ConfirmDialog
        visible={confirming}
        title="Ask the admins to erase your data?"
        message="Once they have erased it, nobody can bring it back."
        yesLabel="Send request"
        noLabel="Cancel"
        danger
        onYes={confirm}
        onNo={() => setConfirming(false)}
      />
    </>
  );
}
