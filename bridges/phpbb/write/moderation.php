<?php

namespace rpgcommunity\bridge\write;

use rpgcommunity\bridge\board\member;
use rpgcommunity\bridge\board\text;
use rpgcommunity\bridge\protocol\action;
use rpgcommunity\bridge\protocol\refusal;
use rpgcommunity\bridge\read\posts;
use rpgcommunity\bridge\read\topics;

/** The moderator control panel's actions, with its checks and its log entries. One that changes nothing logs nothing. */
class moderation extends action
{
	/** The right that each operation needs. */
	const ON_TOPICS = ['lock' => 'lock', 'unlock' => 'lock', 'pin' => 'pin', 'unpin' => 'pin', 'move' => 'move', 'hide' => 'hide', 'restore' => 'approve'];
	const ON_POSTS = ['hide' => 'hide', 'restore' => 'approve', 'approve' => 'approve'];

	public function apply(array $request): array
	{
		$member = new member($this->board, $request);
		$operation = $request['operation'];
		$reason = utf8_encode_ucr(text::as_typed($request['reason'] ?? ''));
		if (isset($request['postId']))
		{
			$post = $member->post((int) $request['postId']);
			$member->must(self::ON_POSTS[$operation], $post);
			$operation === 'hide' ? $this->remove_post($member, $post, true, $reason) : $this->publish_post($member, $post);
			return (new posts($this->board))->written((int) $post['post_id']);
		}

		$topic = $member->topic((int) $request['threadId']);
		$member->must(self::ON_TOPICS[$operation], $topic);
		switch ($operation)
		{
			case 'lock':
			case 'unlock':
				$this->set($member, $topic, ['topic_status' => $operation === 'lock' ? ITEM_LOCKED : ITEM_UNLOCKED], 'LOG_' . strtoupper($operation));
			break;

			case 'pin':
			case 'unpin':
				// Pinning leaves an announcement as it is, and the time limit of an earlier pin must not end this one.
				if (($operation === 'pin') === (topics::type($topic) == POST_NORMAL))
				{
					$type = $operation === 'pin' ? POST_STICKY : POST_NORMAL;
					$this->set($member, $topic, ['topic_type' => $type, 'topic_time_limit' => 0], 'LOG_TOPIC_TYPE_CHANGED');
				}
			break;

			case 'move':
				$this->move($member, $topic, $member->forum((int) $request['boardId']));
			break;

			default:
				$this->set_visibility($member, $topic, $operation === 'hide', $reason);
		}
		return ['posts' => [], 'threads' => (new topics($this->board))->by_ids([$topic['topic_id']])];
	}

	public function remove_post(member $member, array $post, bool $soft, string $reason): void
	{
		if ($soft && $post['post_visibility'] == ITEM_DELETED)
		{
			return;
		}
		$this->board->load('functions_posting', 'delete_post');
		$data = $post;
		$took_the_topic = delete_post($post['forum_id'], $post['topic_id'], $post['post_id'], $data, $soft, $reason) === false;
		$operation = 'LOG_' . ($soft ? 'SOFTDELETE' : 'DELETE') . ($took_the_topic ? '_TOPIC' : '_POST');
		$member->log($operation, $post, [$post[$took_the_topic ? 'topic_title' : 'post_subject'], $post['post_username'] ?: $post['username'], $reason]);
	}

	private function set(member $member, array $topic, array $columns, string $log_operation): void
	{
		if (array_diff_assoc($columns, $topic))
		{
			$this->board->db->sql_query('UPDATE ' . TOPICS_TABLE . ' SET ' . $this->board->db->sql_build_array('UPDATE', $columns) . " WHERE topic_id = {$topic['topic_id']}");
			$member->log($log_operation, $topic, [$topic['topic_title']]);
		}
	}

	private function move(member $member, array $topic, array $target): void
	{
		$to = (int) $target['forum_id'];
		if ($to == $topic['forum_id'])
		{
			return;
		}
		$skips_approval = $member->has('m_approve', $to) || $member->has('f_noapprove', $to);
		refusal::unless($target['forum_type'] == FORUM_POST && $member->has('f_post', $to) && $skips_approval, 'forbidden');
		$this->board->load('functions_admin', 'move_topics');
		move_topics([(int) $topic['topic_id']], $to);
		$member->log('LOG_MOVE', ['forum_id' => $to] + $topic, [$topic['forum_name'], $target['forum_name'], (int) $topic['forum_id'], $to]);
	}

	private function set_visibility(member $member, array $topic, bool $hidden, string $reason): void
	{
		if ($hidden === ($topic['topic_visibility'] == ITEM_DELETED))
		{
			return;
		}
		$this->board->service('content.visibility')->set_topic_visibility($hidden ? ITEM_DELETED : ITEM_APPROVED, $topic['topic_id'], $topic['forum_id'], $member->id, time(), $reason);
		$member->log($hidden ? 'LOG_SOFTDELETE_TOPIC' : 'LOG_TOPIC_RESTORED', $topic, [$topic['topic_title'], $topic['topic_first_poster_name'], $reason]);
	}

	/** Approves a post, or restores it. */
	private function publish_post(member $member, array $post): void
	{
		if ($post['post_visibility'] == ITEM_APPROVED)
		{
			return;
		}
		$is_first = !$post['topic_posts_approved'] || $post['post_id'] <= $post['topic_first_post_id'] || $post['post_time'] <= $post['topic_time'];
		$is_last = !$post['topic_posts_approved'] || $post['post_id'] >= $post['topic_last_post_id'] || $post['post_time'] >= $post['topic_last_post_time'];
		$this->board->service('content.visibility')->set_post_visibility(ITEM_APPROVED, [(int) $post['post_id']], $post['topic_id'], $post['forum_id'], $member->id, time(), '', $is_first, $is_last);

		$was_deleted = $post['post_visibility'] == ITEM_DELETED;
		$member->log($was_deleted ? 'LOG_POST_RESTORED' : 'LOG_POST_APPROVED', $post, [$post['post_subject']]);
		if (!$was_deleted)
		{
			$this->notify_of_approval($post);
		}
	}

	private function notify_of_approval(array $post): void
	{
		$notifications = $this->board->service('notification_manager');
		$opens_topic = !$post['topic_posts_approved'];
		$notifications->delete_notifications('notification.type.post_in_queue', $post['post_id']);
		if ($opens_topic)
		{
			$notifications->delete_notifications('notification.type.topic_in_queue', $post['topic_id']);
		}

		$types = ['quote', $opens_topic ? 'approve_topic' : 'approve_post'];
		// Subscribers have heard already of a post that only came back to the queue by an edit.
		if ($post['post_visibility'] == ITEM_UNAPPROVED)
		{
			$types = array_merge($types, $opens_topic ? ['topic'] : ['bookmark', 'post']);
		}
		$notifications->add_notifications(preg_filter('/^/', 'notification.type.', $types), $post);
	}
}
