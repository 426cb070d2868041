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

  it('join a message to the one above, unless a pause or midnight lies between', () => {
    const said = (id, minute) => ({
      id,
      createdAt: new Date(2027, 0, 1, 23, minute).toISOString(),
    });
    const rows = transcriptRows<any>(
      [said('4', 61), said('3', 59), said('2', 5), said('1', 0)],
      true,
    );
    const joined = rows.flatMap((row) => (row.kind === 'message' && row.justAfter ? row.key : []));
    expect(joined).toEqual(['2']);
  });
});
