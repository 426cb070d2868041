import { transcriptRows } from '../transcript-rows';

const at = (id, day, hour) => ({ id, createdAt: new Date(2027, 0, day, hour).toISOString() });
const newestFirst = [at('3', 2, 0), at('2', 1, 23), at('1', 1, 8)];
const keys = (hasOlder) => transcriptRows(newestFirst, hasOlder).map(({ key }) => key);

describe('the rows of a transcript', () => {
  it('run from the oldest, with a separator at each local midnight', () => {
    expect(keys(false)).toEqual(['day-1', '1', '2', 'day-3', '3']);
  });

  it('open without a separator while the day may have begun on an older page', () => {
    expect(keys(true)).toEqual(['1', '2', 'day-3', '3']);
  });
});
