import { t } from '@lingui/core/macro';
import type { ReportSubject } from '@rpg/contract/reports';
import { excerpt, TEXT_LIMITS } from '@rpg/contract/text';
import { useState } from 'react';

import { Quote } from '@/components/moderation/Quote';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { copyText } from '@/lib/clipboard';

interface MessageMenuProps {
  kind: 'chat' | 'pm';
  message: { id: string; text: string; authorName: string; own?: boolean } | null;
  /** They stand before Copy and Report, and the dangerous ones after. */
  actions?: SheetAction[];
  /** By default, whether it is someone else's. */
  reportable?: boolean;
  onClose: () => void;
}

export function MessageMenu({
  kind,
  message,
  actions = [],
  reportable,
  onClose,
}: MessageMenuProps) {
  const [reported, setReported] = useState<ReportSubject | null>(null);
  const name = message?.authorName ?? '';

  function actionsFor({ id, text, own }: NonNullable<typeof message>): SheetAction[] {
    const report: SheetAction = {
      label: t`Report`,
      icon: 'flag-outline',
      danger: true,
      onPress: () => setReported({ kind, id }),
    };
    return [
      ...actions.filter(({ danger }) => !danger),
      { label: t`Copy text`, icon: 'copy-outline', onPress: () => void copyText(text) },
      ...((reportable ?? !own) ? [report] : []),
      ...actions.filter(({ danger }) => danger),
    ];
  }

  return (
    <>
      {message && (
        <ActionSheet
          visible
          title={message.own ? t`Your message` : t`Message from ${name}`}
          actions={actionsFor(message)}
          onClose={onClose}
        >
          <Quote text={excerpt(message.text, TEXT_LIMITS.chat.max)} />
        </ActionSheet>
      )}
      <ReportSheet subject={reported} onClose={() => setReported(null)} />
    </>
  );
}
