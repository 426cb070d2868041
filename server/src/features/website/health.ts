import { sharedValue } from '../../core/db/shared-value';
import type { Db } from '../../core/db/store';
import { recordLinkResult } from '../../core/link-health';
import type { Services } from '../../core/services';
import { LinkFailure } from '../../links/website/failure';

export const SYNCED_LINKS = ['accounts', 'characters'] as const;
export type SyncedLink = (typeof SYNCED_LINKS)[number];

/** The full read, the small ones for sign-ins and open sessions, and a halt over reused ids. */
type Problems = Partial<Record<'cycle' | 'live' | 'reuse', string | null>>;

const firstOf = ({ live, cycle, reuse }: Problems) => live ?? cycle ?? reuse ?? null;

const problemsOf = (link: SyncedLink) => sharedValue<Problems>(`website.problems.${link}`);

export const readProblems = async (db: Db, link: SyncedLink): Promise<Problems> =>
  (await problemsOf(link).read(db)) ?? {};

/** `note` tells of skipped rows: admins see it as the last error of a link that works. */
export async function recordHealth(
  { store, log }: Services,
  link: SyncedLink,
  change: Problems,
  note?: string,
): Promise<void> {
  await store.write(async (tx) => {
    const held = await readProblems(tx.db, link);
    const problems = { ...held, ...change };
    const problem = firstOf(problems);
    if (problem && problem !== firstOf(held)) log.error({ link }, problem);
    await problemsOf(link).write(tx, problems);
    if (note) await recordLinkResult(tx, link, note);
    await recordLinkResult(tx, link, problem);
  });
}

/** The owner's side of a failure, for the admin overview. A fault of our own is thrown on. */
export function problemOf(error: unknown): string {
  if (error instanceof LinkFailure) return error.message;
  throw error;
}

/** Counts the rows of one read, and remembers why the first bad one was skipped. */
export class RowCount {
  read = 0;
  skipped = 0;
  private first = '';

  skip(id: string, why: string): void {
    if (this.skipped++ === 0)
      this.first = `The first is ${JSON.stringify(id.slice(0, 128))}: ${why}`;
  }

  get note(): string | undefined {
    return this.skipped
      ? `${this.skipped} of ${this.read} rows were skipped. ${this.first}`
      : undefined;
  }

  /** A read in which no row was usable shows a wrong query, and says nothing of who is gone. */
  requireSomeUsable(setting: string): void {
    if (!this.note || this.skipped < this.read) return;
    throw new LinkFailure(setting, this.note, 'Correct the query.');
  }
}
