import { expect, it } from 'vitest';

import { syncWebsite } from '../server/src/testing/linked-community';
import { testWebsite } from '../server/src/testing/website/test-website';
import { format } from '../server/src/testing/website/text';
import { webCommunity } from './support/community';
import { button, memberPhone, screenshot, shown } from './support/phone';

it("shows the website's boards, polls and files, and opens its links in the app", async () => {
  const website = await testWebsite();
  const ann = website.addMember('Ann');
  const board = website.addBoard({
    title: 'Town hall',
    parentId: website.addBoard({ title: 'The city', kind: 'heading' }),
  });
  const rules = website.addThread('A visitor', board, 'House rules', 'Be kind.');
  const content = `<r>Read <URL url="${website.url}viewtopic.php?t=${rules.id}">the rules</URL> first.</r>`;
  const vote = website.addThread(ann, board, 'The next event', '', {
    text: { format: 'textformatter', content },
    attachments: [{ id: '1', name: 'route.pdf' }],
  });
  const poll = {
    question: format('Where shall we race?'),
    options: [format('The docks'), format('The hills')],
  };
  website.addPost(ann, vote.id, '', {
    text: { format: 'textformatter', content: '<r>The prize:<VIP>Secret</VIP></r>' },
  });
  website.changeThread(vote.id, { poll, pin: 'announcement' });
  const community = await webCommunity({ settings: website.settings });
  await syncWebsite(community);

  const page = await memberPhone(community, 'Ann', { path: '/forum' });
  await shown(page, 'The city').waitFor();
  await screenshot(page, 'mirror-boards');
  await page.goto(`${community.url}/category/website.${board}`);
  await button(page, /The next event/).click();
  await shown(page, 'route.pdf').waitFor();
  await shown(page, 'The hills').waitFor();
  expect(await page.getByText('Secret').count()).toBe(0);
  await screenshot(page, 'mirror-poll');
  await page.getByRole('link', { name: 'the rules' }).click();
  await shown(page, 'Be kind.').waitFor();

  website.addPost('A guest', rules.id, 'Written on the website');
  await shown(page, 'Written on the website').waitFor();
});

it('tells admins how far the import is, and why messages stay in the app', async () => {
  const website = await testWebsite();
  const { id } = website.addThread(website.addMember('Ada', { admin: true }), website.addBoard());
  website.state.lastIds.posts = 2500;
  website.addPost('A guest', id);
  website.configure({ messages: 'limited' });
  website.state.changes = [];
  website.intercept('posts', (run) => {
    website.intercept('posts', () => new Promise(() => {}));
    return run();
  });
  const community = await webCommunity({ settings: website.settings });

  const page = await memberPhone(community, 'Ada', { path: '/admin' });
  const note = shown(page, /Importing history: \d+%\s+Private messages stay in the app until/);
  await note.scrollIntoViewIfNeeded();
  await screenshot(page, 'mirror-overview');
  expect(await note.isVisible()).toBe(true);
});
