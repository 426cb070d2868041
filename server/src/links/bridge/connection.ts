import { HOOK_FIX, plainHookHost } from '../../core/settings/plain-text';
import type { BridgeSettings } from '../../core/settings/website';
import { requirePrivateHost } from '../website/private-network';
import { callBridge, TIMEOUT } from './client';
import type { Action, Requests, Result } from './protocol';
import type { RightsClass } from './records';

/** Rejects as `callBridge` does. */
export type BridgeCall = <A extends Action>(action: A, request: Requests[A]) => Promise<Result<A>>;

export const connect =
  (settings: BridgeSettings, stopping?: AbortSignal): BridgeCall =>
  async (action, request) => {
    const host = plainHookHost(settings);
    if (host) await requirePrivateHost(host, 'website.bridge.url', HOOK_FIX);
    stopping?.throwIfAborted();
    // `AbortSignal.any` would keep a trace of every call for as long as `stopping` lives.
    const ending = new AbortController();
    const stop = () => ending.abort();
    const timer = setTimeout(() => ending.abort(new DOMException('', 'TimeoutError')), TIMEOUT);
    stopping?.addEventListener('abort', stop);
    try {
      return await callBridge(settings, action, request, ending.signal);
    } finally {
      clearTimeout(timer);
      stopping?.removeEventListener('abort', stop);
    }
  };

export async function readRightsClasses(call: BridgeCall): Promise<RightsClass[]> {
  const classes: RightsClass[] = [];
  let after: string | undefined;
  do {
    const page = await call('rights', { after });
    classes.push(...page.classes);
    after = page.next ?? undefined;
  } while (after !== undefined);
  return classes;
}
