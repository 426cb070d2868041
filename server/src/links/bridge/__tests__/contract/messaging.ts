import { randomUUID } from 'node:crypto';

import { expect, onTestFinished, test } from 'vitest';

import { refusalOf } from './calls';

export function testMessaging(scene) {
  const { website, bridge, tell } = scene;

  test('each mailbox reads and deletes for itself', async () => {
    const { bob, mod } = scene;
    const { messageId, messages } = await tell(bob, mod, '[b]as typed[/b]');
    expect(messages[0]).toMatchObject({
      subject: 'Hi 😀',
      soleRecipientId: mod.accountId,
      text: { content: '<t>[b]as typed[/b]</t>' },
    });
    expect((await bridge('mailbox', mod)).unreadIds).toContain(messageId);
    await bridge('readMessages', { ...mod, ids: [messageId] });
    expect((await bridge('mailbox', mod)).unreadIds).toEqual([]);
    expect((await tell(mod, bob)).messages[0].subject).toBe('Re: Hi 😀');
    const left = await bridge('deleteMessages', { ...bob, ids: [messageId] });
    expect(left.messages[0].mailboxes).toEqual([{ accountId: mod.accountId, unread: false }]);
  });

  test('a key stores one message', async () => {
    const request = {
      ...scene.ann,
      toAccountId: scene.bob.accountId,
      subject: 'Once',
      body: 'Once',
      clientKey: randomUUID(),
    };
    expect((await bridge('findSend', request)).stored).toBeNull();
    const { messageId } = await bridge('sendMessage', request);
    expect((await bridge('sendMessage', request)).messageId).toBe(messageId);
    expect((await bridge('findSend', request)).stored).toEqual({
      kind: 'message',
      id: messageId,
    });
  });

  test('deleting a message that was not collected recalls it', async () => {
    const { messageId } = await tell(scene.ann, scene.bob);
    const left = await bridge('deleteMessages', { ...scene.ann, ids: [messageId] });
    expect(left.messages).toEqual([]);
  });

  test('a member who allows no messages gets them from staff alone', async () => {
    const fay = await website.addMember('fay');
    await website.refuseMessages(fay);
    expect(await refusalOf(tell(scene.ann, fay))).toBe('recipient');
    expect(await refusalOf(tell(scene.mod, fay))).toBe('accepted');
  });

  test('nothing is sent while mailboxes have a limit', async () => {
    onTestFinished(() => website.setLimits({}));
    await website.setLimits({ mailboxes: true });
    expect((await bridge('site')).messages).toBe('limited');
    expect(await refusalOf(tell(scene.ann, scene.bob))).toBe('closed');
  });
}
