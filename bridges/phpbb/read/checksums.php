<?php

namespace rpgcommunity\bridge\read;

use rpgcommunity\bridge\board\forums;
use rpgcommunity\bridge\protocol\action;

/** A checksum for each block of ids, by which the backend finds changes that raised no event. */
class checksums extends action
{
	const BLOCK_SIZE = 1000;
	const MAX_BLOCKS = 20;

	public function blocks(array $request): array
	{
		$first = (int) $request['firstBlock'];
		$count = min((int) $request['count'], self::MAX_BLOCKS);
		$sums = array_fill($first, $count, '');
		$sources = $this->sources($request['kind']);
		foreach ($sources as [$table, $id, $columns, $condition])
		{
			$where = "$id BETWEEN " . $first * self::BLOCK_SIZE . ' AND ' . (($first + $count) * self::BLOCK_SIZE - 1) . " AND $condition";
			foreach ($this->sum($table, $id, "$id, $columns", $where) as $block => $sum)
			{
				$sums[$block] .= "$sum;";
			}
		}
		[$table, $id] = $sources[0];
		$next = $this->board->numbers("SELECT MAX($id) FROM $table WHERE $id < " . $first * self::BLOCK_SIZE)[0];
		return ['checksums' => array_values($sums), 'next' => $next ?: null];
	}

	/** Each is a table, its id, the columns that the protocol shows, and a condition. The records' own table is first. */
	private function sources(string $kind): array
	{
		$forums = new forums($this->board);
		return [
			'threads' => [
				[TOPICS_TABLE, 'topic_id', 'forum_id, topic_title, topic_poster, topic_first_poster_name, topic_first_post_id, topic_time, topic_visibility, topic_status, topic_type, poll_title', topics::condition($forums)],
				[POLL_OPTIONS_TABLE, 'topic_id', 'poll_option_id, poll_option_text', '1 = 1'],
			],
			'posts' => [
				[POSTS_TABLE, 'post_id', 'topic_id, poster_id, post_username, post_time, post_edit_time, post_visibility, post_text', $forums->condition('forum_id')],
				[ATTACHMENTS_TABLE, 'post_msg_id', 'attach_id, real_filename', 'in_message = 0 AND is_orphan = 0'],
			],
			'messages' => [
				[PRIVMSGS_TABLE, 'msg_id', 'author_id, message_subject, message_text, message_time, to_address, bcc_address', '1 = 1'],
				[PRIVMSGS_TO_TABLE, 'msg_id', 'user_id, pm_unread', 'pm_deleted = 0'],
			],
		][$kind];
	}

	/** MySQL sums without sending the text. The other databases have no CRC32. */
	private function sum(string $table, string $id, string $columns, string $where): array
	{
		if ($this->board->db->get_sql_layer() === 'mysqli')
		{
			$sql = "SELECT $id DIV " . self::BLOCK_SIZE . " AS block, SUM(CRC32(CONCAT_WS('|', $columns))) AS total FROM $table WHERE $where GROUP BY block";
			return array_column($this->board->rows($sql), 'total', 'block');
		}
		$sums = [];
		foreach ($this->board->each("SELECT $columns FROM $table WHERE $where") as $row)
		{
			$block = intdiv((int) $row[$id], self::BLOCK_SIZE);
			$sums[$block] = ($sums[$block] ?? 0) + crc32(implode('|', $row));
		}
		return $sums;
	}
}
