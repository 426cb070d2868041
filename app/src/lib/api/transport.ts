import { type Answer, fullPath, type HttpCall } from '@rpg/contract/call';
import { BUILD_HEADER, INTEGRITY_HEADER } from '@rpg/contract/session';
import axios, { type AxiosResponse } from 'axios';

import { buildIdentity, integrityToken, serverUrl } from './build-settings';
import { CallFailure } from './failure';
import { readAnswer, readRefusal } from './read-reply';
import { noteServerDate } from './server-clock';

export const CALL_TIMEOUT_MS = 15_000;

export interface Exchange {
  params?: unknown;
  query?: unknown;
  body?: unknown;
  token?: string;
  signal?: AbortSignal;
}

const pathOf = (call: HttpCall, params: unknown): string =>
  fullPath(call).replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String((params as Record<string, unknown>)[name])),
  );

function unanswered(error: unknown, waitedMs: number): CallFailure {
  if (axios.isCancel(error)) return new CallFailure('dropped');
  // Android reports the end of the wait as a network error.
  const timedOut =
    waitedMs >= CALL_TIMEOUT_MS || (axios.isAxiosError(error) && error.code === 'ETIMEDOUT');
  return new CallFailure(timedOut ? 'timeout' : 'offline');
}

function interpret<C extends HttpCall>(call: C, { status, data, headers }: AxiosResponse) {
  if (status >= 300) {
    const portal = status < 500 || status === 511;
    throw new CallFailure(readRefusal(data, status) ?? (portal ? 'unreadable' : 'server'));
  }
  const answer = readAnswer(call.answer, data, 'unreadable');
  noteServerDate(headers.date);
  return answer as Answer<C>;
}

/** One HTTP exchange that knows nothing of the session. Features use `request`. */
export async function exchange<C extends HttpCall>(
  call: C,
  { params, query, body, token, signal }: Exchange = {},
): Promise<Answer<C>> {
  const startedAt = Date.now();
  const response = await axios
    .request({
      method: call.method,
      url: serverUrl() + pathOf(call, params),
      params: query,
      data: body,
      headers: {
        [INTEGRITY_HEADER]: integrityToken(),
        [BUILD_HEADER]: buildIdentity(),
        Authorization: token && `Bearer ${token}`,
        // Axios would label an empty POST as a form.
        'Content-Type': body === undefined ? false : 'application/json',
      },
      timeout: CALL_TIMEOUT_MS,
      transitional: { clarifyTimeoutError: true },
      validateStatus: null,
      signal,
    })
    .catch((error: unknown) => Promise.reject(unanswered(error, Date.now() - startedAt)));
  return interpret(call, response);
}
