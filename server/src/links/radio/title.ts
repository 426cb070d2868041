import { excerpt } from '@rpg/contract/text';

// Stations send a lone dash when the artist and the song are both blank.
const BLANK = /^[\s-]*$/;

export function cleanTitle(text: string): string | null {
  const title = text.replace(/[\p{Cc}\p{Cs}]/gu, ' ').trim();
  return BLANK.test(title) ? null : excerpt(title, 300);
}
