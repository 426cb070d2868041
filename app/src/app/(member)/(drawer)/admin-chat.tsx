import { Chatbox } from '@/components/chat/Chatbox';

export default function AdminChatScreen() {
  return <Chatbox channel="admin" />;
}
