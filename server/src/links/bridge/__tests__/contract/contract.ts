import { beforeAll, describe } from 'vitest';

import { callsTo, type WebsiteUnderTest } from './calls';
import { testMessaging } from './messaging';
import { testPosting } from './posting';
import { testReading } from './reading';

/** What every bridge must do. The stand-in and the real extension both run these tests. */
export function testBridgeContract(website: WebsiteUnderTest) {
  const scene = { website, ...callsTo(website.address) };

  beforeAll(async () => {
    await website.setLimits({});
    Object.assign(scene, {
      ann: await website.addMember('Ann & <b>'),
      bob: await website.addMember('bob'),
      mod: await website.addMember('mod', { moderator: true }),
      boardId: await website.addBoard(),
    });
  });

  describe('reading', () => testReading(scene));
  describe('posting', () => testPosting(scene));
  describe('private messages', () => testMessaging(scene));
}
