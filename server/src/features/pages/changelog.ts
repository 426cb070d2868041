import { LineError } from '../../core/owner-file';
import { headingsOf } from './headings';
import { byDate, byVersion, type Release, releaseOf } from './release';

type Compare = (a: Release, b: Release) => number;

export class UnclearOrder extends LineError {
  constructor(one: Release, other: Release) {
    const [first, second] = one.line < other.line ? [one, other] : [other, one];
    super(
      second.line + 1,
      `It is unclear whether "${second.text.trim()}" is newer than "${first.text.trim()}" ` +
        `on line ${first.line + 1}. Give every release its own version, such as 1.4.2, ` +
        'or a date with the year first, such as 2027-01-31 or 2027-01-31 18:00.',
    );
  }
}

/** The shallowest level that has several: a title above them may hold a number too. */
function releasesOf(lines: string[]): Release[] {
  const all = headingsOf(lines).flatMap((heading) => releaseOf(heading) ?? []);
  const levels = [1, 2, 3, 4, 5, 6].map((level) => all.filter((one) => one.level === level));
  return levels.find((releases) => releases.length > 1) ?? [];
}

/** 1 when the file runs from old to new, -1 the other way, and 0 when it is mixed or unknown. */
function directionOf(releases: Release[], compare: Compare): number {
  const directions = new Set<number>();
  const lastInSeries = new Map<string | undefined, Release>();
  let lastDated: Release | undefined;
  for (const release of releases) {
    for (const earlier of [lastInSeries.get(release.version?.series), lastDated]) {
      const order = earlier && compare(release, earlier);
      if (order) directions.add(Math.sign(order));
    }
    lastInSeries.set(release.version?.series, release);
    if (release.date) lastDated = release;
  }
  return directions.size === 1 ? [...directions][0]! : 0;
}

function sortShipped(releases: Release[]): Release[] {
  const compare: Compare = releases.every(({ date }) => date)
    ? (a, b) => byDate(a, b) || byVersion(a, b)
    : (a, b) => byVersion(a, b) || byDate(a, b);
  const sorted = releases.toSorted((a, b) => compare(b, a));
  const unclear = sorted.findIndex(
    (release, at) => at > 0 && compare(sorted[at - 1]!, release) <= 0,
  );
  if (unclear < 0) return sorted;

  // Where the headings leave a pair open, a file that is otherwise in order settles it.
  const direction = directionOf(releases, compare);
  if (direction === 0) throw new UnclearOrder(sorted[unclear - 1]!, sorted[unclear]!);
  return direction > 0 ? releases.toReversed() : releases;
}

/** Moves whole releases so that the newest comes first. Text above the first stays on top. */
export function newestFirst(markdown: string): string {
  const lines = markdown.split('\n');
  const releases = releasesOf(lines);
  const textBetween = (from: number, to?: number) => lines.slice(from, to).join('\n').trimEnd();
  const bodies = new Map(
    releases.map((release, at) => [release, textBetween(release.line, releases[at + 1]?.line)]),
  );
  const ordered = [
    ...releases.filter(({ upcoming }) => upcoming).sort((a, b) => byVersion(b, a)),
    ...sortShipped(releases.filter(({ upcoming }) => !upcoming)),
  ];
  return [textBetween(0, releases[0]?.line), ...ordered.map((release) => bodies.get(release))]
    .filter(Boolean)
    .join('\n\n');
}
