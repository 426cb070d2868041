import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';

import { titleBlock } from '../../../demo/radio-station';
import { icySplitter, titleOf } from '../icy';

describe('a stream title', () => {
  it.each([
    ["StreamTitle='Don't; A &amp; B';", "Don't; A & B"],
    ["StreamTitle='Rockin'; live';\0\0", "Rockin'; live"],
    ["StreamTitle='Song';StreamUrl='https://radio.example/';", 'Song'],
    ["StreamTitle='&#1044;&#1072; R&B &notes';", 'Да R&B &notes'],
    ["StreamTitle='<img src=x onerror=alert(1)>';", '<img src=x onerror=alert(1)>'],
    ["StreamTitle=' - ';", null],
    ["StreamTitle='';", null],
    ["StreamTitle='cut sho", null],
    ["StreamUrl='https://radio.example/';", null],
  ])('in %j is %j', (block, title) => {
    expect(titleOf(Buffer.from(block))).toBe(title);
  });

  it("is read in the station's code page", () => {
    const block = Buffer.from(iconv.encode("StreamTitle='Кино';", 'cp1251'));
    expect(titleOf(block, 'cp1251')).toBe('Кино');
  });

  it('comes out as written, whatever the audio holds and wherever the packets break', () => {
    const title = fc
      .string({ unit: fc.constantFrom(..."ab'; é😀"), maxLength: 40 })
      .map((text) => `x${text}x`.replace(/ +/g, ' '));
    const property = fc.property(
      fc.array(fc.option(title), { maxLength: 6 }),
      fc.uint8Array({ minLength: 1, maxLength: 200 }),
      fc.array(fc.nat(2000), { maxLength: 30 }),
      (titles, audio, cuts) => {
        const stream = Buffer.concat(
          titles.flatMap((text) => [audio, text ? titleBlock(text) : Buffer.of(0)]),
        );
        const starts = [0, ...cuts.sort((a, b) => a - b)];
        const packets = starts.map((start, index) => stream.subarray(start, starts[index + 1]));
        const split = icySplitter(audio.length);
        const parts = packets.flatMap((packet) => [...split(packet)]);
        expect(parts.flatMap(({ block }) => (block ? [titleOf(block)] : []))).toEqual(titles);
        const sound = Buffer.concat(parts.flatMap((part) => part.audio ?? []));
        expect(sound.equals(Buffer.concat(titles.map(() => audio)))).toBe(true);
      },
    );
    fc.assert(property, { seed: 9, numRuns: 300 });
  });
});
