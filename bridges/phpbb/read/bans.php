<?php

namespace rpgcommunity\bridge\read;

use rpgcommunity\bridge\board\board;
use rpgcommunity\bridge\board\text;

/** The bans in force on accounts and e-mail addresses, read once for a whole page of members. */
class bans
{
	/** @var array[] */
	private $by_account = [];

	/** @var array[] */
	private $by_email = [];

	/** @var array[] */
	private $by_pattern = [];

	public function __construct(board $board)
	{
		$sql = 'SELECT * FROM ' . BANLIST_TABLE . " WHERE (ban_userid > 0 OR ban_email <> '') AND (ban_end = 0 OR ban_end >= " . time() . ')';
		foreach ($board->each($sql) as $ban)
		{
			if ($ban['ban_userid'])
			{
				$this->by_account[$ban['ban_userid']][] = $ban;
			}
			else if (strpos($ban['ban_email'], '*') === false)
			{
				$this->by_email[strtolower($ban['ban_email'])][] = $ban;
			}
			else
			{
				$this->by_pattern['#^' . str_replace('\*', '.*?', preg_quote($ban['ban_email'], '#')) . '$#i'][] = $ban;
			}
		}
	}

	/** The ban that ends last. As on the website, an exemption or being a founder outweighs them all. */
	public function on(array $user): ?array
	{
		$found = array_merge($this->by_account[$user['user_id']] ?? [], $this->by_email[strtolower($user['user_email'])] ?? []);
		foreach ($this->by_pattern as $pattern => $bans)
		{
			$found = preg_match($pattern, $user['user_email']) ? array_merge($found, $bans) : $found;
		}
		if (!$found || $user['user_type'] == USER_FOUNDER || array_filter(array_column($found, 'ban_exclude')))
		{
			return null;
		}
		usort($found, function (array $a, array $b) {
			return ((int) $b['ban_end'] ?: INF) <=> ((int) $a['ban_end'] ?: INF);
		});
		// `ban_reason` is the moderators' private note.
		return ['reason' => text::plain($found[0]['ban_give_reason']), 'until' => (int) $found[0]['ban_end'] ?: null];
	}
}
