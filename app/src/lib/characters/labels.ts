import { t } from '@lingui/core/macro';
import type { Cell, CellFormat } from '@rpg/contract/character-sections';
import {
  type ChangeWindow,
  type CharacterDetails,
  type CharacterEvent,
  type CharacterOwner,
  type FigureChange,
  NO_OWNER,
  WINDOW_MS,
} from '@rpg/contract/characters';

import {
  formatMoney,
  formatNumber,
  formatSigned,
  formatSignedMoney,
  UNKNOWN,
} from '../format/number';
import { formatDate, formatDuration, formatMoment, formatPlayTime } from '../format/time';
import type { FigureKey } from './roster';

export const windowLabel = (window: ChangeWindow): string =>
  ({ day: t`24 hours`, week: t`7 days`, month: t`30 days` })[window];

export const figureLabel = (key: FigureKey): string =>
  ({ money: t`Money`, level: t`Level`, playMinutes: t`Play time` })[key];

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
  if (minutes === null) return t`Play time unknown`;
  if (minutes < 0) return t`Play time went down`;
  const time = formatPlayTime(minutes);
  return minutes === 0 ? t`No time played` : t`${time} played`;
}

export const ownerText = ({ id, username }: CharacterOwner): string =>
  username ?? (id === NO_OWNER ? t`Not linked` : t`Unknown account ${id}`);

/** A number stays as the game sent it, since it may be a phone number or a year. */
export function detailText(value: CharacterDetails[string]): string {
  if (Array.isArray(value)) return value.map(detailText).join(', ') || UNKNOWN;
  if (typeof value === 'boolean') return value ? t`Yes` : t`No`;
  return String(value ?? '') || UNKNOWN;
}

const ISO_TIME = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

export function cellText(cell: Cell, format: CellFormat | null, currency: string): string {
  if (typeof cell === 'number') {
    if (format === 'money') return formatMoney(cell, currency);
    return format === 'duration' ? formatDuration(cell) : formatNumber(cell);
  }
  const isDate = format === 'date' && typeof cell === 'string' && ISO_TIME.test(cell);
  return isDate ? formatDate(cell) : detailText(cell);
}

function transferText(from: string, to: string): string {
  if (from === NO_OWNER) return t`Linked by ${to}`;
  return to === NO_OWNER ? t`Unlinked from ${from}` : t`Moved from ${from} to ${to}`;
}

export function eventText(event: CharacterEvent): string {
  const [from, to] = [event.from ?? UNKNOWN, event.to ?? UNKNOWN];
  return {
    seen: t`First seen`,
    level: Number(to) > Number(from) ? t`Reached level ${to}` : t`Dropped to level ${to}`,
    rename: t`Renamed from ${from} to ${to}`,
    transfer: transferText(from, to),
    removal: t`Removed from the game`,
    return: t`Back in the game`,
  }[event.kind];
}

/** Says when a change counts from, where that is later than the start of its window. */
export function lateStartText(from: string, window: ChangeWindow, now: string): string | undefined {
  if (Date.parse(from) <= Date.parse(now) - WINDOW_MS[window]) return undefined;
  const moment = formatMoment(from);
  return t`Counted since ${moment}`;
}
