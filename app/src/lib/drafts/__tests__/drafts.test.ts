import { sendPrivateMessage } from '@rpg/contract/messages';
import { act, renderHook } from '@testing-library/react-native';

import { request } from '@/lib/api/client';
import { CallFailure } from '@/lib/api/failure';
import { restoreSession } from '@/lib/session/lifecycle';
import { useToast } from '@/lib/toast';
import { closeApp, diskContents, signInAs, testCommunity } from '@/testing/phone';

import { putDraft } from '../store';
import { useDraft } from '../use-draft';
import { useSubmitDraft } from '../use-submit-draft';

const deliver = (body) => request(sendPrivateMessage, { body });
let community;
let bob;

function composer({ send = deliver, amend = undefined, memoryOnly = false } = {}) {
  const { result } = renderHook(() => {
    const draft = useDraft('letter', { to: '', text: '' }, { memoryOnly });
    return {
      draft,
      toast: useToast(),
      ...useSubmitDraft(draft, { send, amend, inline: ['not_found'] }),
    };
  });
  return {
    now: () => result.current,
    edit: (change) => act(() => result.current.draft.edit(change)),
    submit: () => act(() => result.current.submit()),
  };
}

const bobsUnread = async () => (await bob.get('/conversations')).body.unread;

async function relaunch() {
  await closeApp();
  await restoreSession();
}

beforeEach(async () => {
  community = await testCommunity();
  bob = await community.member('bob');
  await community.account('ann');
  await signInAs('ann');
});

it('offers Retry when the answer is lost, and sends one message in all, across a restart', async () => {
  const lossy = composer({
    send: (body) => deliver(body).then(() => Promise.reject(new CallFailure('timeout'))),
  });
  lossy.edit({ to: 'bob', text: 'Hello' });
  await lossy.submit();
  expect(lossy.now().toast).toMatchObject({ retry: expect.any(Function) });

  await relaunch();
  const again = composer();
  expect(again.now().draft.values).toEqual({ to: 'bob', text: 'Hello' });
  await again.submit();

  expect(again.now().draft.dirty).toBe(false);
  expect(await diskContents()).not.toContain('Hello');
  expect(await bobsUnread()).toBe(1);
});

describe('an edit after a send without an answer', () => {
  const loseAnswer = (body) => deliver(body).then(() => Promise.reject(new CallFailure('timeout')));

  async function editedAfter(send, options = {}) {
    const first = composer({ send });
    first.edit({ to: 'bob', text: 'Helo' });
    await first.submit();
    first.edit({ text: 'Hello' });
    await relaunch();
    return composer(options);
  }

  it('amends what was stored', async () => {
    const amend = jest.fn(async () => null);
    const form = await editedAfter(loseAnswer, { amend });
    await form.submit();

    const [{ lastId }] = (await bob.get('/conversations')).body.items;
    expect(amend).toHaveBeenCalledWith(lastId, { to: 'bob', text: 'Hello' });
    expect(form.now().draft.dirty).toBe(false);
    expect(await bobsUnread()).toBe(1);
  });

  it('says that it was stored where nothing can be amended, and waits for a second press', async () => {
    const form = await editedAfter(loseAnswer);
    await form.submit();
    expect(form.now().toast.message).toMatch(/sent before you changed it/);
    expect(await bobsUnread()).toBe(1);

    await form.submit();
    expect(await bobsUnread()).toBe(2);
  });

  it('counts as sent when the edit was taken back', async () => {
    const form = await editedAfter(loseAnswer);
    form.edit({ text: 'Helo' });
    await form.submit();
    expect(form.now().draft.dirty).toBe(false);
    expect(await bobsUnread()).toBe(1);
  });

  it('replaces a send that is held up, which can then no longer arrive', async () => {
    const heldUp = jest.fn(() => Promise.reject(new CallFailure('timeout')));
    await (await editedAfter(heldUp)).submit();

    await expect(deliver(heldUp.mock.calls[0][0])).rejects.toBeInstanceOf(CallFailure);
    expect((await bob.get('/conversations')).body.items).toMatchObject([
      { lastText: 'Hello', unread: 1 },
    ]);
  });
});

it('keeps what is typed during a send, under a new key, and ignores a double tap', async () => {
  const send = jest.fn(deliver);
  const form = composer({ send });
  form.edit({ to: 'bob', text: 'One' });
  await act(async () => {
    const sends = [form.now().submit(), form.now().submit()];
    form.now().draft.edit({ text: 'Two' });
    await Promise.all(sends);
  });
  expect(send).toHaveBeenCalledTimes(1);
  expect(form.now().draft.values.text).toBe('Two');

  await form.submit();
  expect(await bobsUnread()).toBe(2);
});

it('withdraws Retry from a form that is edited after or during its failed send', async () => {
  const send = jest.fn(() => Promise.reject(new CallFailure('timeout')));
  const form = composer({ send });
  form.edit({ to: 'bob', text: 'Hello' });
  await form.submit();
  const { retry } = form.now().toast;
  form.edit({ to: 'everyone' });
  expect(form.now().toast).toBeNull();
  await act(async () => retry());
  expect(send).toHaveBeenCalledTimes(1);

  await act(async () => {
    const sending = form.now().submit();
    form.now().draft.edit({ to: 'bob' });
    await sending;
  });
  expect(form.now().toast).toMatchObject({
    message: expect.stringMatching(/too long/),
    retry: undefined,
  });
});

it('gives an inline refusal to the form until the next edit', async () => {
  const form = composer();
  form.edit({ to: 'nobody', text: 'Hello' });
  await form.submit();
  expect(form.now()).toMatchObject({ problem: expect.any(String), toast: null });
  form.edit({ to: 'bob' });
  expect(form.now().problem).toBeNull();
});

it('never writes a memory-only draft to the disk', async () => {
  const form = composer({ memoryOnly: true });
  form.edit({ text: 'Staff only' });
  expect(form.now().draft.values.text).toBe('Staff only');
  expect(await diskContents()).not.toContain('Staff only');
});

it('leaves out a field that only an earlier release had, such as the title in a reply of 1.0.0', () => {
  putDraft('letter', { values: { title: '', text: 'Hello' }, clientKey: 'a' });
  const { draft } = composer().now();
  expect([draft.values, draft.seal().values]).toEqual(Array(2).fill({ to: '', text: 'Hello' }));
});
