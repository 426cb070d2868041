import { LineError } from '../../core/owner-file';

interface Heading {
  /** Counted from 0. */
  line: number;
  level: number;
  text: string;
}

interface Release extends Heading {
  upcoming: boolean;
  version?: string;
  prerelease?: string;
  date?: string;
  /** Such as 05.01.2027, which is January or May depending on who wrote it. */
  unclearDate?: string;
}

const YEAR_FIRST_DATE = /\b\d{4}[-/]\d{1,2}[-/]\d{1,2}\b/;
const YEAR_LAST_DATE = /\b\d{1,2}[-./]\d{1,2}[-./]\d{4}\b/;
const VERSION =
  /(\d+(?:\.\d+)+[a-z]?\b|(?<=\b(?:v|version |update |build |patch ))\d+\b)(?:[- ]?((?:alpha|beta|pre|rc)(?![a-z])[. ]?\d*))?/i;

const byNumbers = new Intl.Collator('en', { numeric: true }).compare;

function headingsOf(lines: string[]): Heading[] {
  const headings: Heading[] = [];
  let fence: string | undefined;
  lines.forEach((text, line) => {
    const marker = /^ {0,3}(`{3,}|~{3,})/.exec(text)?.[1];
    if (fence || marker) {
      fence = fence && marker?.startsWith(fence) ? undefined : (fence ?? marker);
      return;
    }
    const hashes = /^ {0,3}(#{1,6})\s/.exec(text)?.[1];
    const underline = /^(=+|-+)\s*$/.exec(lines[line + 1] ?? '')?.[1];
    if (hashes) headings.push({ line, level: hashes.length, text });
    else if (underline && /^[^-*+>\s]/.test(text)) {
      headings.push({ line, level: underline.startsWith('=') ? 1 : 2, text });
    }
  });
  return headings;
}

function releaseOf(heading: Heading): Release[] {
  const words = heading.text.replace(/\]\(.*?\)/g, ']');
  const date = YEAR_FIRST_DATE.exec(words)?.[0].replaceAll('/', '-');
  const unclearDate = YEAR_LAST_DATE.exec(words)?.[0];
  const undated = words.replace(YEAR_FIRST_DATE, '').replace(YEAR_LAST_DATE, '');
  const [, version, prerelease] = VERSION.exec(undated) ?? [];
  const upcoming = /\b(unreleased|upcoming)\b/i.test(words);
  if (!upcoming && !version && !date && !unclearDate) return [];
  return [{ ...heading, upcoming, version, prerelease, date, unclearDate }];
}

/** The shallowest level that has several: a title above them may hold a number too. */
function releasesOf(lines: string[]): Release[] {
  const all = headingsOf(lines).flatMap(releaseOf);
  const levels = [1, 2, 3, 4, 5, 6].map((level) => all.filter((one) => one.level === level));
  return levels.find((releases) => releases.length > 1) ?? [];
}

const byVersion = (a: Release, b: Release): number =>
  byNumbers(a.version ?? '', b.version ?? '') ||
  Number(!a.prerelease) - Number(!b.prerelease) ||
  byNumbers(a.prerelease ?? '', b.prerelease ?? '');

function oldestFirst(releases: Release[]): (a: Release, b: Release) => number {
  const shipped = releases.filter(({ upcoming }) => !upcoming);
  if (shipped.every(({ date }) => date)) {
    return (a, b) => byNumbers(a.date ?? '', b.date ?? '') || byVersion(a, b);
  }
  const odd = shipped.find(({ version }) => !version);
  if (!odd) return byVersion;
  throw new LineError(
    odd.line + 1,
    `"${odd.text.trim()}" cannot be put in order. Give every release a version, such as 1.4.2, ` +
      'or every release a date with the year first, such as 2027-01-31.',
  );
}

/** Moves whole releases so that the newest comes first. Text above the first stays on top. */
export function newestFirst(markdown: string): string {
  const lines = markdown.split('\n');
  const releases = releasesOf(lines);
  const compare = oldestFirst(releases);
  const textBetween = (from: number, to?: number) => lines.slice(from, to).join('\n').trimEnd();
  const sections = releases
    .map((release, at) => ({ ...release, body: textBetween(release.line, releases[at + 1]?.line) }))
    .sort((a, b) => Number(b.upcoming) - Number(a.upcoming) || compare(b, a));
  return [textBetween(0, releases[0]?.line), ...sections.map(({ body }) => body)]
    .filter(Boolean)
    .join('\n\n');
}
