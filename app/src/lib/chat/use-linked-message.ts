import { serialIdSchema } from '@rpg/contract/shapes';
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { useRouteParams } from '../use-route-params';

/** Follows `?message=ID` once, and takes it off the address so that the same link works again. */
export function useLinkedMessage(jumpTo: (id: string) => void): void {
  const { message } = useRouteParams<{ message?: string }>();
  const navigation = useNavigation<{ setParams: (params: object) => void }>();
  useEffect(() => {
    if (!message) return;
    if (serialIdSchema.safeParse(message).success) jumpTo(message);
    navigation.setParams({ message: undefined });
  }, [message, navigation, jumpTo]);
}
