import { t } from '@lingui/core/macro';
import type { Ad } from '@rpg/contract/ads';
import { sendFeedback } from '@rpg/contract/feedback';
import { TEXT_LIMITS } from '@rpg/contract/text';

import { request } from '../api/client';
import { toastFailure } from '../api/toast-failure';
import { newClientKey } from '../drafts/client-key';
import { showToast } from '../toast';

const fitted = (text: string, { max }: { max: number }) => [...text].slice(0, max).join('');

/** The report reaches the staff's feedback inbox, under the ad's id. */
export function reportAd(ad: Ad, reason: string, clientKey = newClientKey()): void {
  const subject = fitted(ad.id, TEXT_LIMITS.feedbackSubject);
  const text = fitted([reason, ad.alt, ad.link].join('\n'), TEXT_LIMITS.feedbackText);
  request(sendFeedback, { body: { type: 'ad', subject, text, clientKey } }).then(
    () => showToast(t`Thank you. The staff will look at this ad.`, { tone: 'success' }),
    (error: unknown) => toastFailure(error, () => reportAd(ad, reason, clientKey)),
  );
}
