import { serialIdSchema } from '@rpg/contract/shapes';

import { ConversationView } from '@/components/messages/ConversationView';
import { useRouteParams } from '@/lib/use-route-params';

export default function ConversationScreen() {
  const { id, message } = useRouteParams<{ id: string; message?: string }>();
  const messageId = serialIdSchema.safeParse(message).data;
  return <ConversationView key={`${id}/${messageId}`} id={id} messageId={messageId} />;
}
