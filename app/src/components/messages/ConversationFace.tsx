import { IconSquare } from '@/components/ui/IconSquare';
import { Initial } from '@/components/ui/Initial';

/** A message to several members never wears one member's face. */
export function ConversationFace({ name, shared }: { name: string; shared?: boolean }) {
  return shared ? <IconSquare icon="people-outline" size={48} /> : <Initial name={name} />;
}
