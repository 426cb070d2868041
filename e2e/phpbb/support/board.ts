import { randomBytes } from 'node:crypto';

import { inject } from 'vitest';

import { callsTo } from '../../../server/src/links/bridge/__tests__/contract/calls';
import { runPhp } from './run-php';

export const PASSWORD = ' Pass <&"word> é';
export const GROUPS = { registered: 2, moderators: 4, administrators: 5, newlyRegistered: 7 };

export const php = (code: string, input?: unknown) => runPhp(inject('phpbb').dir, code, input);
export const { bridge, post, start, takeChanges } = callsTo(() => inject('phpbb'));

/** The board outlives a run, so names must differ between runs. */
export const unique = (name: string) => `${name}${randomBytes(4).toString('hex')}`;

/** `phpbb_` stands for the board's prefix. */
export const sql = (statement: string) =>
  php(
    `$result = $db->sql_query(str_replace('phpbb_', $table_prefix, $input));
    return stripos($input, 'select') === 0 ? $db->sql_fetchrowset($result) : null;`,
    statement,
  );

export const configure = (values: Record<string, string | number>) =>
  php('foreach ($input as $name => $value) $config->set($name, $value);', values);

export async function addMember(
  name: string,
  { groups = [] as number[], isNew = false, founder = false } = {},
) {
  const username = unique(name);
  const id = await php(
    `$typed = [\\rpgcommunity\\bridge\\board\\text::class, 'as_typed'];
    $id = user_add(['username' => $typed($input['username']), 'user_email' => $input['email'],
      'user_password' => $phpbb_container->get('passwords.manager')->hash($typed($input['password']), 'passwords.driver.salted_md5'),
      'group_id' => 2, 'user_type' => $input['founder'] ? USER_FOUNDER : USER_NORMAL, 'user_new' => (int) $input['isNew']]);
    $db->sql_query('UPDATE ' . USERS_TABLE . " SET user_lastmark = 5 WHERE user_id = $id");
    foreach ($input['groups'] as $group) group_user_add($group, [$id]);
    return $id;`,
    { username, email: `${unique('m')}@example.com`, password: PASSWORD, groups, isNew, founder },
  );
  return { accountId: String(id), username, password: PASSWORD };
}

export const addFounder = () =>
  addMember('founder', { founder: true, groups: [GROUPS.administrators, GROUPS.moderators] });

/** A forum with the rights of the board's first one, where moderators can also pin. */
export const addForum = (columns: Record<string, string | number> = {}): Promise<string> =>
  php(
    `$right = $board->numbers('SELECT MAX(right_id) FROM ' . FORUMS_TABLE)[0];
    $db->sql_query('INSERT INTO ' . FORUMS_TABLE . ' ' . $db->sql_build_array('INSERT', $input + [
      'forum_type' => FORUM_POST, 'left_id' => $right + 1, 'right_id' => $right + 2,
      'forum_parents' => '', 'forum_desc' => '', 'forum_rules' => '']));
    $id = $db->sql_nextid();
    $next = 1;
    recalc_nested_sets($next, 'forum_id', FORUMS_TABLE);
    copy_forum_permissions(2, [$id]);
    (new auth_admin())->acl_set('group', $id, ${GROUPS.moderators}, ['f_sticky' => 1]);
    $cache->destroy('sql', FORUMS_TABLE);
    $auth->acl_clear_prefetch();
    return (string) $id;`,
    { forum_name: unique('Forum '), ...columns },
  );

/** A member's own grants. 1 is YES and 0 is NEVER. The forum '0' holds the global ones. */
export const grant = ({ accountId }, forumId: string, options: Record<string, 0 | 1>) =>
  php(
    `(new auth_admin())->acl_set('user', (int) $input['forumId'], (int) $input['accountId'], $input['options']);`,
    { accountId, forumId, options },
  );
