<?php

namespace rpgcommunity\bridge\read;

use rpgcommunity\bridge\board\forums;
use rpgcommunity\bridge\board\text;
use rpgcommunity\bridge\protocol\action;

class posts extends action
{
	/** `post_edit_time` stays 0 after many edits, so only the text can tell two versions apart. */
	public static function revision(array $post): string
	{
		return md5($post['post_text']);
	}

	public function page(array $request): array
	{
		$forums = new forums($this->board);
		$selection = new selection($this->board, $request, POSTS_TABLE, 'post_id', 'post_text', $forums->condition('forum_id'));
		$attachments = fields::attachments($this->board, $selection->ids, false);
		$sql = 'SELECT p.*, u.username FROM ' . POSTS_TABLE . ' p
			JOIN ' . TOPICS_TABLE . ' t ON t.topic_id = p.topic_id
			LEFT JOIN ' . USERS_TABLE . ' u ON u.user_id = p.poster_id
			WHERE ' . $this->board->among('p.post_id', $selection->ids) . ' AND ' . $forums->condition('t.forum_id') . '
			ORDER BY p.post_id DESC';

		$posts = array_map(function (array $post) use ($attachments) {
			return [
				'id' => (int) $post['post_id'],
				'threadId' => (int) $post['topic_id'],
				'author' => fields::author($post['poster_id'], $post['username'], $post['post_username']),
				'createdAt' => (int) $post['post_time'],
				'editedAt' => (int) $post['post_edit_time'] ?: null,
				'state' => fields::STATES[$post['post_visibility']],
				'text' => text::export($post['post_text'], $post),
				'revision' => self::revision($post),
				'attachments' => $attachments[$post['post_id']] ?? [],
			];
		}, $this->board->rows($sql));
		$threads = (new topics($this->board))->by_ids(array_unique(array_column($posts, 'threadId')));
		return ['posts' => $posts, 'threads' => $threads, 'next' => $selection->next];
	}

	/** What a write answers with. */
	public function written(int $post_id): array
	{
		return ['postId' => $post_id] + $this->page(['ids' => [$post_id]]);
	}
}
