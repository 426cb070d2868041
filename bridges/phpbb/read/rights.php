<?php

namespace rpgcommunity\bridge\read;

use rpgcommunity\bridge\board\forums;
use rpgcommunity\bridge\board\permissions;
use rpgcommunity\bridge\protocol\action;

/** Members with the same type, groups and personal grants have the same rights, so phpBB is asked once for each such class. */
class rights extends action
{
	const PAGE_SIZE = 250;

	public function classes(array $request): array
	{
		$members = $this->members_by_class();
		ksort($members, SORT_STRING);
		$after = (string) ($request['after'] ?? '');
		$remaining = array_filter($members, function (string $key) use ($after) {
			return strcmp($key, $after) > 0;
		}, ARRAY_FILTER_USE_KEY);

		$forums = new forums($this->board);
		$classes = [];
		foreach (array_slice($remaining, 0, self::PAGE_SIZE) as $key => $ids)
		{
			$permissions = permissions::of(['user_id' => $ids[0], 'user_type' => (int) $key]);
			$boards = array_filter(array_map([$permissions, 'in_forum'], $forums->open));
			$without_approval = array_filter($boards, function (array $rights, int $id) use ($permissions) {
				return array_intersect($rights, ['post', 'reply']) && $permissions->acl_get('f_noapprove', $id);
			}, ARRAY_FILTER_USE_BOTH);
			$classes[] = [
				'key' => $key,
				'accountIds' => array_map('strval', $ids),
				'boards' => (object) $boards,
				'needsApproval' => !$without_approval,
				'messages' => array_keys(array_filter([
					'read' => $permissions->acl_get('u_readpm'),
					'send' => $permissions->acl_get('u_sendpm'),
					'delete' => $permissions->acl_get('u_pm_delete'),
				])),
				'declinesMessages' => strpos($key, 'nopm') !== false,
			];
		}
		return ['classes' => $classes, 'next' => count($remaining) > self::PAGE_SIZE ? end($classes)['key'] : null];
	}

	/** Keys read `type:groups`, say `nopm` for those who take no messages, and end with the member's id where they have grants of their own. */
	private function members_by_class(): array
	{
		$groups = [];
		$sql = 'SELECT m.user_id, m.group_id FROM ' . USER_GROUP_TABLE . ' m JOIN ' . GROUPS_TABLE . ' g ON g.group_id = m.group_id
			WHERE m.user_pending = 0 AND NOT (m.group_leader = 1 AND g.group_skip_auth = 1)
				AND m.group_id IN (SELECT group_id FROM ' . ACL_GROUPS_TABLE . ')
			ORDER BY m.group_id';
		foreach ($this->board->each($sql) as $row)
		{
			$groups[$row['user_id']] = ($groups[$row['user_id']] ?? '') . $row['group_id'] . ',';
		}
		$personal = array_flip($this->board->numbers('SELECT DISTINCT user_id FROM ' . ACL_USERS_TABLE));

		$members = [];
		foreach ($this->board->each('SELECT user_id, user_type, user_allow_pm FROM ' . USERS_TABLE . ' WHERE ' . $this->board->among('user_type', [USER_NORMAL, USER_FOUNDER])) as $user)
		{
			$id = (int) $user['user_id'];
			$members[$user['user_type'] . ':' . ($groups[$id] ?? '') . ($user['user_allow_pm'] ? '' : 'nopm') . (isset($personal[$id]) ? "u$id" : '')][] = $id;
		}
		return $members;
	}
}
