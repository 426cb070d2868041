import { accepted } from '../client';
import { type CommunityOptions, PASSWORD, startCommunity } from '../community';
import { syncWebsite } from '../linked-community';
import { startWebsite } from '../website/website';

/** Long enough to be searched for in any text. */
const ANN_ID = '735193577';

const GROUPS = { police: { title: 'Police', chat: true }, 'game:medics': { chat: true } };

export async function gatherMembers(options: CommunityOptions) {
  const website = await startWebsite();
  const { state } = website;
  state.lastIds.accounts = Number(ANN_ID) - 1;
  state.groups.push({ id: 'police', title: 'Police', colour: '3366cc', hidden: false });
  const site = {
    ann: website.addMember('SecretFormer', { rank: 'secret rank', groups: ['police'] }),
    bob: website.addMember('Bob', { groups: ['police'] }),
    cat: website.addMember('Cat'),
    board: website.addBoard({ title: 'Town' }),
  };
  website.addThread(site.bob, site.board, 'Market day', 'Bring a cart');
  const settings = { ...website.settings, groups: GROUPS, ...options.settings };
  const community = await startCommunity({ ...options, settings });
  await syncWebsite(community);

  async function changeAnn(fields: Parameters<typeof website.changeMember>[1]) {
    website.changeMember(site.ann, fields);
    await syncWebsite(community);
  }
  await changeAnn({ ban: { reason: 'secret ban', until: null } });
  const refused = await community.guest.post('/session', {
    username: 'SecretFormer',
    password: PASSWORD,
  });
  await changeAnn({ ban: null, username: 'SecretAnn' });
  await accepted(
    community.guest.post('/session', { username: 'SecretAnn', password: PASSWORD, code: '123456' }),
  );
  return {
    website,
    site,
    community,
    changeAnn,
    banToken: refused.body.banToken as string,
    ann: await community.signIn('SecretAnn'),
    bob: await community.signIn('Bob'),
    cat: await community.signIn('Cat'),
    root: await community.admin('Root'),
  };
}

export type Scene = Awaited<ReturnType<typeof gatherMembers>>;
