import { searchKey } from '@rpg/contract/text';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAY } from '../../../core/clock';
import { testCommunity } from '../../../testing/test-community';

async function searchable() {
  const community = await testCommunity();
  const admin = await community.admin('Zz');
  const asOf = () => new Date(community.clock.now()).toISOString();
  const page = async (query) =>
    (await admin.get(`/admin/users?${new URLSearchParams(query)}`)).body;
  async function hits(query) {
    let { items, next } = await page(query);
    while (next) {
      const more = await page({ ...query, before: next });
      [items, next] = [[...items, ...more.items], more.next];
    }
    return items;
  }
  return {
    community,
    admin,
    page,
    hits,
    names: async (q, more = {}) => (await hits({ q, ...more })).map((hit) => hit.username),
    accounts: (records) =>
      community.ingest.put('/accounts', {
        asOf: asOf(),
        accounts: records.map((record) => ({
          id: `id-${record.username}`,
          role: 'player',
          banned: false,
          registeredAt: null,
          ...record,
        })),
      }),
    characters: (records, removed: string[] = []) =>
      community.ingest.put('/characters', {
        asOf: asOf(),
        characters: records.map((record) => ({ money: 0, ...record })),
        removed,
      }),
  };
}

const named = (...usernames) => usernames.map((username) => ({ username }));

test('a search matches anywhere from one character up, whatever the case and accents', async () => {
  const { accounts, names } = await searchable();
  await accounts(named('José_Müller', 'Łukasz', 'Дмитрий', '山田太郎', 'fox🦊den'));
  for (const q of ['j', 'JOSE', 'é_m', 'muller', 'ÜL', 'er']) {
    expect(await names(q)).toEqual(['José_Müller']);
  }
  expect(await names('luk')).toEqual(['Łukasz']);
  expect(await names('МИТ')).toEqual(['Дмитрий']);
  expect(await names('田')).toEqual(['山田太郎']);
  expect(await names('🦊')).toEqual(['fox🦊den']);
  expect(await names('\u0301')).toEqual([]);
});

test('wildcards, quotes and operators are ordinary characters', async () => {
  const { accounts, names } = await searchable();
  await accounts(named('100%_real', '100 real', 'a"b\\c*', 'this OR that'));
  expect(await names('%')).toEqual(['100%_real']);
  expect(await names('1_0')).toEqual([]);
  expect(await names('"b\\c*')).toEqual(['a"b\\c*']);
  expect(await names('s OR t')).toEqual(['this OR that']);
});

test('exact matches come first, then beginnings, and each member comes once', async () => {
  const { accounts, characters, names } = await searchable();
  await accounts([...named('Jimbob', 'Bobby', 'Ann', 'bob', 'Bob'), { id: 'Bob', username: 'Cy' }]);
  await characters([
    { id: 'c1', userId: 'id-Ann', name: 'BOB' },
    { id: 'c2', userId: 'id-Bobby', name: 'Big Bob' },
    { id: 'c3', userId: 'not-arrived', name: 'Bob' },
  ]);
  expect(await names('Bob')).toEqual(['Bob', 'Cy', 'bob', 'Ann', 'Bobby', 'Jimbob']);
});

test('former names still lead to their member, and say so', async () => {
  const { accounts, characters, hits } = await searchable();
  const matches = async (q) => (await hits({ q })).map(({ username, match }) => [username, match]);
  await accounts([{ id: '7', username: 'OldName' }, ...named('Buyer')]);
  await accounts([{ id: '7', username: 'Fresh' }]);
  await characters([{ id: 'c', userId: '7', name: 'Tony Vale' }]);
  await characters([{ id: 'c', userId: '7', name: 'Marco Reed' }]);
  await characters([{ id: 'c', userId: 'id-Buyer', name: 'Marco Reed' }]);

  const character = (text, former) => ({ kind: 'character', text, former });
  expect(await matches('dna')).toEqual([
    ['Fresh', { kind: 'username', text: 'OldName', former: true }],
  ]);
  expect(await matches('7')).toEqual([['Fresh', { kind: 'id', text: '7', former: false }]]);
  expect(await matches('vale')).toEqual([['Fresh', character('Tony Vale', true)]]);
  expect(await matches('marco')).toEqual([
    ['Buyer', character('Marco Reed', false)],
    ['Fresh', character('Marco Reed', true)],
  ]);
  await characters([], ['c']);
  expect(await matches('marco')).toContainEqual(['Buyer', character('Marco Reed', true)]);
  await accounts([{ id: '7', username: 'OldName' }]);
  expect(await matches('oldname')).toEqual([['OldName', null]]);
});

test('an erased member is found under none of their names', async () => {
  const { community, accounts, characters, names } = await searchable();
  await accounts([{ id: '7', username: 'Before' }]);
  await accounts([{ id: '7', username: 'After' }]);
  await characters([{ id: 'c', userId: '7', name: 'Tony' }]);
  await community.services.store.write(({ db }) =>
    db
      .updateTable('users')
      .set({ state: 'erased', username: 'Deleted member' })
      .where('id', '=', '7')
      .execute(),
  );
  for (const q of ['efor', 'after', 'tony', '7', 'deleted']) expect(await names(q)).toEqual([]);
});

test('each filter holds those to whom it applies now', async () => {
  const { community, admin, accounts, names } = await searchable();
  const banUntil = new Date(community.clock.now() + DAY).toISOString();
  await accounts([
    { username: 'Forever', banned: true },
    { username: 'Briefly', banned: true, banUntil },
    ...named('Loud', 'Blocker', 'Exempt'),
  ]);
  await admin.post('/admin/users/id-Loud/mutes', { minutes: 60, reason: 'Spam', clientKey: 'k' });
  await community.services.store.write(async ({ db, now }) => {
    const users = db.updateTable('users');
    await users.set({ adblockFlag: 1 }).where('username', 'in', ['Blocker', 'Exempt']).execute();
    await users
      .set({ adExemptUntil: now + DAY })
      .where('username', '=', 'Exempt')
      .execute();
  });
  await (await community.member('Here')).connect();

  await expect.poll(() => names('', { filter: 'online' })).toEqual(['Here']);
  expect(await names('', { filter: 'admins' })).toEqual(['Zz']);
  expect(await names('', { filter: 'banned' })).toEqual(['Briefly', 'Forever']);
  expect(await names('ev', { filter: 'banned' })).toEqual(['Forever']);
  expect(await names('id-Loud', { filter: 'banned' })).toEqual([]);
  expect(await names('', { filter: 'muted' })).toEqual(['Loud']);
  expect(await names('', { filter: 'adLocked' })).toEqual(['Blocker']);
  community.clock.advance(DAY + 60_000);
  const later = await community.signIn('Zz');
  const filtered = async (filter) =>
    (await later.get(`/admin/users?filter=${filter}`)).body.items.map((hit) => hit.username);
  expect([await filtered('banned'), await filtered('muted'), await filtered('adLocked')]).toEqual([
    ['Forever'],
    [],
    ['Blocker', 'Exempt'],
  ]);
});

test('the pages of any search hold exactly the members that a plain scan finds', async () => {
  const { accounts, characters, hits } = await searchable();
  const word = (minLength, maxLength) =>
    fc.string({ unit: fc.constantFrom(...'abÉe_%ж🦊xy'), minLength, maxLength });
  const words = fc.sample(fc.noBias(word(1, 6)), { numRuns: 3000, seed: 5 });
  // So many are banned, and so few admins, that both ways of filtering run.
  const members = words.slice(0, 1800).map((username, index) => ({
    id: `m${index}`,
    username,
    banned: index % 9 > 0,
    role: index % 7 === 0 ? 'admin' : 'player',
  }));
  const cast = words
    .slice(1800)
    .map((name, index) => ({ id: `c${index}`, userId: `m${index % 500}`, name }));
  await accounts(members);
  await characters(cast);

  const filters = {
    banned: (member) => member.banned,
    admins: (member) => member.role === 'admin',
  };
  await fc.assert(
    fc.asyncProperty(word(1, 4), fc.constantFrom(null, 'banned', 'admins'), async (q, filter) => {
      const holds = (name) => searchKey(name).includes(searchKey(q));
      const owners = new Set(cast.filter(({ name }) => holds(name)).map(({ userId }) => userId));
      const expected = members.filter(
        (member) =>
          (holds(member.username) || owners.has(member.id)) && (!filter || filters[filter](member)),
      );
      const found = await hits(filter ? { q, filter } : { q });
      expect(found.map(({ id }) => id).sort()).toEqual(expected.map(({ id }) => id).sort());
    }),
    { numRuns: 30, seed: 5 },
  );
  const everyone = await hits({ q: '' });
  expect(everyone).toHaveLength(members.length + 1);
  expect(await hits({ q: '', filter: 'banned' })).toEqual(everyone.filter(filters.banned));
});

test('a filtered search keeps its order over pages that end in each kind of match', async () => {
  const { accounts, characters, names } = await searchable();
  const some = (count, nameOf) => Array.from({ length: count }, (_, n) => nameOf(n + 10));
  const [owners, starting] = [some(35, (n) => `Owner${n}`), some(35, (n) => `Kay${n}`)];
  const ranked = ['Ka', ...owners, ...starting, 'Player', ...some(35, (n) => `Oka${n}`)];
  await accounts([...ranked.map((username) => ({ username, banned: true })), ...named('Kay1')]);
  await characters([
    ...[...owners, 'Kay1'].map((owner) => ({ id: owner, userId: `id-${owner}`, name: 'Ka' })),
    ...['Player', 'Kay10'].map((owner) => ({ id: owner, userId: `id-${owner}`, name: 'Karl' })),
  ]);
  expect(await names('ka', { filter: 'banned' })).toEqual(ranked);
});

test('it does not matter how words are joined, or which apostrophe is typed', async () => {
  const { accounts, names } = await searchable();
  await accounts(named('John_Smith', 'john.smith', "O'Neil", 'Anne-Marie D’Arc'));
  for (const q of ['john smith', 'JOHN_SMITH', 'hn  sm'])
    expect(await names(q)).toEqual(['John_Smith', 'john.smith']);
  for (const q of ['O’Neil', "o'neil", 'O´Neil', 'oneil'])
    expect(await names(q)).toEqual(["O'Neil"]);
  expect(await names("anne marie d'arc")).toEqual(['Anne-Marie D’Arc']);
});

test('only the permission for characters finds or shows one', async () => {
  const { community, accounts } = await searchable();
  await accounts([{ username: 'Quiet', banned: true }]);
  await community.ingest.put('/characters', {
    asOf: new Date(community.clock.now()).toISOString(),
    characters: [{ id: 'c1', userId: 'id-Quiet', name: 'Tony_Vale', money: 5 }],
  });
  const helper = await community.staff('Hal', ['members']);
  const clerk = await community.staff('Cleo', ['characters']);
  for (const query of ['q=tony', 'q=vale', 'q=tony_vale', 'q=tony&filter=banned']) {
    expect((await helper.get(`/admin/users?${query}`)).body.items).toEqual([]);
  }
  expect((await helper.get('/admin/users/id-Quiet')).body.characters).toEqual([]);
  expect((await clerk.get('/admin/character-search?q=vale')).body.items).toEqual([
    { id: 'c1', name: 'Tony_Vale', former: false },
  ]);
  for (const q of ['quiet', ''])
    expect((await clerk.get(`/admin/character-search?q=${q}`)).body.items).toEqual([]);

  const staff = (await helper.get('/admin/users?filter=admins')).body.items;
  expect(staff.map(({ username, role }) => `${username} ${role}`)).toEqual([
    'Cleo admin',
    'Hal admin',
    'Zz admin',
  ]);
});
