<?php

namespace rpgcommunity\bridge\write;

use rpgcommunity\bridge\board\member;
use rpgcommunity\bridge\board\text;
use rpgcommunity\bridge\protocol\action;
use rpgcommunity\bridge\protocol\refusal;
use rpgcommunity\bridge\read\posts;

/** `submit_post` checks almost nothing, so the rules of posting.php are applied here. */
class posting extends action
{
	public function create(array $request): array
	{
		$sends = new sends($this->board);
		return (new posts($this->board))->written($sends->recall($request) ?? $this->store($request, $sends));
	}

	private function store(array $request, sends $sends): int
	{
		$member = new member($this->board, $request);
		$is_reply = isset($request['threadId']);
		$row = $is_reply ? $member->topic((int) $request['threadId']) : $member->forum((int) $request['boardId']);
		$forum_id = (int) $row['forum_id'];
		$member->must($is_reply ? 'reply' : 'post', $row);
		if ($is_reply)
		{
			refusal::unless($row['topic_status'] != ITEM_LOCKED || $member->has('m_lock', $forum_id), 'locked');
			refusal::unless($row['topic_visibility'] == ITEM_APPROVED, 'unapproved');
		}
		$member->refuse_flood($forum_id);

		$form = new post_form($this->board, $member, $row);
		$subject = $is_reply ? text::reply_subject($row['topic_title'], post_form::MAX_SUBJECT) : $form->subject($request['title']);
		$post_id = $form->submit($is_reply ? 'reply' : 'post', $subject, $form->parse($request['body']), function (array $rows) use ($sends, $request) {
			$sends->claim($request, 'post');
			return $rows;
		});
		$sends->complete($request, $post_id);
		return $post_id;
	}
}
