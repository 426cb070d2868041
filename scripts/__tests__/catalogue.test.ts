import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';
import { expect, test } from 'vitest';

import { translationProblem } from '../../server/src/features/community/languages/placeholders';
import {
  shippedLanguages,
  shippedMessages,
} from '../../server/src/features/community/languages/po-file';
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

test('the server reads the catalogue under the ids that Lingui gives', async () => {
  expect(shippedMessages('en')).toEqual(await sentencesInCatalogue());
});

test.each(shippedLanguages())('%s has every sentence, with its placeholders', (code) => {
  const translations = shippedMessages(code);
  const faults = Object.entries(shippedMessages('en')).flatMap(([id, english]) => {
    const problem = translations[id] ? translationProblem(english, translations[id]) : 'Missing.';
    return problem ? [`${english} → ${problem}`] : [];
  });
  expect(faults).toEqual([]);
});
