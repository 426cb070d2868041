<?php

namespace rpgcommunity\bridge\read;

use rpgcommunity\bridge\protocol\action;

class marks extends action
{
	public function of_members(array $request): array
	{
		$wanted = $this->board->among('user_id', $request['accountIds']);
		$forums = $this->board->grouped('user_id', 'SELECT * FROM ' . FORUMS_TRACK_TABLE . " WHERE $wanted");
		$topics = $this->board->grouped('user_id', 'SELECT * FROM ' . TOPICS_TRACK_TABLE . " WHERE $wanted");

		return ['marks' => array_map(function (array $user) use ($forums, $topics) {
			return [
				'accountId' => (string) $user['user_id'],
				'everything' => (int) $user['user_lastmark'],
				'boards' => self::times($forums[$user['user_id']] ?? [], 'forum_id'),
				'threads' => self::times($topics[$user['user_id']] ?? [], 'topic_id'),
			];
		}, $this->board->rows('SELECT user_id, user_lastmark FROM ' . USERS_TABLE . " WHERE $wanted"))];
	}

	private static function times(array $rows, string $key): \stdClass
	{
		return (object) array_map('intval', array_column($rows, 'mark_time', $key));
	}
}
