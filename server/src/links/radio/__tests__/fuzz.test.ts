import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { expectLinearWork } from '../../../testing/linear-work';
import { icySplitter, titleOf } from '../icy';
import { firstEntry } from '../playlist';

const SEEDED = { seed: 9, numRuns: 1000 };
const BASE = new URL('https://radio.example/list');
const noise = (pieces, maxLength) =>
  fc.string({ unit: fc.constantFrom(...pieces), minLength: 1, maxLength, size: 'max' });
const repeated = (pieces) => [...pieces, ...fc.sample(noise(pieces, 4), { seed: 9, numRuns: 15 })];

describe('stream metadata', () => {
  const PIECES = ["StreamTitle='", "';", "a='", '\0', '&#', '&amp;', '&#0;', '-', ' ', 'a', '😀'];

  it('gives a short title without control characters, or none', () => {
    const property = fc.property(noise(PIECES, 40), (text) => {
      expect(titleOf(Buffer.from(text)) ?? 'none').toMatch(/^\P{Cc}{1,301}$/u);
    });
    fc.assert(property, SEEDED);
  });

  it('takes no more from any bytes than they hold', () => {
    const packets = fc.array(fc.uint8Array({ max: 3, maxLength: 200, size: 'max' }));
    const property = fc.property(packets, fc.integer({ min: 1, max: 20 }), (all, gap) => {
      let taken = 0;
      const split = icySplitter(gap);
      for (const { audio, block } of all.flatMap((bytes) => [...split(Buffer.from(bytes))])) {
        taken += audio?.length ?? 1 + block.length;
      }
      expect(taken).toBeLessThanOrEqual(Buffer.concat(all).length);
    });
    fc.assert(property, { ...SEEDED, numRuns: 200 });
  });

  it('is read with work in step with its size', () => {
    for (const piece of repeated(PIECES)) {
      expectLinearWork((size) => Buffer.from("StreamTitle='".padEnd(size, piece)), titleOf);
    }
  });
});

describe('a playlist', () => {
  const PIECES = ['[playlist]', 'File1', '=', '\n', '\r', ' ', '#', '1', 'http://', '[', '%', '/a'];

  it('gives an address or none', () => {
    const property = fc.property(noise(PIECES, 30), (text) => {
      expect(firstEntry(text, BASE) ?? BASE).toBeInstanceOf(URL);
    });
    fc.assert(property, SEEDED);
  });

  it.each(['', '[playlist]\n'])('after %j is read with work in step with its size', (start) => {
    for (const piece of repeated(PIECES)) {
      expectLinearWork(
        (size) => start.padEnd(size, piece),
        (text) => firstEntry(text, BASE),
      );
    }
  });
});
