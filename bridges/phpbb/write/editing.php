<?php

namespace rpgcommunity\bridge\write;

use rpgcommunity\bridge\board\member;
use rpgcommunity\bridge\board\text;
use rpgcommunity\bridge\protocol\action;
use rpgcommunity\bridge\protocol\refusal;
use rpgcommunity\bridge\read\posts;

class editing extends action
{
	public function source(array $request): array
	{
		$member = new member($this->board, $request);
		$post = $member->post((int) $request['postId']);
		$this->require_editable($member, $post, true);
		return ['body' => text::source($post['post_text'], $post['bbcode_uid']), 'revision' => posts::revision($post)];
	}

	/** Only the author changes the text. A moderator may change the title. */
	public function edit(array $request): array
	{
		$member = new member($this->board, $request);
		$post = $member->post((int) $request['postId']);
		$this->require_editable($member, $post, isset($request['body']));
		refusal::unless(!isset($request['title']) || $post['post_id'] == $post['topic_first_post_id'], 'forbidden');

		$form = new post_form($this->board, $member, $post);
		$source = text::source($post['post_text'], $post['bbcode_uid']);
		$subject = isset($request['title']) ? $form->subject($request['title']) : $post['post_subject'];
		$new_text = isset($request['body']) && text::as_typed($request['body']) !== text::as_typed($source);
		$new_title = isset($request['title']) && $subject !== $post['topic_title'];
		if ($new_text || $new_title)
		{
			refusal::unless(!$new_text || ($request['revision'] ?? posts::revision($post)) === posts::revision($post), 'changed');
			$text = $new_text ? $form->parse($request['body']) : self::unchanged_text($post);
			$form->submit('edit', $subject, $text, function (array $rows) use ($new_title) {
				return self::keep_the_rest($rows, $new_title);
			});
		}
		return (new posts($this->board))->written((int) $post['post_id']);
	}

	/** The author's own last post. It is soft-deleted where the member may do that. */
	public function delete(array $request): array
	{
		$member = new member($this->board, $request);
		$post = $member->post((int) $request['postId']);
		$forum_id = (int) $post['forum_id'];
		$member->must('delete', $post);
		refusal::unless($post['post_visibility'] != ITEM_DELETED, 'not_found');
		refusal::unless($post['poster_id'] == $member->id, 'forbidden');
		refusal::unless($post['topic_status'] != ITEM_LOCKED || $member->has('m_edit', $forum_id), 'locked');

		$soft = $member->has('f_softdelete', $forum_id) || $member->has('m_softdelete', $forum_id);
		if (!$member->has($soft ? 'm_softdelete' : 'm_delete', $forum_id))
		{
			refusal::unless($post['post_id'] == $post['topic_last_post_id'], $post['post_visibility'] == ITEM_APPROVED ? 'replied' : 'unapproved');
			refusal::unless(!$post['post_edit_locked'], 'post_locked');
			refusal::unless($this->is_within('delete_time', $post), 'too_late');
		}
		(new moderation($this->board))->remove_post($member, $post, $soft, '');
		return (new posts($this->board))->written((int) $post['post_id']);
	}

	private function require_editable(member $member, array $post, bool $text_too): void
	{
		$member->must('edit', $post);
		$moderates = $member->has('m_edit', (int) $post['forum_id']);
		refusal::unless($post['poster_id'] == $member->id || ($moderates && !$text_too), 'forbidden');
		if (!$moderates)
		{
			refusal::unless($post['topic_status'] != ITEM_LOCKED, 'locked');
			refusal::unless($this->is_within('edit_time', $post), 'too_late');
			refusal::unless(!$post['post_edit_locked'], 'post_locked');
		}
	}

	private function is_within(string $setting, array $post): bool
	{
		return !$this->config[$setting] || $post['post_time'] > time() - $this->config[$setting] * 60;
	}

	private static function unchanged_text(array $post): array
	{
		return ['message' => $post['post_text'], 'message_md5' => $post['post_checksum'], 'enable_urls' => $post['enable_magic_url']];
	}

	/** `submit_post` would reset the poll, the pin's time limit and the attachment flag to what the form sent. */
	private static function keep_the_rest(array $rows, bool $new_title): array
	{
		unset($rows[POSTS_TABLE]['sql']['post_attachment']);
		if (isset($rows[TOPICS_TABLE]['sql']))
		{
			$kept = $new_title ? ['topic_last_view_time', 'topic_title'] : ['topic_last_view_time'];
			$rows[TOPICS_TABLE]['sql'] = array_intersect_key($rows[TOPICS_TABLE]['sql'], array_flip($kept));
		}
		return $rows;
	}
}
