<?php

namespace rpgcommunity\bridge\read;

use rpgcommunity\bridge\board\board;
use rpgcommunity\bridge\board\text;

/** Fields that topics, posts and messages share. */
class fields
{
	const STATES = [ITEM_APPROVED => 'visible', ITEM_UNAPPROVED => 'pending', ITEM_REAPPROVE => 'pending', ITEM_DELETED => 'hidden'];

	/** A guest, or a deleted member, has a name and no account. */
	public static function author(int $user_id, ?string $username, string $guest_name): array
	{
		$has_account = $user_id != ANONYMOUS && $username !== null;
		return ['accountId' => $has_account ? (string) $user_id : null, 'name' => text::plain($has_account ? $username : $guest_name)];
	}

	/** By post or message, in the order that `[attachment=N]` counts. */
	public static function attachments(board $board, array $ids, bool $in_message): array
	{
		$sql = 'SELECT attach_id, post_msg_id, real_filename FROM ' . ATTACHMENTS_TABLE . '
			WHERE is_orphan = 0 AND in_message = ' . (int) $in_message . ' AND ' . $board->among('post_msg_id', $ids) . '
			ORDER BY attach_id DESC';
		$attachments = [];
		foreach ($board->each($sql) as $row)
		{
			$attachments[$row['post_msg_id']][] = ['id' => (string) $row['attach_id'], 'name' => text::plain($row['real_filename'])];
		}
		return $attachments;
	}
}
