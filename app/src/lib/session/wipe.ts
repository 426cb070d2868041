type Wiper = () => unknown;

const wipers = new Set<Wiper>();

/** Runs whenever a member's session ends on this device. Returns the way to unregister. */
export function onSessionWipe(wiper: Wiper): () => void {
  wipers.add(wiper);
  return () => wipers.delete(wiper);
}

/** One that fails does not stop the others. */
export const runWipers = () => Promise.allSettled([...wipers].map(async (wiper) => wiper()));
