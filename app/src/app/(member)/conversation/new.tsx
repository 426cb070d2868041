import { useLocalSearchParams } from 'expo-router';

import { NewMessageForm } from '@/components/messages/NewMessageForm';

export default function NewMessageScreen() {
  const { to } = useLocalSearchParams();
  return <NewMessageForm recipient={typeof to === 'string' ? to : ''} />;
}
