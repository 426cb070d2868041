import { t } from '@lingui/core/macro';
import type { Channel } from '@rpg/contract/chat';
import type { ChatboxRules } from '@rpg/contract/chatboxes';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { useCan } from '@/lib/session/use-me';

import { OnlineSheet } from './OnlineSheet';
import { RulesSheet } from './RulesSheet';

export type ChatboxSheet = 'options' | 'online' | 'rules' | null;

interface ChatboxSheetsProps {
  channel: Channel;
  rules: ChatboxRules | undefined;
  open: ChatboxSheet;
  onOpen: (sheet: ChatboxSheet) => void;
}

/** What the button in a chatbox's header leads to. */
export function ChatboxSheets({ channel, rules, open, onOpen }: ChatboxSheetsProps) {
  const moderates = useCan('moderate');
  const close = () => onOpen(null);
  if (open === 'online') return <OnlineSheet channel={channel} onClose={close} />;
  if (!open || !moderates) return null;
  if (open === 'rules') return rules && <RulesSheet rules={rules} onClose={close} />;
  return (
    <ActionSheet
      visible
      title={t`Chatbox options`}
      actions={[
        { label: t`Who is online`, icon: 'people-outline', onPress: () => onOpen('online') },
        {
          label: t`Slow mode and notice`,
          icon: 'timer-outline',
          disabled: !rules,
          onPress: () => onOpen('rules'),
        },
      ]}
      onClose={close}
    />
  );
}
