<?php

namespace rpgcommunity\bridge\board;

use rpgcommunity\bridge\protocol\refusal;

/** Makes phpBB's functions act as one member, without a session, and finds what that member may see. */
class member
{
	/** @var int */
	public $id;

	/** @var \phpbb\user */
	public $user;

	/** @var permissions */
	public $permissions;

	/** @var board */
	private $board;

	/** @var forums */
	private $forums;

	public function __construct(board $board, array $request)
	{
		$this->board = $board;
		$this->id = (int) $request['accountId'];
		$row = $board->row('SELECT * FROM ' . USERS_TABLE . " WHERE user_id = $this->id");
		refusal::unless($row && in_array($row['user_type'], [USER_NORMAL, USER_FOUNDER]), 'inactive');
		$this->user = self::assume($board, $row, $request['address'] ?? '');
		refusal::unless(!self::is_banned($this->user), 'banned');

		// A session does this on the website, and a member may never start one.
		if ($row['user_new'] && $board->config['new_member_post_limit'] <= $row['user_posts'])
		{
			$this->user->leave_newly_registered();
		}
		$this->permissions = permissions::of($this->user->data);
		$this->permissions->acl_cache($this->user->data);
		$board->service('auth')->acl($this->user->data);

		$is_staff = $this->permissions->acl_gets('a_', 'm_') || $this->permissions->acl_getf_global('m_');
		refusal::unless(!$board->config['board_disable'] || $is_staff, 'closed');
		$this->forums = new forums($board);
	}

	/** `$user->setup()` is left out, as it draws pages. */
	public static function assume(board $board, array $row, string $address): \phpbb\user
	{
		$user = $board->service('user');
		$user->data = $row + ['is_registered' => $row['user_id'] != ANONYMOUS, 'is_bot' => false];
		$user->ip = phpbb_ip_normalise($address) ?: '';
		$user->timezone = new \DateTimeZone(in_array($row['user_timezone'], timezone_identifiers_list()) ? $row['user_timezone'] : 'UTC');
		$user->date_format = $row['user_dateformat'];

		$language = $board->service('language');
		$language->set_default_language($board->config['default_lang']);
		$language->set_user_language(basename($row['user_lang']), true);
		$language->add_lang('posting');
		return $user;
	}

	/** As on the website, no ban applies to a founder. */
	public static function is_banned(\phpbb\user $user): bool
	{
		return $user->data['user_type'] != USER_FOUNDER
			&& $user->check_ban((int) $user->data['user_id'], $user->ip ?: false, $user->data['user_email'], true);
	}

	public function has(string $option, int $forum_id = 0): bool
	{
		return (bool) $this->permissions->acl_get($option, $forum_id);
	}

	/** `$row` holds a forum's columns. */
	public function must(string $right, array $row): void
	{
		$allowed = in_array($right, $this->permissions->in_forum($row));
		$lock_explains = in_array($right, ['post', 'reply', 'edit', 'delete']) && $row['forum_status'] == ITEM_LOCKED;
		refusal::unless($allowed, $lock_explains ? 'locked' : 'forbidden');
	}

	public function forum(int $id): array
	{
		refusal::unless($this->forums->is_readable($this->permissions, $id), 'not_found');
		return $this->forums->open[$id];
	}

	/** The topic's columns and its forum's. */
	public function topic(int $id): array
	{
		$topic = $this->board->row('SELECT * FROM ' . TOPICS_TABLE . " WHERE topic_id = $id AND topic_moved_id = 0");
		refusal::unless($topic && $this->sees($topic['topic_visibility'], $topic['topic_poster'], $topic['forum_id']), 'not_found');
		return $topic + $this->forum((int) $topic['forum_id']);
	}

	/** The post's columns, its topic's and its forum's. */
	public function post(int $id): array
	{
		$post = $this->board->row('SELECT p.*, u.username FROM ' . POSTS_TABLE . ' p
			LEFT JOIN ' . USERS_TABLE . " u ON u.user_id = p.poster_id WHERE p.post_id = $id");
		refusal::unless($post !== null, 'not_found');
		$topic = $this->topic((int) $post['topic_id']);
		refusal::unless($this->sees($post['post_visibility'], $post['poster_id'], $topic['forum_id']), 'not_found');
		return ['forum_id' => $topic['forum_id']] + $post + $topic;
	}

	public function refuse_flood(int $forum_id = 0): void
	{
		$exempt = $this->has('u_ignoreflood') || ($forum_id && $this->has('f_ignoreflood', $forum_id));
		$interval = (int) $this->board->config['flood_interval'];
		$wait = $this->user->data['user_lastpost_time'] + $interval - time();
		refusal::unless($exempt || !$interval || $wait <= 0, 'flood', ['retryAfterSec' => $wait]);
	}

	/** An entry in the moderator log, about the topic or post in `$row`. */
	public function log(string $operation, array $row, array $details): void
	{
		$about = array_intersect_key($row, array_flip(['forum_id', 'topic_id', 'post_id']));
		$this->board->service('log')->add('mod', $this->id, $this->user->ip, $operation, false, $about + $details);
	}

	private function sees(int $visibility, int $author_id, int $forum_id): bool
	{
		return $visibility == ITEM_APPROVED
			|| $this->has('m_approve', $forum_id)
			|| ($author_id == $this->id && $visibility != ITEM_DELETED);
	}
}
