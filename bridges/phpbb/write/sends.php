<?php

namespace rpgcommunity\bridge\write;

use rpgcommunity\bridge\protocol\action;
use rpgcommunity\bridge\protocol\refusal;

/** One row for each `clientKey`, by which a post or a message is stored once however often it is sent. */
class sends extends action
{
	const RETENTION = 90 * 86400;

	/** A request that took a key this long ago, and stored nothing, has died. */
	const ABANDONED_AFTER = 120;

	/** The table, its id and its author. */
	const KINDS = ['post' => [POSTS_TABLE, 'post_id', 'poster_id'], 'message' => [PRIVMSGS_TABLE, 'msg_id', 'author_id']];

	/** The id of what an earlier request with this key stored, or null. */
	public function recall(array $request): ?int
	{
		$send = $this->settled($request);
		refusal::unless(!$send || $send['kind'] !== 'cancelled', 'cancelled');
		refusal::unless(!$send || $send['digest'] === self::digest($request), 'conflict');
		return $send ? (int) $send['item_id'] : null;
	}

	public function claim(array $request, string $kind): void
	{
		[$table, $id] = self::KINDS[$kind];
		$this->insert($request, ['kind' => $kind, 'digest' => self::digest($request), 'after_id' => $this->board->numbers("SELECT MAX($id) FROM $table")[0]]);
	}

	public function complete(array $request, int $item_id): void
	{
		$this->board->db->sql_query('UPDATE ' . $this->board->table('rpg_sends') . " SET item_id = $item_id WHERE " . self::where($request));
	}

	public function find(array $request): array
	{
		$send = $this->settled($request);
		return ['stored' => $send && $send['item_id'] ? ['kind' => $send['kind'], 'id' => (int) $send['item_id']] : null];
	}

	/** If the key stored nothing, this makes sure that a request still on its way stores nothing either. */
	public function cancel(array $request): array
	{
		if (!$this->settled($request))
		{
			$this->insert($request, ['kind' => 'cancelled']);
		}
		return $this->find($request);
	}

	public function prune(): void
	{
		$this->board->db->sql_query('DELETE FROM ' . $this->board->table('rpg_sends') . ' WHERE send_time < ' . (time() - self::RETENTION));
	}

	private function insert(array $request, array $columns): void
	{
		$key = ['user_id' => (int) $request['accountId'], 'send_key' => hash('sha256', $request['clientKey']), 'send_time' => time()];
		refusal::unless($this->board->insert_unique('rpg_sends', $key + $columns), 'busy');
	}

	/** The key's row. Where its request died before noting the id, this looks for what that request stored. */
	private function settled(array $request): ?array
	{
		$sends = $this->board->table('rpg_sends');
		$send = $this->board->row("SELECT * FROM $sends WHERE " . self::where($request));
		if (!$send || $send['item_id'] || $send['kind'] === 'cancelled')
		{
			return $send;
		}

		[$table, $id, $author] = self::KINDS[$send['kind']];
		$time = $send['kind'] === 'post' ? 'post_time' : 'message_time';
		$stored = $this->board->numbers("SELECT $id FROM $table WHERE $author = {$send['user_id']} AND $id > {$send['after_id']}
			AND $time BETWEEN {$send['send_time']} - 2 AND {$send['send_time']} + 2
			AND $id NOT IN (SELECT item_id FROM $sends WHERE user_id = {$send['user_id']} AND kind = '{$send['kind']}') ORDER BY $id", 1);
		if ($stored)
		{
			$this->complete($request, $stored[0]);
			return ['item_id' => $stored[0]] + $send;
		}
		refusal::unless($send['send_time'] < time() - self::ABANDONED_AFTER, 'busy');
		$this->board->db->sql_query("DELETE FROM $sends WHERE item_id = 0 AND send_time = {$send['send_time']} AND " . self::where($request));
		return null;
	}

	private static function where(array $request): string
	{
		return 'user_id = ' . (int) $request['accountId'] . " AND send_key = '" . hash('sha256', $request['clientKey']) . "'";
	}

	/** A retry may come from another address, and a reply's subject follows the conversation. */
	private static function digest(array $request): string
	{
		return hash('sha256', json_encode(array_map(function (string $field) use ($request) {
			return $request[$field] ?? null;
		}, ['action', 'boardId', 'threadId', 'toAccountId', 'title', 'body'])));
	}
}
