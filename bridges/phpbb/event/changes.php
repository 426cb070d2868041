<?php

namespace rpgcommunity\bridge\event;

use phpbb\event\data;
use rpgcommunity\bridge\board\board;
use Symfony\Component\EventDispatcher\EventSubscriberInterface;

/** Notes what the backend should read again. Many events fire inside a transaction, so notes are stored when the request ends. */
class changes implements EventSubscriberInterface
{
	/** With no backend for this long, nothing is noted. Its checksum pass finds what it missed. */
	const MAX_SILENCE = 86400;

	/** For events that name their ids outright: the kind of change, and the event's field. */
	const NAMED_IDS = [
		'core.delete_posts_after' => [['post', 'post_ids'], ['thread', 'topic_ids']],
		'core.delete_topics_after_query' => [['thread', 'topic_ids']],
		'core.move_topics_after' => [['thread', 'topic_ids']],
		'core.move_posts_after' => [['post', 'post_ids'], ['thread', 'topic_ids']],
		'core.mcp_main_fork_sql_after' => [['post', 'new_post_id']],
		'core.set_topic_visibility_after' => [['thread', 'topic_id']],
		'core.delete_pm_before' => [['message', 'msg_ids']],
	];

	/** These can change a member's rights too. */
	const ACCOUNT_IDS = [
		'core.acl_clear_prefetch_after' => 'user_id',
		'core.user_add_after' => 'user_id',
		'core.user_active_flip_after' => 'user_id_ary',
		'core.delete_user_after' => 'user_ids',
	];

	const HANDLERS = [
		'core.submit_post_end' => 'on_post',
		'core.set_post_visibility_after' => 'on_post_visibility',
		'core.delete_user_before' => 'on_user_deletion',
		'core.acp_manage_forums_move_content' => 'on_forum_move',
		'core.submit_pm_after' => 'on_message',
		'core.ucp_display_module_before' => 'on_control_panel',
		'core.markread_after' => 'on_read_mark',
		'core.add_log' => 'on_log',
		'core.garbage_collection' => 'store',
	];

	/** @var board */
	private $board;

	/** @var array ids by kind, as keys */
	private $noted = [];

	/** @var \p_master|null */
	private $control_panel;

	public function __construct(board $board)
	{
		$this->board = $board;
		// The command line ends without phpBB's own clean-up.
		register_shutdown_function([$this, 'store']);
	}

	public static function getSubscribedEvents()
	{
		return self::HANDLERS
			+ array_fill_keys(array_keys(self::NAMED_IDS), 'on_named_ids')
			+ array_fill_keys(array_keys(self::ACCOUNT_IDS), 'on_accounts');
	}

	public function on_named_ids(data $event, string $name): void
	{
		foreach (self::NAMED_IDS[$name] as [$kind, $field])
		{
			$this->note($kind, $event[$field]);
		}
	}

	public function on_accounts(data $event, string $name): void
	{
		$this->note('account', $event[self::ACCOUNT_IDS[$name]]);
		$this->note_whole('rights');
	}

	public function on_post(data $event): void
	{
		$this->note('post', $event['data']['post_id']);
	}

	/** Without an id, the change is to the whole topic. */
	public function on_post_visibility(data $event): void
	{
		$this->note('post', $event['post_id'] ?: $this->posts_where('topic_id', [$event['topic_id']]));
	}

	/** What a deleted member wrote may stay, under no account, and gets no event of its own. */
	public function on_user_deletion(data $event): void
	{
		$ids = $event['user_ids'];
		$this->note('post', $this->posts_where('poster_id', $ids));
		$this->note('message', $this->board->numbers('SELECT msg_id FROM ' . PRIVMSGS_TO_TABLE . '
			WHERE ' . $this->board->among('author_id', $ids) . ' OR ' . $this->board->among('user_id', $ids)));
	}

	public function on_forum_move(data $event): void
	{
		$this->note('thread', $this->board->numbers('SELECT topic_id FROM ' . TOPICS_TABLE . ' WHERE forum_id = ' . (int) $event['from_id']));
	}

	public function on_message(data $event): void
	{
		$this->note('message', $event['data']['msg_id']);
	}

	/** Reading a message has no event, but happens nowhere else. The panel chooses its page after this event. */
	public function on_control_panel(data $event): void
	{
		$this->control_panel = $event['module'];
	}

	public function on_read_mark(data $event): void
	{
		$user = $this->board->service('user')->data;
		if ($event['mode'] !== 'post' && !empty($user['is_registered']))
		{
			$this->note('readMarks', $user['user_id']);
		}
	}

	/** Bans, locks, pins, censors and the forums' settings leave no other trace. */
	public function on_log(data $event): void
	{
		$entry = $event['sql_ary'];
		$this->note('thread', $entry['topic_id'] ?? 0);
		$this->note('post', $entry['post_id'] ?? 0);
		$this->note('account', $entry['reportee_id'] ?? 0);
		if ($event['log_operation'] === 'LOG_BUMP_TOPIC')
		{
			$this->note('post', $this->posts_where('topic_id', [$entry['topic_id']]));
		}
		if ($event['mode'] === 'admin' && strpos($event['log_operation'], 'LOG_ADMIN_AUTH') !== 0)
		{
			$this->note_whole('site', 'boards', 'groups', 'rights', 'banned');
		}
	}

	public function store(): void
	{
		if ($this->control_panel && $this->control_panel->p_name === 'ucp_pm')
		{
			$this->note('mailbox', $this->board->service('user')->data['user_id']);
		}
		$this->control_panel = null;
		[$noted, $this->noted] = [$this->noted, []];
		// Removing the extension drops its tables and settings in the middle of a request.
		if (!$noted || $this->board->config['rpg_bridge_contact'] < time() - self::MAX_SILENCE)
		{
			return;
		}
		foreach ($noted as $kind => $ids)
		{
			foreach (array_chunk(array_keys($ids), 500) as $some)
			{
				$this->board->db->sql_multi_insert($this->board->table('rpg_changes'), array_map(function (int $id) use ($kind) {
					return ['kind' => $kind, 'item_id' => $id];
				}, $some));
			}
		}
	}

	/** @param int|int[]|false $ids */
	private function note(string $kind, $ids): void
	{
		foreach (array_filter((array) $ids) as $id)
		{
			$this->noted[$kind][(int) $id] = true;
		}
	}

	private function note_whole(string ...$kinds): void
	{
		foreach ($kinds as $kind)
		{
			$this->noted[$kind][0] = true;
		}
	}

	private function posts_where(string $column, array $ids): array
	{
		return $this->board->numbers('SELECT post_id FROM ' . POSTS_TABLE . ' WHERE ' . $this->board->among($column, $ids));
	}
}
