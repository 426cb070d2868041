import { type Row, textOf, timeOf } from './cells';

export interface Ban {
  reason: string | null;
  /** Null is for ever. */
  until: string | null;
}

const endOf = ({ until }: Ban) => (until === null ? Infinity : Date.parse(until));

/** Keeps, for each account, the ban in force that ends last. */
export function collectBans(bans: Map<string, Ban>, rows: Row[], now: number, utcOffsetMs: number) {
  for (const row of rows) {
    const id = String(row.account_id);
    const ban = { reason: textOf(row.reason) || null, until: timeOf(row.ends_at, utcOffsetMs) };
    const held = bans.get(id);
    if (endOf(ban) <= now || (held && endOf(held) > endOf(ban))) continue;
    // Equal ends are settled by the reason, so that the order of rows changes nothing.
    if (held && endOf(held) === endOf(ban) && (held.reason ?? '') >= (ban.reason ?? '')) continue;
    bans.set(id, ban);
  }
}
