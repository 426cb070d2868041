import type { Character } from '@rpg/contract/characters';

export type CharacterOrder = 'name' | 'level' | 'money' | 'playMinutes';

export const FIGURE_KEYS = ['money', 'level', 'playMinutes'] as const;
export type FigureKey = (typeof FIGURE_KEYS)[number];

const isPresent = (character: Character) => character.removedAt === null;

/** Names run from A, figures from the largest with unknown ones last; removed characters close the list. */
export function sortCharacters(characters: Character[], order: CharacterOrder): Character[] {
  const figure = (character: Character) =>
    order === 'name' ? 0 : (character[order] ?? Number.MIN_SAFE_INTEGER);
  return [...characters].sort(
    (a, b) =>
      Number(isPresent(b)) - Number(isPresent(a)) ||
      figure(b) - figure(a) ||
      a.name.localeCompare(b.name) ||
      a.id.localeCompare(b.id),
  );
}

/** The figures that the game reports for at least one of them. */
export const reportedFigures = (reports: Record<FigureKey, number | null>[]): FigureKey[] =>
  FIGURE_KEYS.filter((key) => reports.some((report) => report[key] !== null));

export function rosterTotals(characters: Character[]) {
  const present = characters.filter(isPresent);
  const minutes = present.flatMap(({ playMinutes }) => playMinutes ?? []);
  const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
  return {
    count: present.length,
    money: sum(present.map(({ money }) => money)),
    playMinutes: minutes.length > 0 ? sum(minutes) : null,
    asOf:
      present
        .map(({ asOf }) => asOf)
        .sort()
        .at(-1) ?? null,
  };
}
