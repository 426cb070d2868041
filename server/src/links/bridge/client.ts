import { randomBytes, timingSafeEqual } from 'node:crypto';

import { z } from 'zod';

import { SECOND } from '../../core/clock';
import { LinkFailure } from '../website/failure';
import {
  type Action,
  NONCE_HEADER,
  PROTOCOL_VERSION,
  type RefusalAnswer,
  refusalSchema,
  type Requests,
  type Result,
  RESULTS,
  sign,
  SIGNATURE_HEADER,
  TIME_HEADER,
} from './protocol';

export interface BridgeAddress {
  url: string;
  secret: string;
}

/** The website said no to what a member asked, and stored nothing. */
export class WebsiteRefusal extends Error {
  constructor(readonly answer: RefusalAnswer) {
    super(`The website refused: ${answer.refused}`);
  }
}

const URL_SETTING = 'website.bridge.url';
export const TIMEOUT = 30 * SECOND;
const answerSchema = z.union([z.object({ result: z.looseObject({}) }), refusalSchema]);

const unreachable = (error: Error): LinkFailure =>
  new LinkFailure(
    URL_SETTING,
    error.name === 'TimeoutError'
      ? 'The website did not answer in time.'
      : `The website cannot be reached (${(error.cause as Error | undefined)?.message ?? error.message}).`,
    'Check the address, and that the website is up.',
  );

/** Why an answer that the extension did not sign came instead. */
function unsigned({ status, headers }: Response, text: string): LinkFailure {
  if (status === 401 && text === '{"refused":"signature"}') {
    return new LinkFailure(
      'website.bridge.secret',
      'The website does not accept the secret.',
      "Copy it again from the extension's page in the website's admin panel.",
    );
  }
  if (status >= 300 && status < 400) {
    const problem = `The website redirects to ${headers.get('location')?.slice(0, 200)}.`;
    return new LinkFailure(URL_SETTING, problem, 'Use the address that it ends at.');
  }
  return new LinkFailure(
    URL_SETTING,
    `Something other than the extension answered, with status ${status}.`,
    [401, 403, 406, 429, 503].includes(status)
      ? "If a firewall guards the website, let this server's address through."
      : "Check that this is the forum's own address, and that the extension is enabled.",
  );
}

/** Some refusals are about the link itself, and no member can mend them. */
function failureOf(answer: RefusalAnswer): Error {
  const failure = (problem: string, fix: string) => new LinkFailure('website.bridge', problem, fix);
  switch (answer.refused) {
    case 'clock': {
      const ahead = Math.round(answer.now! - Date.now() / SECOND);
      return failure(
        `The website's clock is ${Math.abs(ahead)} seconds ${ahead < 0 ? 'behind' : 'ahead of'} this server's.`,
        'Set both clocks from the network.',
      );
    }
    case 'protocol':
      return failure(
        `The extension speaks version ${answer.protocol} of the protocol, and this server version ${PROTOCOL_VERSION}.`,
        'Install the extension that came with this server.',
      );
    case 'replay':
    case 'failed':
      return failure(
        `The extension failed: ${answer.message?.slice(0, 300) ?? answer.refused}`,
        "See the website's error log.",
      );
    default:
      return new WebsiteRefusal(answer);
  }
}

function isSigned(given: string | null, expected: string): boolean {
  const bytes = Buffer.from(given ?? '');
  return bytes.length === expected.length && timingSafeEqual(bytes, Buffer.from(expected));
}

async function exchange({ url, secret }: BridgeAddress, body: string, signal: AbortSignal) {
  const time = String(Math.floor(Date.now() / SECOND));
  const nonce = randomBytes(16).toString('hex');
  const headers = {
    'content-type': 'application/json',
    [TIME_HEADER]: time,
    [NONCE_HEADER]: nonce,
    [SIGNATURE_HEADER]: sign(secret, 'request', time, nonce, body),
  };
  const { response, text } = await fetch(url, {
    method: 'POST',
    headers,
    body,
    redirect: 'manual',
    signal,
  })
    .then(async (response) => ({ response, text: await response.text() }))
    .catch((error: Error) => Promise.reject(unreachable(error)));
  if (!isSigned(response.headers.get(SIGNATURE_HEADER), sign(secret, 'answer', nonce, text)))
    throw unsigned(response, text);
  return answerSchema.parse(JSON.parse(text));
}

/**
 * Rejects with a `WebsiteRefusal`, or with a `LinkFailure`, after which a write may or may not have
 * been stored.
 */
export async function callBridge<A extends Action>(
  address: BridgeAddress,
  action: A,
  request: Requests[A],
  signal = AbortSignal.timeout(TIMEOUT),
): Promise<Result<A>> {
  const body = JSON.stringify({ ...request, action, protocol: PROTOCOL_VERSION });
  const answer = await exchange(address, body, signal);
  if ('refused' in answer) throw failureOf(answer);
  const result = RESULTS[action].safeParse(answer.result);
  if (result.success) return result.data as Result<A>;
  const [issue] = result.error.issues;
  throw new LinkFailure(
    'website.bridge',
    `The answer to ${action} is not as the protocol says, at ${issue?.path.join('.')}.`,
    'Install the extension that came with this server.',
  );
}
