import { t } from '@lingui/core/macro';
import type { ReportSubject } from '@rpg/contract/reports';
import { excerpt, TEXT_LIMITS } from '@rpg/contract/text';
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
  const name = message?.authorName ?? '';
  return (
    <>
      {message && (
        <ActionSheet
          visible
          title={t`Message from ${name}`}
          actions={[
            {
              label: t`Report`,
              icon: 'flag-outline',
              danger: true,
              onPress: () => setReported({ kind, id: message.id }),
            },
          ]}
          onClose={onClose}
        >
          <Quote text={excerpt(message.text, TEXT_LIMITS.chat.max)} />
        </ActionSheet>
      )}
      <ReportSheet subject={reported} onClose={() => setReported(null)} />
    </>
  );
}
