/** An answer can be older than events that overtook it, so those are applied to it again. */
export function createJournal<Change>() {
  const open = new Set<Change[]>();
  return {
    record: (change: Change): void => open.forEach((changes) => changes.push(change)),

    /** `changes` grows with all that is recorded while the work runs. */
    async during<Result>(work: (changes: Change[]) => Promise<Result>): Promise<Result> {
      const changes: Change[] = [];
      open.add(changes);
      try {
        return await work(changes);
      } finally {
        open.delete(changes);
      }
    },
  };
}
