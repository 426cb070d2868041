import { readFileSync } from 'node:fs';

import { expect, it } from 'vitest';
import { z } from 'zod';

import { packageFile } from '../package-files';
import { parseSettings, settingsSchema } from '../settings/settings';

/** Every key that holds a value, by its dotted path, with its default. */
const leavesOf = (shape, path = []) =>
  shape.properties
    ? Object.entries(shape.properties).flatMap(([key, inner]) => leavesOf(inner, [...path, key]))
    : [[path.join('.'), shape.default]];

const isMap = (value) => value?.constructor === Object;

it('has each key and its default in docs/settings.md, and no other', () => {
  const page = readFileSync(packageFile('docs', 'settings.md'), 'utf8');
  const rows = [
    ...page.split('## `community.yaml`')[1].matchAll(/^\| `([a-z][\w.]*)` +\| (.*?) *\|/gm),
  ];
  const documented = Object.fromEntries(rows.map(([, key, fallback]) => [key, fallback]));
  // The game's database has the same keys as the website's, which the page lists once.
  const leaves = leavesOf(z.toJSONSchema(settingsSchema, { io: 'input' }));
  const keys = new Map(
    leaves.map(([key, fallback]) => [key.replace('characters.database', 'database'), fallback]),
  );

  expect(Object.keys(documented).sort()).toEqual([...keys.keys()].sort());
  for (const [key, fallback] of keys) {
    // A map's default is described in words.
    if (fallback !== undefined && !isMap(fallback))
      expect(documented[key], key).toContain(String(fallback));
  }
});

it.each([
  '*hunter2',
  '!hunter2',
  '&hunter2',
  '#hunter2',
  '|hunter2',
  '>hunter2',
  '@hunter2',
  '"a"hunter2',
  '!a!hunter2',
  '"\\xhunter2"',
])('asks for quotes around the secret %s, and does not repeat it', (secret) => {
  const read = () => parseSettings(`name: A\nwebsite:\n  pepper: ${secret}\n`, 0);
  expect(read).toThrow(expect.objectContaining({ line: 3 }));
  expect(read).toThrow('single quotes');
  expect(read).not.toThrow('hunter2');
});

it.each([
  ["password:'hunter2'", 'a space after the colon'],
  ['password: ab,hunter2', 'single quotes'],
  ['password: ‘hunter2’', 'not curly ones'],
  ['host: mysql://reader:hunter2@127.0.0.1/site', 'website.database.host: Write only the host'],
  ['host: server=127.0.0.1;password=hunter2', 'website.database.host: Write only the host'],
])('names the slip in the database setting %s, and does not repeat it', (slip, cause) => {
  const text = `name: A\nwebsite:\n  preset: mybb\n  database: { user: a, ${slip}, name: b }`;
  expect(() => parseSettings(text, 0)).toThrow(cause);
  expect(() => parseSettings(text, 0)).not.toThrow('hunter2');
});

it.each([
  ['# Ours\nname:A\n\n# Ads\nads: {}', 2, 'a space after the colon'],
  ['# Ours\nname:\u00a0A\n\n# Ads\nads: {}', 2, 'no-break space'],
  ["name: A\nwebsite:\n  pepper: 'abc\n\n# Ads\nads: {}\n", 3, 'Missing closing'],
  ['name: A\n---\nads: {}', 2, 'A second document'],
  ["name: 'A\n\n# The game's money\ncurrency: '{amount}'\n", 1, 'Missing closing'],
])('names the line of the slip in %j, not the one where it shows', (text, line, cause) => {
  expect(() => parseSettings(text, 0)).toThrow(expect.objectContaining({ line }));
  expect(() => parseSettings(text, 0)).toThrow(cause);
});

it('takes a key with only a comment as absent', () => {
  const text = 'name: A #ours\ntermsUrl: # later\nprivacyUrl:\n#game:\nads: #mild\n  lock: off';
  expect(parseSettings(text, 0)).toEqual(parseSettings('name: A\nads: { lock: off }', 0));
});

it('follows an alias to its anchor', () => {
  const text = 'name: &name Harbour\nradio: { name: *name, streamUrl: "http://127.0.0.1/" }';
  expect(parseSettings(text, 0).radio.name).toBe('Harbour');
});

it('takes addresses and ranges as proxies, and names any other', () => {
  const read = (proxies) => parseSettings(`name: A\nserver:\n  trustProxy: [${proxies}]`, 0);
  expect(read('loopback, 10.0.0.0/8, "::1"').server.trustProxy).toHaveLength(3);
  expect(() => read('nginx')).toThrow('server.trustProxy: Write an IP address');
});

it.each([
  ['name: A\nads:\n\tlock: off', 'tab or a no-break space'],
  ['name: A\nads:\n\u00a0\u00a0lock: off', 'tab or a no-break space'],
  ['name:\u00a0A\ncurrency: "{amount}"', 'tab or a no-break space'],
  ['name: A\nweb: { tokenGeneration: "2" }', 'web.tokenGeneration: Write a number, without quotes'],
  ['currency: "{amount}"', 'name: This is missing.'],
  ['name:A\nads: {}', 'a space after the colon'],
  ['name: A\nwebsite: { passwordEncoding: ansi }', 'website.passwordEncoding: Write a code page'],
  [`name: A\nwebsite:\n  queries:\n    signIn: SELECT ':username'`, 'signIn: Compare the name'],
  ['name: A\nwebsite: { hook: { url: "http://a:b@127.0.0.1/" } }', 'url: Leave the user'],
  ['', 'The file is empty.'],
])('names the cause in %j', (text, cause) => {
  expect(() => parseSettings(text, 0)).toThrow(cause);
});
