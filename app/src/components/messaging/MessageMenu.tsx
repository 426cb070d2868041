import type { ReportSubject } from '@rpg/contract/reports';
import { useState } from 'react';

import { Quote } from '@/components/moderation/Quote';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { ActionSheet } from '@/components/ui/ActionSheet';

interface MessageMenuProps {
  kind: 'chat' | 'pm';
  /** Someone else's. */
  message: { id: string; text: string; authorName: string } | null;
  onClose: () => void;
}

export function MessageMenu({ kind, message, onClose }: MessageMenuProps) {
  const [reported, setReported] = useState<ReportSubject | null>(null);
  return (
    <>
      {message && (
        <ActionSheet
          visible
          title={`Message from ${message.authorName}`}
          actions={[
            {
              label: 'Report',
              icon: 'flag-outline',
              danger: true,
              onPress: () => setReported({ kind, id: message.id }),
            },
          ]}
          onClose={onClose}
        >
          <Quote text={message.text} />
        </ActionSheet>
      )}
      <ReportSheet subject={reported} onClose={() => setReported(null)} />
    </>
  );
}
