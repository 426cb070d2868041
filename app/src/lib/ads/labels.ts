import type { AdFigure, AdFigures, LockEvent, LockState, MemberLock } from '@rpg/contract/ads';

import type { Tone } from '@/theme/palette';

import { formatNumber, UNKNOWN } from '../format/number';

export const LOCK_STATES: Record<LockState, { title: string; message: string; tone: Tone }> = {
  enforced: {
    title: 'The lock is enforced',
    message: 'Members whose device blocks the ad cannot write.',
    tone: 'success',
  },
  observing: {
    title: 'The lock only observes',
    message: 'Members with a blocker are flagged, and can still write.',
    tone: 'accent',
  },
  off: {
    title: 'The lock is off',
    message: 'Nobody is checked, and everybody can write.',
    tone: 'neutral',
  },
  no_ad: {
    title: 'The lock is suspended',
    message: 'No ad is running, so everybody can write.',
    tone: 'warning',
  },
  host_down: {
    title: 'The lock is suspended',
    message: 'The server cannot load ads from their host, so everybody can write.',
    tone: 'danger',
  },
};

export const AD_STATUSES: Record<AdFigure['status'], { label: string; tone: Tone }> = {
  running: { label: 'Running', tone: 'success' },
  scheduled: { label: 'Scheduled', tone: 'accent' },
  ended: { label: 'Ended', tone: 'neutral' },
  removed: { label: 'Removed', tone: 'neutral' },
};

export const clickRate = ({ views, clicks }: { views: number; clicks: number }): string =>
  views === 0 ? UNKNOWN : `${((clicks / views) * 100).toFixed(1)}%`;

export function totalCounters(figures: AdFigures | undefined) {
  const totals = figures?.days.reduce(
    (sum, day) => ({ views: sum.views + day.views, clicks: sum.clicks + day.clicks }),
    { views: 0, clicks: 0 },
  );
  return [
    { label: 'Views', value: formatNumber(totals?.views ?? null) },
    { label: 'Clicks', value: formatNumber(totals?.clicks ?? null) },
    { label: 'Click rate', value: totals ? clickRate(totals) : UNKNOWN },
  ];
}

export function standingOf(lock: MemberLock): { label: string; tone: Tone } {
  if (lock.exemption) return { label: 'Exempt', tone: 'accent' };
  if (!lock.adblockFlag && lock.blockedDevices === 0) return { label: 'Clear', tone: 'success' };
  if (lock.lockState !== 'enforced') return { label: 'Flagged, can write', tone: 'neutral' };
  return { label: lock.adblockFlag ? 'Locked' : 'Locked on some devices', tone: 'warning' };
}

export const lockEventTitle = ({ kind, adminName }: LockEvent): string =>
  ({
    flagged: 'Blocker detected',
    cleared: 'Blocker gone',
    exempted: `Exempted by ${adminName}`,
    revoked: `Exemption revoked by ${adminName}`,
  })[kind];
