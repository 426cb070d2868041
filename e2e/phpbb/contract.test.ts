import { inject } from 'vitest';

import { testBridgeContract } from '../../server/src/links/bridge/__tests__/contract/contract';
import { addForum, addMember, configure, grant, GROUPS, php, sql } from './support/board';

const SILENT_EDITS = {
  posts: `update phpbb_posts set post_text = '<t>x</t>' where post_id =`,
  threads: 'update phpbb_topics set topic_status = 1 where topic_id =',
  messages: 'update phpbb_privmsgs_to set pm_unread = 0 where msg_id =',
};

testBridgeContract({
  address: () => inject('phpbb'),
  addMember: (name, { moderator, isNew } = {}) =>
    addMember(name, { groups: moderator ? [GROUPS.moderators] : [], isNew }),
  addBoard: ({ parentId = 0, kind } = {}) =>
    addForum({ parent_id: parentId, forum_type: kind === 'heading' ? 0 : 1 }),
  deny: (member, boardId, right) => grant(member, boardId, { [`f_${right}`]: 0 }),
  ban: ({ username }, reason) =>
    php(`user_ban('user', [$input[0]], 0, '', 0, 'private', htmlspecialchars($input[1]));`, [
      username,
      reason,
    ]),
  refuseMessages: ({ accountId }) =>
    sql(`update phpbb_users set user_allow_pm = 0 where user_id = ${accountId}`),
  setLimits: ({ flood, closed, mailboxes }) =>
    configure({
      flood_interval: flood ? 600 : 0,
      board_disable: closed ? 1 : 0,
      pm_max_msgs: mailboxes ? 50 : 0,
      edit_time: 0,
    }),
  changeSilently: (kind, id) => sql(`${SILENT_EDITS[kind]} ${id}`),
});
