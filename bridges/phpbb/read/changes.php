<?php

namespace rpgcommunity\bridge\read;

use rpgcommunity\bridge\protocol\action;

class changes extends action
{
	const PAGE_SIZE = 500;

	/** Entries are deleted by id, never up to one: their ids can commit out of order. */
	public function take(array $request): array
	{
		$table = $this->board->table('rpg_changes');
		if (!empty($request['acknowledge']))
		{
			$this->board->db->sql_query("DELETE FROM $table WHERE " . $this->board->among('change_id', $request['acknowledge']));
		}
		// A ban or a lost right must not wait behind a large clean-up.
		$urgency = "CASE WHEN item_id = 0 THEN 0 WHEN kind = 'account' THEN 1 ELSE 2 END";
		return ['changes' => array_map(function (array $row) {
			return ['id' => (int) $row['change_id'], 'kind' => $row['kind'], 'itemId' => (int) $row['item_id']];
		}, $this->board->rows("SELECT * FROM $table ORDER BY $urgency, change_id", self::PAGE_SIZE))];
	}
}
