<?php

namespace rpgcommunity\bridge\write;

use rpgcommunity\bridge\board\board;
use rpgcommunity\bridge\board\member;
use rpgcommunity\bridge\board\text;
use rpgcommunity\bridge\protocol\refusal;

/** What posting.php does around `submit_post`, for a new post and an edit alike. */
class post_form
{
	const MAX_SUBJECT = 120;

	/** @var board */
	private $board;

	/** @var member */
	private $member;

	/** @var array the forum's columns, and the topic's and post's where there are any */
	private $row;

	public function __construct(board $board, member $member, array $row)
	{
		$this->board = $board;
		$this->member = $member;
		$this->row = $row;
	}

	public function subject(string $title): string
	{
		$typed = text::as_typed($title);
		refusal::unless(utf8_clean_string($typed) !== '', 'subject_empty');
		refusal::unless($this->member->has('u_emoji') || utf8_encode_ucr($typed) === $typed, 'subject_emoji');
		$subject = text::subject($title, self::MAX_SUBJECT);
		refusal::unless($subject === utf8_encode_ucr($typed), 'subject_long');
		return $subject;
	}

	/** An edit keeps the post's own switches, so that text typed with BBCode off stays text. */
	public function parse(string $body): array
	{
		$config = $this->board->config;
		$bbcode = $config['allow_bbcode'] && $this->has('f_bbcode');
		return text::parse($this->board, $body, [
			'bbcode' => $bbcode && ($this->row['enable_bbcode'] ?? true),
			'smilies' => $config['allow_smilies'] && $this->has('f_smilies') && ($this->row['enable_smilies'] ?? $this->member->user->optionget('smilies')),
			'urls' => (bool) ($this->row['enable_magic_url'] ?? true),
			'img' => $bbcode && $this->has('f_img'),
			'flash' => $bbcode && $this->has('f_flash') && $config['allow_post_flash'],
		]);
	}

	/**
	 * Never call this inside a transaction: phpBB would roll a member's second post in a topic back.
	 *
	 * @param callable $before_storing gets and returns the rows to store, inside phpBB's own transaction
	 */
	public function submit(string $mode, string $subject, array $text, callable $before_storing): int
	{
		$user = $this->member->user;
		refusal::unless(!$this->board->config['check_dnsbl'] || !$user->check_dnsbl('post'), 'banned');
		$watches = isset($this->row['topic_id']) && $this->board->row('SELECT topic_id FROM ' . TOPICS_WATCH_TABLE . "
			WHERE topic_id = {$this->row['topic_id']} AND user_id = {$this->member->id}");
		$starts_watching = $mode !== 'edit' && $this->board->config['allow_topic_notify'] && $user->data['user_notify'];
		$data = $text + [
			'icon_id' => $mode === 'edit' ? $this->row['icon_id'] : 0,
			'topic_time_limit' => 0,
			'post_edit_user' => $this->member->id,
			'notify_set' => (bool) $watches,
			'notify' => $watches || $starts_watching,
		] + $this->row + [
			'topic_id' => 0,
			'topic_title' => $subject,
			'topic_type' => POST_NORMAL,
			'post_id' => 0,
			'poster_id' => $this->member->id,
			'post_edit_locked' => 0,
			'post_edit_reason' => '',
			'enable_sig' => $this->board->config['allow_sig'] && $this->has('f_sigs') && $this->member->has('u_sig') && $user->optionget('attachsig'),
		];
		unset($data['post_time']);

		$this->board->service('dispatcher')->addListener('core.submit_post_modify_sql_data', function ($event) use ($before_storing) {
			$event['sql_data'] = $before_storing($event['sql_data']);
		});
		$this->board->load('functions_posting', 'submit_post');
		$poll = [];
		$author = $mode === 'edit' ? ($this->row['post_username'] ?: $this->row['username']) : '';
		submit_post($mode, $subject, $author, (int) $data['topic_type'], $poll, $data);
		return (int) $data['post_id'];
	}

	private function has(string $option): bool
	{
		return $this->member->has($option, (int) $this->row['forum_id']);
	}
}
