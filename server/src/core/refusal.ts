import { REFUSAL_STATUS, type RefusalBody, type RefusalCode } from '@rpg/contract/refusal';
import type { z } from 'zod';

/** Thrown anywhere below the gate to answer with `{ error, message }`. */
export class Refusal extends Error {
  readonly body: RefusalBody;
  readonly status: number;

  constructor(error: RefusalCode, message: string, extra: Partial<RefusalBody> = {}) {
    super(message);
    this.body = { ...extra, error, message };
    this.status = REFUSAL_STATUS[error];
  }
}

/** Returns the row, or refuses. What belongs to someone else is `not_found` too. */
export function found<Row>(row: Row | null | undefined, what: string): Row {
  if (row === undefined || row === null) throw new Refusal('not_found', `${what} was not found.`);
  return row;
}

export function describeIssue({ issues: [issue] }: z.ZodError): string {
  if (!issue) return 'The input is not valid.';
  return issue.path.length > 0 ? `${issue.path.join('.')}: ${issue.message}` : issue.message;
}

/** A mistake of the owner's, whose message alone says how to mend it. */
export class OwnerError extends Error {}
