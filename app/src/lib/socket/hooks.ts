import type { ServerEvent } from '@rpg/contract/call';
import { useEffect, useEffectEvent } from 'react';

import { useStore } from '../store';
import { type Connection, connectionStore, onServerEvent } from './connection';

export const useConnection = (): Connection => useStore(connectionStore);

export function useServerEvent<Payload>(
  event: ServerEvent<Payload>,
  handler: (payload: Payload) => unknown,
): void {
  const handle = useEffectEvent(handler);
  useEffect(() => onServerEvent(event, (payload) => handle(payload)), [event]);
}

/** Runs each time that the socket connects: the moment to fetch whatever was missed. */
export function useOnConnect(handler: () => unknown): void {
  const handle = useEffectEvent(handler);
  useEffect(
    () => connectionStore.subscribe(() => connectionStore.get() === 'connected' && handle()),
    [],
  );
}
