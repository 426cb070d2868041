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

import { refreshCalls } from '../query/refresh';
import { useOnConnect, useServerEvent } from '../socket/hooks';

const OWN = [listCharacters, readCharacterStory, listCharacterHistory];
const PANEL = [readCharacterDossier, listWholeCharacterHistory, readMovers];

export function useCharacterSync(): void {
  useServerEvent(charactersChanged, () => refreshCalls(...OWN));
  useServerEvent(characterFeedMoved, () => refreshCalls(...PANEL));
  useOnConnect(() => refreshCalls(...OWN, ...PANEL));
}
