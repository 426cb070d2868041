import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { signInAs, testCommunity } from '@/testing/phone';
import { renderApp } from '@/testing/render-app';

const EVERY_TAG = `[center][size=150][b]Bold[/b][/size][/center][color=yellow][i][u][s]Styled[/s][/u][/i][/color]
[url=https://example.org]Link[/url][img]https://example.org/a.png[/img][youtube]aaaaaaaaaaa[/youtube]
[quote="Bob" post_id=9]Quoted[/quote][code]Code[/code][list=a][*]Item[/list][hr]
[spoiler]Secret[/spoiler][table][tr][th]Head[/th][td]Cell[/td][/tr][/table]`;

it("draws every tag on a phone, and hands a post's link to the share sheet", async () => {
  const ann = await (await testCommunity()).member('ann');
  const opening = { title: 'Guide', body: EVERY_TAG, clientKey: '1' };
  const { body: thread } = await ann.post('/forum/categories/general/threads', opening);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await signInAs('ann');
  renderApp(`/thread/${thread.id}`);

  fireEvent.press(await screen.findByText('Spoiler'));
  for (const text of ['Bold', 'Styled', 'Link', 'Quoted', 'Code', 'a.', 'Item', 'Secret', 'Cell'])
    screen.getByText(text);
  screen.getByText('Watch the video');
  fireEvent.press(screen.getByText('Load picture'));
  screen.getByLabelText('Picture from example.org');

  fireEvent.press(screen.getByLabelText('Options for post 1'));
  fireEvent.press(screen.getByText('Share link'));
  await waitFor(() => expect(share).toHaveBeenCalled());
  expect(Object.values(share.mock.calls[0][0])).toEqual([
    expect.stringMatching(`/thread/${thread.id}\\?post=${thread.firstPostId}$`),
  ]);
});
