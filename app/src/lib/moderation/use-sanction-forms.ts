import { t } from '@lingui/core/macro';
import type { PublicKind } from '@rpg/contract/moderation';
import { closeReport, type Report } from '@rpg/contract/reports';
import {
  type MuteOrder,
  muteMember,
  removeInBulk,
  type BulkRemovalOrder,
} from '@rpg/contract/sanctions';

import { request } from '../api/client';
import { serverNow } from '../api/server-clock';
import { type Draft, useDraft } from '../drafts/use-draft';
import { useStaffForm } from '../drafts/use-reason-form';
import type { Submission } from '../drafts/use-submit-draft';
import { formatMoment } from '../format/time';
import { showToast } from '../toast';
import { commonReason, wordsFor } from './labels';
import { useBulkRemovalPreview } from './queries';
import { refreshModeration } from './refresh';

export const MUTE_CHOICES = [60, 24 * 60, 7 * 24 * 60, 30 * 24 * 60];
export const BULK_REMOVAL_CHOICES = [1, 24, 7 * 24];

const USUAL_MUTE_MINUTES = 24 * 60;
const USUAL_BULK_REMOVAL_HOURS = 24;

/** The count can move without an edit, and another count is another order. */
const keyWith = (clientKey: string, order: BulkRemovalOrder | null | undefined) =>
  order ? `${clientKey}:${order.fromId}-${order.throughId}` : clientKey;

const IN_MEMORY = { memoryOnly: true };

interface Sending<Values> {
  /** Resolves with what to tell the admin. */
  send: (values: Values & { clientKey: string }) => Promise<string>;
  onDone: () => void;
  /** The mute's reason, where the form gives one. */
  reason?: string;
}

function useSending<Values extends object>(
  draft: Draft<Values>,
  { send, onDone, reason }: Sending<Values>,
) {
  const submission: Submission<Values, void> = {
    async send(values) {
      const outcome = await send(values).finally(() => void refreshModeration());
      showToast(outcome, { tone: 'success' });
    },
    onSent: onDone,
    inline: ['invalid', 'conflict', 'not_found', 'forbidden'],
  };
  return { values: draft.values, edit: draft.edit, ...useStaffForm(draft, submission, reason) };
}

/** Whether the mute in force ends over a minute later than a new one would. `serverNow` lags. */
export const outlasts = (mutedUntil: string | null, minutes: number): boolean =>
  mutedUntil !== null && Date.parse(mutedUntil) > serverNow() + (minutes + 1) * 60_000;

const changesMute = (mutedUntil: string | null, { minutes, shorten }: MuteOrder) =>
  shorten === true || !outlasts(mutedUntil, minutes);

export function useMuteForm(id: string, mutedUntil: string | null, onDone: () => void) {
  const draft = useDraft<MuteOrder>(
    `mute:${id}`,
    { minutes: USUAL_MUTE_MINUTES, reason: '', shorten: false },
    IN_MEMORY,
  );
  const form = useSending(draft, {
    async send(body) {
      const until = formatMoment((await request(muteMember, { params: { id }, body })).until);
      return t`Muted until ${until}.`;
    },
    onDone,
    reason: draft.values.reason,
  });
  return { ...form, ready: changesMute(mutedUntil, draft.values) };
}

export function useBulkRemovalForm(id: string, kind: PublicKind, onDone: () => void) {
  const draft = useDraft(
    `bulk-removal:${kind}:${id}`,
    { hours: USUAL_BULK_REMOVAL_HOURS },
    IN_MEMORY,
  );
  const preview = useBulkRemovalPreview(id, kind, draft.values.hours);
  const order = preview.data?.order;
  const form = useSending(draft, {
    async send({ clientKey }) {
      if (!order) return t`Nothing was left to remove.`;
      const body = { ...order, clientKey: keyWith(clientKey, order) };
      const { count } = await request(removeInBulk, { params: { id }, body });
      return wordsFor(kind).hiddenCount(count);
    },
    onDone,
  });
  return { ...form, preview };
}

/** Starts from what most reports call for. Only a bulk removal, which takes unseen text, is opt-in. */
export function useResolutionForm({ id, author, content, reports }: Report, onDone: () => void) {
  const draft = useDraft(
    `resolution:${id}`,
    {
      hide: true,
      bulkRemoval: false,
      hours: USUAL_BULK_REMOVAL_HOURS,
      mute: author.mutedUntil === null,
      minutes: USUAL_MUTE_MINUTES,
      reason: commonReason(reports),
      shorten: false,
    },
    IN_MEMORY,
  );
  const { values } = draft;
  const kind = content?.kind ?? 'chat';
  const preview = useBulkRemovalPreview(author.id, kind, values.hours);
  const hide = values.hide && content?.hidden === false;
  const bulkRemoval = (values.bulkRemoval && preview.data?.order) || undefined;
  const mutes = values.mute && author.canBeMuted && changesMute(author.mutedUntil, values);

  const form = useSending(draft, {
    async send({ minutes, reason, shorten, clientKey }) {
      const mute = mutes ? { minutes, reason, shorten } : undefined;
      const body = { hide, bulkRemoval, mute, clientKey: keyWith(clientKey, bulkRemoval) };
      await request(closeReport, { params: { id }, body });
      return t`Done. You can undo it under Closed.`;
    },
    onDone,
    reason: mutes ? values.reason : undefined,
  });
  const counting = values.bulkRemoval && !preview.data;
  return {
    ...form,
    kind,
    preview,
    ready: !counting && (hide || mutes || bulkRemoval !== undefined),
  };
}
