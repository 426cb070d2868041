import { showToast } from '../toast';
import { failureMessage, isDropped, isRefusal, isTemporary } from './failure';

/** Says why a write failed, with Retry when that could help. */
export function toastFailure(error: unknown, retry?: () => void, clientKey?: string): void {
  const hasOwnScreen = isRefusal(error, 'unauthorized', 'banned', 'update_required');
  if (hasOwnScreen || isDropped(error)) return;
  showToast(failureMessage(error), {
    tone: 'danger',
    retry: isTemporary(error) ? retry : undefined,
    clientKey,
  });
}
