import { NewMessageForm } from '@/components/messages/NewMessageForm';
import { useRouteParams } from '@/lib/use-route-params';

export default function NewMessageScreen() {
  const { to } = useRouteParams<{ to?: string }>();
  const recipient = typeof to === 'string' ? to : '';
  return <NewMessageForm key={recipient} recipient={recipient} />;
}
