import { listSections } from '@rpg/contract/character-sections';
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
import { gameLinksChanged, listGameLinks, listMemberGameLinks } from '@rpg/contract/game-links';

import { refreshCalls } from '../query/refresh';
import { useOnConnect, useServerEvent } from '../socket/hooks';

const OWN = [
  listCharacters,
  readCharacterSummary,
  listCharacterHistory,
  listSections,
  listGameLinks,
];
const PANEL = [readCharacterAdminView, listWholeCharacterHistory, readMovers, listMemberGameLinks];

export function useCharacterSync(): void {
  useServerEvent(charactersChanged, () => refreshCalls(...OWN));
  useServerEvent(gameLinksChanged, () => refreshCalls(listGameLinks));
  useServerEvent(characterFeedMoved, () => refreshCalls(...PANEL));
  useOnConnect(() => refreshCalls(...OWN, ...PANEL));
}
