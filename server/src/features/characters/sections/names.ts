export type Names = ReadonlyMap<string, string>;

/** Jenkins's one-at-a-time hash, by which GTA V knows a model. */
function modelHash(model: string): number {
  let hash = 0;
  for (const byte of Buffer.from(model)) {
    hash = (hash + byte) | 0;
    hash = (hash + (hash << 10)) | 0;
    hash ^= hash >>> 6;
  }
  hash = (hash + (hash << 3)) | 0;
  hash ^= hash >>> 11;
  return (hash + (hash << 15)) | 0;
}

export const nameListKey = (value: string): string => value.trim().toLowerCase();

/** ESX stores a vehicle's model as a hash, signed or not, so each name is found by that too. */
export function namesOf(pairs: [value: string, name: string][]): Names {
  const listed = pairs.map(([value, name]) => [nameListKey(value), name] as const);
  const hashed = listed.flatMap(([value, name]) => {
    const hash = modelHash(value);
    return [hash, hash >>> 0].map((form) => [String(form), name] as const);
  });
  return new Map([...hashed, ...listed]);
}
