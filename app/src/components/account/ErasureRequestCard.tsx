import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { PillButton } from '@/components/ui/PillButton';
import { QueryView } from '@/components/ui/QueryView';
import { useErasureRequest } from '@/lib/erasure/use-erasure-request';
import { formatDate } from '@/lib/format/time';

const waitingNote = (date: string) =>
  t`Sent on ${date}. Your account works until they erase it. If you change your mind, tell them through Contact.`;
const declinedTitle = (date: string) => t`Your request was declined on ${date}`;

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
        {({ requestedAt, declined }) =>
          requestedAt ? (
            <Notice
              tone="success"
              title={t`The admins have your request`}
              message={waitingNote(formatDate(requestedAt))}
            />
          ) : (
            <>
              {declined && (
                <Notice
                  tone="warning"
                  title={declinedTitle(formatDate(declined.at))}
                  message={declined.reason}
                />
              )}
              <PillButton
                label={t`Request erasure`}
                variant="danger"
                busy={busy}
                onPress={() => setConfirming(true)}
              />
            </>
          )
        }
      </QueryView>
      <ConfirmDialog
        visible={confirming}
        title={t`Ask the admins to erase your data?`}
        message={t`Once they have erased it, nobody can bring it back.`}
        yesLabel={t`Send request`}
        danger
        onYes={confirm}
        onNo={() => setConfirming(false)}
      />
    </>
  );
}
