import type { Heading } from './headings';

/** What a changelog heading says about its place in time. */
export interface Release extends Heading {
  upcoming: boolean;
  version?: Version;
  date?: string;
  time?: string;
}

interface Version {
  /** Numbers compare only within a series, such as "hotfix". Ordinary versions have ''. */
  series: string;
  number: string;
  prerelease?: string;
  /** The 2 of "1.4-R2" or "1.4 hotfix 2". */
  revision?: string;
}

const YEAR_FIRST_DATE = /\b\d{4}[-/]\d{1,2}[-/]\d{1,2}\b/;
/** Such as 05.01.2027, which is January or May depending on who wrote it. */
const YEAR_LAST_DATE = /\b\d{1,2}[-./]\d{1,2}[-./]\d{4}\b/;
const TIME = /\b(\d{1,2}):(\d\d)(?::\d\d)?(?: ?([ap])m)?\b/i;

const DOTTED_VERSION = /(?<!\d)\d+(?:\.\d+)+(?:[a-z](?![a-z\d]))?/i;
const WHOLE_VERSION = /(?<=\b(?:v|version |update |build |patch ))\d+\b/i;
const PRERELEASE = /^[- ]?((?:alpha|beta|pre|rc)(?![a-z])[. ]?\d*)/i;
const REVISION =
  /^(?:-(?=\d)|[-–—_ :(]*(?:(?:r|rev|build|patch|update)[ .#]*(?=\d)|hotfix[ #]*))(\d*)/i;
/** "Hotfix 2" or "Season 3: Harbour", but not "Top 10 changes" or "Spring 2027". */
const NUMBERED = /^[^\p{L}\d]*(\p{L}[\p{L} ]*)[#№]?(\d{1,3})(?!\d| ?\p{L})/u;

const UPCOMING = /\b(?:unreleased|upcoming)\b/i;
/** Beside a version, the word counts only as a mark of its own: not in "2.0: upcoming events". */
const UPCOMING_MARK = /(?<!\p{L} )\b(?:unreleased|upcoming)\b(?! \p{L})/iu;

const byNumbers = new Intl.Collator('en', { numeric: true, sensitivity: 'base' }).compare;

function versionIn(words: string): Version | undefined {
  const match = DOTTED_VERSION.exec(words) ?? WHOLE_VERSION.exec(words);
  if (!match) {
    const [, label, number] = NUMBERED.exec(words) ?? [];
    return label && number ? { series: label.trim().toLowerCase(), number } : undefined;
  }
  const rest = words.slice(match.index + match[0].length);
  const revision = REVISION.exec(rest);
  return {
    series: '',
    number: match[0],
    prerelease: PRERELEASE.exec(rest)?.[1],
    revision: revision ? revision[1] || '1' : undefined,
  };
}

function timeIn(words: string): string | undefined {
  const [, hour, minute, half] = TIME.exec(words) ?? [];
  if (!hour) return undefined;
  const afternoon = half?.toLowerCase() === 'p' ? 12 : 0;
  return `${half ? (Number(hour) % 12) + afternoon : hour}:${minute}`;
}

/** Null for a heading that names no release, such as "Thanks". */
export function releaseOf(heading: Heading): Release | null {
  const words = heading.text.replace(/\]\([^()]*\)/g, ']');
  const date = YEAR_FIRST_DATE.exec(words)?.[0].replaceAll('/', '-');
  const hasDate = date !== undefined || YEAR_LAST_DATE.test(words);
  const version = versionIn(
    words.replace(YEAR_FIRST_DATE, '').replace(YEAR_LAST_DATE, '').replace(TIME, ''),
  );
  const upcoming = (version || hasDate ? UPCOMING_MARK : UPCOMING).test(words);
  if (!upcoming && !version && !hasDate) return null;
  return { ...heading, upcoming, version, date, time: timeIn(words) };
}

// Each comparison puts the older first, and answers 0 where the headings do not tell.

export function byVersion({ version: a }: Release, { version: b }: Release): number {
  if (!a || a.series !== b?.series) return 0;
  return (
    byNumbers(a.number, b.number) ||
    Number(!a.prerelease) - Number(!b.prerelease) ||
    byNumbers(a.prerelease ?? '', b.prerelease ?? '') ||
    byNumbers(a.revision ?? '', b.revision ?? '')
  );
}

export function byDate(a: Release, b: Release): number {
  if (!a.date || !b.date) return 0;
  return byNumbers(a.date, b.date) || (a.time && b.time ? byNumbers(a.time, b.time) : 0);
}
