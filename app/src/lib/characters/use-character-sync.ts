import {
  characterFeedMoved,
  charactersChanged,
  listCharacterHistory,
  listCharacters,
  listWholeCharacterHistory,
  readCharacterAdminView,
  readCharacterSummary,
  readMovers,
} from '@rpg/contract/characters';

import { refreshCalls } from '../query/refresh';
import { useOnConnect, useServerEvent } from '../socket/hooks';

const OWN = [listCharacters, readCharacterSummary, listCharacterHistory];
const PANEL = [readCharacterAdminView, listWholeCharacterHistory, readMovers];

export function useCharacterSync(): void {
  useServerEvent(charactersChanged, () => refreshCalls(...OWN));
  useServerEvent(characterFeedMoved, () => refreshCalls(...PANEL));
  useOnConnect(() => refreshCalls(...OWN, ...PANEL));
}
