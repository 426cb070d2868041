const silenced = new Set<{ place: string }>();

/** The screen that a link opens, whatever it scrolls to. */
export const placeOf = (link: string): string => link.replace(/\?.*/, '');

/** Returns the way to end the silence. */
export function silence(link: string): () => void {
  const entry = { place: placeOf(link) };
  silenced.add(entry);
  return () => silenced.delete(entry);
}

export const isSilenced = (link: string | null): boolean =>
  link !== null && [...silenced].some(({ place }) => place === placeOf(link));
