import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';
import { stringify } from 'yaml';

import { DAY } from '../../../core/clock';
import { testCommunity } from '../../../testing/test-community';
import { pickByWeight } from '../catalog';

const ad = (id, more = {}) => ({ id, image: 'house.png', alt: id, link: '/', ...more });
const listing = (...ads) => stringify(ads);

describe('serving ads', () => {
  it('hands out the house ad of a fresh data folder, to anyone', async () => {
    const community = await testCommunity();
    const { ad } = (await (await community.member('ann')).get('/slot')).body;
    const response = await fetch(`${community.url}${ad.imageUrl}?r=1`);
    expect(response.headers.get('content-type')).toBe('image/png');
    expect(Buffer.from(await response.arrayBuffer())).toEqual(
      readFileSync(join(community.dir, 'ads/house.png')),
    );
    const missing = await fetch(community.url + ad.imageUrl.replace('house.png', 'ads.yaml'));
    expect([missing.status, missing.headers.get('access-control-allow-origin')]).toEqual([
      404,
      '*',
    ]);
  });

  it('picks in proportion to weight', () => {
    const ads: any = [ad('a', { weight: 1 }), ad('b', { weight: 3 })];
    const picks = Array.from({ length: 8 }, (_, step) => pickByWeight(ads, step / 8)!.id);
    expect(picks.join('')).toBe('aabbbbbb');
  });

  it('runs an ad from the start of its first day to the end of its last', async () => {
    const files = { 'ads/ads.yaml': listing(ad('a', { from: '2020-03-01', until: '2020-03-02' })) };
    const community = await testCommunity({ files });
    const ann = await community.member('ann');
    const start = Date.parse('2020-03-01');
    const shown = [];
    for (const at of [start - 1, start, start + 2 * DAY - 1, start + 2 * DAY]) {
      community.clock.freeze(at);
      shown.push((await ann.get('/slot')).body.ad?.id);
    }
    expect(shown).toEqual([undefined, 'a', 'a', undefined]);
  });

  it.each([
    [ad('b', { image: 'gone.png' }), 'line 6: image: There is no such file'],
    [ad('b', { image: '../community.yaml' }), 'line 6: image: Name a file in the same folder'],
    [ad('b', { image: 'ads.yaml' }), 'line 6: image: The file is not a PNG'],
    [ad('b', { image: 'big.png' }), 'line 6: image: The file is larger than 200 KB'],
    [ad('b', { link: 'javascript:alert(1)' }), 'line 8: link: Write a'],
    [ad('b', { from: '2027-03-02', until: '2027-03-01' }), 'line 10: until: The last day'],
    [ad('b', { weight: 0 }), 'line 9: weight:'],
    [ad('a'), 'line 5: id: This id is taken'],
  ])('names the line of a bad edit and keeps the last good list: %j', async (bad, problem) => {
    const community = await testCommunity({ files: { 'ads/big.png': Buffer.alloc(300_000) } });
    community.writeFile('ads/ads.yaml', listing(ad('a'), bad));
    expect(community.services.files.problems()).toEqual([expect.stringContaining(problem)]);
    expect((await (await community.member('ann')).get('/slot')).body.ad.id).toBe('house');
  });

  it('counts views and clicks by ad and day, also for an ad that was removed since', async () => {
    const community = await testCommunity({ files: { 'ads/ads.yaml': listing(ad('a'), ad('b')) } });
    community.clock.freeze();
    const admin = await community.admin('root');
    const count = (id, kind) => admin.post('/slot/figures', { id, kind });
    await Promise.all([count('a', 'view'), count('a', 'view'), count('b', 'view')]);
    community.clock.advance(DAY);
    await count('a', 'click');
    expect((await count('unknown', 'view')).status).toBe(404);
    community.writeFile('ads/ads.yaml', listing(ad('a')));
    await admin.post('/me/slot-result', { adblockFlag: true, seq: 1 });

    const { days, ads, members } = (await admin.get('/admin/slot-figures?days=7')).body;
    expect(days.map(({ views }) => views)).toEqual([0, 0, 0, 0, 0, 3, 0]);
    expect(ads).toMatchObject([
      { id: 'a', status: 'running', views: 2, clicks: 1 },
      { id: 'b', status: 'removed', views: 1, clicks: 0 },
    ]);
    expect(members).toEqual({ flagged: 1, exempt: 0 });
  });
});
