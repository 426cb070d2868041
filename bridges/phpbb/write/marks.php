<?php

namespace rpgcommunity\bridge\write;

use rpgcommunity\bridge\board\member;
use rpgcommunity\bridge\protocol\action;

class marks extends action
{
	public function mark(array $request): array
	{
		$member = new member($this->board, $request);
		$through = (int) $request['through'];
		if (isset($request['threadId']))
		{
			$topic = $member->topic((int) $request['threadId']);
			// A topic's own mark outranks the forum's, so an earlier one would make it unread again.
			if ($through <= $this->forum_mark($member, $topic))
			{
				return [];
			}
			markread('topic', (int) $topic['forum_id'], (int) $topic['topic_id'], $through);
			update_forum_tracking_info((int) $topic['forum_id'], (int) $topic['forum_last_post_time'], $this->forum_mark($member, $topic), false);
		}
		else if (isset($request['boardId']))
		{
			markread('topics', (int) $member->forum((int) $request['boardId'])['forum_id'], false, $through);
		}
		else
		{
			markread('all', false, false, $through);
		}
		return [];
	}

	private function forum_mark(member $member, array $forum): int
	{
		$marks = $this->board->numbers('SELECT mark_time FROM ' . FORUMS_TRACK_TABLE . " WHERE user_id = $member->id AND forum_id = {$forum['forum_id']}");
		return $marks[0] ?? (int) $member->user->data['user_lastmark'];
	}
}
