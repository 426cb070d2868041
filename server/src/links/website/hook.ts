import { accountRecordSchema } from '@rpg/contract/accounts';
import { z } from 'zod';

import type { HookSettings } from '../../core/settings/website';
import { LinkFailure } from './failure';
import type { Recheck, SiteAccount } from './site-account';

const SHAPE_FIX = 'Have the hook answer as docs/connect.md shows.';

/** PHP writes a numeric key as a number. */
const idSchema = z.union([z.string(), z.int().transform(String)]);

/** PHP writes a list that has been filtered as an object. */
const phpList = <Item extends z.ZodType>(item: Item) =>
  z.union(
    [
      z.array(item),
      z.record(z.string().regex(/^\d+$/), item).transform((items) => Object.values(items)),
    ],
    { error: 'Use a list' },
  );

// The name and texts are judged by the mirror, so that a bad one cannot hold up a ban.
const accountSchema = accountRecordSchema
  .omit({ password: true })
  .extend({
    id: idSchema,
    username: z.string(),
    rank: z.string().nullish(),
    banReason: z.string().nullish(),
    registeredAt: accountRecordSchema.shape.registeredAt.default(null),
    passwordStamp: idSchema.nullish(),
  })
  .transform(({ passwordStamp, ...account }) => ({
    ...account,
    passwordMark: passwordStamp ?? null,
  }));

const signInAnswer = z.object({ account: accountSchema.nullable() });
const recheckAnswer = z.object({
  accounts: phpList(z.unknown()),
  gone: phpList(idSchema).default([]),
});

function transportFailure(hook: HookSettings, error: Error): LinkFailure {
  if (error.name === 'TimeoutError') {
    const problem = `The hook did not answer within ${hook.timeoutSec} s.`;
    return new LinkFailure('website.hook.timeoutSec', problem, 'Speed it up, or allow longer.');
  }
  if (error instanceof SyntaxError) {
    return new LinkFailure('website.hook.url', "The hook's answer is not JSON.", SHAPE_FIX);
  }
  const code = (error.cause as NodeJS.ErrnoException | undefined)?.code ?? error.name;
  const fix = 'Check the address, and that the website is up.';
  return new LinkFailure('website.hook.url', `The hook cannot be reached (${code}).`, fix);
}

function statusFailure(status: number): LinkFailure {
  const problem = `The hook answered with status ${status}.`;
  return status === 401 || status === 403
    ? new LinkFailure('website.hook.secret', problem, 'Use the same secret here and in the hook.')
    : new LinkFailure('website.hook.url', problem, 'It must answer 200, without a redirect.');
}

function shapeFailure({ issues: [issue] }: z.ZodError): LinkFailure {
  const problem = `The hook's answer is wrong at "${issue?.path.join('.')}" (${issue?.message}).`;
  return new LinkFailure('website.hook.url', problem, SHAPE_FIX);
}

async function ask<Answer>(hook: HookSettings, question: object, shape: z.ZodType<Answer>) {
  let body: unknown;
  try {
    const response = await fetch(hook.url, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-hook-secret': hook.secret },
      body: JSON.stringify(question),
      // Following one would hand the password to another address.
      redirect: 'manual',
      signal: AbortSignal.timeout(hook.timeoutSec * 1000),
    });
    if (response.status !== 200) {
      await response.body?.cancel();
      throw statusFailure(response.status);
    }
    body = await response.json();
  } catch (error) {
    throw error instanceof LinkFailure ? error : transportFailure(hook, error as Error);
  }
  const answer = shape.safeParse(body);
  if (answer.success) return answer.data;
  throw shapeFailure(answer.error);
}

/** The account, or null where the website does not accept the name and password. */
export const signInByHook = async (
  hook: HookSettings,
  username: string,
  password: string,
): Promise<SiteAccount | null> =>
  (await ask(hook, { action: 'sign-in', username, password }, signInAnswer)).account;

/**
 * Only an id that the hook lists as gone is missing: one that it leaves out stays as it is.
 * A malformed account is a `fault` to report, and does not hold up the others' bans.
 */
export async function recheckByHook(
  hook: HookSettings,
  ids: string[],
): Promise<Recheck & { fault?: LinkFailure }> {
  const { accounts, gone } = await ask(hook, { action: 'recheck', ids }, recheckAnswer);
  const asked = new Set(ids);
  const checked = accounts.map((account) => accountSchema.safeParse(account));
  const malformed = checked.find(({ error }) => error)?.error;
  return {
    accounts: checked.flatMap(({ data }) => (data && asked.has(data.id) ? data : [])),
    missing: gone.filter((id) => asked.has(id)),
    fault: malformed && shapeFailure(malformed),
  };
}
