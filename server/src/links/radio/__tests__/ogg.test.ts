import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { expectLinearWork } from '../../../testing/linear-work';
import { oggComments, oggHeaders, oggPage } from '../../../testing/radio';
import { commentTitle, MAX_HEADER_BYTES, oggSplitter } from '../ogg';

const SEEDED = { seed: 9, numRuns: 300 };
const sound = (bytes) => oggPage(Buffer.from(bytes), { position: 1 });
const titlesOf = (parts) => parts.filter((part) => 'title' in part).map(({ title }) => title);
const audioOf = (parts) => Buffer.concat(parts.flatMap(({ audio }) => audio ?? []));

function split(stream, cuts = []) {
  const starts = [0, ...cuts.sort((a, b) => a - b)];
  const splitter = oggSplitter();
  return starts.flatMap((start, n) => [...splitter(stream.subarray(start, starts[n + 1]))]);
}

describe('an Ogg stream', () => {
  it.each([
    [['ARTIST=Кино', 'TITLE=a=b &amp; c'], '\x03vorbis', 'Кино - a=b &amp; c'],
    [['album=X', 'title=Only\nthis', 'Title=Second'], 'OpusTags', 'Only this'],
    [['TITLE=Lossless'], '\x84\0\0\x20', 'Lossless'],
    [['SUBTITLE=No', 'TITLE= '], '\x03vorbis', null],
    [['TITLE=Film'], '\x81theora', null],
  ])('with the comments %j after %j is titled %j', (fields, prefix, title) => {
    expect(titlesOf(split(Buffer.concat([oggHeaders(fields, prefix), sound('a')])))).toEqual([
      title,
    ]);
  });

  it('finds a title behind a picture that spans pages', () => {
    const packet = oggComments([`PICTURE=${'x'.repeat(70_000)}`, 'TITLE=Late']);
    const stream = Buffer.concat([
      oggPage(Buffer.from('\x01vorbis'), { first: true }),
      oggPage(packet.subarray(0, 255 * 255), { goesOn: true }),
      oggPage(packet.subarray(255 * 255)),
      sound('a'),
    ]);
    expect(split(stream).map((part) => part.header ?? part.title)).toEqual([
      'first',
      'next',
      'next',
      'Late',
      undefined,
    ]);
  });

  it('refuses headers without end', () => {
    const pages = Array(Math.ceil(MAX_HEADER_BYTES / 60_000)).fill(oggPage(Buffer.alloc(60_000)));
    expect(() => split(Buffer.concat([oggHeaders([]), ...pages]))).toThrow('over 1 MB');
  });

  it('gives every page and title, whatever the sound holds and wherever the packets break', () => {
    const body = fc.oneof(
      fc.uint8Array({ maxLength: 600, size: 'max' }),
      fc.constant('OggS\0\x02'),
    );
    const song = fc.tuple(fc.stringMatching(/^x[a-zé=]{0,20}$/), fc.array(body, { minLength: 1 }));
    const property = fc.property(fc.array(song), fc.array(fc.nat(4000)), (songs, cuts) => {
      const stream = Buffer.concat(
        songs.flatMap(([title, bodies]) => [oggHeaders([`TITLE=${title}`]), ...bodies.map(sound)]),
      );
      const parts = split(Buffer.concat([Buffer.from('torn Ogg'), stream]), cuts);
      expect(titlesOf(parts)).toEqual(songs.map(([title]) => title));
      expect(audioOf(parts).equals(stream)).toBe(true);
    });
    fc.assert(property, { ...SEEDED, numRuns: 100 });
  });

  it('survives any damage, and then gives no more than it was given', () => {
    const song = Buffer.concat([oggHeaders(['ARTIST=A', 'TITLE=B']), sound('abc')]);
    const damage = fc.array(fc.tuple(fc.nat(song.length * 3 - 1), fc.constantFrom(0, 2, 79, 255)));
    const property = fc.property(damage, fc.array(fc.nat(400)), (changes, cuts) => {
      const stream = Buffer.concat([song, song, song]);
      for (const [at, byte] of changes) stream[at] = byte;
      const parts = split(stream, cuts);
      expect(audioOf(parts).length).toBeLessThanOrEqual(stream.length);
      for (const title of titlesOf(parts)) expect(title ?? 'none').toMatch(/^\P{Cc}{1,301}$/u);
    });
    fc.assert(property, { ...SEEDED, numRuns: 2000 });
  });

  it('is read with work in step with its size', () => {
    for (const piece of ['OggS\0', 'Ogg', oggPage(Buffer.of()), oggHeaders([])]) {
      expectLinearWork((size) => Buffer.alloc(size, piece), split);
    }
    const endlessList = Buffer.from('OpusTags\0\0\0\0\xff\xff\xff\xff', 'latin1');
    expectLinearWork((size) => Buffer.concat([endlessList], size), commentTitle);
  });
});
