import { toastFailure } from '../api/toast-failure';
import { dismissToast } from '../toast';

let offeredFor: string | null = null;

export function offerRetry(clientKey: string, error: unknown, retry: () => void): void {
  offeredFor = clientKey;
  toastFailure(error, retry);
}

export function withdrawRetry(clientKey: string): void {
  if (offeredFor !== clientKey) return;
  offeredFor = null;
  dismissToast();
}
