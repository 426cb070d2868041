import { randomUUID } from 'node:crypto';

import { expect, onTestFinished, test } from 'vitest';

import { refusalOf } from './calls';

export function testPosting(scene) {
  const { website, bridge, post, start, takeChanges } = scene;

  test('HTML and emoji in a subject stay text', async () => {
    const title = '<script>"&amp;</script> 😀';
    expect(await start(scene.ann, scene.boardId, title)).toMatchObject({
      title,
      author: { name: scene.ann.username },
    });
    expect(await refusalOf(start(scene.ann, scene.boardId, ' '))).toBe('subject_empty');
  });

  test('a key stores one post, also when its requests race or the right is gone', async () => {
    const { id: threadId, firstPostId } = await start(scene.ann, scene.boardId);
    const request = { ...scene.ann, threadId, body: 'Once', clientKey: randomUUID() };
    await Promise.allSettled([1, 2, 3].map(() => bridge('createPost', request)));
    await bridge('moderate', { ...scene.mod, operation: 'lock', threadId });
    const { postId } = await bridge('createPost', request);
    expect((await bridge('posts', { from: firstPostId, to: postId + 9 })).posts).toHaveLength(2);
    expect(await refusalOf(bridge('createPost', { ...request, body: 'Other' }))).toBe('conflict');
    expect((await bridge('cancelSend', request)).stored).toEqual({ kind: 'post', id: postId });
  });

  test('a cancelled key stores nothing', async () => {
    const { ann, boardId } = scene;
    const request = { ...ann, boardId, title: 'Late', body: 'Late', clientKey: randomUUID() };
    expect((await bridge('cancelSend', request)).stored).toBeNull();
    expect(await refusalOf(bridge('createPost', request))).toBe('cancelled');
  });

  test('a lock, too long a text, a flood and a closed website refuse a post', async () => {
    const { ann, bob, mod, boardId } = scene;
    const { id: threadId } = await start(ann, boardId);
    await bridge('moderate', { ...mod, operation: 'lock', threadId });
    expect(await refusalOf(post(bob, { threadId }))).toBe('locked');
    expect(await refusalOf(post(mod, { threadId }))).toBe('accepted');
    await expect(post(bob, { boardId, title: 'Long' }, 'x'.repeat(60_001))).rejects.toMatchObject({
      answer: { refused: 'text', message: expect.stringContaining('60000') },
    });
    onTestFinished(() => website.setLimits({}));
    await website.setLimits({ flood: true });
    await expect(start(ann, boardId)).rejects.toMatchObject({
      answer: { refused: 'flood', retryAfterSec: expect.any(Number) },
    });
    await website.setLimits({ closed: true });
    expect(await refusalOf(start(ann, boardId))).toBe('closed');
  });

  test('a new member’s post waits for approval, out of the others’ reach', async () => {
    const dee = await website.addMember('dee', { isNew: true });
    const { id: threadId, firstPostId: postId, state } = await start(dee, scene.boardId);
    expect(state).toBe('pending');
    expect(await refusalOf(post(dee, { threadId }))).toBe('unapproved');
    expect(await refusalOf(post(scene.bob, { threadId }))).toBe('not_found');
    expect(await bridge('moderate', { ...scene.mod, operation: 'approve', postId })).toMatchObject({
      posts: [{ state: 'visible' }],
      threads: [{ state: 'visible' }],
    });
  });

  test('the author edits from the source, and a moderator only retitles', async () => {
    const { ann, bob, mod, boardId } = scene;
    const { firstPostId: postId } = await start(ann, boardId);
    const edit = (member, fields) => bridge('editPost', { ...member, postId, ...fields });
    const { revision } = await bridge('postSource', { ...ann, postId });
    const body = '[b]New[/b] <i> &amp; [unknown]tag[/unknown] 😀';
    await edit(ann, { body, revision });
    expect(await refusalOf(edit(ann, { body, revision }))).toBe('accepted');
    expect(await refusalOf(edit(ann, { body: 'Stale', revision }))).toBe('changed');
    expect(await refusalOf(edit(mod, { body: 'Not mine' }))).toBe('forbidden');
    expect(await refusalOf(edit(bob, { title: 'Not mine' }))).toBe('forbidden');
    expect((await edit(mod, { title: 'Better' })).threads[0].title).toBe('Better');
    expect((await bridge('postSource', { ...ann, postId })).body).toBe(body);
  });

  test('an author deletes only a last post, and the only post takes its thread along', async () => {
    const { ann, bob, boardId } = scene;
    const { id: threadId, firstPostId } = await start(ann, boardId);
    const { postId } = await post(bob, { threadId });
    const deleteFirst = () => bridge('deletePost', { ...ann, postId: firstPostId });
    expect(await refusalOf(deleteFirst())).toBe('replied');
    expect((await bridge('deletePost', { ...bob, postId })).posts[0].state).toBe('hidden');
    expect((await deleteFirst()).threads[0].state).toBe('hidden');
  });

  test('each moderator’s action needs its right and raises a change', async () => {
    const { ann, bob, mod, boardId } = scene;
    const { id: threadId } = await start(ann, boardId);
    const { postId } = await post(bob, { threadId });
    const target = await website.addBoard();
    const steps = [
      [{ operation: 'pin', threadId }, { threads: [{ pin: 'sticky' }] }],
      [{ operation: 'lock', threadId }, { threads: [{ locked: true }] }],
      [{ operation: 'move', threadId, boardId: target }, { threads: [{ boardId: target }] }],
      [{ operation: 'hide', postId }, { posts: [{ state: 'hidden' }] }],
      [{ operation: 'restore', postId }, { posts: [{ state: 'visible' }] }],
      [{ operation: 'hide', threadId }, { threads: [{ state: 'hidden' }] }],
      [{ operation: 'restore', threadId }, { threads: [{ state: 'visible' }] }],
    ];
    for (const [step, outcome] of steps) {
      const refusal = await refusalOf(bridge('moderate', { ...ann, ...step }));
      expect(refusal).toMatch(/forbidden|not_found/);
      await takeChanges();
      expect(await bridge('moderate', { ...mod, ...step })).toMatchObject(outcome);
      expect(await takeChanges()).toContain(`thread ${threadId}`);
    }
  });
}
