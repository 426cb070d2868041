import {
  formatAsOf,
  formatDate,
  formatDateTime,
  formatDayLabel,
  formatDuration,
  formatPlayTime,
  formatRelative,
  formatTime,
} from '../time';

const NOW = new Date(2027, 2, 10, 0, 30);
const minutesAgo = (minutes) => new Date(NOW.getTime() - minutes * 60_000).toISOString();

it.each([
  [-90, 'just now'],
  [0.9, 'just now'],
  [59, '59 min ago'],
  [60, '1 h ago'],
  [24 * 60, 'yesterday'],
  [25 * 60, '2 days ago'],
])('writes %d minutes ago as "%s"', (minutes, words) => {
  expect(formatRelative(minutesAgo(minutes), NOW)).toBe(words);
});

it('labels days by the calendar, not by 24 hours', () => {
  expect(formatDayLabel(minutesAgo(30), NOW)).toBe('Today');
  expect(formatDayLabel(minutesAgo(31), NOW)).toBe('Yesterday');
  expect(formatDayLabel(new Date(2026, 11, 31), NOW)).toBe(formatDate(new Date(2026, 11, 31)));
});

it('says "as of" with the date once it is not today', () => {
  const lastYear = new Date(2026, 5, 1, 12);
  expect(formatAsOf(minutesAgo(5), NOW)).toBe(`as of ${formatTime(minutesAgo(5))}`);
  expect(formatAsOf(minutesAgo(60), NOW)).not.toBe(`as of ${formatTime(minutesAgo(60))}`);
  expect(formatAsOf(lastYear, NOW)).toBe(`as of ${formatDateTime(lastYear)}`);
});

it('writes durations in two units, and play time in hours', () => {
  expect([42, 3599, 3660, 86_400, 93_600].map(formatDuration)).toEqual([
    '42 seconds',
    '59 min',
    '1 h 1 min',
    '1 d',
    '1 d 2 h',
  ]);
  expect([0, 6001].map(formatPlayTime)).toEqual(['0 min', '100 h 1 min']);
});

it('draws a dash for a missing or broken value', () => {
  expect([formatDate(null), formatTime('soon'), formatDuration(null), formatPlayTime(-1)]).toEqual(
    Array(4).fill('—'),
  );
});
