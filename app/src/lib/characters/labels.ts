import type {
  CharacterDetails,
  CharacterEvent,
  CharacterOwner,
  FigureChange,
} from '@rpg/contract/characters';

import {
  formatMoney,
  formatNumber,
  formatSigned,
  formatSignedMoney,
  UNKNOWN,
} from '../format/number';
import { formatPlayTime } from '../format/time';
import type { FigureKey } from './roster';

export const WINDOW_LABELS = { day: '24 hours', week: '7 days', month: '30 days' } as const;

export function figureText(key: FigureKey, value: number | null, currency: string): string {
  if (key === 'money') return formatMoney(value, currency);
  return key === 'level' ? formatNumber(value) : formatPlayTime(value);
}

export function changeText(key: FigureKey, change: number | null, currency: string): string {
  if (key === 'money') return formatSignedMoney(change, currency);
  if (key === 'level' || change === null) return formatSigned(change);
  return `${change < 0 ? '−' : change > 0 ? '+' : ''}${formatPlayTime(Math.abs(change))}`;
}

export const changeTone = (change: number | null) =>
  !change ? 'muted' : change > 0 ? 'success' : 'danger';

export function playedText(minutes: FigureChange['playMinutes']): string {
  if (minutes === null) return 'Play time unknown';
  if (minutes < 0) return 'Play time went down';
  return minutes === 0 ? 'No time played' : `${formatPlayTime(minutes)} played`;
}

export const ownerText = ({ id, username }: CharacterOwner): string =>
  username ?? `Unknown account ${id}`;

/** A number stays as the game sent it, since it may be a phone number or a year. */
export function detailText(value: CharacterDetails[string]): string {
  if (Array.isArray(value)) return value.map(detailText).join(', ') || UNKNOWN;
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return String(value ?? '') || UNKNOWN;
}

export function eventText({ kind, from, to }: CharacterEvent): string {
  const level = Number(to) > Number(from) ? `Reached level ${to}` : `Dropped to level ${to}`;
  return {
    seen: 'First seen',
    level,
    rename: `Renamed from ${from} to ${to}`,
    transfer: `Moved from ${from} to ${to}`,
    removal: 'Removed from the game',
    return: 'Back in the game',
  }[kind];
}
