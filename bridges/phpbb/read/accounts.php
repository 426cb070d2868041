<?php

namespace rpgcommunity\bridge\read;

use rpgcommunity\bridge\board\text;
use rpgcommunity\bridge\protocol\action;

class accounts extends action
{
	const PAGE_SIZE = 2000;

	public function page(array $request): array
	{
		$wanted = isset($request['ids']) ? $this->board->among('u.user_id', $request['ids']) : 'u.user_id > ' . (int) ($request['after'] ?? 0);
		$users = $this->board->rows('SELECT u.user_id, u.user_type, u.username, u.user_email, u.user_password, u.user_regdate, u.group_id, r.rank_title
			FROM ' . USERS_TABLE . ' u LEFT JOIN ' . RANKS_TABLE . ' r ON r.rank_id = u.user_rank
			WHERE u.user_type <> ' . USER_IGNORE . " AND $wanted ORDER BY u.user_id", self::PAGE_SIZE);
		$memberships = $this->board->grouped('user_id', 'SELECT m.user_id, g.group_id, g.group_name, g.group_type
			FROM ' . USER_GROUP_TABLE . ' m JOIN ' . GROUPS_TABLE . ' g ON g.group_id = m.group_id
			WHERE m.user_pending = 0 AND ' . $this->board->among('m.user_id', array_column($users, 'user_id')) . ' ORDER BY g.group_id');
		$bans = new bans($this->board);

		$accounts = [];
		foreach ($users as $user)
		{
			$groups = $memberships[$user['user_id']] ?? [];
			$built_in = array_column(array_filter($groups, function (array $group) {
				return $group['group_type'] == GROUP_SPECIAL;
			}), 'group_name');
			$accounts[] = [
				'id' => (string) $user['user_id'],
				'username' => text::plain($user['username']),
				'active' => $user['user_type'] != USER_INACTIVE,
				'admin' => $user['user_type'] == USER_FOUNDER || in_array('ADMINISTRATORS', $built_in),
				'moderator' => in_array('GLOBAL_MODERATORS', $built_in),
				'rank' => $user['rank_title'] === null ? null : text::plain($user['rank_title']),
				'registeredAt' => (int) $user['user_regdate'] ?: null,
				'groups' => array_map('strval', array_column($groups, 'group_id')),
				'ban' => $bans->on($user),
				'passwordMark' => hash('sha256', $user['user_password']),
			];
		}
		return ['accounts' => $accounts, 'next' => count($accounts) === self::PAGE_SIZE ? end($accounts)['id'] : null];
	}

	public function banned(): array
	{
		$bans = new bans($this->board);
		$ids = [];
		foreach ($this->board->each('SELECT user_id, user_type, user_email FROM ' . USERS_TABLE . ' WHERE user_type <> ' . USER_IGNORE) as $user)
		{
			if ($bans->on($user))
			{
				$ids[] = (string) $user['user_id'];
			}
		}
		return ['accountIds' => $ids];
	}

	public function groups(): array
	{
		$names = $this->board->service('group_helper');
		return ['groups' => array_map(function (array $group) use ($names) {
			return [
				'id' => (string) $group['group_id'],
				'title' => text::plain($names->get_name($group['group_name'])),
				'colour' => $group['group_colour'] === '' ? null : '#' . $group['group_colour'],
				// Built-in groups without a colour, such as "Registered users", say nothing about a member.
				'hidden' => $group['group_type'] == GROUP_HIDDEN || ($group['group_type'] == GROUP_SPECIAL && $group['group_colour'] === ''),
			];
		}, $this->board->rows('SELECT * FROM ' . GROUPS_TABLE . ' ORDER BY group_id'))];
	}
}
