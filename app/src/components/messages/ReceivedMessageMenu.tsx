import type { PrivateMessage } from '@rpg/contract/messages';
import { useState } from 'react';

import { ReportSheet } from '@/components/moderation/ReportSheet';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { AppText } from '@/components/ui/AppText';

interface ReceivedMessageMenuProps {
  message: PrivateMessage | null;
  senderName: string;
  onClose: () => void;
}

export function ReceivedMessageMenu({ message, senderName, onClose }: ReceivedMessageMenuProps) {
  const [reportedId, setReportedId] = useState<string | null>(null);
  return (
    <>
      {message && (
        <ActionSheet
          visible
          title={`Message from ${senderName}`}
          actions={[
            {
              label: 'Report',
              icon: 'flag-outline',
              danger: true,
              onPress: () => setReportedId(message.id),
            },
          ]}
          onClose={onClose}
        >
          <AppText selectable tone="muted">
            {message.text}
          </AppText>
        </ActionSheet>
      )}
      <ReportSheet
        subject={reportedId ? { kind: 'pm', id: reportedId } : null}
        onClose={() => setReportedId(null)}
      />
    </>
  );
}
