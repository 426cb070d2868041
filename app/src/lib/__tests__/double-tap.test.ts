import { joinRepeat } from '../double-tap';

it('makes a doubled write once, and again after another write or its answer', async () => {
  const made: string[] = [];
  const write = (key: string) => joinRepeat(key, async () => made.push(key));
  expect(await Promise.all(['on', 'on', 'off', 'on'].map(write))).toEqual([1, 1, 2, 3]);
  await write('on');
  expect(made).toEqual(['on', 'off', 'on', 'on']);
});
