import { t } from '@lingui/core/macro';

import { Chatbox } from '@/components/chat/Chatbox';

export default function ChatScreen() {
  return (
    <Chatbox
      channel="public"
      title={t`Chatbox`}
      placeholder={t`Write to everyone`}
      hint={t`Say hello below.`}
    />
  );
}
