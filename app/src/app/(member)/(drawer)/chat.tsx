import { Chatbox } from '@/components/chat/Chatbox';

export default function ChatScreen() {
  return <Chatbox channel="public" />;
}
