import { randomUUID } from 'node:crypto';

import { followWebsite, syncWebsite } from '../../../testing/linked-community';
import { testCommunity } from '../../../testing/test-community';
import { WEBSITE_PASSWORD } from '../../../testing/website/pages';
import { testWebsite } from '../../../testing/website/test-website';

export const write = async (from, to, text, clientKey: string = randomUUID()) =>
  (await from.post('/messages', { to, text, clientKey })).body;
export const read = (member, { conversationId, id }) =>
  member.post(`/conversations/${conversationId}/read`, { throughId: id });
export const pageOf = async (member, { conversationId }, query = '') =>
  (await member.get(`/conversations/${conversationId}/messages?${query}`)).body;
export const inboxOf = async (member, folder = 'inbox') =>
  (await member.get(`/conversations?folder=${folder}`)).body;
export const noticesOf = async (member) => (await member.get('/notifications')).body.items;
export const search = async (member, q, before = '') =>
  (await member.get(`/messages/search?q=${encodeURIComponent(q)}${before}`)).body;

/** The first page of each of a member's conversations. */
export async function pagesOf(member) {
  const listed = [...(await inboxOf(member)).items, ...(await inboxOf(member, 'archive')).items];
  return Promise.all(listed.map(({ id }) => pageOf(member, { conversationId: id })));
}

/** Oldest first, in each conversation. */
export const textsOf = async (member) =>
  (await pagesOf(member)).map(({ items }) => items.map(({ text }) => text).reverse());

/** Ann, Bob and Cat of a stand-in website. `prepare` makes its history. */
export async function linkedMembers(prepare = (_website, _accounts) => {}) {
  const website = await testWebsite();
  const accounts = ['Ann', 'Bob', 'Cat'].map((name) => website.addMember(name));
  prepare(website, accounts);
  const community = await testCommunity({ settings: website.settings });
  await syncWebsite(community);
  const [ann, bob, cat] = await Promise.all(
    accounts.map(async (account) => ({
      ...account,
      ...(await community.signIn(account.username, WEBSITE_PASSWORD)),
    })),
  );
  const follow = () => followWebsite(community);
  return { website, community, ann, bob, cat, follow, sync: () => syncWebsite(community) };
}
