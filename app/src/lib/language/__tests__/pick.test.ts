import { pickLanguage } from '../pick';

const languages = ['de', 'en', 'pt-BR', 'ru'].map((code) => ({ code, name: code, revision: '' }));

it.each([
  ["the phone's", null, ['de-AT'], 'ru', 'de'],
  ['another region of it', null, ['pt-PT'], 'ru', 'pt-BR'],
  ['English on an English phone', null, ['en-GB', 'de'], 'ru', 'en'],
  ["the phone's second", null, ['uk-UA', 'ru-UA'], 'de', 'ru'],
  ["the owner's", null, ['it-IT', 'en-US'], 'ru', 'ru'],
  ["the member's", 'ru', ['de-DE'], 'en', 'ru'],
  ["the phone's, once the member's is withdrawn", 'uk', ['de-DE'], 'en', 'de'],
  ['English, when nothing else is offered', null, ['it'], 'fi', 'en'],
])('picks %s', (_, choice, phone, language, picked) => {
  expect(pickLanguage({ languages, language }, choice, phone).code).toBe(picked);
});
