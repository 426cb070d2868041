import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { generateMessageId } from '@lingui/message-utils/generateMessageId';
import { expect, it } from 'vitest';

import { testCommunity } from '../../../testing/test-community';
import { translationProblem } from '../languages/placeholders';

const PATIENT = { timeout: 20_000 };
const HOME = generateMessageId('Home');

it('offers a language that the owner adds, follows its edits, and names a bad line', async () => {
  const community = await testCommunity({ settings: { language: 'UK' } });
  const offered = async () =>
    (await community.guest.get('/community')).body.languages.find(({ code }) => code === 'uk');
  const words = async () => (await community.guest.get('/languages/uk')).body.messages;
  const problem = () => community.services.files.problems().join();
  expect((await community.guest.get('/languages/uk')).status).toBe(404);

  const file = 'languages/UK.yml';
  community.writeFile(file, '\ufeffHome: Головна\r\nSign in again.: Увійдіть знову.\r\n');
  await expect.poll(offered, PATIENT).toMatchObject({ name: 'Українська' });
  const first = { [HOME]: 'Головна', 'session.ended': 'Увійдіть знову.' };
  expect(await words()).toMatchObject(first);
  const { revision } = await offered();

  community.writeFile(file, "Home: Дім\n'Welcome, {username}': Вітаю, {name}\n");
  await expect.poll(problem, PATIENT).toMatch(/^languages\/UK.yml, line 2: .*has no \{name\}/);
  expect(await words()).toMatchObject(first);

  community.writeFile(file, 'Home: Дім\n\nA reworded sentence: Інше\n');
  await expect.poll(problem, PATIENT).toMatch(/line 3: .*no such sentence/);
  expect(await words()).toEqual({ [HOME]: 'Дім' });
  expect((await offered()).revision).not.toBe(revision);

  rmSync(join(community.dir, file));
  await expect.poll(offered, PATIENT).toBeUndefined();
  expect(problem()).toBe('');
});

it('corrects English, and starts in spite of a bad file', async () => {
  const files = { 'languages/en.yaml': 'Home: Harbour', 'languages/russian.yaml': 'Home: Дом' };
  const community = await testCommunity({ files });
  expect((await community.guest.get('/languages/en')).body.messages).toEqual({ [HOME]: 'Harbour' });
  expect(community.services.files.problems().join()).toContain('after a language code');
});

it.each([
  ['{n, plural, one {# Tag} other {# Tage}} {who}', null],
  ['{who}: {n}', null],
  ['{n, plural, one {{who}} other {#}}', null],
  ['{n, plural, one {#} few {#}} {who}', /no `other`/],
  ['{n} {who', /Check the braces/],
  ['{n} {wer}', /has no \{wer\}/],
  ["{n} d'{who}'", /lacks \{who\}.*write ’/],
])('judges the translation %s', (translation, problem) => {
  expect(translationProblem('{who}, {n, plural, other {# days}}', translation)).toEqual(
    problem && expect.stringMatching(problem),
  );
});
