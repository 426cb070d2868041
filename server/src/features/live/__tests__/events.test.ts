import * as gameNotifications from '@rpg/contract/game-notifications';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { HOUR, toIso } from '../../../core/clock';
import { testCommunity } from '../../../testing/test-community';

const switchOn = () =>
  vi.spyOn(gameNotifications, 'GAME_NOTIFICATIONS_ON', 'get').mockReturnValue(true);
afterEach(() => vi.restoreAllMocks());

async function setUp() {
  const community = await testCommunity();
  community.clock.freeze();
  const ann = await community.member('ann');
  const members = [ann, await community.member('bob'), await community.admin('root')];
  async function report(kind, { age = 0, ...fields }: any = {}) {
    const createdAt = toIso(community.clock.now() - age);
    const event = { id: kind, kind, createdAt, title: kind, body: 'Text', userId: ann.id };
    const { body } = await community.ingest.post('/events', { ...event, ...fields });
    return body.outcome ?? body.error;
  }
  const kindsOf = async (member) =>
    (await member.get('/notifications')).body.items.map(({ kind }) => kind);
  return { ann, report, inboxes: () => Promise.all(members.map(kindsOf)) };
}

it('announces a live stream to everyone once, however often it is reported', async () => {
  const { report, inboxes } = await setUp();
  expect([await report('live'), await report('live')]).toEqual(['notified', 'repeated']);
  expect(await inboxes()).toEqual([['live'], ['live'], ['live']]);
});

it('refuses a time in the future, a link that is no web address and an SMS to nobody', async () => {
  const { report, inboxes } = await setUp();
  expect(await report('live', { age: -HOUR })).toBe('invalid');
  expect(await report('live', { url: '/panel/push' })).toBe('invalid');
  expect(await report('sms', { userId: undefined })).toBe('invalid');
  expect(await inboxes()).toEqual([[], [], []]);
});

describe('SMS, payment and restart notifications', () => {
  const KINDS = ['sms', 'payment', 'restart'];

  it('deliver nothing while switched off, nor later', async () => {
    const { report, inboxes } = await setUp();
    for (const kind of KINDS) expect(await report(kind)).toBe('switched_off');
    switchOn();
    expect(await inboxes()).toEqual([[], [], []]);
  });

  it('go to their recipient, the admins and everyone once switched on', async () => {
    switchOn();
    const { ann, report, inboxes } = await setUp();
    for (const kind of KINDS) await report(kind);
    expect(await inboxes()).toEqual([['sms', 'restart'], ['restart'], ['payment', 'restart']]);
    expect((await ann.put('/me/notification-prefs', { sms: false })).body).toMatchObject({
      sms: false,
      restart: true,
    });
  });

  it.each([...KINDS, 'live'])('keep the 72-hour limit for %s', async (kind) => {
    switchOn();
    const { report, inboxes } = await setUp();
    expect(await report(kind, { id: 'older', age: 72 * HOUR + 1 })).toBe('too_old');
    expect((await inboxes()).flat()).toEqual([]);
    await report(kind, { age: 72 * HOUR });
    expect((await inboxes()).flat()).toContain(kind);
  });
});
