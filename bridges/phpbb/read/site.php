<?php

namespace rpgcommunity\bridge\read;

use rpgcommunity\bridge\board\forums;
use rpgcommunity\bridge\board\text;
use rpgcommunity\bridge\protocol\action;

class site extends action
{
	/** Relative to the board's address. */
	const LINKS = [
		'board' => 'viewforum.php?f={id}',
		'thread' => 'viewtopic.php?t={id}',
		'post' => 'viewtopic.php?p={id}',
		'message' => 'ucp.php?i=pm&mode=view&p={id}',
		'attachment' => 'download/file.php?id={id}',
	];

	public function describe(): array
	{
		$stored = $this->board->service('text_formatter.data_access');
		return [
			'product' => 'phpBB ' . $this->config['version'],
			'name' => text::plain($this->config['sitename']),
			'now' => time(),
			'closed' => (bool) $this->config['board_disable'],
			'messages' => $this->message_state(),
			'maxPostLength' => (int) $this->config['max_post_chars'] ?: null,
			'links' => self::LINKS,
			'censors' => $stored->get_censored_words(),
			'smilies' => array_map(function (array $smiley) {
				return ['code' => $smiley['code'], 'path' => $this->config['smilies_path'] . '/' . $smiley['smiley_url']];
			}, $stored->get_smilies()),
			'customTags' => array_map(function (array $row) {
				return strtoupper(rtrim($row['bbcode_tag'], '='));
			}, $this->board->rows('SELECT bbcode_tag FROM ' . BBCODES_TABLE)),
			'lastIds' => [
				'threads' => $this->last_id('topic_id', TOPICS_TABLE),
				'posts' => $this->last_id('post_id', POSTS_TABLE),
				'messages' => $this->last_id('msg_id', PRIVMSGS_TABLE),
			],
		];
	}

	/** A full folder holds new messages back and deletes sent ones, and chat fills one in minutes. */
	public function message_state(): string
	{
		if (!$this->config['allow_privmsg'])
		{
			return 'off';
		}
		$limited = $this->config['pm_max_msgs'] || $this->board->row('SELECT group_id FROM ' . GROUPS_TABLE . ' WHERE group_message_limit > 0');
		return $limited ? 'limited' : 'on';
	}

	public function boards(): array
	{
		$forums = new forums($this->board);
		$boards = [];
		foreach ($forums->open as $id => $forum)
		{
			$description = $forum['forum_desc'];
			strip_bbcode($description, $forum['forum_desc_uid']);
			$boards[] = [
				'id' => (string) $id,
				'parentId' => $forum['parent_id'] ? (string) $forum['parent_id'] : null,
				'title' => text::plain($forum['forum_name']),
				'description' => trim(text::plain($description)),
				'kind' => [FORUM_CAT => 'heading', FORUM_POST => 'board', FORUM_LINK => 'link'][$forum['forum_type']],
			];
		}
		return ['boards' => $boards, 'leftOut' => array_map([text::class, 'plain'], array_column($forums->left_out, 'forum_name'))];
	}

	private function last_id(string $column, string $table): int
	{
		return $this->board->numbers("SELECT MAX($column) FROM $table")[0];
	}
}
