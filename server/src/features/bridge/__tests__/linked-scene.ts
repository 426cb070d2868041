import { syncWebsite } from '../../../testing/linked-community';
import { testCommunity } from '../../../testing/test-community';
import { testWebsite } from '../../../testing/website/test-website';
import { allPages, itemsOf, pageOf } from '../../forum/__tests__/scene';

/** A website with one board and three members, which `fill` adds to before the app is linked. */
export async function linkedScene(fill: (site: any) => void = () => {}, settings = {}) {
  const website = await testWebsite();
  const site = {
    website,
    board: website.addBoard({ title: 'Town' }),
    ann: website.addMember('Ann'),
    bob: website.addMember('Bob'),
    mod: website.addMember('Mod', { moderator: true }),
  };
  fill(site);
  website.state.changes = [];
  const community = await testCommunity({ settings: { ...website.settings, ...settings } });
  await syncWebsite(community);
  const [ann, bob, mod] = await Promise.all(
    ['Ann', 'Bob', 'Mod'].map((name) => community.signIn(name)),
  );
  return { ...site, community, app: { ann: ann!, bob: bob!, mod: mod! } };
}

export const threadsOn = (member, board) =>
  allPages(member, `/forum/categories/website.${board}/threads`);

export const titlesOn = async (member, board) =>
  (await threadsOn(member, board)).map(({ title }) => title);

export const threadTitled = async (member, board, wanted) =>
  (await threadsOn(member, board)).find(({ title }) => title === wanted);

export const postsIn = async (member, board, title) =>
  (await pageOf(member, await threadTitled(member, board, title))).items;

export const bodiesIn = async (member, board, title) =>
  (await postsIn(member, board, title)).map(({ body }) => body);

export const websiteBoards = async (member) =>
  (await itemsOf(member, '/forum/categories')).filter(({ onWebsite }) => onWebsite);

export const bridgeReport = async (admin) =>
  (await admin.get('/admin/overview')).body.links.find(({ name }) => name === 'bridge');

export const secondsAgo = (seconds: number) => Math.floor(Date.now() / 1000) - seconds;
