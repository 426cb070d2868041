import { afterAll } from 'vitest';

import { WEBSITE_PASSWORD } from '../../../testing/website/pages';
import { format } from '../../../testing/website/text';
import { startWebsite } from '../../../testing/website/website';
import { testBridgeContract } from './contract/contract';

const website = await startWebsite();
const { state } = website;
afterAll(website.stop);

testBridgeContract({
  address: () => website,
  addMember: async (name, traits) => ({
    ...website.addMember(name, traits),
    password: WEBSITE_PASSWORD,
  }),
  addBoard: async (fields) => website.addBoard(fields),
  async deny(member, boardId, right) {
    const held = state.rightsOf(state.accounts.get(member.accountId), boardId);
    const kept = held.filter((other) => other !== right);
    website.setRights(member, boardId, kept);
  },
  ban: async (member, reason) => website.changeMember(member, { ban: { reason, until: null } }),
  refuseMessages: async (member) => website.changeMember(member, { takesMessages: false }),
  async setLimits({ flood, closed = false, mailboxes }) {
    state.limits.floodSeconds = flood ? 600 : 0;
    website.configure({ closed, messages: mailboxes ? 'limited' : 'on' });
  },
  changeSilently: async (kind, id) =>
    Object.assign(state[kind].get(id), kind === 'threads' ? { title: 'x' } : { text: format('x') }),
});
