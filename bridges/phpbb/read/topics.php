<?php

namespace rpgcommunity\bridge\read;

use rpgcommunity\bridge\board\forums;
use rpgcommunity\bridge\board\text;
use rpgcommunity\bridge\protocol\action;

class topics extends action
{
	const PINS = [POST_NORMAL => 'none', POST_STICKY => 'sticky', POST_ANNOUNCE => 'announcement', POST_GLOBAL => 'global'];

	/** A moved topic leaves a shadow in its old forum, which is no thread. */
	public static function condition(forums $forums): string
	{
		return 'topic_moved_id = 0 AND ' . $forums->condition('forum_id');
	}

	/** phpBB ends a pin whose time is over only when someone opens the topic. */
	public static function type(array $topic): int
	{
		$is_over = $topic['topic_time_limit'] && $topic['topic_time'] + $topic['topic_time_limit'] < time();
		return $is_over ? POST_NORMAL : (int) $topic['topic_type'];
	}

	public function page(array $request): array
	{
		$selection = new selection($this->board, $request, TOPICS_TABLE, 'topic_id', 'poll_title', self::condition(new forums($this->board)));
		return ['threads' => $this->by_ids($selection->ids), 'next' => $selection->next];
	}

	public function by_ids(array $ids): array
	{
		$options = $this->board->grouped('topic_id', 'SELECT topic_id, poll_option_text FROM ' . POLL_OPTIONS_TABLE . '
			WHERE ' . $this->board->among('topic_id', $ids) . ' ORDER BY poll_option_id');
		$sql = 'SELECT t.*, u.username FROM ' . TOPICS_TABLE . ' t LEFT JOIN ' . USERS_TABLE . ' u ON u.user_id = t.topic_poster
			WHERE ' . $this->board->among('t.topic_id', $ids) . ' ORDER BY t.topic_id DESC';

		return array_map(function (array $topic) use ($options) {
			return [
				'id' => (int) $topic['topic_id'],
				'boardId' => (string) $topic['forum_id'],
				'title' => text::plain($topic['topic_title']),
				'author' => fields::author($topic['topic_poster'], $topic['username'], $topic['topic_first_poster_name']),
				'firstPostId' => (int) $topic['topic_first_post_id'],
				'createdAt' => (int) $topic['topic_time'],
				'state' => fields::STATES[$topic['topic_visibility']],
				'locked' => $topic['topic_status'] == ITEM_LOCKED,
				'pin' => self::PINS[self::type($topic)],
				'poll' => $topic['poll_start'] ? [
					'question' => self::poll_text($topic['poll_title']),
					'options' => array_map([self::class, 'poll_text'], array_column($options[$topic['topic_id']] ?? [], 'poll_option_text')),
				] : null,
			];
		}, $this->board->rows($sql));
	}

	/** Formatted like a post, so that a tag that hides text does so here too. */
	private static function poll_text(string $stored): array
	{
		return text::export($stored, ['bbcode_uid' => '', 'enable_bbcode' => true, 'enable_magic_url' => true, 'enable_smilies' => true]);
	}
}
