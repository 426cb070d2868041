<?php

namespace rpgcommunity\bridge\write;

use phpbb\report\exception\already_reported_exception;
use rpgcommunity\bridge\board\member;
use rpgcommunity\bridge\board\text;
use rpgcommunity\bridge\protocol\action;

class reports extends action
{
	public function file(array $request): array
	{
		$member = new member($this->board, $request);
		$post = $member->post((int) $request['postId']);
		$member->must('report', $post);

		// phpBB lets nobody delete the reason "other".
		$reasons = array_change_key_case(array_column($this->board->rows('SELECT reason_id, reason_title FROM ' . REPORTS_REASONS_TABLE), 'reason_id', 'reason_title'));
		// A reason that the board does not list goes into the note.
		$words = isset($reasons[$request['reason']]) ? [$request['note']] : [$request['reason'], $request['note']];
		$note = utf8_encode_ucr(text::as_typed(implode(': ', array_filter($words, 'strlen')) ?: $request['reason']));
		try
		{
			$this->board->service('phpbb.report.handlers.report_handler_post')->add_report($post['post_id'], $reasons[$request['reason']] ?? $reasons['other'], $note, true);
		}
		catch (already_reported_exception $earlier)
		{
			// phpBB keeps one open report for a post, and its moderators have that one.
		}
		return [];
	}
}
