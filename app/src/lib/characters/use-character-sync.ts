import {
  characterFeedMoved,
  charactersChanged,
  listCharacterHistory,
  listCharacters,
  listWholeCharacterHistory,
  readCharacterDossier,
  readCharacterStory,
  readMovers,
} from '@rpg/contract/characters';
import type { HttpCall } from '@rpg/contract/call';

import { callKey } from '../query/options';
import { queryClient } from '../query/query-client';
import { useOnConnect, useServerEvent } from '../socket/hooks';

const OWN = [listCharacters, readCharacterStory, listCharacterHistory];
const PANEL = [readCharacterDossier, listWholeCharacterHistory, readMovers];

/** Only what is on screen is fetched again at once. */
function outdate(calls: HttpCall[]): void {
  for (const call of calls) void queryClient.invalidateQueries({ queryKey: callKey(call) });
}

export function useCharacterSync(): void {
  useServerEvent(charactersChanged, () => outdate(OWN));
  useServerEvent(characterFeedMoved, () => outdate(PANEL));
  useOnConnect(() => outdate([...OWN, ...PANEL]));
}
