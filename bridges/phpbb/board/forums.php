<?php

namespace rpgcommunity\bridge\board;

/** The forums that the bridge shows: all but those with a password, and what lies below them. */
class forums
{
	/** @var array[] by id, in the board's order */
	public $open = [];

	/** @var array[] */
	public $left_out = [];

	/** @var board */
	private $board;

	public function __construct(board $board)
	{
		$this->board = $board;
		foreach ($board->each('SELECT * FROM ' . FORUMS_TABLE . ' ORDER BY left_id') as $forum)
		{
			if ($forum['forum_password'] === '' && (!$forum['parent_id'] || isset($this->open[$forum['parent_id']])))
			{
				$this->open[(int) $forum['forum_id']] = $forum;
			}
			else
			{
				$this->left_out[] = $forum;
			}
		}
	}

	public function condition(string $column): string
	{
		return $this->board->among($column, array_keys($this->open));
	}

	/** Unlike the board's own pages, this closes a forum whose parent is hidden from the member. */
	public function is_readable(\phpbb\auth\auth $auth, int $forum_id): bool
	{
		if (!isset($this->open[$forum_id]) || !$auth->acl_get('f_read', $forum_id))
		{
			return false;
		}
		for ($id = $this->open[$forum_id]['parent_id']; $id; $id = $this->open[$id]['parent_id'])
		{
			if (!$auth->acl_get('f_list', $id))
			{
				return false;
			}
		}
		return true;
	}
}
