import { useLocalSearchParams } from 'expo-router';

import { ConversationView } from '@/components/messages/ConversationView';

export default function ConversationScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ConversationView key={id} id={id} />;
}
