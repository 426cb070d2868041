import { ConversationView } from '@/components/messages/ConversationView';
import { useRouteParams } from '@/lib/use-route-params';

export default function ConversationScreen() {
  const { id } = useRouteParams<{ id: string }>();
  return <ConversationView key={id} id={id} />;
}
