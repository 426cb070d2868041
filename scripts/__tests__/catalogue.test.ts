import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';
import { expect, test } from 'vitest';

import { sentencesInCatalogue, sentencesInSource } from '../catalogue';

test(
  'the committed catalogue holds every sentence, each in valid ICU syntax',
  { timeout: 180_000 },
  async () => {
    const sentences = await sentencesInSource();
    for (const sentence of Object.values(sentences))
      expect(() => compileMessageOrThrow(sentence), sentence).not.toThrow();
    expect(await sentencesInCatalogue(), 'Run `npm run catalogue`.').toEqual(sentences);
  },
);
