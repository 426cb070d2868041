import { expect, it } from 'vitest';

import { isolate } from '../bidi';

it('leaves a plain name as it is', () => expect(isolate('Zoë 李')).toBe('Zoë 李'));

it('drops controls that would reach past the name', () =>
  expect(isolate('a\u202Eb\u2069\u2067c')).toBe('abc'));

it('encloses right-to-left text, which cannot close the enclosure itself', () =>
  expect(isolate('\u2069דנה')).toBe('\u2068דנה\u2069'));
