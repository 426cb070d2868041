import { Inbox } from '@/components/messages/Inbox';

export default function InboxScreen() {
  return <Inbox />;
}
