import { describe, expect, it } from 'vitest';

import { testCommunity } from '../../../testing/test-community';

const skiff = (lines) =>
  `water:\n  - name: Skiff\n${lines.map((line) => `    ${line}\n`).join('')}`;

describe('pages', () => {
  it('serves the starter pages to members only', async () => {
    const community = await testCommunity();
    const ada = await community.member('Ada');
    for (const key of ['rules', 'guide', 'changelog']) {
      expect((await ada.get(`/pages/${key}`)).body).toMatchObject({
        key,
        body: expect.stringContaining('## '),
      });
    }
    expect((await ada.get('/pages/..%2Fsecrets')).status).toBe(404);
    expect((await community.guest.get('/pages/rules')).status).toBe(401);
  });

  it('serves an edit saved on Windows, newest first, without a restart', async () => {
    const community = await testCommunity();
    const ada = await community.member('Ada');
    community.writeFile('pages/changelog.md', '\uFEFF## 1.9\r\nŻółw\r\n## 1.10\r\nNew\r\n');
    expect((await ada.get('/pages/changelog')).body.body).toBe('## 1.10\nNew\n\n## 1.9\nŻółw');
  });

  it('starts on a changelog whose order is unclear, and refuses such an edit', async () => {
    const unclear = '## 2027-01-05 Doors\n## 2027-01-05 Cars';
    const community = await testCommunity({ files: { 'pages/changelog.md': unclear } });
    const ada = await community.member('Ada');
    community.writeFile('pages/changelog.md', `${unclear}\n- More`);
    expect((await ada.get('/pages/changelog')).body.body).toBe(unclear);
    expect(community.services.files.problems()).toEqual([expect.stringMatching(/line 2.*unclear/)]);
  });

  it.each([
    [Buffer.from('Règles', 'latin1'), 'not UTF-8'],
    [Buffer.from('Rules', 'utf16le'), 'not UTF-8'],
    ['x'.repeat(200_001), 'over 200 kB'],
  ])('keeps the last good page after bad edit %#', async (content, problem) => {
    const community = await testCommunity({ files: { 'pages/rules.md': 'Be kind.' } });
    const ada = await community.member('Ada');
    community.writeFile('pages/rules.md', content);
    expect((await ada.get('/pages/rules')).body.body).toBe('Be kind.');
    expect(community.services.files.problems()).toEqual([expect.stringContaining(problem)]);
  });
});

describe('vehicles', () => {
  it('starts with both kinds, and follows the file', async () => {
    const community = await testCommunity();
    const ada = await community.member('Ada');
    const guides = async () => (await ada.get('/vehicles')).body.items;
    expect(new Set((await guides()).map(({ kind }) => kind))).toEqual(new Set(['air', 'water']));

    community.writeFile(
      'vehicles.yaml',
      skiff(['cost: "900"', 'steps:', '- Check the hull: no cracks']),
    );
    expect(await guides()).toEqual([
      {
        id: 'water:skiff',
        kind: 'water',
        name: 'Skiff',
        cost: 900,
        parts: [],
        steps: ['Check the hull: no cracks'],
      },
    ]);

    community.writeFile('vehicles.yaml', '# none yet\n');
    expect(await guides()).toEqual([]);
  });

  it('names the line of each mistake and keeps the last good guides', async () => {
    const community = await testCommunity();
    const ada = await community.member('Ada');
    const before = (await ada.get('/vehicles')).body;
    const twice = '  - { name: SKIFF, cost: 1, steps: [Row] }\n';
    for (const [text, problem] of [
      [skiff(['cost: 12.000', 'steps: [Row]']), /line 3: .*digits only/],
      [skiff(['cost: $1,200', 'steps: [Row]']), /line 3: .*digits only/],
      [skiff(['cost: 5', 'step: [Row]']), /line 4: .*Unknown key/],
      [skiff(['cost: 5', 'steps: Row']), /line 4: .*Start each item/],
      [skiff(['cost: 5', 'steps: [Row]']) + twice, /line 5: .*same name/],
    ]) {
      community.writeFile('vehicles.yaml', text);
      expect(community.services.files.problems()).toEqual([expect.stringMatching(problem)]);
    }
    expect((await ada.get('/vehicles')).body).toEqual(before);
  });
});
