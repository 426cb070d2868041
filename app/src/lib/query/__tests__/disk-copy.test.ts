import fc from 'fast-check';

import { diskCopy, MAX_AGE_MS, redactOnDisk } from '../disk-copy';

const NOW = 10 * MAX_AGE_MS;
const saved = (name, data, { age = 0, persist = true, ...state } = {}) => ({
  queryKey: [name],
  queryHash: name,
  meta: { persist },
  state: { data, dataUpdatedAt: NOW - age, status: 'success', ...state },
});
const bytes = (queries) =>
  queries.reduce((sum, query) => sum + Buffer.byteLength(JSON.stringify(query)), 0);

it('keeps the data of a query whose last refresh failed, to be fetched again', () => {
  const [copy] = diskCopy([saved('a', 'held', { status: 'error', error: new Error() })], NOW);
  expect(copy.state).toMatchObject({
    data: 'held',
    status: 'success',
    error: null,
    isInvalidated: true,
  });
});

it('lets ordinary queries age out after eight weeks, and essential ones never', () => {
  const queries = [
    saved('old', 1, { age: MAX_AGE_MS + 1 }),
    saved('recent', 1, { age: MAX_AGE_MS }),
    saved('rules', 1, { age: 5 * MAX_AGE_MS, persist: 'essential' }),
  ];
  expect(diskCopy(queries, NOW).map((query) => query.queryHash)).toEqual(['rules', 'recent']);
});

it('stores the first two pages, redacted, and leaves the copy in memory whole', () => {
  redactOnDisk(['chat'], (data) => ({ ...data, pages: data.pages.map(() => 'removed') }));
  const data = { pages: ['a', 'b', 'c'], pageParams: [null, '2', '1'] };
  expect(diskCopy([saved('chat', data)], NOW)[0].state.data).toEqual({
    pages: ['removed', 'removed'],
    pageParams: [null, '2'],
  });
  expect(data.pages).toEqual(['a', 'b', 'c']);
});

it('never exceeds its budget in bytes, and never gives an essential place to another', () => {
  const query = fc.record({
    text: fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' }),
    age: fc.nat(MAX_AGE_MS),
    persist: fc.constantFrom(true, 'essential'),
  });
  const property = fc.property(fc.array(query), fc.nat(6000), (drawn, budget) => {
    const queries = drawn.map(({ text, ...rest }, index) => saved(`q${index}`, text, rest));
    const essential = (list) => list.filter(({ meta }) => meta.persist === 'essential');
    const copy = diskCopy(queries, NOW, budget);
    expect(bytes(copy)).toBeLessThanOrEqual(budget);
    expect(essential(copy)).toEqual(diskCopy(essential(queries), NOW, budget));
  });
  fc.assert(property, { seed: 1 });
});
