import { ignoredChanged } from '@rpg/contract/ignores';

import { useOnConnect, useServerEvent } from '../socket/hooks';
import { storeIgnored, useIgnored } from './use-ignored';

export function useIgnoredSync(): void {
  const { refetch } = useIgnored();
  useServerEvent(ignoredChanged, storeIgnored);
  useOnConnect(refetch);
}
