import type { Phrase } from '@rpg/contract/phrase';
import { REFUSAL_STATUS, type RefusalBody, type RefusalCode } from '@rpg/contract/refusal';
import { problemOf } from '@rpg/contract/validation';
import type { z } from 'zod';

/** Thrown anywhere below the gate to answer with `{ error, code, data, message }`. */
export class Refusal extends Error {
  readonly body: RefusalBody;
  readonly status: number;

  constructor(error: RefusalCode, reason: Phrase, extra: Partial<RefusalBody> = {}) {
    super(reason.message);
    this.body = { ...extra, error, ...reason };
    this.status = REFUSAL_STATUS[error];
  }
}

/** Returns the row, or refuses. What belongs to someone else is `not_found` too. */
export function found<Row>(row: Row | null | undefined, missing: () => Phrase): Row {
  if (row !== undefined && row !== null) return row;
  throw new Refusal('not_found', missing());
}

export function describeIssue({ issues: [issue] }: z.ZodError): string {
  if (!issue) return 'The input is not valid.';
  return issue.path.length > 0 ? `${issue.path.join('.')}: ${issue.message}` : issue.message;
}

/** Scripts are told the field and the rule in `message`; members get the plain sentence. */
export const invalidInput = (error: z.ZodError): Refusal =>
  new Refusal('invalid', { ...problemOf(error), message: describeIssue(error) });

/** A mistake of the owner's, whose message alone says how to mend it. */
export class OwnerError extends Error {}
