import { accountRecordSchema } from '@rpg/contract/accounts';
import { restrictionSchema } from '@rpg/contract/restrictions';
import { cleanText } from '@rpg/contract/text';
import { z } from 'zod';

import { checkJsonSize } from '../../core/bounded-json';
import { Refusal } from '../../core/refusal';
import { HOOK_FIX, plainHookHost } from '../../core/settings/plain-text';
import type { HookSettings } from '../../core/settings/website';
import {
  type AccountSource,
  RECHECK_BATCH,
  SIGN_IN_OBSTACLES,
  type SiteGroup,
} from './account-source';
import { colourOf } from './colours';
import { LinkFailure } from './failure';
import { requirePrivateHost } from './private-network';

const SHAPE_FIX = 'Have the hook answer as docs/connect.md shows.';
const ANSWER_LIMITS = { entries: 5000, containers: 20_000, values: 100_000 };
const MAX_ANSWER_BYTES = 4 * 1024 * 1024;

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
    displayName: z.string().nullish(),
    groups: phpList(idSchema).nullish(),
    restrictions: phpList(restrictionSchema).nullish(),
    rank: z.string().nullish(),
    banReason: z.string().nullish(),
    registeredAt: accountRecordSchema.shape.registeredAt.default(null),
    passwordStamp: idSchema.nullish(),
  })
  .transform(({ passwordStamp, ...account }) => ({
    ...account,
    passwordMark: passwordStamp ?? null,
  }));

const groupSchema = z.object({
  id: idSchema,
  title: z.string(),
  colour: z.string().nullable().default(null).transform(colourOf),
  hidden: z.boolean().default(false),
});

const signInAnswer = z.object({
  account: accountSchema.nullable(),
  refusal: z.enum(SIGN_IN_OBSTACLES).nullish(),
});
const recheckAnswer = z.object({
  accounts: phpList(z.unknown()),
  gone: phpList(idSchema).default([]),
  groups: phpList(groupSchema).nullish(),
});

function transportFailure(hook: HookSettings, error: Error): LinkFailure {
  if (error.name === 'TimeoutError') {
    const problem = `The hook did not answer within ${hook.timeoutSec} s.`;
    return new LinkFailure('website.hook.timeoutSec', problem, 'Speed it up, or allow longer.');
  }
  if (error instanceof Refusal) {
    return new LinkFailure('website.hook.url', "The hook's answer is too large.", SHAPE_FIX);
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

async function readJson({ body }: Response): Promise<unknown> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of body ?? []) {
    if ((size += chunk.length) > MAX_ANSWER_BYTES) {
      throw new LinkFailure('website.hook.url', "The hook's answer is over 4 MB.", SHAPE_FIX);
    }
    chunks.push(chunk);
  }
  const text = new TextDecoder().decode(Buffer.concat(chunks));
  checkJsonSize(text, ANSWER_LIMITS);
  return JSON.parse(text);
}

async function ask<Answer>(hook: HookSettings, question: object, shape: z.ZodType<Answer>) {
  const plainHost = plainHookHost(hook);
  if (plainHost) await requirePrivateHost(plainHost, 'website.hook.url', HOOK_FIX);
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
    body = await readJson(response);
  } catch (error) {
    throw error instanceof LinkFailure ? error : transportFailure(hook, error as Error);
  }
  const answer = shape.safeParse(body);
  if (answer.success) return answer.data;
  throw shapeFailure(answer.error);
}

export const hookSource = (hook: HookSettings): AccountSource => ({
  kind: 'hook',
  setting: 'website.hook.url',

  // Only an id that the hook lists as gone is missing: one that it leaves out stays as it is.
  async recheck(ids, { signal }, take) {
    const missing: string[] = [];
    let groups: SiteGroup[] | null = null;
    let fault: LinkFailure | undefined;
    // With nobody signed in, one empty call still shows that the hook works.
    for (let start = 0; start === 0 || start < ids.length; start += RECHECK_BATCH) {
      signal.throwIfAborted();
      const asked = new Set(ids.slice(start, start + RECHECK_BATCH));
      const answer = await ask(hook, { action: 'recheck', ids: [...asked] }, recheckAnswer);
      const checked = answer.accounts.map((account) => accountSchema.safeParse(account));
      const malformed = checked.find(({ error }) => error)?.error;
      if (malformed) fault = shapeFailure(malformed);
      missing.push(...new Set(answer.gone.filter((id) => asked.has(id))));
      groups = answer.groups ?? groups;
      await take(checked.flatMap(({ data }) => (data && asked.has(data.id) ? data : [])));
    }
    return { missing, groups, fault };
  },

  async checkSignIn({ username, password, code, address }) {
    const question = { action: 'sign-in', username: cleanText(username), password, code, address };
    const { account, refusal } = await ask(hook, question, signInAnswer);
    return account && !refusal ? { account } : { refusal: refusal ?? 'bad_credentials' };
  },
});
