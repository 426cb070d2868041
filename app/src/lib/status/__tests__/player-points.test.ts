import { playerPoints } from '../player-points';

it('draws an outage at zero, and leaves a gap where nothing was heard', () => {
  const sample = ([at, players]) => ({ at: new Date(at).toISOString(), players });
  const samples = [
    [0, 7],
    [10, null],
    [20, 3],
    [90, 4],
  ].map(sample);
  expect(playerPoints(samples, 10).map(({ value }) => value)).toEqual([7, 0, 3, null, 4]);
});
