import { accountRecordSchema } from '@rpg/contract/accounts';
import { characterRecordSchema } from '@rpg/contract/character-records';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { checkJsonSize } from '../../../core/bounded-json';
import { expectLinearWork } from '../../../testing/linear-work';
import { testCommunity } from '../../../testing/test-community';
import { checkedSlices } from '../ingest';

const UNLIMITED = { entries: Infinity, containers: Infinity, values: Infinity };
const character = (fields = {}) => ({ id: 'c', userId: 'u', name: 'Ann', money: 1, ...fields });
const asOf = new Date().toISOString();

async function sendRaw(url, method, { headers }, body) {
  const response = await fetch(url, {
    method,
    headers: { ...headers, 'content-type': 'application/json' },
    body,
  });
  return (await response.json()).error;
}

test('a body that holds too much is refused before it is parsed', async () => {
  const { url, ingest, guest } = await testCommunity();
  // None is closed, so a parser would call each of them invalid.
  const lists = [
    '{},'.repeat(5_000_000),
    `[${'{},'.repeat(5000)}{}],`.repeat(1000),
    `[${'0,'.repeat(5000)}0],`.repeat(1000),
    '['.repeat(5_000_000),
  ];
  for (const list of lists) {
    const body = `{"asOf":"${asOf}","accounts":[${list}`;
    expect(await sendRaw(`${url}/ingest/accounts`, 'PUT', ingest, body)).toBe('too_large');
    const call = body.slice(0, 100_000);
    expect(await sendRaw(`${url}/api/session`, 'POST', guest, call)).toBe('too_large');
  }
});

test('an oversized record is refused alone, and the largest valid one is taken', async () => {
  const { ingest } = await testCommunity();
  const characters = [
    character({ id: 'a', details: { items: Array(9000).fill({}) } }),
    character({ id: 'b', details: { items: Array(3990).fill(0) } }),
  ];
  expect((await ingest.put('/characters', { asOf, characters })).body).toMatchObject({
    accepted: 1,
    refused: [{ index: 0, message: 'The record holds more than 5000 values.' }],
  });
});

test('the count agrees with the parser, whatever the strings hold', () => {
  const containersOf = (value) =>
    value && typeof value === 'object'
      ? Object.values(value).reduce((sum, inner) => sum + containersOf(inner), 1)
      : 0;
  const signs = fc.string({ unit: fc.constantFrom(...'\\"[]{},a') });
  const property = fc.property(fc.array(fc.oneof(signs, fc.jsonValue())), (value) => {
    const [text, containers] = [JSON.stringify(value), containersOf(value)];
    checkJsonSize(text, { ...UNLIMITED, containers });
    expect(() => checkJsonSize(text, { ...UNLIMITED, containers: containers - 1 })).toThrow();
  });
  fc.assert(property, { seed: 1 });
});

test('any batch accounts for each of its records', async () => {
  const { ingest } = await testCommunity();
  const account = { id: 'a', username: 'Ann', role: 'player', banned: false, registeredAt: null };
  const kinds = [
    ['accounts', account, accountRecordSchema],
    ['characters', character(), characterRecordSchema],
  ];
  for (const [name, good, { shape }] of kinds) {
    const value = fc.oneof(fc.jsonValue({ maxDepth: 3 }), fc.string({ unit: 'binary' }));
    const spoiled = fc
      .tuple(fc.constantFrom(...Object.keys(shape)), value)
      .map(([key, wrong]) => ({ ...good, [key]: wrong }));
    const batches = fc.array(fc.oneof(spoiled, value), { maxLength: 30, size: 'max' });
    const property = fc.asyncProperty(batches, async (records) => {
      fc.pre(!JSON.stringify(records).includes('__proto__'));
      const { body } = await ingest.put(`/${name}`, { asOf, [name]: records });
      expect(body.accepted + body.stale + body.refused.length).toBe(records.length);
    });
    await fc.assert(property, { seed: 1, numRuns: 25 });
  }
});

test('the work on a batch grows no faster than the batch', () => {
  const check = (records) => [...checkedSlices(records, characterRecordSchema)];
  expectLinearWork((size) => Array(size).fill({}), check, 2000);
  for (const field of ['id', 'name', 'createdAt', 'details'])
    expectLinearWork((size) => [character({ [field]: `a${'\u0301 '.repeat(size)}` })], check);
  for (const piece of ['"', '\\', '[]', '"\\",'])
    expectLinearWork(
      (size) => piece.repeat(size),
      (text) => checkJsonSize(text, UNLIMITED),
    );
});
