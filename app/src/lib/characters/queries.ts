import { listAllSections, listSections } from '@rpg/contract/character-sections';
import {
  listCharacterHistory,
  listCharacters,
  listWholeCharacterHistory,
  type MoverWindow,
  readCharacterAdminView,
  readCharacterSummary,
  readMovers,
} from '@rpg/contract/characters';

import { callQuery, pagedQuery } from '../query/options';

const KEPT = { persist: true } as const;

export const ownCharactersQuery = callQuery(listCharacters, {}, KEPT);
export const summaryQuery = (id: string) =>
  callQuery(readCharacterSummary, { params: { id } }, KEPT);
export const adminViewQuery = (id: string) => callQuery(readCharacterAdminView, { params: { id } });
export const moversQuery = (window: MoverWindow) => callQuery(readMovers, { query: { window } });

export const sectionsQuery = (id: string, forStaff: boolean) =>
  forStaff
    ? callQuery(listAllSections, { params: { id } })
    : callQuery(listSections, { params: { id } }, KEPT);

export const historyQuery = (id: string, whole: boolean) =>
  pagedQuery(whole ? listWholeCharacterHistory : listCharacterHistory, { params: { id } });
