import { t } from '@lingui/core/macro';
import type { AdFigure, AdFigures, LockEvent, LockState, MemberLock } from '@rpg/contract/ads';

import type { Tone } from '@/theme/palette';

import { numberFormat } from '../format/formatters';
import { formatNumber, UNKNOWN } from '../format/number';

type Counts = { views: number; clicks: number };
type Label = { label: string; tone: Tone };

const percent = numberFormat({ style: 'percent', minimumFractionDigits: 1 });

export function lockNotice(state: LockState): { title: string; message: string; tone: Tone } {
  const title = t`The lock is suspended`;
  switch (state) {
    case 'enforced':
      return {
        title: t`The lock is enforced`,
        message: t`Members whose device blocks the ad cannot write.`,
        tone: 'success',
      };
    case 'observing':
      return {
        title: t`The lock only observes`,
        message: t`Members with a blocker are flagged, and can still write.`,
        tone: 'accent',
      };
    case 'off':
      return {
        title: t`The lock is off`,
        message: t`Nobody is checked, and everybody can write.`,
        tone: 'neutral',
      };
    case 'no_ad':
      return { title, message: t`No ad is running, so everybody can write.`, tone: 'warning' };
    case 'host_down':
      return {
        title,
        message: t`The server cannot load ads from their host, so everybody can write.`,
        tone: 'danger',
      };
    case 'mass_block':
      return {
        title,
        message: t`Many members stopped loading ads at once, so everybody can write. Check the certificate and DNS of the ad host. The lock returns when ads load again.`,
        tone: 'danger',
      };
    default:
      return { title, message: t`Everybody can write.`, tone: 'warning' };
  }
}

export function adBadge(status: AdFigure['status']): Label {
  if (status === 'running') return { label: t`Running`, tone: 'success' };
  if (status === 'scheduled') return { label: t`Scheduled`, tone: 'accent' };
  return { label: status === 'removed' ? t`Removed` : t`Ended`, tone: 'neutral' };
}

export const adCounters = (counts: Counts | undefined) => [
  { label: t`Views`, value: formatNumber(counts?.views) },
  { label: t`Clicks`, value: formatNumber(counts?.clicks) },
  {
    label: t`Click rate`,
    value: counts?.views ? percent.format(counts.clicks / counts.views) : UNKNOWN,
  },
];

export const totalCounters = (figures: AdFigures | undefined) =>
  adCounters(
    figures?.days.reduce(
      (sum, day) => ({ views: sum.views + day.views, clicks: sum.clicks + day.clicks }),
      { views: 0, clicks: 0 },
    ),
  );

export function lockBadge(lock: MemberLock): Label {
  if (lock.exemption) return { label: t`Exempt`, tone: 'accent' };
  if (!lock.adblockFlag && lock.blockedDevices === 0)
    return { label: t`Not flagged`, tone: 'success' };
  if (lock.lockState !== 'enforced') return { label: t`Flagged, can write`, tone: 'neutral' };
  return { label: lock.adblockFlag ? t`Locked` : t`Locked on some devices`, tone: 'warning' };
}

export function lockEventTitle({ kind, adminName }: LockEvent): string {
  const admin = adminName ?? UNKNOWN;
  return {
    flagged: t`Blocker detected`,
    cleared: t`Flag cleared`,
    exempted: t`Exempted by ${admin}`,
    revoked: t`Exemption revoked by ${admin}`,
  }[kind];
}
