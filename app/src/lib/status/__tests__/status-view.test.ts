import { statusView, uptimeHint } from '../status-view';

const NOW = Date.parse('2027-01-05T12:00:00Z');
const UP = { online: true, stale: false, fetchedAt: '2027-01-05T11:50:00Z' };
const REACHED = { phoneOnline: true, refreshFailed: false };

describe('the status', () => {
  it.each([
    ['a running server', {}, {}, 'Online', 'success', null],
    ['a server that is down', { online: false }, {}, 'Offline', 'danger', null],
    [
      'an offline phone',
      {},
      { phoneOnline: false },
      'Online',
      'neutral',
      /^You are offline.* as of /,
    ],
    [
      'a failed refresh',
      {},
      { refreshFailed: true },
      'Online',
      'neutral',
      /^Could not refresh.* as of /,
    ],
    ['a silent game', { stale: true }, {}, 'No recent answer', 'warning', /^Online as of /],
    [
      'a game never heard',
      { online: false, fetchedAt: null },
      {},
      'Unknown',
      'neutral',
      /not reported/,
    ],
  ])('tells of %s', (_, status, reach, label, tone, note) => {
    expect(statusView({ ...UP, ...status }, { ...REACHED, ...reach }, NOW)).toEqual({
      label,
      tone,
      note: note && expect.stringMatching(note),
    });
  });
});

it.each([
  [{ uptimeSec: 0 }, undefined],
  [{}, 'Unknown until the next restart is seen'],
  [{ online: false }, 'The server is offline'],
  [{ online: false, fetchedAt: null }, 'Unknown until the game server reports'],
])('explains the uptime of %j as %j', (status, hint) => {
  expect(uptimeHint({ ...UP, uptimeSec: null, ...status })).toBe(hint);
});
