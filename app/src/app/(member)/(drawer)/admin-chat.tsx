import { t } from '@lingui/core/macro';

import { Chatbox } from '@/components/chat/Chatbox';

export default function AdminChatScreen() {
  return (
    <Chatbox
      channel="admin"
      title={t`Admin chatbox`}
      placeholder={t`Write to the staff`}
      hint={t`Only staff can read what you write here.`}
    />
  );
}
